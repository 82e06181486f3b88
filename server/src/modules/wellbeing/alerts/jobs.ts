import type { ServerDependencies } from '../../../dependencies.ts';
import { scheduleJob, startWorker } from '../../../jobs/job-queue.ts';
import { reportReaderLosses } from '../support/reassignment.ts';
import { sendPushAlert } from './delivery.ts';
import { pushAlertQueue } from './queues.ts';
import { sendDueReminders } from './reminders.ts';

// A job's group is its recipient and priority. A delivery that hangs holds one worker, and the rest serve other groups.
const WORKER_OPTIONS = { concurrency: 10, groupConcurrency: 1 };

export async function startAlertWorkers(dependencies: ServerDependencies): Promise<void> {
    if (dependencies.pushSender) {
        await startWorker(dependencies, pushAlertQueue, job => sendPushAlert(dependencies, job), WORKER_OPTIONS);
    }
    await scheduleJob(dependencies, 'support-reminders', '* * * * *', () => sendDueReminders(dependencies));
    await scheduleJob(dependencies, 'support-reader-losses', '* * * * *', () => reportReaderLosses(dependencies));
}
