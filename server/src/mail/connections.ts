import { sql } from 'kysely';
import { acquireAdvisoryLock } from '../database/advisory-lock.ts';
import type { Database } from '../database/connection.ts';
import { countAvailableSlots, type MailPriority, type MailUsage } from './capacity.ts';
import type { MailLimits } from './mailer.ts';

export const LEASE_SECONDS = 15;

const LEASE_EXPIRY = sql<string>`clock_timestamp() + make_interval(secs => ${LEASE_SECONDS})`;

/** The day's count is a difference of sequence numbers, so its cost does not grow with the quota. */
export function getMailUsage(database: Database): Promise<MailUsage> {
    return database
        .selectNoFrom([
            sql<number>`(select count(*) from smtp_connections where expires_at > now())`.as('connectionCount'),
            sql<number>`(select count(*) from sent_mails where sent_at > now() - interval '1 minute')`.as(
                'minuteCount'
            ),
            sql<number>`coalesce((select max(sequence_number) from sent_mails) + 1 - (
                select sequence_number from sent_mails where sent_at > now() - interval '1 day' order by sent_at limit 1
            ), 0)`.as('dayCount'),
            sql<number | null>`(
                select extract(epoch from now() - max(sent_at)) from sent_mails where priority = 'bulk'
            )`.as('secondsSinceBulkMail'),
        ])
        .executeTakeFirstOrThrow();
}

/**
 * Leases a connection for each mail that `selectMails` returns, and returns those mails. It must return at most
 * `slotCount` mails, with distinct keys. One replica at a time reserves, so together they stay within `limits`.
 */
export function reserveConnections<SelectedMail extends { concurrencyKey: string }>(
    database: Database,
    limits: MailLimits,
    priority: MailPriority,
    selectMails: (slotCount: number, transaction: Database) => SelectedMail[] | Promise<SelectedMail[]>
): Promise<SelectedMail[]> {
    return database.transaction().execute(async transaction => {
        await acquireAdvisoryLock(transaction, 'smtp connections');
        const slotCount = countAvailableSlots(priority, limits, await getMailUsage(transaction));
        const mails = slotCount > 0 ? await selectMails(slotCount, transaction) : [];
        if (mails.length === 0) return mails;

        await transaction
            .insertInto('smtpConnections')
            .values(mails.map(({ concurrencyKey }) => ({ concurrencyKey, expiresAt: LEASE_EXPIRY })))
            .onConflict(conflict => conflict.column('concurrencyKey').doUpdateSet({ expiresAt: LEASE_EXPIRY }))
            .execute();
        return mails;
    });
}

export async function renewConnections(database: Database, concurrencyKeys: string[]): Promise<void> {
    if (concurrencyKeys.length === 0) return;
    await database
        .updateTable('smtpConnections')
        .set({ expiresAt: LEASE_EXPIRY })
        .where('concurrencyKey', 'in', concurrencyKeys)
        .execute();
}

/** `sentPriority` is that of the message that the SMTP server accepted on the connection, if any. */
export async function releaseConnection(
    database: Database,
    concurrencyKey: string,
    sentPriority: MailPriority | undefined
): Promise<void> {
    if (sentPriority) await database.insertInto('sentMails').values({ priority: sentPriority }).execute();
    await database.deleteFrom('smtpConnections').where('concurrencyKey', '=', concurrencyKey).execute();
}

export async function purgeMailUsage(database: Database): Promise<void> {
    await sql`delete from sent_mails where sent_at < now() - interval '1 day'`.execute(database);
    await sql`delete from smtp_connections where expires_at < now() - interval '1 hour'`.execute(database);
}
