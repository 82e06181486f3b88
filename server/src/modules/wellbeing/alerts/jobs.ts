import type { ServerDependencies } from '../../../dependencies.ts';
import { scheduleJob, startWorker } from '../../../jobs/job-queue.ts';
import { sendMailAlert, sendPushAlert } from './delivery.ts';
import { mailAlertQueue, pushAlertQueue } from './queues.ts';
import { sendDueReminders } from './reminders.ts';

// A job's group is its recipient and priority. A delivery that hangs holds one worker, and the rest serve other groups.
const WORKER_OPTIONS = { concurrency: 10, groupConcurrency: 1 };

export async function startAlertWorkers(dependencies: ServerDependencies): Promise<void> {
    await startWorker(
        dependencies,
        mailAlertQueue,
        (alert, job) => sendMailAlert(dependencies, alert, job.id),
        WORKER_OPTIONS
    );
    if (dependencies.pushSender) {
        await startWorker(dependencies, pushAlertQueue, job => sendPushAlert(dependencies, job), WORKER_OPTIONS);
    }
    await scheduleJob(dependencies, 'support-reminders', '* * * * *', () => sendDueReminders(dependencies));
}
