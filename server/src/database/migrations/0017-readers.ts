import { sql, type Kysely } from 'kysely';

/** Adds a request's chosen readers, its contact details and its replies. */
export async function up(database: Kysely<unknown>): Promise<void> {
    await sql`
        alter table support_requests
            add column reader_ids uuid[],
            add column is_reader_loss_reported boolean not null default false,
            add column callback_phone text,
            add column country_code text,
            add column is_mail_enabled boolean,
            add column closed_by uuid references users on delete set null,
            add column closed_by_name text,
            add column update_count integer not null default 0,
            add column seen_update_count integer not null default 0,
            add column author_replied_at timestamptz(3),
            add column is_erasure_pending boolean not null default false;
        create index support_requests_closed_by on support_requests (closed_by) where closed_by is not null;
        create index support_requests_restricted on support_requests (org_id)
            where reader_ids is not null and status <> 'closed';
        create index support_requests_awaiting_reply on support_requests (org_id, queue_rank, queue_position, id)
            where author_replied_at is not null;

        create table support_replies (
            id uuid primary key default gen_random_uuid(),
            sequence_number bigint generated always as identity,
            request_id uuid not null references support_requests on delete cascade,
            sender_id uuid references users on delete set null,
            sender_name text,
            is_from_author boolean not null,
            local_id text not null,
            text text not null,
            created_at timestamptz(3) not null,
            unique (sender_id, request_id, local_id)
        );
        create index support_replies_request_id on support_replies (request_id, sequence_number);
    `.execute(database);
}
