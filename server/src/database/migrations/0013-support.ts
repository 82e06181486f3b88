import { sql, type Kysely } from 'kysely';

/** Marks the excess requests of a frequent author, and orders the queue by the time of receipt. */
export async function up(database: Kysely<unknown>): Promise<void> {
    await sql`
        -- Dropping the columns drops the indexes that name them.
        alter table support_requests
            drop column queue_rank,
            drop column queue_position,
            add column is_excess boolean not null default false;

        -- An urgent request is compared with the fifth urgent one before it, and a normal one with the fifth of any.
        update support_requests set is_excess = true
        from (
            select id, case urgency
                when 'urgent' then lag(received_at, 5) over (partition by user_id, urgency order by received_at, id)
                else lag(received_at, 5) over (partition by user_id order by received_at, id)
            end as earlier_received_at
            from support_requests
        ) as compared
        where compared.id = support_requests.id and earlier_received_at > received_at - interval '1 hour';

        alter table support_requests
            add column sequence_number bigint generated always as identity,
            -- By status, then excess requests last, urgent first and longest waiting first; closed is newest first.
            add column queue_rank smallint not null generated always as (
                case status
                    when 'closed' then 8
                    else 4 * (status = 'acknowledged')::int + 2 * is_excess::int + (urgency = 'normal')::int
                end
            ) stored,
            add column queue_position bigint not null generated always as (
                extract(epoch from received_at at time zone 'UTC') * case status when 'closed' then -1000 else 1000 end
            ) stored;

        create index support_requests_queue on support_requests (org_id, queue_rank, queue_position, id)
            include (user_id);
        create index support_requests_by_status on support_requests (org_id, status, queue_rank, queue_position, id);
        create index support_requests_received on support_requests (user_id, received_at);
    `.execute(database);
}
