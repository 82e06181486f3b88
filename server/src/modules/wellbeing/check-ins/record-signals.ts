import {
    addCalendarDays,
    isInLowWeek,
    MAX_FLAGGED_MOOD,
    SIGNAL_WINDOW_DAYS,
    type CheckIn,
    type SignalKind,
} from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';

/** The user's days with a low mood that can share a window with `date`. */
async function listNearbyLowDates(transaction: Database, userId: string, date: string): Promise<string[]> {
    const rows = await transaction
        .selectFrom('checkIns')
        .select('calendarDate')
        .distinct()
        .where('userId', '=', userId)
        .where('mood', '<=', MAX_FLAGGED_MOOD)
        // These bounds contain the windows in every time zone.
        .where('createdAt', '>=', addCalendarDays(date, -SIGNAL_WINDOW_DAYS - 1))
        .where('createdAt', '<', addCalendarDays(date, SIGNAL_WINDOW_DAYS + 2))
        .execute();
    return rows.map(row => row.calendarDate);
}

/** Call it once, after the insert of `checkIn`. The result does not depend on how late it arrives. Requires `lockUser`. */
export async function recordCheckInSignals(
    transaction: Database,
    { orgId, userId, mood, workingSafely, receivedAt }: CheckIn,
    calendarDate: string
): Promise<void> {
    const kinds: SignalKind[] = [];
    if (workingSafely === false) kinds.push('not_safe');
    if (mood <= MAX_FLAGGED_MOOD) {
        const lowDates = await listNearbyLowDates(transaction, userId, calendarDate);
        if (isInLowWeek(lowDates, calendarDate)) kinds.push('low_week');
    }
    if (kinds.length === 0) return;
    await transaction
        .insertInto('signals')
        .values(kinds.map(kind => ({ orgId, userId, kind, calendarDate, receivedAt })))
        .execute();
}
