import { sql } from 'kysely';
import type { Database } from '../src/database/connection.ts';
import { waitUntil } from './wait-until.ts';

/** Waits until no job is running or due. A job that waits for a retry or its `startAfter` does not count. */
export function waitForJobs(database: Database) {
    return waitUntil(async () => {
        const { rows } = await sql`
            select from pgboss.job where state = 'active' or (state < 'active' and start_after <= now()) limit 1
        `.execute(database);
        return rows.length === 0;
    });
}
