import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
    await sql`
        create extension if not exists pg_trgm;
        create extension if not exists unaccent;

        -- Removes case and accents. Declared immutable so that a generated column can call it.
        create function fold_text(value text) returns text immutable parallel safe
            return translate(lower(unaccent('unaccent'::regdictionary, value) collate "und-x-icu"), 'ς', 'σ');

        create type user_role as enum ('employee', 'admin', 'owner');
        -- Sorts the most serious first.
        create type risk_colour as enum ('red', 'amber', 'green');

        create table organisations (
            id uuid primary key default gen_random_uuid(),
            name text not null,
            timezone text not null,
            schedule_enabled boolean not null default false,
            schedule_time text not null default '09:00' check (schedule_time ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'),
            schedule_weekdays smallint[] not null default '{1,2,3,4,5}' check (schedule_weekdays <@ '{1,2,3,4,5,6,7}'),
            assessment_validity_days integer not null default 365 check (assessment_validity_days > 0),
            support_contact_name text,
            support_contact_phone text,
            support_response_hours text,
            is_starter_set_imported boolean not null default false,
            data_deletion_count integer not null default 0,
            created_at timestamptz(3) not null
        );

        -- Every check-in updates its user's row; the free space lets that update skip the indexes.
        create table users (
            id uuid primary key default gen_random_uuid(),
            org_id uuid not null references organisations on delete cascade,
            email text not null,
            display_name text collate "und-x-icu" not null,
            search_text text not null generated always as (fold_text(display_name || ' ' || email)) stored,
            role user_role not null,
            language text not null default 'en',
            mute_reminder boolean not null default false,
            reassessment_reason text check (reassessment_reason in ('workspace_changed', 'administrator_request')),
            reassessment_requested_at timestamptz(3),
            created_at timestamptz(3) not null,
            removed_at timestamptz(3),
            data_deleted_at timestamptz(3),
            last_assessment_at timestamptz(3),
            overall_level risk_colour,
            last_check_in_at timestamptz(3),
            last_check_in_date date,
            -- The target of the foreign keys that keep a record in its user's organisation.
            unique (org_id, id),
            constraint users_owner_is_active check (role <> 'owner' or removed_at is null),
            check ((reassessment_reason is null) = (reassessment_requested_at is null))
        ) with (fillfactor = 85);
        create unique index users_active_email on users (email) where removed_at is null;
        create unique index users_owner on users (org_id) where role = 'owner';
        create index users_active on users (org_id, display_name, id) where removed_at is null;
        create index users_removed on users (org_id, display_name, id) where removed_at is not null;
        create index users_administrators on users (org_id, display_name, id)
            where removed_at is null and role <> 'employee';
        create index users_high_risk on users (org_id, display_name, id)
            where removed_at is null and overall_level = 'red';
        create index users_last_assessment on users (org_id, last_assessment_at) where removed_at is null;
        create index users_search on users using gin (search_text gin_trgm_ops) with (fastupdate = off);

        create table invites (
            id uuid primary key default gen_random_uuid(),
            org_id uuid not null references organisations on delete cascade,
            code text not null unique,
            email text not null,
            role user_role not null check (role <> 'owner'),
            language text not null default 'en',
            mail_status text not null default 'pending' check (mail_status in ('pending', 'sent', 'failed')),
            invited_by uuid references users on delete set null,
            created_at timestamptz(3) not null,
            expires_at timestamptz(3) not null,
            used_by uuid references users on delete cascade,
            used_at timestamptz(3),
            revoked_at timestamptz(3)
        );
        create unique index invites_unused on invites (org_id, email) where used_at is null and revoked_at is null;
        create index invites_org_id on invites (org_id);
        create index invites_email on invites (email);
        create index invites_invited_by on invites (invited_by);
        create index invites_used_by on invites (used_by) where used_by is not null;
    `.execute(database);
}
