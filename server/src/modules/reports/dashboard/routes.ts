import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import { registerRoute } from '../../../http/register-route.ts';
import { getDashboard } from './queries.ts';

export function registerDashboardRoutes(app: FastifyInstance, { database, clock }: ServerDependencies): void {
    registerRoute(app, apiRoutes.getDashboard, ({ caller, query }) =>
        getDashboard(database, caller, clock.now(), query.teamId)
    );
}
