import type { SupportAlert } from '@nookwell/contract';
import { subHours } from 'date-fns/subHours';
import type { Database } from '../../../database/connection.ts';

const PRIORITIES = { urgent: 2, normal: 1, repeated: 0 };
const PRIORITISED_REQUESTS_PER_HOUR = 5;

/**
 * Orders the alerts that wait for a worker. Support requests have no rate limit, so reminders and the alerts of a
 * frequent author go last: otherwise one account could delay the alerts of every organisation.
 */
export async function getAlertPriority(
    database: Database,
    { urgency, isReminder }: SupportAlert,
    authorId: string,
    now: Date
): Promise<number> {
    if (isReminder) return PRIORITIES.repeated;
    const recentRequests = await database
        .selectFrom('supportRequests')
        .select('id')
        .where('userId', '=', authorId)
        .where('receivedAt', '>', subHours(now, 1).toISOString())
        .limit(PRIORITISED_REQUESTS_PER_HOUR + 1)
        .execute();
    return PRIORITIES[recentRequests.length > PRIORITISED_REQUESTS_PER_HOUR ? 'repeated' : urgency];
}
