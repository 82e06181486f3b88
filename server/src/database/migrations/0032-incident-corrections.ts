import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
    await sql`
        alter table incidents
            add column original_kind text check (original_kind in ('injury', 'near_miss')),
            add column original_occurred_at timestamptz(3);
    `.execute(database);
}
