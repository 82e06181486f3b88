import type { Urgency } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import { enqueueJobs } from '../../../jobs/job-queue.ts';
import { getAlertPriority } from './priority.ts';
import { mailAlertQueue, pushAlertQueue, type AlertJob } from './queues.ts';

// With exponential backoff these retries end before the next reminder, so an outage ends without a backlog of them.
const REMINDER_RETRY_LIMIT = 8;

/** Selects the administrators who may read a request: the active ones, except its author. */
export function selectRecipients(database: Database, requestId: string) {
    return database
        .selectFrom('supportRequests')
        .innerJoin('users', 'users.orgId', 'supportRequests.orgId')
        .where('supportRequests.id', '=', requestId)
        .where('users.role', '<>', 'employee')
        .where('users.removedAt', 'is', null)
        .whereRef('users.id', '<>', 'supportRequests.userId');
}

function createJob<Payload extends AlertJob>(data: Payload, priority: number) {
    return {
        data,
        priority,
        // Workers that fetch at the same moment race for a group, so a group must not mix priorities.
        group: { id: `${data.recipientId} ${priority}` },
        ...(data.isReminder && { retryLimit: REMINDER_RETRY_LIMIT }),
    };
}

/** Enqueues the alerts of one request. They commit or roll back with `transaction`. */
export async function notifyAdmins(
    { jobQueue, pushSender, clock }: ServerDependencies,
    transaction: Database,
    requestId: string,
    urgency: Urgency,
    { isReminder = false } = {}
): Promise<void> {
    const alert = { requestId, urgency, isReminder };
    const recipientQuery = selectRecipients(transaction, requestId).select([
        'supportRequests.orgId',
        'supportRequests.userId',
        'users.id as recipientId',
    ]);

    const recipients = await recipientQuery.execute();
    if (!recipients[0]) return;
    const priority = await getAlertPriority(transaction, alert, recipients[0].userId, clock.now());
    const mailJobs = recipients.map(recipient => createJob({ ...alert, ...recipient }, priority));
    await enqueueJobs(jobQueue, transaction, mailAlertQueue, mailJobs);
    if (!pushSender) return;

    const devices = await recipientQuery
        .innerJoin('sessions', 'sessions.userId', 'users.id')
        .select('sessions.id as sessionId')
        .where('sessions.pushToken', 'is not', null)
        .execute();
    const pushJobs = devices.map(device => createJob({ ...alert, ...device }, priority));
    await enqueueJobs(jobQueue, transaction, pushAlertQueue, pushJobs);
}
