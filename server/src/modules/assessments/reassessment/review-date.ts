import { getCalendarDate, getPendingReviewDueAt, getZonedInstant } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { hasAssessmentExpired } from '../../accounts/members/assessment-due.ts';
import { createUserNotFoundError } from '../../accounts/members/queries.ts';
import { lockUser } from '../../accounts/members/user-state.ts';
import { recordAuditEvent } from '../../audit/audit-log/record-audit-event.ts';

/** The date in the organisation's time zone. Null without one, and once a submission has met it. */
export async function getReviewDate(database: Database, caller: MemberCaller, userId: string): Promise<string | null> {
    const user = await database
        .selectFrom('users')
        .select(['lastAssessmentAt', 'reviewDueAt'])
        .where('id', '=', userId)
        .where('orgId', '=', caller.orgId)
        .where('removedAt', 'is', null)
        .executeTakeFirstOrThrow(() => createUserNotFoundError(userId));
    const dueAt = getPendingReviewDueAt(user.lastAssessmentAt, user.reviewDueAt);
    return dueAt && getCalendarDate(dueAt, caller.timezone);
}

/** A repeat changes nothing. */
export function setReviewDate(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    userId: string,
    { date, previousDate }: { date: string | null; previousDate: string | null }
): Promise<void> {
    return database.transaction().execute(async transaction => {
        const now = clock.now();
        await lockUser(transaction, caller.orgId, userId);
        const storedDate = await getReviewDate(transaction, caller, userId);
        if (storedDate === date) return;
        if (storedDate !== previousDate) {
            throw new ApiError('edit_conflict', `previousDate ${previousDate} is not the person's review date`);
        }
        if (date !== null && date <= getCalendarDate(now, caller.timezone)) {
            throw new ApiError('invalid_request', `date ${date} must be after today`);
        }

        const reviewDueAt = date && getZonedInstant(date, '00:00', caller.timezone).toISOString();
        await transaction.updateTable('users').set({ reviewDueAt }).where('id', '=', userId).execute();
        // Reminders that named the previous expiry are due again for the new one.
        await transaction
            .updateTable('assessments')
            .from('users')
            .set({ expiryReminderSentAt: null, overdueReminderSentAt: null })
            .where('users.id', '=', userId)
            .where('assessments.userId', '=', userId)
            .where('status', '=', 'submitted')
            .where(({ not }) => not(hasAssessmentExpired(caller.assessmentValidityDays, now)))
            .execute();
        const createdAt = now.toISOString();
        await recordAuditEvent(transaction, { caller, type: 'review_date_changed', subjectId: userId, createdAt });
    });
}
