import type { Urgency } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import { enqueueJobs } from '../../../jobs/job-queue.ts';
import { enqueueMails } from '../../../mail/outbox.ts';
import { alertMail } from './delivery.ts';
import { pushAlertQueue, type Alert } from './queues.ts';

// With exponential backoff these retries end before the next reminder, so an outage ends without a backlog of them.
const REMINDER_PUSH_RETRY_LIMIT = 8;

/** A pending reminder or reply alert covers the requests that need it when it is sent, so a recipient needs only one. */
function getDeduplicationKey(alert: Alert, delaySeconds: number): string | undefined {
    if (alert.isReminder) return alert.recipientId;
    // A postponed alert must not replace an immediate one.
    return alert.isReply ? [alert.recipientId, alert.userId, alert.urgency, delaySeconds].join(' ') : undefined;
}

/** Enqueues each alert on every channel. They commit or roll back with `transaction`. */
export async function enqueueAlerts(
    { jobQueue, pushSender }: ServerDependencies,
    transaction: Database,
    alerts: Alert[],
    { priority, delaySeconds = 0 }: { priority: Urgency; delaySeconds?: number }
): Promise<void> {
    await enqueueMails(transaction, alertMail, alerts, {
        priority,
        delaySeconds,
        getDeduplicationKey: alert => getDeduplicationKey(alert, delaySeconds),
    });
    if (!pushSender || alerts.length === 0) return;

    const sessions = await transaction
        .selectFrom('sessions')
        .select(['id', 'userId'])
        .where(
            'userId',
            'in',
            alerts.map(alert => alert.recipientId)
        )
        .where('pushToken', 'is not', null)
        .execute();
    const jobs = alerts.flatMap(alert =>
        sessions
            .filter(session => session.userId === alert.recipientId)
            .map(session => ({
                data: { ...alert, sessionId: session.id },
                priority: priority === 'urgent' ? 2 : 1,
                startAfter: delaySeconds,
                // Workers that fetch at the same moment race for a group, so a group must not mix priorities.
                group: { id: `${alert.recipientId} ${priority}` },
                ...(alert.isReminder && { retryLimit: REMINDER_PUSH_RETRY_LIMIT }),
            }))
    );
    await enqueueJobs(jobQueue, transaction, pushAlertQueue, jobs);
}
