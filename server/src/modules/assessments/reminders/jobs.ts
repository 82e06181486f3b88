import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import { scheduleJob } from '../../../jobs/job-queue.ts';
import { selectUnusedInvites } from '../../accounts/invites/queries.ts';
import { enqueueInviteReminders, enqueueMemberReminders } from './enqueue-reminders.ts';
import { getInviteExclusion, getMemberExclusion } from './exclusions.ts';

const REMINDER_DAYS = [3, 7, 14];
const HOURLY_CRON = '35 * * * *';

interface ScheduledOrganisation {
    id: string;
    remindersResumedAt: string | null;
}

/**
 * True if one of `REMINDER_DAYS` after `startColumn` has passed since the last mail. Several such days cause one
 * reminder, and a day that passed before the reminders were switched on causes none.
 */
function hasReminderDayPassed(
    startColumn: 'createdAt' | 'firstSentAt',
    lastMailColumn: 'remindedAt' | 'lastSentAt',
    { remindersResumedAt }: ScheduledOrganisation,
    now: Date
) {
    const start = sql.ref(startColumn);
    return sql<SqlBool>`exists (
        select from (
            select ${start} + day * interval '24 hours' from unnest(${REMINDER_DAYS}::integer[]) as day
        ) as reminder (due_at)
        where due_at > greatest(${start}, ${sql.ref(lastMailColumn)}, ${remindersResumedAt}::timestamptz)
            and due_at <= ${now.toISOString()}
    )`;
}

/** A member who has deleted their data may have submitted before that, and is not reminded. */
async function listDueUserIds(database: Database, organisation: ScheduledOrganisation, now: Date) {
    const users = await database
        .selectFrom('users')
        .select('id')
        .where('orgId', '=', organisation.id)
        .where('removedAt', 'is', null)
        .where('lastAssessmentAt', 'is', null)
        .where('dataDeletedAt', 'is', null)
        .where('hasReminderSchedule', '=', true)
        .where(hasReminderDayPassed('createdAt', 'remindedAt', organisation, now))
        .where(getMemberExclusion(now), 'is', null)
        .execute();
    return users.map(user => user.id);
}

/**
 * An invite that could not be delivered waits for an administrator. So does an administrator's invite, whose lifetime a
 * reminder would extend unasked.
 */
async function listDueInviteIds(database: Database, organisation: ScheduledOrganisation, now: Date) {
    const invites = await selectUnusedInvites(database, organisation.id)
        .select('id')
        .where('role', '=', 'employee')
        .where('mailStatus', '=', 'sent')
        .where(hasReminderDayPassed('firstSentAt', 'lastSentAt', organisation, now))
        .where(getInviteExclusion(now), 'is', null)
        .execute();
    return invites.map(invite => invite.id);
}

function selectScheduledOrganisations(database: Database) {
    return database
        .selectFrom('organisations')
        .select(['id', 'remindersResumedAt'])
        .where('hasAutomaticReminders', '=', true)
        .where('deletedAt', 'is', null);
}

export async function enqueueAutomaticReminders({ database, clock }: ServerDependencies): Promise<void> {
    for (const { id: orgId } of await selectScheduledOrganisations(database).execute()) {
        await database.transaction().execute(async transaction => {
            const organisation = await selectScheduledOrganisations(transaction)
                .where('id', '=', orgId)
                .forNoKeyUpdate()
                .executeTakeFirst();
            if (!organisation) return;
            const now = clock.now();
            await enqueueMemberReminders(transaction, orgId, await listDueUserIds(transaction, organisation, now));
            const inviteIds = await listDueInviteIds(transaction, organisation, now);
            await enqueueInviteReminders(transaction, orgId, inviteIds, now);
        });
    }
}

export function startReminderWorkers(dependencies: ServerDependencies): Promise<void> {
    return scheduleJob(dependencies, 'automatic-reminders', HOURLY_CRON, () => enqueueAutomaticReminders(dependencies));
}
