import type { ReminderExclusion } from '@nookwell/contract';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';
import { isWorkingAt } from '../../accounts/working-days/conditions.ts';
import { assessmentMail } from '../reassessment/mail.ts';
import { hasQuestions } from '../reassessment/queries.ts';

const MIN_MAIL_INTERVAL_HOURS = 24;

function getIntervalStart(now: Date): string {
    return subHours(now, MIN_MAIL_INTERVAL_HOURS).toISOString();
}

/** For a query on `users`: why the member gets no reminder at `now`, or null. A reminder to join counts as one. */
export function getMemberExclusion(now: Date) {
    return sql<ReminderExclusion | null>`case
        when exists (
            select from outbox_mails where outbox_mails.user_id = users.id and type = ${assessmentMail.name}
        ) then 'pending'
        when users.reminded_at > ${getIntervalStart(now)} or exists (
            select from invites where invites.used_by = users.id and last_sent_at > ${getIntervalStart(now)}
                and last_sent_at is distinct from first_sent_at
        ) then 'recently_mailed'
        when not ${hasQuestions} then 'no_questions'
        when not ${isWorkingAt(now)} then 'day_off'
    end`;
}

/** For a query on `invites`: why the invite is not sent again at `now`, or null. */
export function getInviteExclusion(now: Date) {
    return sql<ReminderExclusion | null>`case
        when mail_status = 'pending' then 'pending'
        when last_sent_at > ${getIntervalStart(now)} then 'recently_mailed'
    end`;
}
