import { addMinutes } from 'date-fns/addMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import { acquireAdvisoryLock } from '../../../database/advisory-lock.ts';
import { selectRequestReaders } from '../support/readers.ts';
import { enqueueAlerts } from './enqueue-alerts.ts';

// A request sends a reminder every 15 minutes for 2 hours, then hourly for a day.
const FREQUENT_INTERVAL_MINUTES = 15;
const FREQUENT_PERIOD_HOURS = 2;
const INFREQUENT_INTERVAL_MINUTES = 60;
const REMINDER_PERIOD_HOURS = FREQUENT_PERIOD_HOURS + 24;

/** Only requests with the same readers share reminders. Otherwise a reminder's time would reveal a hidden request. */
interface ReaderGroup {
    orgId: string;
    readerIds: string[] | null;
}

function isInGroup({ orgId, readerIds }: ReaderGroup) {
    return sql<boolean>`support_requests.org_id = ${orgId} and support_requests.reader_ids is not distinct from ${readerIds}`;
}

export function getFirstReminderAt(receivedAt: Date): string {
    return addMinutes(receivedAt, FREQUENT_INTERVAL_MINUTES).toISOString();
}

function selectRemindedRequests(database: Database) {
    return database.selectFrom('supportRequests').where('status', '=', 'open').where('nextReminderAt', 'is not', null);
}

/** Counts each request's next reminder from this one, so that requests of different ages share their reminders. */
async function rescheduleReminders(transaction: Database, group: ReaderGroup, now: Date): Promise<void> {
    // The job runs once a minute, so a time later in its minute would delay each reminder by one run.
    const getTimeAfter = (minutes: number) => addMinutes(startOfMinute(now), minutes).toISOString();
    // An administrator is updating a locked request. Waiting for it could deadlock with an update of several.
    const requestIds = selectRemindedRequests(transaction)
        .select('id')
        .where(isInGroup(group))
        .forNoKeyUpdate()
        .skipLocked();
    await transaction
        .updateTable('supportRequests')
        .set('nextReminderAt', builder =>
            builder
                .case()
                .when('receivedAt', '>', subHours(now, FREQUENT_PERIOD_HOURS).toISOString())
                .then(builder.cast<string>(builder.val(getTimeAfter(FREQUENT_INTERVAL_MINUTES)), 'timestamptz'))
                .when('receivedAt', '>', subHours(now, REMINDER_PERIOD_HOURS).toISOString())
                .then(builder.cast<string>(builder.val(getTimeAfter(INFREQUENT_INTERVAL_MINUTES)), 'timestamptz'))
                .end()
        )
        .where('id', 'in', requestIds)
        .execute();
}

/** Sends each reader one reminder for all of their open urgent requests. The lock makes it one across replicas. */
function remindReaders(dependencies: ServerDependencies, group: ReaderGroup, now: Date): Promise<void> {
    const { orgId } = group;
    return dependencies.database.transaction().execute(async transaction => {
        await acquireAdvisoryLock(transaction, `support reminders ${orgId}`);
        const dueRequest = await selectRemindedRequests(transaction)
            .select('id')
            .where(isInGroup(group))
            .where('nextReminderAt', '<=', now.toISOString())
            .limit(1)
            .executeTakeFirst();
        if (!dueRequest) return;

        const readers = await selectRequestReaders(transaction)
            .select('users.id')
            .distinct()
            .where(isInGroup(group))
            .where('supportRequests.status', '=', 'open')
            .where('supportRequests.nextReminderAt', 'is not', null)
            .execute();
        const alerts = readers.map(
            ({ id }) => ({ orgId, recipientId: id, urgency: 'urgent', isReminder: true }) as const
        );
        await enqueueAlerts(dependencies, transaction, alerts, { priority: 'normal' });
        await rescheduleReminders(transaction, group, now);
    });
}

export async function sendDueReminders(dependencies: ServerDependencies): Promise<void> {
    const now = dependencies.clock.now();
    const groups = await selectRemindedRequests(dependencies.database)
        .select(['orgId', 'readerIds'])
        .distinct()
        .where('nextReminderAt', '<=', now.toISOString())
        .execute();
    for (const group of groups) await remindReaders(dependencies, group, now);
}
