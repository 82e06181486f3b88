import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import { registerRoute } from '../../../http/register-route.ts';
import { listAuditEvents } from './queries.ts';

export function registerAuditRoutes(app: FastifyInstance, { database }: ServerDependencies): void {
    registerRoute(app, apiRoutes.listAuditEvents, ({ caller, query }) =>
        listAuditEvents(database, caller.orgId, query)
    );
}
