import { apiRoutes, getCalendarDate, type ActionSummary } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../dependencies.ts';
import type { MemberCaller } from '../../http/caller.ts';
import { registerRoute } from '../../http/register-route.ts';
import { recordAccess } from '../access-history/record-access.ts';
import { listActions } from './queries.ts';
import { requestAction, updateAction } from './service.ts';

export function registerActionRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
    const { database, clock } = dependencies;

    function recordRiskAccess(caller: MemberCaller, actions: ActionSummary[]): Promise<void> {
        return recordAccess(database, {
            caller,
            subjectIds: actions.map(action => action.person.id),
            recordType: 'risks',
            accessType: 'opened',
            createdAt: clock.now().toISOString(),
        });
    }

    registerRoute(app, apiRoutes.requestAction, async ({ caller, params, body, reply }) => {
        const { action, isRepeat } = await requestAction(dependencies, caller, params.id, body);
        if (isRepeat) reply.code(200);
        return action;
    });

    registerRoute(app, apiRoutes.listActions, async ({ caller, query }) => {
        const page = await listActions(database, caller.orgId, query, getCalendarDate(clock.now(), caller.timezone));
        await recordRiskAccess(caller, page.items);
        return page;
    });

    registerRoute(app, apiRoutes.updateAction, async ({ caller, params, body }) => {
        const action = await updateAction(dependencies, caller, params.id, body);
        await recordRiskAccess(caller, [action]);
        return action;
    });
}
