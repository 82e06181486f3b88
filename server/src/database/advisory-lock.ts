import { sql } from 'kysely';
import type { Database } from './connection.ts';

/** Serialises, across replicas, the transactions that lock the same `key`. The lock ends with the transaction. */
export async function acquireAdvisoryLock(transaction: Database, key: string): Promise<void> {
    await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(transaction);
}
