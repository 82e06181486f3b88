import { apiRoutes, hasScope } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import { ApiError } from '../../../http/errors.ts';
import { registerRoute } from '../../../http/register-route.ts';
import { createKeyedMutex } from '../../../keyed-mutex.ts';
import { closeExcessRequests } from './excess-requests.ts';
import { listOwnRequests, listQueue } from './queries.ts';
import { reassignRequest } from './reassignment.ts';
import { createReply, markUpdatesSeen } from './replies.ts';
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
        const hasQueue = hasScope(caller, 'wellbeing');
        const scope = query.scope ?? (hasQueue ? 'queue' : 'own');
        if (scope === 'own') return listOwnRequests(database, caller.userId, query);
        if (!hasQueue) throw new ApiError('forbidden', 'scope queue requires role admin with scope wellbeing');
        return listQueue(database, caller, query);
    });

    registerRoute(app, apiRoutes.getSupportRequest, ({ caller, params }) =>
        getSupportRequest(dependencies, caller, params.id)
    );

    registerRoute(app, apiRoutes.updateSupportRequest, ({ caller, params, body }) =>
        updateSupportRequest(dependencies, caller, params.id, body)
    );

    registerRoute(app, apiRoutes.createSupportReply, async ({ caller, params, body, reply }) => {
        const { supportReply, isRepeat } = await createReply(dependencies, caller, params.id, body);
        if (isRepeat) reply.code(200);
        return supportReply;
    });

    registerRoute(app, apiRoutes.setSupportReaders, async ({ caller, params, body }) => {
        await reassignRequest(dependencies, caller, params.id, body.readerIds);
        return getSupportRequest(dependencies, caller, params.id);
    });

    registerRoute(app, apiRoutes.markSupportSeen, ({ caller, params, body }) =>
        markUpdatesSeen(database, caller, params.id, body.updateCount)
    );

    registerRoute(app, apiRoutes.closeExcessRequests, ({ caller, params }) =>
        closeExcessRequests(dependencies, caller, params.id)
    );
}
