import { getCalendarDate } from '@nookwell/contract';

import { findSupportedTimeZone } from './time-zones';

type DatedCheckIn = { createdAt: string; timezone?: string | null };

/** The calendar date to which a check-in belongs. */
export function getCheckInDate({ createdAt, timezone }: DatedCheckIn, organisationTimezone: string): string {
    return getCalendarDate(createdAt, (timezone && findSupportedTimeZone(timezone)) || organisationTimezone);
}

/** The mood of each day's last check-in, by calendar date, from `startDate` on. `checkIns` are newest first. */
export function getDailyMoods(
    checkIns: readonly (DatedCheckIn & { mood: number })[],
    startDate: string,
    organisationTimezone: string
): Map<string, number> {
    const moodsByDate = new Map<string, number>();
    for (const checkIn of checkIns) {
        const date = getCheckInDate(checkIn, organisationTimezone);
        if (date < startDate) break;
        if (!moodsByDate.has(date)) moodsByDate.set(date, checkIn.mood);
    }
    return moodsByDate;
}
