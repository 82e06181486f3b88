import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

export interface ElapsedTime {
    unit: 'minutes' | 'hours' | 'days';
    count: number;
}

/** The time from `start` to `now`, rounded down in the largest whole unit. `count` is below 1 in the first minute. */
export function getElapsedTime(start: Date | string, now: Date): ElapsedTime {
    const minuteCount = differenceInMinutes(now, start);
    if (minuteCount < minutesInHour) return { unit: 'minutes', count: minuteCount };
    if (minuteCount < minutesInDay) return { unit: 'hours', count: Math.floor(minuteCount / minutesInHour) };
    return { unit: 'days', count: Math.floor(minuteCount / minutesInDay) };
}
