import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
    await sql`alter table invites add column is_returning boolean, add column returning_user_id uuid`.execute(database);
}
