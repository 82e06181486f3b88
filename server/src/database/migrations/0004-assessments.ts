import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
    await sql`
        create table assessments (
            id uuid primary key default gen_random_uuid(),
            org_id uuid not null,
            user_id uuid not null,
            local_id text not null,
            status text not null check (status in ('draft', 'submitted', 'superseded')),
            answers jsonb not null,
            overall_level risk_colour,
            score integer not null default 0,
            red_count integer not null default 0,
            amber_count integer not null default 0,
            started_at timestamptz(3) not null,
            answered_at timestamptz(3) not null,
            submitted_at timestamptz(3),
            superseded_at timestamptz(3),
            signed_off_at timestamptz(3),
            signed_off_by uuid references users on delete set null,
            sign_off_comment text,
            expiry_reminder_sent_at timestamptz(3),
            overdue_reminder_sent_at timestamptz(3),
            is_user_removed boolean not null default false,
            foreign key (org_id, user_id) references users (org_id, id) on delete cascade,
            unique (user_id, local_id),
            check ((status = 'draft') = (submitted_at is null)),
            check ((status = 'draft') = (overall_level is null)),
            check ((status = 'superseded') = (superseded_at is not null)),
            check (status <> 'draft' or signed_off_at is null)
        );
        create unique index assessments_draft on assessments (user_id) where status = 'draft';
        create unique index assessments_submitted on assessments (user_id) where status = 'submitted';
        create index assessments_history on assessments (user_id, submitted_at, id);
        create index assessments_review_queue on assessments (org_id, overall_level, submitted_at, id)
            where status = 'submitted' and signed_off_at is null and not is_user_removed;
        create index assessments_reminders on assessments (org_id, submitted_at)
            where status = 'submitted' and overdue_reminder_sent_at is null and not is_user_removed;
        create index assessments_signed_off_by on assessments (signed_off_by) where signed_off_by is not null;

        create table risk_items (
            id uuid primary key default gen_random_uuid(),
            org_id uuid not null,
            user_id uuid not null,
            assessment_id uuid not null references assessments on delete cascade,
            question_id uuid not null,
            section text not null,
            title text not null,
            colour risk_colour not null check (colour <> 'green'),
            severity smallint not null check (severity between 1 and 5),
            advice text not null,
            training_ids uuid[] not null,
            status text not null default 'open' check (status in ('open', 'resolved')),
            resolved_note text,
            created_at timestamptz(3) not null,
            resolved_at timestamptz(3),
            dropped_at timestamptz(3),
            foreign key (org_id, user_id) references users (org_id, id) on delete cascade,
            unique (assessment_id, question_id),
            check ((status = 'resolved') = (resolved_at is not null))
        );
        create index risk_items_user_id on risk_items (org_id, user_id);
        -- The negated severity lets one row comparison page through "red first, then the highest severity".
        create index risk_items_open on risk_items (org_id, colour, (-severity), id)
            where status = 'open' and dropped_at is null;
        create index risk_items_open_by_section on risk_items (org_id, section, colour, (-severity), id)
            where status = 'open' and dropped_at is null;

        create table actions (
            id uuid primary key default gen_random_uuid(),
            org_id uuid not null,
            user_id uuid not null,
            risk_item_id uuid not null unique references risk_items on delete cascade,
            kind text not null check (kind in ('equipment', 'eye_test', 'advice')),
            note text,
            assignee_id uuid references users on delete set null,
            due_date date,
            due_sort_date date not null generated always as (coalesce(due_date, '9999-12-31')) stored,
            completion_note text,
            created_at timestamptz(3) not null,
            completed_at timestamptz(3),
            is_user_removed boolean not null default false,
            foreign key (org_id, user_id) references users (org_id, id) on delete cascade
        );
        create index actions_user_id on actions (user_id);
        create index actions_assignee_id on actions (assignee_id) where assignee_id is not null;
        create index actions_open on actions (org_id, due_sort_date, created_at, id)
            where completed_at is null and not is_user_removed;
        create index actions_completed on actions (org_id, completed_at, id)
            where completed_at is not null and not is_user_removed;
    `.execute(database);
}
