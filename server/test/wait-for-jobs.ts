import { sql } from 'kysely';
import type { Database } from '../src/database/connection.ts';
import { waitUntil } from './wait-until.ts';

/** Waits until no job or mail is in progress or due. One that waits for a retry or a delay does not count. */
export function waitForJobs(database: Database) {
    return waitUntil(async () => {
        const { rows } = await sql`
            select from pgboss.job where state = 'active' or (state < 'active' and start_after <= now())
            union all select from outbox_mails where next_attempt_at <= now()
            union all select from smtp_connections where expires_at > now()
            limit 1
        `.execute(database);
        return rows.length === 0;
    });
}
