import type { Urgency } from '@nookwell/contract';
import { millisecondsInMinute } from 'date-fns/constants';
import { subHours } from 'date-fns/subHours';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import { selectReaders } from '../support/readers.ts';
import { enqueueAlerts } from './enqueue-alerts.ts';

const COMBINING_INTERVAL_MS = 15 * millisecondsInMinute;

interface AlertedRequest {
    requestId: string;
    userId: string;
    urgency: Urgency;
    receivedAt: string;
}

/** Selects the author's other requests of the same urgency, from `startTime` until this one. */
function selectEarlierRequests(transaction: Database, request: AlertedRequest, startTime: Date) {
    return transaction
        .selectFrom('supportRequests')
        .select('id')
        .where('userId', '=', request.userId)
        .where('urgency', '=', request.urgency)
        .where('receivedAt', '>=', startTime.toISOString())
        .where('receivedAt', '<=', request.receivedAt)
        .where('id', '<>', request.requestId);
}

/** An author with an urgent request still open has been announced, so their next ones do not delay a colleague's. */
async function getAlertPriority(transaction: Database, request: AlertedRequest): Promise<Urgency> {
    if (request.urgency === 'normal') return 'normal';
    const openRequest = await selectEarlierRequests(transaction, request, subHours(request.receivedAt, 1))
        .where('status', '=', 'open')
        .limit(1)
        .executeTakeFirst();
    return openRequest ? 'normal' : 'urgent';
}

/**
 * In each quarter of an hour, an author's first excess request alerts at once. The second alerts at the quarter's end,
 * which covers all that follow it, so those return undefined.
 */
async function getCombinedDelaySeconds(transaction: Database, request: AlertedRequest): Promise<number | undefined> {
    const receivedTime = Date.parse(request.receivedAt);
    const elapsedMs = receivedTime % COMBINING_INTERVAL_MS;
    const earlierRequests = await selectEarlierRequests(transaction, request, new Date(receivedTime - elapsedMs))
        .where('isExcess', '=', true)
        .limit(2)
        .execute();
    if (earlierRequests.length === 0) return 0;
    return earlierRequests.length === 1 ? Math.ceil((COMBINING_INTERVAL_MS - elapsedMs) / 1000) : undefined;
}

/** Enqueues the alerts of a new request. They commit or roll back with `transaction`. Requires the author's `lockUser`. */
export async function notifyAdmins(
    dependencies: ServerDependencies,
    transaction: Database,
    requestId: string,
    urgency: Urgency
): Promise<void> {
    const readers = await selectReaders(transaction, requestId)
        .select(['supportRequests.orgId', 'supportRequests.userId', 'supportRequests.receivedAt', 'isExcess'])
        .select('users.id as recipientId')
        .execute();
    if (!readers[0]) return;
    const { orgId, userId, receivedAt, isExcess } = readers[0];
    const request = { requestId, userId, urgency, receivedAt };

    const delaySeconds = isExcess ? await getCombinedDelaySeconds(transaction, request) : 0;
    if (delaySeconds === undefined) return;
    const subject = isExcess ? { isCombined: true as const } : { requestId };
    const alerts = readers.map(({ recipientId }) => ({
        orgId,
        userId,
        recipientId,
        urgency,
        isReminder: false as const,
        ...subject,
    }));
    const priority = await getAlertPriority(transaction, request);
    await enqueueAlerts(dependencies, transaction, alerts, { priority, delaySeconds });
}
