import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
    await sql`
        alter table assessments add column is_bulk_sign_off boolean not null default false;
        alter table users add column review_due_at timestamptz(3);
    `.execute(database);
}
