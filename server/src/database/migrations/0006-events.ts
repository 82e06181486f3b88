import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
    await sql`
        create table audit_events (
            id bigint generated always as identity primary key,
            org_id uuid not null references organisations on delete cascade,
            type text not null,
            actor_id uuid references users on delete set null,
            subject_id uuid references users on delete set null,
            detail text,
            created_at timestamptz(3) not null
        );
        create index audit_events_org_id on audit_events (org_id, id);
        create index audit_events_actor_id on audit_events (actor_id);
        create index audit_events_subject_id on audit_events (subject_id) where subject_id is not null;

        create table access_events (
            id bigint generated always as identity primary key,
            subject_id uuid not null references users on delete cascade,
            administrator_id uuid references users on delete set null,
            record_type text not null,
            access_type text not null check (access_type in ('opened', 'exported')),
            created_at timestamptz(3) not null
        );
        create index access_events_subject_id on access_events (subject_id, id);
        create index access_events_administrator_id on access_events (administrator_id, subject_id, created_at);
    `.execute(database);
}
