import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import { registerRoute } from '../../../http/register-route.ts';
import { getInsights } from './queries.ts';

export function registerInsightsRoutes(app: FastifyInstance, { database, clock }: ServerDependencies): void {
    registerRoute(app, apiRoutes.getInsights, ({ caller }) => getInsights(database, caller, clock.now()));
}
