import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import { registerRoute } from '../../../http/register-route.ts';
import { listOwnUserIds } from './own-user-ids.ts';
import { listAccessEvents } from './queries.ts';

export function registerAccessHistoryRoutes(app: FastifyInstance, { database }: ServerDependencies): void {
    registerRoute(app, apiRoutes.listAccessEvents, async ({ caller, query }) =>
        listAccessEvents(database, await listOwnUserIds(database, caller), query)
    );
}
