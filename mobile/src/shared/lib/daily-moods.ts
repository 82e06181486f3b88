import { getCalendarDate } from '@nookwell/contract';

import { findSupportedTimeZone } from './time-zones';

/** The mood of each day's last check-in, by calendar date, from `startDate` on. `checkIns` are newest first. */
export function getDailyMoods(
    checkIns: readonly { mood: number; createdAt: string; timezone?: string | null }[],
    startDate: string,
    organisationTimezone: string
): Map<string, number> {
    const moodsByDate = new Map<string, number>();
    for (const { mood, createdAt, timezone } of checkIns) {
        const date = getCalendarDate(createdAt, (timezone && findSupportedTimeZone(timezone)) || organisationTimezone);
        if (date < startDate) break;
        if (!moodsByDate.has(date)) moodsByDate.set(date, mood);
    }
    return moodsByDate;
}
