import { sql } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import { isDataException } from '../../../database/errors.ts';

/**
 * The contract checks the name against Node's time zone data, which can differ from PostgreSQL's. An unknown name
 * aborts the transaction, if `database` is one.
 */
export async function isTimeZoneKnown(database: Database, timezone: string): Promise<boolean> {
    try {
        await sql`select now() at time zone ${timezone}`.execute(database);
        return true;
    } catch (error) {
        if (!isDataException(error)) throw error;
        return false;
    }
}
