import { randomUUID } from 'node:crypto';
import { secondsInMinute } from 'date-fns/constants';
import { sql } from 'kysely';
import type { Database } from '../database/connection.ts';
import type { ServerDependencies } from '../dependencies.ts';
import { estimateBulkSeconds, MAIL_PRIORITIES, type OutboxPriority } from './capacity.ts';
import { getMailUsage } from './connections.ts';
import type { MailLimits } from './mailer.ts';

const OUTBOX_PRIORITIES = MAIL_PRIORITIES.filter(priority => priority !== 'signIn');

/** Holds ids only. The mail is deleted with the organisation `orgId`, and with the data of `userId`. */
export interface MailPayload {
    orgId: string;
    userId?: string;
    /** A recipient gets one mail at a time per priority, so a mailbox that hangs holds few connections. */
    recipientId?: string;
}

/** List each type in `modules/mail-types.ts`. */
export interface MailType<Payload extends MailPayload = MailPayload> {
    /** Stored with each pending mail, so it must not change. */
    name: string;
    /**
     * Loads what the mail needs and calls `dependencies.mailer.send` once, or not at all if the mail is obsolete.
     * If it throws, it is retried, unless the recipient was rejected or `isLastAttempt` is set.
     */
    send(dependencies: ServerDependencies, payload: Payload, attempt: { isLastAttempt: boolean }): Promise<void>;
}

interface EnqueueOptions<Payload> {
    priority: OutboxPriority;
    delaySeconds?: number;
    /** A mail is dropped if one of the same type and key is still pending. */
    getDeduplicationKey?: (payload: Payload) => string | undefined;
}

/** The mails commit or roll back with `transaction`. */
export async function enqueueMails<Payload extends MailPayload>(
    transaction: Database,
    type: MailType<Payload>,
    payloads: NoInfer<Payload>[],
    { priority, delaySeconds = 0, getDeduplicationKey }: EnqueueOptions<Payload>
): Promise<void> {
    if (payloads.length === 0) return;
    const rows = payloads.map(payload => ({ id: randomUUID(), payload, key: getDeduplicationKey?.(payload) }));
    await sql`
        insert into outbox_mails
            (id, type, priority, org_id, user_id, payload, batch_size, concurrency_key, deduplication_key, next_attempt_at)
        select id, ${type.name}, ${priority}, (payload ->> 'orgId')::uuid, (payload ->> 'userId')::uuid, payload,
            ${payloads.length}, concat_ws(' ', ${priority}::text, coalesce(payload ->> 'recipientId', id::text)), key,
            now() + make_interval(secs => ${delaySeconds})
        from json_to_recordset(${JSON.stringify(rows)}) as mail (id uuid, payload jsonb, key text)
        on conflict (type, deduplication_key) do nothing
    `.execute(transaction);
}

export async function deletePendingMails(
    transaction: Database,
    filter: { orgId: string } | { userId: string }
): Promise<void> {
    await transaction
        .deleteFrom('outboxMails')
        .where('priority', 'in', OUTBOX_PRIORITIES)
        .where(builder => builder.and(filter))
        .execute();
}

export async function listDuePriorities(database: Database): Promise<OutboxPriority[]> {
    const { rows } = await sql<{ priority: OutboxPriority }>`
        select priority from unnest(${OUTBOX_PRIORITIES}::text[]) as candidate (priority)
        where (select min(next_attempt_at) from outbox_mails where priority = candidate.priority) <= now()
    `.execute(database);
    return rows.map(row => row.priority);
}

/**
 * Returns up to `limit` due mails that are not in progress, with distinct concurrency keys. Organisations take turns
 * in the order of their ids, from the one after `previousOrgId`. Within an organisation smaller batches go first, so
 * that a single invite does not wait for an import.
 */
export async function listNextMails(
    transaction: Database,
    priority: OutboxPriority,
    previousOrgId: string | undefined,
    limit: number
) {
    const query = transaction
        .selectFrom('outboxMails')
        .select(['id', 'type', 'priority', 'orgId', 'concurrencyKey', 'failureCount', 'payload'])
        .where('priority', '=', priority)
        .where('nextAttemptAt', '<=', sql<string>`now()`)
        .where(
            sql<boolean>`concurrency_key not in (select concurrency_key from smtp_connections where expires_at > now())`
        )
        .orderBy('orgId')
        .orderBy('batchSize')
        .orderBy('sequenceNumber')
        .limit(limit);
    const laterMails = previousOrgId ? await query.where('orgId', '>', previousOrgId).execute() : [];
    const mails = laterMails.length > 0 ? laterMails : await query.execute();
    return mails.filter(
        (mail, index) => index === mails.findIndex(other => other.concurrencyKey === mail.concurrencyKey)
    );
}

export type OutboxMail = Awaited<ReturnType<typeof listNextMails>>[number];

export async function deleteMail(database: Database, mailId: string): Promise<void> {
    await database.deleteFrom('outboxMails').where('id', '=', mailId).execute();
}

export async function scheduleRetry(database: Database, mail: OutboxMail, delaySeconds: number): Promise<void> {
    await database
        .updateTable('outboxMails')
        .set({
            failureCount: mail.failureCount + 1,
            nextAttemptAt: sql`now() + make_interval(secs => ${delaySeconds})`,
        })
        .where('id', '=', mail.id)
        .execute();
}

/**
 * Estimates the time until the organisation's last bulk mail goes out. `isDelayed` is set while one is being retried
 * and no bulk mail has been sent for a minute.
 */
export async function getBulkMailForecast(
    database: Database,
    limits: MailLimits,
    orgId: string
): Promise<{ remainingSeconds: number; isDelayed: boolean }> {
    const backlogs = await database
        .selectFrom('outboxMails')
        .select(({ fn }) => ['orgId', fn.countAll<number>().as('mailCount'), fn.max('failureCount').as('failureCount')])
        .where('priority', '=', 'bulk')
        .groupBy('orgId')
        .execute();
    const { mailCount = 0, failureCount = 0 } = backlogs.find(backlog => backlog.orgId === orgId) ?? {};
    // Each other organisation sends as many as this one meanwhile, or all that it has.
    const totalCount = backlogs.reduce((sum, backlog) => sum + Math.min(backlog.mailCount, mailCount), 0);
    const usage = await getMailUsage(database);
    const isStalled = (usage.secondsSinceBulkMail ?? Infinity) > secondsInMinute;
    return {
        remainingSeconds: estimateBulkSeconds(totalCount, limits, usage),
        isDelayed: failureCount > 0 && isStalled,
    };
}
