import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
    await sql`alter table assessments add column note text`.execute(database);
}
