import { sql } from 'kysely';
import type { Database } from '../src/database/connection.ts';

/** Returns the names of the tables, pg-boss's included, whose rows as JSON contain `text`. */
export async function findTablesContaining(database: Database, text: string) {
    const { rows: tables } = await sql<{ name: string }>`
        select oid::regclass::text as name from pg_class
        where relkind in ('r', 'p') and not relispartition and relnamespace::regnamespace::text in ('public', 'pgboss')
        order by name
    `.execute(database);
    const tableNames: string[] = [];
    for (const { name } of tables) {
        const { rows } = await sql`
            select from ${sql.raw(name)} as record where strpos(to_jsonb(record)::text, ${text}) > 0 limit 1
        `.execute(database);
        if (rows.length > 0) tableNames.push(name);
    }
    return tableNames;
}
