import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { parseISO } from 'date-fns/parseISO';
import { setISODay } from 'date-fns/setISODay';
import type { TFunction } from 'i18next';
import type { ElapsedTime } from './elapsed-time';

/** A `Date`, an ISO timestamp, or `YYYY-MM-DD`, which is read as a local calendar day. */
type DateInput = Date | string;

function parseDate(value: DateInput): Date {
    return typeof value === 'string' ? parseISO(value) : value;
}

export function createFormatters(languageTag: string, t: TFunction) {
    const createDateFormat = (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(languageTag, options);
    const timeFormat = createDateFormat({ timeStyle: 'short' });
    const timeFormatsByZone = new Map<string, Intl.DateTimeFormat>();
    const monthFormat = createDateFormat({ month: 'long', year: 'numeric' });
    const fullDateFormat = createDateFormat({ dateStyle: 'medium' });
    const percentFormat = new Intl.NumberFormat(languageTag, { style: 'percent' });
    const weekdayFormats = {
        short: createDateFormat({ weekday: 'short' }),
        long: createDateFormat({ weekday: 'long' }),
    };

    function createDateFormatter(month: 'short' | 'long') {
        const currentYearFormat = createDateFormat({ day: 'numeric', month });
        const otherYearFormat = createDateFormat({ day: 'numeric', month, year: 'numeric' });
        return (value: DateInput) => {
            const date = parseDate(value);
            return (isThisYear(date) ? currentYearFormat : otherYearFormat).format(date);
        };
    }

    const formatDate = createDateFormatter('long');
    const formatShortDate = createDateFormatter('short');

    function formatTime(value: DateInput): string {
        return timeFormat.format(parseDate(value));
    }

    function formatZonedTime(value: DateInput, timeZone: string): string {
        const format = timeFormatsByZone.get(timeZone) ?? createDateFormat({ timeStyle: 'short', timeZone });
        timeFormatsByZone.set(timeZone, format);
        return format.format(parseDate(value));
    }

    function formatDay(value: DateInput): string {
        const date = parseDate(value);
        if (isToday(date)) return t('dates.today');
        return isYesterday(date) ? t('dates.yesterday') : formatShortDate(date);
    }

    function formatWeekday(isoWeekday: number, width: 'short' | 'long' = 'short'): string {
        return weekdayFormats[width].format(setISODay(new Date(), isoWeekday));
    }

    function formatWeekdays(isoWeekdays: readonly number[]): string {
        const sortedWeekdays = [...isoWeekdays].sort();
        if (sortedWeekdays.length === 7) return t('dates.everyDay');
        if (sortedWeekdays.join('') === '12345') return t('dates.workdays');
        return sortedWeekdays.map(weekday => formatWeekday(weekday)).join(', ');
    }

    return {
        formatDate,
        formatShortDate,
        formatDateWithYear: (value: DateInput) => fullDateFormat.format(parseDate(value)),
        formatDay,
        formatTime,
        formatZonedTime,
        formatWeekday,
        formatWeekdays,
        formatDateTime: (value: DateInput) => `${formatDay(value)}, ${formatTime(value)}`,
        formatMonth: (value: DateInput) => monthFormat.format(parseDate(value)),
        formatElapsedTime: ({ unit, count }: ElapsedTime) => t(`dates.${unit}`, { count }),
        /** Formats `HH:mm` in UTC, because Hermes's `Date` and `Intl` disagree on a zone's past offsets. */
        formatClockTime: (time: string) => formatZonedTime(`2000-01-01T${time}Z`, 'UTC'),
        formatNumber: (value: number, maximumFractionDigits = 0) =>
            value.toLocaleString(languageTag, { maximumFractionDigits }),
        formatPercent: (ratio: number) => percentFormat.format(ratio),
    };
}
