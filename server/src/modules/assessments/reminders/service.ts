import { NO_TEAM_ID, type PersonReminder, type ReminderAudience } from '@nookwell/contract';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { reserveSenderQuota, type InviteSender } from '../../accounts/invites/mail-limits.ts';
import { clearExpiredReturningUsers } from '../../accounts/invites/service.ts';
import { getFilterCondition } from '../../accounts/members/directory.ts';
import { createUserNotFoundError } from '../../accounts/members/queries.ts';
import { lockOrganisation } from '../../accounts/organisations/lock-organisation.ts';
import { getTeam } from '../../accounts/teams/queries.ts';
import { recordAuditEvent } from '../../audit/audit-log/record-audit-event.ts';
import { selectAudience } from './audience.ts';
import { enqueueInviteReminders, enqueueMemberReminders } from './enqueue-reminders.ts';
import { getMemberExclusion } from './exclusions.ts';

function auditReminders(transaction: Database, caller: MemberCaller, count: number, now: Date): Promise<void> {
    const createdAt = now.toISOString();
    return recordAuditEvent(transaction, { caller, type: 'reminders_sent', detail: String(count), createdAt });
}

/** Returns the number of recipients, which is 0 for a repeated request. Throws `not_found` for a deleted team. */
export function sendReminders(
    { database, clock }: ServerDependencies,
    caller: MemberCaller & InviteSender,
    audience: ReminderAudience
): Promise<number> {
    return database.transaction().execute(async transaction => {
        await lockOrganisation(transaction, caller, 'admin', 'workstation');
        const { teamId } = audience;
        if (teamId && teamId !== NO_TEAM_ID) await getTeam(transaction, caller.orgId, teamId);
        const now = clock.now();
        const recipients = await selectAudience(transaction, caller, audience, now)
            .select(['id', 'isInvite'])
            .where('exclusion', 'is', null)
            .execute();
        if (recipients.length === 0) return 0;

        const userIds = recipients.filter(({ isInvite }) => !isInvite).map(({ id }) => id);
        const inviteIds = recipients.filter(({ isInvite }) => isInvite).map(({ id }) => id);
        if (inviteIds.length > 0) await reserveSenderQuota(transaction, caller, inviteIds.length, now);
        await enqueueMemberReminders(transaction, caller.orgId, userIds);
        await clearExpiredReturningUsers(transaction, inviteIds, now);
        await enqueueInviteReminders(transaction, caller.orgId, inviteIds, now);
        await auditReminders(transaction, caller, recipients.length, now);
        return recipients.length;
    });
}

export function getPersonReminder(
    database: Database,
    caller: MemberCaller,
    userId: string,
    now: Date
): Promise<PersonReminder> {
    const status = sql<PersonReminder['status']>`case
        when ${getFilterCondition('due', caller, now)} then coalesce(${getMemberExclusion(now)}, 'available')
        else 'not_due'
    end`;
    return database
        .selectFrom('users')
        .select(['remindedAt', status.as('status')])
        .where('orgId', '=', caller.orgId)
        .where('id', '=', userId)
        .executeTakeFirstOrThrow(() => createUserNotFoundError(userId));
}

/** Sends nothing unless the status is `available`. */
export function remindPerson(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    userId: string
): Promise<PersonReminder> {
    return database.transaction().execute(async transaction => {
        await lockOrganisation(transaction, caller, 'admin', 'workstation');
        const now = clock.now();
        const reminder = await getPersonReminder(transaction, caller, userId, now);
        if (reminder.status !== 'available') return reminder;

        await enqueueMemberReminders(transaction, caller.orgId, [userId]);
        await auditReminders(transaction, caller, 1, now);
        return { ...reminder, status: 'pending' };
    });
}
