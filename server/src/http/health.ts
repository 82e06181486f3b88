import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { ServerDependencies } from '../dependencies.ts';
import { registerRoute } from './register-route.ts';

export function registerHealthRoute(app: FastifyInstance, { database }: ServerDependencies): void {
    registerRoute(app, apiRoutes.getHealth, async () => {
        await sql`select 1`.execute(database);
        return { status: 'ok' as const };
    });
}
