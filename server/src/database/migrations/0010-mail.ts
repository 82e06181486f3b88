import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
    await sql`
        -- There are no foreign keys, because each insert would then lock the organisation's or the user's row.
        create table outbox_mails (
            id uuid primary key,
            sequence_number bigint generated always as identity,
            type text not null,
            priority text not null check (priority in ('urgent', 'normal', 'bulk')),
            org_id uuid not null,
            user_id uuid,
            payload jsonb not null,
            batch_size integer not null,
            concurrency_key text not null,
            deduplication_key text,
            failure_count integer not null default 0,
            next_attempt_at timestamptz not null,
            unique (type, deduplication_key)
        );
        create index outbox_mails_order on outbox_mails (priority, org_id, batch_size, sequence_number);
        create index outbox_mails_due on outbox_mails (priority, next_attempt_at);
        create index outbox_mails_user_id on outbox_mails (user_id) where user_id is not null;

        create table smtp_connections (
            concurrency_key text primary key,
            expires_at timestamptz not null
        );

        create table sent_mails (
            sequence_number bigint generated always as identity primary key,
            priority text not null,
            sent_at timestamptz not null default clock_timestamp()
        );
        create index sent_mails_sent_at on sent_mails (sent_at);
        create index sent_mails_bulk on sent_mails (sent_at) where priority = 'bulk';
    `.execute(database);
}
