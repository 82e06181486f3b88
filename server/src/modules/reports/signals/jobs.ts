import { getCalendarDate, getZonedInstant } from '@nookwell/contract';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import { scheduleJob } from '../../../jobs/job-queue.ts';
import { enqueueMails } from '../../../mail/outbox.ts';
import { selectDigestRecipients, signalDigestMail } from './mail.ts';
import { selectOpenSignals } from './queries.ts';

const HOURLY_CRON = '10 * * * *';
/** In the organisation's time zone. */
const EARLIEST_DIGEST_TIME = '08:00';

/** Returns false if the organisation has had its e-mail of `date`. The row's lock serialises the replicas. */
async function claimDigestDate(transaction: Database, orgId: string, date: string): Promise<boolean> {
    const digest = await transaction
        .insertInto('signalDigests')
        .values({ orgId, sentDate: date })
        .onConflict(conflict =>
            conflict.column('orgId').doUpdateSet({ sentDate: date }).where('signalDigests.sentDate', '<', date)
        )
        .returning('orgId')
        .executeTakeFirst();
    return digest !== undefined;
}

async function enqueueDigest(transaction: Database, orgId: string, date: string): Promise<void> {
    // A locked signal is being contacted or deleted, or another replica is announcing it.
    const signals = await selectOpenSignals(transaction, orgId)
        .select(['id', 'userId'])
        .where('isAnnounced', '=', sql.lit(false))
        .forNoKeyUpdate()
        .skipLocked()
        .execute();
    if (signals.length === 0 || !(await claimDigestDate(transaction, orgId, date))) return;

    await transaction
        .updateTable('signals')
        .set({ isAnnounced: true })
        .where('id', '=', sql<number>`any(${signals.map(signal => signal.id)})`)
        .execute();
    const recipients = await selectDigestRecipients(transaction, orgId).execute();
    const payloads = recipients
        .filter(recipient => signals.some(signal => signal.userId !== recipient.id))
        .map(recipient => ({ orgId, recipientId: recipient.id }));
    await enqueueMails(transaction, signalDigestMail, payloads, {
        priority: 'normal',
        getDeduplicationKey: payload => payload.recipientId,
    });
}

/** An organisation gets at most one e-mail a day: in the first run after `EARLIEST_DIGEST_TIME` with a new signal. */
export async function enqueueDigests({ database, clock }: ServerDependencies): Promise<void> {
    const now = clock.now();
    const organisations = await database
        .selectFrom('organisations')
        .select(['id', 'timezone'])
        .where('id', 'in', sql<string>`(select org_id from signals where not is_contacted and not is_announced)`)
        .where('deletedAt', 'is', null)
        .execute();
    for (const { id, timezone } of organisations) {
        const today = getCalendarDate(now, timezone);
        if (now < getZonedInstant(today, EARLIEST_DIGEST_TIME, timezone)) continue;
        await database.transaction().execute(transaction => enqueueDigest(transaction, id, today));
    }
}

export async function startSignalWorkers(dependencies: ServerDependencies): Promise<void> {
    await scheduleJob(dependencies, 'signal-digests', HOURLY_CRON, () => enqueueDigests(dependencies));
}
