import { sql } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import { scheduleJob } from '../../../jobs/job-queue.ts';
import { enqueueMails } from '../../../mail/outbox.ts';
import { listAdministratorRecipients } from '../../accounts/members/mail-recipients.ts';
import { claimDigestDate, getDueDigestDate } from '../../accounts/organisations/daily-digest.ts';
import { signalDigestMail } from './mail.ts';
import { selectOpenSignals } from './queries.ts';

const HOURLY_CRON = '10 * * * *';

async function enqueueDigest(transaction: Database, orgId: string, date: string): Promise<void> {
    // A locked signal is being contacted or deleted, or another replica is announcing it.
    const signals = await selectOpenSignals(transaction, orgId)
        .select(['id', 'userId'])
        .where('isAnnounced', '=', sql.lit(false))
        .forNoKeyUpdate()
        .skipLocked()
        .execute();
    if (signals.length === 0 || !(await claimDigestDate(transaction, 'signalDigests', orgId, date))) return;

    await transaction
        .updateTable('signals')
        .set({ isAnnounced: true })
        .where('id', '=', sql<number>`any(${signals.map(signal => signal.id)})`)
        .execute();
    const recipients = await listAdministratorRecipients(transaction, orgId, 'wellbeing');
    const payloads = recipients
        .filter(recipient => signals.some(signal => signal.userId !== recipient.userId))
        .map(recipient => ({ orgId, recipientId: recipient.userId }));
    await enqueueMails(transaction, signalDigestMail, payloads, {
        priority: 'normal',
        getDeduplicationKey: payload => payload.recipientId,
    });
}

/** An organisation gets at most one e-mail a day: in the first run in which it is due and a signal is new. */
export async function enqueueDigests({ database, clock }: ServerDependencies): Promise<void> {
    const now = clock.now();
    const organisations = await database
        .selectFrom('organisations')
        .select(['id', 'timezone'])
        .where('id', 'in', sql<string>`(select org_id from signals where not is_contacted and not is_announced)`)
        .where('deletedAt', 'is', null)
        .execute();
    for (const { id, timezone } of organisations) {
        const today = getDueDigestDate(now, timezone);
        if (!today) continue;
        await database.transaction().execute(transaction => enqueueDigest(transaction, id, today));
    }
}

export async function startSignalWorkers(dependencies: ServerDependencies): Promise<void> {
    await scheduleJob(dependencies, 'signal-digests', HOURLY_CRON, () => enqueueDigests(dependencies));
}
