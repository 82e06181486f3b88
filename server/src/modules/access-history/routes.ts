import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import type { ServerDependencies } from '../../dependencies.ts';
import { createPage, decodeCursor } from '../../http/pagination.ts';
import { registerRoute } from '../../http/register-route.ts';
import { selectAccessEvents } from './queries.ts';

const sortKeySchema = z.tuple([z.coerce.number().int()]);

export function registerAccessHistoryRoutes(app: FastifyInstance, { database }: ServerDependencies): void {
    registerRoute(app, apiRoutes.listAccessEvents, async ({ caller, query }) => {
        const [beforeId = Number.MAX_SAFE_INTEGER] = decodeCursor(query.cursor, sortKeySchema) ?? [];
        const rows = await selectAccessEvents(database, caller.userId)
            .where('event.id', '<', beforeId)
            .limit(query.limit + 1)
            .execute();
        const events = rows.map(row => ({ ...row, id: String(row.id) }));
        return createPage(events, query.limit, event => [event.id]);
    });
}
