import { apiRoutes, getCalendarDate } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../dependencies.ts';
import { registerRoute } from '../../http/register-route.ts';
import { listActions } from './queries.ts';
import { requestAction, updateAction } from './service.ts';

export function registerActionRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
    const { database, clock } = dependencies;

    registerRoute(app, apiRoutes.requestAction, async ({ caller, params, body, reply }) => {
        const { action, isRepeat } = await requestAction(dependencies, caller, params.id, body);
        if (isRepeat) reply.code(200);
        return action;
    });

    registerRoute(app, apiRoutes.listActions, ({ caller, query }) =>
        listActions(database, caller.orgId, query, getCalendarDate(clock.now(), caller.timezone))
    );

    registerRoute(app, apiRoutes.updateAction, ({ caller, params, body }) =>
        updateAction(dependencies, caller, params.id, body)
    );
}
