import { apiRoutes, getCalendarDate, type RiskRecord } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { registerRoute } from '../../../http/register-route.ts';
import { recordView } from '../../audit/access-history/record-access.ts';
import { assignAction } from '../actions/assignment.ts';
import { confirmRisk, listUncheckedRisks, reopenRisk } from './checks.ts';
import { countFollowUps } from './follow-up-counts.ts';
import { listOpenRisks } from './open-risks.ts';
import { listCurrentRiskItems } from './queries.ts';
import { getRiskRecord } from './record.ts';
import { updateRiskItem } from './service.ts';

export function registerRiskRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
    const { database, clock } = dependencies;

    async function recordRiskView(caller: MemberCaller, record: RiskRecord): Promise<RiskRecord> {
        await recordView(dependencies, caller, 'risks', [record.userId]);
        return record;
    }

    registerRoute(app, apiRoutes.listRiskItems, async ({ caller }) => ({
        items: await listCurrentRiskItems(database, caller),
        nextCursor: null,
    }));

    registerRoute(app, apiRoutes.updateRiskItem, ({ caller, params, body }) =>
        updateRiskItem(database, caller, params.id, body, clock.now())
    );

    registerRoute(app, apiRoutes.listOpenRisks, async ({ caller, query }) => {
        const page = await listOpenRisks(database, caller, query);
        // A row names a person and reveals one of their answers.
        const personIds = page.items.map(risk => risk.person.id);
        await recordView(dependencies, caller, 'risks', personIds);
        return page;
    });

    registerRoute(app, apiRoutes.listUncheckedRisks, async ({ caller, query }) => {
        const page = await listUncheckedRisks(database, caller, query);
        const personIds = page.items.map(risk => risk.person.id);
        await recordView(dependencies, caller, 'risks', personIds);
        return page;
    });

    registerRoute(app, apiRoutes.getFollowUpCounts, ({ caller, query }) =>
        countFollowUps(database, caller, getCalendarDate(clock.now(), caller.timezone), query.teamId)
    );

    registerRoute(app, apiRoutes.getRiskRecord, async ({ caller, params }) =>
        recordRiskView(caller, await getRiskRecord(database, caller, params.id))
    );

    registerRoute(app, apiRoutes.assignAction, async ({ caller, params, body }) =>
        recordRiskView(caller, await assignAction(dependencies, caller, params.id, body))
    );

    registerRoute(app, apiRoutes.confirmRisk, async ({ caller, params, body }) =>
        recordRiskView(caller, await confirmRisk(dependencies, caller, params.id, body))
    );

    registerRoute(app, apiRoutes.reopenRisk, async ({ caller, params, body }) =>
        recordRiskView(caller, await reopenRisk(dependencies, caller, params.id, body))
    );
}
