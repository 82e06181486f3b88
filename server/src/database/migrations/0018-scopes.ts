import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
    await sql`
        create type admin_scope as enum ('all', 'wellbeing', 'workstation');
        alter table users add column admin_scope admin_scope not null default 'all',
            add constraint users_owner_scope check (role <> 'owner' or admin_scope = 'all');
        alter table invites add column admin_scope admin_scope not null default 'all';
    `.execute(database);
}
