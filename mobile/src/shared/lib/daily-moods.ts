import { getCalendarDate } from '@nookwell/contract';

/** The mood of each day's last check-in, by calendar date, from `startDate` on. `checkIns` are newest first. */
export function getDailyMoods(
    checkIns: readonly { mood: number; createdAt: string }[],
    startDate: string,
    timezone: string
): Map<string, number> {
    const moodsByDate = new Map<string, number>();
    for (const { mood, createdAt } of checkIns) {
        const date = getCalendarDate(createdAt, timezone);
        if (date < startDate) break;
        if (!moodsByDate.has(date)) moodsByDate.set(date, mood);
    }
    return moodsByDate;
}
