import { apiRoutes, getCalendarDate } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import { registerRoute } from '../../../http/register-route.ts';
import { recordView } from '../../audit/access-history/record-access.ts';
import { getActionSummary, listActions } from './queries.ts';
import { completeAction, requestAction, updateAction } from './service.ts';

export function registerActionRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
    const { database, clock } = dependencies;

    registerRoute(app, apiRoutes.requestAction, async ({ caller, params, body, reply }) => {
        const { action, isRepeat } = await requestAction(dependencies, caller, params.id, body);
        if (isRepeat) reply.code(200);
        return action;
    });

    registerRoute(app, apiRoutes.completeAction, ({ caller, params, body }) =>
        completeAction(dependencies, caller, params.id, body)
    );

    registerRoute(app, apiRoutes.listActions, async ({ caller, query }) => {
        const page = await listActions(database, caller, query, getCalendarDate(clock.now(), caller.timezone));
        const personIds = page.items.map(action => action.person.id);
        await recordView(dependencies, caller, 'risks', personIds);
        return page;
    });

    registerRoute(app, apiRoutes.getAction, async ({ caller, params }) => {
        const today = getCalendarDate(clock.now(), caller.timezone);
        const action = await getActionSummary(database, caller, params.id, today);
        await recordView(dependencies, caller, 'risks', [action.person.id]);
        return action;
    });

    registerRoute(app, apiRoutes.updateAction, async ({ caller, params, body }) => {
        const action = await updateAction(dependencies, caller, params.id, body);
        await recordView(dependencies, caller, 'risks', [action.person.id]);
        return action;
    });
}
