import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

// A calendar date is a `yyyy-MM-dd` string. Arithmetic on it runs in UTC, which has no daylight saving changes.

export function getCalendarDate(instant: Date | string, timezone: string): string {
    return formatISO(toZonedTime(instant, timezone), { representation: 'date' });
}

export function addCalendarDays(date: string, dayCount: number): string {
    return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** 1 is Monday, 7 is Sunday. */
export function getIsoWeekday(date: string): number {
    return new Date(date).getUTCDay() || 7;
}

export function getWeekStart(date: string): string {
    return addCalendarDays(date, 1 - getIsoWeekday(date));
}

/** The instant at which clocks in `timezone` show `time` (`HH:mm`) on `date`. */
export function getZonedInstant(date: string, time: string, timezone: string): Date {
    return fromZonedTime(`${date}T${time}:00`, timezone);
}
