import { getCalendarDate, getIsoWeekday } from '@nookwell/contract';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useLanguage } from '@shared/hooks/locale/use-language';
import { useMe } from '@shared/hooks/session';
import { findSupportedTimeZone, getTimeZoneCity } from '@shared/lib/time-zones';
import { formatISO } from 'date-fns/formatISO';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * A check-in belongs to a day in `ownTimezone`, or else in the organisation's time zone, so its date and time are shown
 * in that zone. The zone is named wherever the phone would show another value.
 */
export function useCheckInDates(ownTimezone?: string | null) {
    const { t } = useTranslation('checkIn');
    const formatters = useFormatters();
    const { checkInSchedule } = useMe().organisation;
    const supportedTimezone = useMemo(() => ownTimezone && findSupportedTimeZone(ownTimezone), [ownTimezone]);
    const timezone = supportedTimezone || checkInSchedule.timezone;
    const city = getTimeZoneCity(timezone, useLanguage());

    const getDate = (instant: Date | string) => getCalendarDate(instant, timezone);
    const appendZone = (text: string) => t('zone.qualified', { text, city });

    function isDateLocal(instant: Date | string): boolean {
        return getDate(instant) === formatISO(instant, { representation: 'date' });
    }

    function isTimeLocal(instant: Date | string): boolean {
        return isDateLocal(instant) && formatters.formatZonedTime(instant, timezone) === formatters.formatTime(instant);
    }

    /** "Today" and "Yesterday" would be ambiguous when the two zones have different dates. */
    function formatDay(instant: string): string {
        const date = getDate(instant);
        if (isDateLocal(instant)) return formatters.formatDay(date);
        return `${formatters.formatWeekday(getIsoWeekday(date))} ${formatters.formatShortDate(date)}`;
    }

    function formatTime(instant: string): string {
        const time = formatters.formatZonedTime(instant, timezone);
        return isTimeLocal(instant) ? time : appendZone(time);
    }

    return {
        getDate,
        isDateLocal,
        appendZone,
        /** Does not name the zone: show it with `formatTime` or `appendZone`. */
        formatDay,
        formatTime,
        formatDateTime: (instant: string) => `${formatDay(instant)}, ${formatTime(instant)}`,
        /** The caption of a view of whole days; undefined when the phone has the organisation's time. */
        getZoneCaption: (now: Date) => (isTimeLocal(now) ? undefined : t('zone.caption', { city })),
    };
}
