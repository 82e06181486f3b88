import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
    await sql`
        create table teams (
            id uuid primary key default gen_random_uuid(),
            org_id uuid not null references organisations on delete cascade,
            name text not null,
            name_key text not null,
            version integer not null default 1,
            unique (org_id, name_key)
        );

        alter table users add column team_id uuid references teams on delete set null;
        create index users_by_team on users (team_id, display_name, id) where team_id is not null;

        alter table invites add column team_id uuid references teams on delete set null;
        create index invites_by_team on invites (team_id, email) where team_id is not null;
    `.execute(database);
}
