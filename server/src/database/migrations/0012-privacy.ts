import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
    await sql`
        alter table organisations add column deleted_at timestamptz(3);
        alter table sessions add column is_organisation_deleted boolean not null default false;
        create index users_removed_email on users (org_id, email) where removed_at is not null;

        create table applied_changes (id uuid primary key);

        -- Each column holds an administrator's name at the time of the action.
        alter table audit_events add column actor_name text;
        update audit_events set actor_name = display_name from users where users.id = actor_id;
        alter table access_events add column administrator_name text;
        update access_events set administrator_name = display_name from users where users.id = administrator_id;
        alter table assessments add column signer_name text;
        update assessments set signer_name = display_name from users where users.id = signed_off_by;
        alter table support_requests add column acknowledged_by_name text;
        update support_requests set acknowledged_by_name = display_name from users where users.id = acknowledged_by;
        alter table admin_notes add column author_name text;
        update admin_notes set author_name = display_name from users where users.id = author_id;
    `.execute(database);
}
