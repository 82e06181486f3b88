import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../dependencies.ts';
import { registerRoute } from '../../http/register-route.ts';
import { recordAccess } from '../access-history/record-access.ts';
import { listOpenRisks } from './queries.ts';

export function registerOpenRiskRoutes(app: FastifyInstance, { database, clock }: ServerDependencies): void {
    registerRoute(app, apiRoutes.listOpenRisks, async ({ caller, query }) => {
        const page = await listOpenRisks(database, caller.orgId, query);
        // A row names a person and reveals one of their answers.
        await recordAccess(database, {
            caller,
            subjectIds: page.items.map(risk => risk.person.id),
            recordType: 'risks',
            accessType: 'opened',
            createdAt: clock.now().toISOString(),
        });
        return page;
    });
}
