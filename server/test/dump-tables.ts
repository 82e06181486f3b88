import { sql } from 'kysely';
import type { Database } from '../src/database/connection.ts';

/** Maps the name of every table, pg-boss's included, to its rows as JSON text. */
export async function dumpTables(database: Database) {
    const { rows: tables } = await sql<{ name: string }>`
        select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'pgboss')
    `.execute(database);
    const dump: Record<string, string> = {};
    for (const { name } of tables) {
        const { rows } = await sql<{ json: string }>`
            select coalesce(jsonb_agg(record), '[]')::text as json from ${sql.raw(name)} as record
        `.execute(database);
        dump[name] = rows[0].json;
    }
    return dump;
}

/** Returns the names of the tables in which `text` occurs. */
export async function findTablesContaining(database: Database, text: string) {
    const dump = await dumpTables(database);
    return Object.keys(dump).filter(name => dump[name].includes(text));
}
