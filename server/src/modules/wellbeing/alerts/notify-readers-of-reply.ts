import type { Urgency } from '@nookwell/contract';
import { subSeconds } from 'date-fns/subSeconds';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import { isChosenReader, selectReaders } from '../support/readers.ts';
import { enqueueAlerts } from './enqueue-alerts.ts';

const COMBINING_INTERVAL_SECONDS = 300;

/**
 * An author's reply alerts at once. One that follows an unanswered reply within five minutes alerts five minutes
 * later, in one mail with those after it. Call it before `authorRepliedAt` is updated.
 */
export async function notifyReadersOfReply(
    dependencies: ServerDependencies,
    transaction: Database,
    { id, orgId, userId, urgency }: { id: string; orgId: string; userId: string; urgency: Urgency },
    now: Date
): Promise<void> {
    const recentlyRepliedRequests = transaction
        .selectFrom('supportRequests as replied')
        .select('replied.id')
        .where('replied.userId', '=', userId)
        .where('replied.urgency', '=', urgency)
        .where('replied.authorRepliedAt', '>', subSeconds(now, COMBINING_INTERVAL_SECONDS).toISOString())
        .where(isChosenReader('replied'));
    const readers = await selectReaders(transaction, id)
        .select(eb => ['users.id as recipientId', eb.exists(recentlyRepliedRequests).as('isAlerted')])
        .execute();

    for (const [isAlerted, recipients] of Map.groupBy(readers, reader => reader.isAlerted)) {
        const alerts = recipients.map(
            ({ recipientId }) => ({ orgId, userId, recipientId, urgency, isReminder: false, isReply: true }) as const
        );
        await enqueueAlerts(
            dependencies,
            transaction,
            alerts,
            isAlerted ? { priority: 'normal', delaySeconds: COMBINING_INTERVAL_SECONDS } : { priority: urgency }
        );
    }
}
