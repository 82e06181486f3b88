import { getCalendarDate, getZonedInstant } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';

const EARLIEST_DIGEST_TIME = '08:00';

/** Returns today's date in `timezone`, or undefined before `EARLIEST_DIGEST_TIME` there. */
export function getDueDigestDate(now: Date, timezone: string): string | undefined {
    const today = getCalendarDate(now, timezone);
    return now < getZonedInstant(today, EARLIEST_DIGEST_TIME, timezone) ? undefined : today;
}

/** Returns false if the organisation has had its digest of `date`. The row's lock serialises the replicas. */
export async function claimDigestDate(
    transaction: Database,
    table: 'followUpDigests' | 'signalDigests',
    orgId: string,
    date: string
): Promise<boolean> {
    const digest = await transaction
        .insertInto(table)
        .values({ orgId, sentDate: date })
        .onConflict(conflict =>
            conflict.column('orgId').doUpdateSet({ sentDate: date }).where(`${table}.sentDate`, '<', date)
        )
        .returning('orgId')
        .executeTakeFirst();
    return digest !== undefined;
}
