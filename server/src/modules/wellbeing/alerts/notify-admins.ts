import type { Urgency } from '@nookwell/contract';
import { millisecondsInMinute } from 'date-fns/constants';
import { subHours } from 'date-fns/subHours';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import { isChosenReader, selectReaders } from '../support/readers.ts';
import { enqueueAlerts } from './enqueue-alerts.ts';

const COMBINING_INTERVAL_MS = 15 * millisecondsInMinute;

interface AlertedRequest {
    id: string;
    userId: string;
    urgency: Urgency;
    receivedAt: string;
    isExcess: boolean;
}

interface Recipient {
    hasOpenRequest: boolean;
    excessCount: number;
}

const getElapsedMs = (request: AlertedRequest) => Date.parse(request.receivedAt) % COMBINING_INTERVAL_MS;

/** Each reader's figures count only the author's earlier requests, of the same urgency, that were sent to that reader. */
function listRecipients(transaction: Database, request: AlertedRequest) {
    const selectEarlierRequests = (startTime: Date) =>
        transaction
            .selectFrom('supportRequests as earlier')
            .select('earlier.id')
            .where('earlier.userId', '=', request.userId)
            .where('earlier.urgency', '=', request.urgency)
            .where('earlier.receivedAt', '>=', startTime.toISOString())
            .where('earlier.receivedAt', '<=', request.receivedAt)
            .where('earlier.id', '<>', request.id)
            .where(isChosenReader('earlier'));
    const openRequests = selectEarlierRequests(subHours(request.receivedAt, 1)).where('earlier.status', '=', 'open');
    const excessRequests = selectEarlierRequests(new Date(Date.parse(request.receivedAt) - getElapsedMs(request)))
        .where('earlier.isExcess', '=', true)
        .limit(2);

    return selectReaders(transaction, request.id)
        .select(({ exists, fn, selectFrom }) => [
            'users.id as recipientId',
            exists(openRequests).$castTo<boolean>().as('hasOpenRequest'),
            selectFrom(excessRequests.as('excess'))
                .select(fn.countAll<number>().as('count'))
                .$asScalar()
                .$notNull()
                .as('excessCount'),
        ])
        .execute();
}

/**
 * An author with an urgent request still open has been announced, so their next ones do not delay a colleague's.
 * In each quarter of an hour, an author's first excess request alerts at once. The second alerts at the quarter's end,
 * which covers all that follow it, so those return undefined.
 */
function getAlertOptions(request: AlertedRequest, { hasOpenRequest, excessCount }: Recipient) {
    const priority = hasOpenRequest ? 'normal' : request.urgency;
    if (!request.isExcess || excessCount === 0) return { priority, delaySeconds: 0 };
    if (excessCount > 1) return undefined;
    return { priority, delaySeconds: Math.ceil((COMBINING_INTERVAL_MS - getElapsedMs(request)) / 1000) };
}

/** Enqueues the alerts of a request. They commit or roll back with `transaction`. Requires the author's `lockUser`. */
export async function notifyAdmins(
    dependencies: ServerDependencies,
    transaction: Database,
    requestId: string,
    urgency: Urgency
): Promise<void> {
    const { orgId, ...row } = await transaction
        .selectFrom('supportRequests')
        .select(['id', 'orgId', 'userId', 'receivedAt', 'isExcess'])
        .where('id', '=', requestId)
        .executeTakeFirstOrThrow();
    const request = { ...row, urgency };
    const subject = request.isExcess ? { isCombined: true as const } : { requestId };
    const alert = { orgId, userId: request.userId, urgency, isReminder: false as const, ...subject };

    const recipients = await listRecipients(transaction, request);
    const groups = Map.groupBy(recipients, ({ hasOpenRequest, excessCount }) => `${hasOpenRequest} ${excessCount}`);
    for (const group of groups.values()) {
        const options = getAlertOptions(request, group[0]!);
        const alerts = group.map(({ recipientId }) => ({ ...alert, recipientId }));
        if (options) await enqueueAlerts(dependencies, transaction, alerts, options);
    }
}
