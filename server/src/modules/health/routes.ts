import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { ServerDependencies } from '../../dependencies.ts';
import { registerRoute } from '../../http/register-route.ts';

export function registerHealthRoutes(app: FastifyInstance, { database }: ServerDependencies): void {
    registerRoute(app, apiRoutes.getHealth, async () => {
        await sql`select 1`.execute(database);
        return { status: 'ok' as const };
    });
}
