import { sql, type Kysely } from 'kysely';

/** Each of these job queues has the name and the payload of a mail type. A new database has no pgboss schema yet. */
async function moveMailJobs(database: Kysely<unknown>): Promise<void> {
    const { rows } = await sql`select where to_regclass('pgboss.job') is not null`.execute(database);
    if (rows.length === 0) return;
    await sql`
        with job as (
            delete from pgboss.job where name in ('support-alert-mail', 'invite-mail', 'assessment-mail')
            returning *, case
                when name <> 'support-alert-mail' then 'bulk' when priority = 2 then 'urgent' else 'normal'
            end as mail_priority
        )
        insert into outbox_mails
            (id, type, priority, org_id, user_id, payload, batch_size, concurrency_key, next_attempt_at)
        select id, name, mail_priority, (data ->> 'orgId')::uuid, (data ->> 'userId')::uuid, data,
            greatest(1, -priority), mail_priority || ' ' || coalesce(data ->> 'recipientId', id::text), now()
        from job where state <= 'active' order by created_on
    `.execute(database);
}

/** Adds the outbox and the record of the SMTP account's use, and moves the pending mail jobs into the outbox. */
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
    await moveMailJobs(database);
}
