import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import { registerRoute } from '../../../http/register-route.ts';
import { getOrderVersion } from '../order-version.ts';
import { listInfoPages } from './queries.ts';
import { createInfoPage, deleteInfoPage, reorderInfoPages, updateInfoPage } from './service.ts';

export function registerInfoPageRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
    const { database } = dependencies;

    registerRoute(app, apiRoutes.listInfoPages, async ({ caller }) => {
        const orderVersion = await getOrderVersion(database, caller.orgId, 'infoPageOrderVersion');
        return { items: await listInfoPages(database, caller.orgId), nextCursor: null, orderVersion };
    });

    registerRoute(app, apiRoutes.createInfoPage, async ({ caller, body, reply }) => {
        const { page, isRepeat } = await createInfoPage(dependencies, caller, body);
        if (isRepeat) reply.code(200);
        return page;
    });

    registerRoute(app, apiRoutes.updateInfoPage, ({ caller, params, body }) =>
        updateInfoPage(dependencies, caller, params.id, body)
    );

    registerRoute(app, apiRoutes.deleteInfoPage, ({ caller, params }) =>
        deleteInfoPage(dependencies, caller, params.id)
    );

    registerRoute(app, apiRoutes.reorderInfoPages, ({ caller, body }) => reorderInfoPages(dependencies, caller, body));
}
