import type { Language } from '@shared/config/i18n/resources';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';
import { setISODay } from 'date-fns/setISODay';
import type { TFunction } from 'i18next';

const DATE_LOCALES = { en: enGB, de, es };
const MINUTE_MS = 60_000;

/** A `Date`, an ISO timestamp, or `YYYY-MM-DD`, which is read as a local calendar day. */
type DateInput = Date | string;

function parseDate(value: DateInput): Date {
    return typeof value === 'string' ? parseISO(value) : value;
}

export function createFormatters(language: Language, languageTag: string, t: TFunction) {
    const locale = DATE_LOCALES[language];
    const createDateFormat = (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(languageTag, options);
    const timeFormat = createDateFormat({ timeStyle: 'short' });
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

    function formatTimeAgo(value: DateInput): string {
        const date = parseDate(value);
        if (Date.now() - date.getTime() < MINUTE_MS) return t('dates.justNow');
        return formatDistanceToNowStrict(date, { locale, addSuffix: true });
    }

    return {
        formatDate,
        formatShortDate,
        formatDay,
        formatTime,
        formatTimeAgo,
        formatWeekday,
        formatWeekdays,
        formatDateTime: (value: DateInput) => `${formatDay(value)}, ${formatTime(value)}`,
        formatElapsed: (value: DateInput) => formatDistanceToNowStrict(parseDate(value), { locale }),
        /** Formats `HH:mm` without a time zone conversion. */
        formatClockTime: (time: string) => formatTime(`2000-01-01T${time}`),
        formatNumber: (value: number, maximumFractionDigits = 0) =>
            value.toLocaleString(languageTag, { maximumFractionDigits }),
        formatPercent: (ratio: number) => percentFormat.format(ratio),
    };
}
