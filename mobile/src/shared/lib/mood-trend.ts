import { addCalendarDays } from '@nookwell/contract';

import { getMonth } from './calendar-month';

/** The number of days before and after a date that its average includes. */
export const TREND_RADIUS_DAYS = 3;

/** `meanMood` is null when no check-in lies within `TREND_RADIUS_DAYS` of `date`. */
export type TrendPoint = { date: string; meanMood: number | null };

/** A day's weight falls linearly with its distance from `date`, which keeps the curve smooth. */
function calculateMeanMood(moodsByDate: ReadonlyMap<string, number>, date: string): number | null {
    let moodSum = 0;
    let weightSum = 0;
    for (let dayOffset = -TREND_RADIUS_DAYS; dayOffset <= TREND_RADIUS_DAYS; dayOffset += 1) {
        const mood = moodsByDate.get(addCalendarDays(date, dayOffset));
        if (mood === undefined) continue;
        const weight = TREND_RADIUS_DAYS + 1 - Math.abs(dayOffset);
        moodSum += mood * weight;
        weightSum += weight;
    }
    return weightSum > 0 ? moodSum / weightSum : null;
}

/** The moving average for each day from the first check-in of `month` to its last. */
export function calculateMoodTrend(moodsByDate: ReadonlyMap<string, number>, month: string): TrendPoint[] {
    const dates = [...moodsByDate.keys()].filter(date => getMonth(date) === month).sort();
    const [firstDate, lastDate] = [dates[0], dates.at(-1)];
    if (!firstDate || !lastDate) return [];

    const points: TrendPoint[] = [];
    for (let date = firstDate; date <= lastDate; date = addCalendarDays(date, 1)) {
        points.push({ date, meanMood: calculateMeanMood(moodsByDate, date) });
    }
    return points;
}
