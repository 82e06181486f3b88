import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../dependencies.ts';
import { registerRoute } from '../../http/register-route.ts';
import { recordView } from '../access-history/record-access.ts';
import { listOpenRisks } from './queries.ts';

export function registerOpenRiskRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
    registerRoute(app, apiRoutes.listOpenRisks, async ({ caller, query }) => {
        const page = await listOpenRisks(dependencies.database, caller.orgId, query);
        // A row names a person and reveals one of their answers.
        const personIds = page.items.map(risk => risk.person.id);
        await recordView(dependencies, caller, 'risks', personIds);
        return page;
    });
}
