import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import { createFairQueue } from '../../../http/fair-queue.ts';
import { registerRoute } from '../../../http/register-route.ts';
import { getInsights } from './queries.ts';

export function registerInsightsRoutes(app: FastifyInstance, { database, clock }: ServerDependencies): void {
    const runTask = createFairQueue({ concurrency: 2, maxTaskCount: 20 });
    registerRoute(app, apiRoutes.getInsights, ({ caller, query }) =>
        runTask(caller.orgId, () => getInsights(database, caller, clock.now(), query.teamId))
    );
}
