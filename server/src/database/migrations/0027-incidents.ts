import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
    await sql`
        create table incidents (
            id uuid primary key default gen_random_uuid(),
            org_id uuid not null references organisations on delete cascade,
            user_id uuid references users on delete set null,
            person_name text not null,
            recorder_id uuid references users on delete set null,
            recorder_name text not null,
            is_self_reported boolean not null,
            local_id text not null,
            kind text not null check (kind in ('injury', 'near_miss')),
            occurred_at timestamptz(3) not null,
            timezone text not null,
            calendar_date date not null,
            location text,
            description text not null,
            injury text,
            equipment text,
            received_at timestamptz(3) not null,
            first_day_off date,
            last_day_off date,
            cause text,
            action_taken text,
            report_status text not null default 'undecided'
                check (report_status in ('undecided', 'not_reported', 'reported')),
            reported_on date,
            report_method text,
            report_reference text,
            followed_up_at timestamptz(3),
            version integer not null default 1,
            unique (recorder_id, local_id)
        );
        create index incidents_org_id on incidents (org_id, occurred_at, id);
        create index incidents_user_id on incidents (user_id, occurred_at, id);
        create index incidents_new on incidents (org_id, occurred_at, id) where followed_up_at is null;
    `.execute(database);
}
