import type { ServerDependencies } from '../dependencies.ts';
import { defineQueue, scheduleJob, startWorker } from '../jobs/job-queue.ts';
import type { OutboxPriority } from './capacity.ts';
import { purgeMailUsage } from './connections.ts';
import { enqueueMails, type MailPayload } from './outbox.ts';

/** Release 1.1.0 stored pending mail in these job queues. Each has the name and the payload of a mail type. */
const RELEASED_QUEUE_PRIORITIES: Record<string, OutboxPriority> = {
    'support-alert-mail': 'urgent',
    'invite-mail': 'bulk',
    'assessment-mail': 'bulk',
};

export async function startMailWorkers(dependencies: ServerDependencies): Promise<void> {
    const { database } = dependencies;
    // A migration would miss the jobs that a 1.1.0 replica enqueues during a rolling upgrade.
    for (const [name, priority] of Object.entries(RELEASED_QUEUE_PRIORITIES)) {
        await startWorker(dependencies, defineQueue<MailPayload>(name), (payload, job) =>
            enqueueMails(database, { name }, [payload], { priority, getDeduplicationKey: () => job.id })
        );
    }
    await scheduleJob(dependencies, 'purge-mail-usage', '23 * * * *', () => purgeMailUsage(database));
}
