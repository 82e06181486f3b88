import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import type { ServerDependencies } from '../../dependencies.ts';
import { createPage, decodeCursor } from '../../http/pagination.ts';
import { registerRoute } from '../../http/register-route.ts';

const sortKeySchema = z.tuple([z.coerce.number().int()]);

export function registerAuditRoutes(app: FastifyInstance, { database }: ServerDependencies): void {
    registerRoute(app, apiRoutes.listAuditEvents, async ({ caller, query }) => {
        const [beforeId = Number.MAX_SAFE_INTEGER] = decodeCursor(query.cursor, sortKeySchema) ?? [];
        const rows = await database
            .selectFrom('auditEvents as event')
            .leftJoin('users as actor', 'actor.id', 'event.actorId')
            .leftJoin('users as subject', 'subject.id', 'event.subjectId')
            .select(['event.id', 'event.type', 'event.detail', 'event.createdAt'])
            .select(['actor.displayName as actorName', 'subject.displayName as subjectName'])
            .where('event.orgId', '=', caller.orgId)
            .where('event.id', '<', beforeId)
            .orderBy('event.id', 'desc')
            .limit(query.limit + 1)
            .execute();
        const events = rows.map(row => ({ ...row, id: String(row.id) }));
        return createPage(events, query.limit, event => [event.id]);
    });
}
