import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
    await sql`
        -- No query finds a check-in by id, so id has no index. No foreign key targets organisations, because each
        -- insert would then lock the organisation's row.
        create table check_ins (
            id uuid not null default gen_random_uuid(),
            org_id uuid not null,
            user_id uuid not null,
            created_at timestamptz(3) not null,
            received_at timestamptz(3) not null,
            calendar_date date not null,
            mood smallint not null check (mood between 1 and 5),
            working_safely boolean,
            is_flagged boolean not null,
            source text not null check (source in ('manual', 'scheduled')),
            local_id text not null,
            note text,
            primary key (user_id, local_id),
            foreign key (org_id, user_id) references users (org_id, id) on delete cascade
        );
        create index check_ins_history on check_ins (user_id, created_at, id);
        create index check_ins_day on check_ins (org_id, calendar_date, is_flagged, created_at, id) include (user_id);

        create table support_requests (
            id uuid primary key default gen_random_uuid(),
            org_id uuid not null,
            user_id uuid not null,
            local_id text not null,
            category text not null check (category in ('mental_health', 'physical_safety', 'workload', 'other')),
            urgency text not null check (urgency in ('normal', 'urgent')),
            message text,
            status text not null default 'open' check (status in ('open', 'acknowledged', 'closed')),
            created_at timestamptz(3) not null,
            received_at timestamptz(3) not null,
            acknowledged_by uuid references users on delete set null,
            acknowledged_at timestamptz(3),
            closed_at timestamptz(3),
            next_reminder_at timestamptz(3),
            -- The queue's order: by status, then urgent first and longest waiting first; closed is newest first.
            queue_rank smallint not null generated always as (
                case status
                    when 'open' then case urgency when 'urgent' then 0 else 1 end
                    when 'acknowledged' then case urgency when 'urgent' then 2 else 3 end
                    else 4
                end
            ) stored,
            queue_position bigint not null generated always as (
                extract(epoch from created_at at time zone 'UTC') * case status when 'closed' then -1000 else 1000 end
            ) stored,
            foreign key (org_id, user_id) references users (org_id, id) on delete cascade,
            unique (user_id, local_id),
            check ((status = 'closed') = (closed_at is not null)),
            check (status <> 'acknowledged' or acknowledged_at is not null)
        );
        create index support_requests_history on support_requests (user_id, created_at, id);
        create index support_requests_queue on support_requests (org_id, queue_rank, queue_position, id)
            include (user_id);
        create index support_requests_reminders on support_requests (next_reminder_at)
            where status = 'open' and next_reminder_at is not null;
        create index support_requests_acknowledged_by on support_requests (acknowledged_by)
            where acknowledged_by is not null;

        create table admin_notes (
            id bigint generated always as identity primary key,
            request_id uuid not null references support_requests on delete cascade,
            author_id uuid references users on delete set null,
            local_id text,
            text text not null,
            created_at timestamptz(3) not null
        );
        create index admin_notes_request_id on admin_notes (request_id, id);
        create index admin_notes_author_id on admin_notes (author_id);

        create table undelivered_alerts (
            request_id uuid not null references support_requests on delete cascade,
            recipient_id uuid not null references users on delete cascade,
            primary key (request_id, recipient_id)
        );
        create index undelivered_alerts_recipient_id on undelivered_alerts (recipient_id);
    `.execute(database);
}
