import { apiRoutes, hasRole } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import { ApiError } from '../../../http/errors.ts';
import { registerRoute } from '../../../http/register-route.ts';
import { createKeyedMutex } from '../../../keyed-mutex.ts';
import { closeExcessRequests } from './excess-requests.ts';
import { listOwnRequests, listQueue } from './queries.ts';
import { createSupportRequest, getSupportRequest, updateSupportRequest } from './service.ts';

export function registerSupportRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
    const { database } = dependencies;
    const runExclusively = createKeyedMutex();

    // This route has no rate limit: nobody may be locked out of asking for support. One author's requests
    // wait here for each other, since each would otherwise hold a connection while it waits for the author's lock.
    registerRoute(app, apiRoutes.createSupportRequest, async ({ caller, body, reply }) => {
        const { request, isRepeat } = await runExclusively(caller.userId, () =>
            createSupportRequest(dependencies, caller, body)
        );
        if (isRepeat) reply.code(200);
        return request;
    });

    registerRoute(app, apiRoutes.listSupportRequests, ({ caller, query }) => {
        const isAdministrator = hasRole(caller.role, 'admin');
        const scope = query.scope ?? (isAdministrator ? 'queue' : 'own');
        if (scope === 'own') return listOwnRequests(database, caller.userId, query);
        if (!isAdministrator) throw new ApiError('forbidden', 'scope queue requires the admin role');
        return listQueue(database, caller, query);
    });

    registerRoute(app, apiRoutes.getSupportRequest, ({ caller, params }) =>
        getSupportRequest(dependencies, caller, params.id)
    );

    registerRoute(app, apiRoutes.updateSupportRequest, async ({ caller, params, body }) => {
        await updateSupportRequest(dependencies, caller, params.id, body);
        return getSupportRequest(dependencies, caller, params.id);
    });

    registerRoute(app, apiRoutes.closeExcessRequests, ({ caller, params }) =>
        closeExcessRequests(dependencies, caller, params.id)
    );
}
