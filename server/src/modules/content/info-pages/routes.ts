import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import { registerRoute } from '../../../http/register-route.ts';
import { createInfoPage, deleteInfoPage, listInfoPages, reorderInfoPages, updateInfoPage } from './queries.ts';

export function registerInfoPageRoutes(app: FastifyInstance, { database }: ServerDependencies): void {
    registerRoute(app, apiRoutes.listInfoPages, async ({ caller }) => ({
        items: await listInfoPages(database, caller.orgId),
        nextCursor: null,
    }));

    registerRoute(app, apiRoutes.createInfoPage, async ({ caller, body, reply }) => {
        const { page, isRepeat } = await createInfoPage(database, caller, body);
        if (isRepeat) reply.code(200);
        return page;
    });

    registerRoute(app, apiRoutes.updateInfoPage, ({ caller, params, body }) =>
        updateInfoPage(database, caller.orgId, params.id, body)
    );

    registerRoute(app, apiRoutes.deleteInfoPage, ({ caller, params }) =>
        deleteInfoPage(database, caller.orgId, params.id)
    );

    registerRoute(app, apiRoutes.reorderInfoPages, ({ caller, body }) => reorderInfoPages(database, caller, body.ids));
}
