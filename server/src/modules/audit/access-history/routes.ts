import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import { registerRoute } from '../../../http/register-route.ts';
import { listAccessEvents } from './queries.ts';

export function registerAccessHistoryRoutes(app: FastifyInstance, { database }: ServerDependencies): void {
    registerRoute(app, apiRoutes.listAccessEvents, ({ caller, query }) =>
        listAccessEvents(database, caller.userId, query)
    );
}
