import { sql } from 'kysely';
import type { Database } from '../../../src/database/connection.ts';

/** Returns a function that reads a checksum of the rows of each of the product's tables, except `excludedTables`. */
export async function createChecksumReader(database: Database, excludedTables: string[] = []) {
    const { rows: tables } = await sql<{ name: string }>`
        select tablename as name from pg_tables where schemaname = 'public' and tablename <> all(${excludedTables})
    `.execute(database);
    const selections = tables.map(
        ({ name }) => sql`
            select ${sql.lit(name)} as name, count(*) || ':' || coalesce(sum(hashtext(record::text)), 0) as checksum
            from ${sql.table(name)} as record`
    );
    const query = sql<{ name: string; checksum: string }>`${sql.join(selections, sql` union all `)}`.compile(database);

    return async function getChecksums() {
        const { rows } = await database.executeQuery(query);
        return Object.fromEntries(rows.map(({ name, checksum }) => [name, checksum]));
    };
}
