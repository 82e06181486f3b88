import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { ServerDependencies } from '../../../dependencies.ts';
import { notifyAdmins } from './notify-admins.ts';

const FREQUENT_INTERVAL_MS = 15 * millisecondsInMinute;
const FREQUENT_PERIOD_MS = 2 * millisecondsInHour;
const REMINDER_PERIOD_MS = FREQUENT_PERIOD_MS + 24 * millisecondsInHour;

/** Returns the first reminder time after `now`: every 15 minutes for 2 hours, then hourly for a day, then null. */
export function getNextReminderAt(receivedAt: Date, now: Date): string | null {
    const elapsedMs = now.getTime() - receivedAt.getTime();
    if (elapsedMs >= REMINDER_PERIOD_MS) return null;
    const intervalMs = elapsedMs < FREQUENT_PERIOD_MS ? FREQUENT_INTERVAL_MS : millisecondsInHour;
    const offsetMs = (Math.floor(elapsedMs / intervalMs) + 1) * intervalMs;
    return new Date(receivedAt.getTime() + offsetMs).toISOString();
}

/** Returns false when no reminder is due. The row lock makes each reminder go out once across replicas. */
function sendNextReminder(dependencies: ServerDependencies, now: Date): Promise<boolean> {
    return dependencies.database.transaction().execute(async transaction => {
        const request = await transaction
            .selectFrom('supportRequests')
            .select(['id', 'urgency', 'receivedAt'])
            .where('status', '=', 'open')
            .where('nextReminderAt', '<=', now.toISOString())
            .limit(1)
            .forNoKeyUpdate()
            .skipLocked()
            .executeTakeFirst();
        if (!request) return false;

        await transaction
            .updateTable('supportRequests')
            .set({ nextReminderAt: getNextReminderAt(new Date(request.receivedAt), now) })
            .where('id', '=', request.id)
            .execute();
        await notifyAdmins(dependencies, transaction, request.id, request.urgency, { isReminder: true });
        return true;
    });
}

export async function sendDueReminders(dependencies: ServerDependencies): Promise<void> {
    const now = dependencies.clock.now();
    let hasSentReminder = true;
    while (hasSentReminder) hasSentReminder = await sendNextReminder(dependencies, now);
}
