import type { ServerDependencies } from '../../../dependencies.ts';
import { scheduleJob } from '../../../jobs/job-queue.ts';
import { enqueueMails } from '../../../mail/outbox.ts';
import { assessmentMail } from './mail.ts';
import { claimReminders } from './queries.ts';

const CLAIM_BATCH_SIZE = 500;
const HOURLY_CRON = '5 * * * *';

/** The mark on an assessment commits with its mail, so each reminder is enqueued once across replicas. */
export async function enqueueReminders({ database, clock }: ServerDependencies): Promise<void> {
    for (const type of ['expiring', 'overdue'] as const) {
        let claimedCount;
        do {
            claimedCount = await database.transaction().execute(async transaction => {
                const reminders = await claimReminders(transaction, type, clock.now(), CLAIM_BATCH_SIZE);
                const payloads = reminders.map(reminder => ({ ...reminder, type }));
                await enqueueMails(transaction, assessmentMail, payloads, { priority: 'bulk' });
                return reminders.length;
            });
        } while (claimedCount === CLAIM_BATCH_SIZE);
    }
}

export async function startReassessmentWorkers(dependencies: ServerDependencies): Promise<void> {
    await scheduleJob(dependencies, 'assessment-reminders', HOURLY_CRON, () => enqueueReminders(dependencies));
}
