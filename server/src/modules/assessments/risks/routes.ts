import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import { registerRoute } from '../../../http/register-route.ts';
import { recordView } from '../../audit/access-history/record-access.ts';
import { listOpenRisks } from './open-risks.ts';
import { listCurrentRiskItems } from './queries.ts';
import { updateRiskItem } from './service.ts';

export function registerRiskRoutes(app: FastifyInstance, { database, clock }: ServerDependencies): void {
    registerRoute(app, apiRoutes.listRiskItems, async ({ caller }) => ({
        items: await listCurrentRiskItems(database, caller),
        nextCursor: null,
    }));

    registerRoute(app, apiRoutes.updateRiskItem, ({ caller, params, body }) =>
        updateRiskItem(database, caller.userId, params.id, body, clock.now())
    );

    registerRoute(app, apiRoutes.listOpenRisks, async ({ caller, query }) => {
        const page = await listOpenRisks(database, caller, query);
        // A row names a person and reveals one of their answers.
        const personIds = page.items.map(risk => risk.person.id);
        await recordView({ database, clock }, caller, 'risks', personIds);
        return page;
    });
}
