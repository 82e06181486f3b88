import type { Reassessment } from '@nookwell/contract';
import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import { hasAssessmentExpired, isAssessmentDue } from '../../accounts/members/assessment-due.ts';
import { isOrganisationDeleted } from '../../accounts/organisations/is-deleted.ts';
import { isWorkingAt } from '../../accounts/working-days/conditions.ts';

const EXPIRY_NOTICE_DAYS = 14;

export type ReminderType = 'expiring' | 'overdue';

/** A condition on `users`: their organisation has an assessment to fill in. */
export const hasQuestions = sql<boolean>`exists (
    select from questions where questions.org_id = users.org_id and not retired
)`;

export function getReassessment(user: {
    reassessmentReason: Reassessment['reason'] | null;
    reassessmentRequestedAt: string | null;
}): Reassessment | null {
    const { reassessmentReason: reason, reassessmentRequestedAt: requestedAt } = user;
    return reason && requestedAt ? { reason, requestedAt } : null;
}

export async function setReassessment(transaction: Database, userId: string, reassessment: Reassessment | null) {
    await transaction
        .updateTable('users')
        .set({
            reassessmentReason: reassessment?.reason ?? null,
            reassessmentRequestedAt: reassessment?.requestedAt ?? null,
        })
        .where('id', '=', userId)
        .execute();
}

/**
 * Marks up to `limit` assessments whose reminder is due, and returns them. Concurrent callers claim different rows.
 * With a validity of `EXPIRY_NOTICE_DAYS` or less, the notice would follow the submission at once, so none is due.
 */
export function claimReminders(transaction: Database, type: ReminderType, now: Date, limit: number) {
    const timestamp = now.toISOString();
    const sentAtColumn = type === 'expiring' ? 'expiryReminderSentAt' : 'overdueReminderSentAt';
    const validityDays = sql.ref<number>('assessmentValidityDays');
    const hasExpired = hasAssessmentExpired(validityDays, now);
    // The notice period includes its last millisecond.
    const noticeEnd = new Date(now.getTime() + EXPIRY_NOTICE_DAYS * millisecondsInDay + 1);

    let dueAssessments = transaction
        .selectFrom('assessments')
        .innerJoin('organisations', 'organisations.id', 'assessments.orgId')
        .innerJoin('users', 'users.id', 'assessments.userId')
        .select('assessments.id')
        .where('status', '=', sql.lit('submitted'))
        .where('removedAt', 'is', null)
        .where('overdueReminderSentAt', 'is', null)
        .where(hasQuestions)
        .where(isWorkingAt(now));
    dueAssessments =
        type === 'overdue'
            ? dueAssessments.where(hasExpired)
            : dueAssessments
                  .where('expiryReminderSentAt', 'is', null)
                  .where('assessmentValidityDays', '>', EXPIRY_NOTICE_DAYS)
                  .where(eb => eb.not(hasExpired))
                  .where(hasAssessmentExpired(validityDays, noticeEnd));

    return transaction
        .with(
            cte => cte('claimed').materialized(),
            () => dueAssessments.limit(limit).forNoKeyUpdate('assessments').skipLocked()
        )
        .updateTable('assessments')
        .set(sentAtColumn, timestamp)
        .where('id', 'in', eb => eb.selectFrom('claimed').select('claimed.id'))
        .returning(['id as assessmentId', 'orgId', 'userId'])
        .execute();
}

/** Undefined for a removed user. `assessmentId` and `submittedAt` are those of the latest submission. */
export function findRecipient(database: Database, userId: string, now: Date) {
    const isDue = isAssessmentDue(sql.ref<number>('assessmentValidityDays'), now);
    return database
        .selectFrom('users')
        .innerJoin('organisations', 'organisations.id', 'users.orgId')
        .leftJoin('assessments', join => join.onRef('userId', '=', 'users.id').on('status', '=', 'submitted'))
        .select(['email', 'language', 'reassessmentReason', 'assessments.id as assessmentId', 'submittedAt'])
        .select(['organisations.name as organisationName', 'timezone', 'assessmentValidityDays', 'reviewDueAt'])
        .select(sql<boolean>`${isDue} and ${hasQuestions} and ${isWorkingAt(now)}`.as('isRemindable'))
        .where('users.id', '=', userId)
        .where('removedAt', 'is', null)
        .where(({ not }) => not(isOrganisationDeleted))
        .executeTakeFirst();
}
