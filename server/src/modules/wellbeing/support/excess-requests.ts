import type { Urgency } from '@nookwell/contract';
import { subHours } from 'date-fns/subHours';
import type { Database } from '../../../database/connection.ts';

const SEPARATE_REQUESTS_PER_HOUR = 5;

/**
 * Whether a new request follows five of its author's within an hour. Only urgent requests count towards an urgent one,
 * so that an escalation keeps its priority. `transaction` must hold the author's lock.
 */
export async function isExcessRequest(
    transaction: Database,
    { userId, urgency }: { userId: string; urgency: Urgency },
    now: Date
): Promise<boolean> {
    const recentRequests = await transaction
        .selectFrom('supportRequests')
        .select('id')
        .where('userId', '=', userId)
        .where('receivedAt', '>', subHours(now, 1).toISOString())
        .$if(urgency === 'urgent', query => query.where('urgency', '=', 'urgent'))
        .limit(SEPARATE_REQUESTS_PER_HOUR)
        .execute();
    return recentRequests.length === SEPARATE_REQUESTS_PER_HOUR;
}
