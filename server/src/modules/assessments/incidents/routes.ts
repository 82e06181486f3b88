import { apiRoutes, hasScope, type Incident } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { registerRoute } from '../../../http/register-route.ts';
import { listOwnUserIds } from '../../audit/access-history/own-user-ids.ts';
import { recordView } from '../../audit/access-history/record-access.ts';
import { moveIncident } from './move.ts';
import { countNewIncidents, getIncident, listIncidents } from './queries.ts';
import { createIncident, updateFollowUp } from './service.ts';

export function registerIncidentRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
    const { database } = dependencies;

    function recordIncidentViews(caller: MemberCaller, incidents: Incident[]): Promise<void> {
        const subjectIds = incidents.flatMap(({ userId }) => userId ?? []);
        return recordView(dependencies, caller, 'incidents', subjectIds);
    }

    registerRoute(app, apiRoutes.createIncident, async ({ caller, body, reply }) => {
        const { incident, isRepeat } = await createIncident(dependencies, caller, body);
        await recordIncidentViews(caller, [incident]);
        if (isRepeat) reply.code(200);
        return incident;
    });

    registerRoute(app, apiRoutes.listIncidents, async ({ caller, query }) => {
        if (query.scope === 'own' || !hasScope(caller, 'workstation')) {
            return listIncidents(database, caller.orgId, query, await listOwnUserIds(database, caller));
        }
        const page = await listIncidents(database, caller.orgId, query);
        await recordIncidentViews(caller, page.items);
        return page;
    });

    registerRoute(app, apiRoutes.countIncidents, ({ caller, query }) =>
        countNewIncidents(database, caller.orgId, query.teamId)
    );

    registerRoute(app, apiRoutes.getIncident, async ({ caller, params }) => {
        const incident = await getIncident(database, caller.orgId, params.id);
        await recordIncidentViews(caller, [incident]);
        return incident;
    });

    registerRoute(app, apiRoutes.updateIncident, async ({ caller, params, body }) => {
        const incident = await updateFollowUp(dependencies, caller, params.id, body);
        await recordIncidentViews(caller, [incident]);
        return incident;
    });

    registerRoute(app, apiRoutes.moveIncident, async ({ caller, params, body }) => {
        const incident = await moveIncident(dependencies, caller, params.id, body);
        await recordIncidentViews(caller, [incident]);
        return incident;
    });
}
