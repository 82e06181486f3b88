import { addCalendarDays, getCalendarDate, isLowWeek, MAX_FLAGGED_MOOD } from '@nookwell/contract';
import { useOwnTimeZone } from '@shared/hooks/prompts/use-own-time-zone';
import { useMe } from '@shared/hooks/session';
import { useCurrentTime } from '@shared/hooks/use-current-time';
import { getMonth } from '@shared/lib/calendar-month';
import { getCheckInDate, getDailyMoods } from '@shared/lib/daily-moods';
import { calculateMoodTrend, TREND_RADIUS_DAYS } from '@shared/lib/mood-trend';
import { useMemo, useState } from 'react';

import { useCheckIns, type CheckInEntry } from './use-check-ins';

function groupByDate(checkIns: readonly CheckInEntry[], timezone: string): Map<string, CheckInEntry[]> {
    const checkInsByDate = new Map<string, CheckInEntry[]>();
    for (const checkIn of checkIns) {
        const date = getCheckInDate(checkIn, timezone);
        checkInsByDate.set(date, [...(checkInsByDate.get(date) ?? []), checkIn]);
    }
    return checkInsByDate;
}

/** The user's check-ins for a calendar. It loads the pages that the selected month needs. */
export function useCheckInMonth() {
    const { timezone } = useMe().organisation.checkInSchedule;
    const today = getCalendarDate(useCurrentTime(), useOwnTimeZone());
    // Null follows the current month.
    const [selectedMonth, setMonth] = useState<string | null>(null);
    const month = selectedMonth ?? getMonth(today);
    const trendStartDate = addCalendarDays(month, -TREND_RADIUS_DAYS);
    const { query, checkIns, isComplete } = useCheckIns(trendStartDate);

    const checkInsByDate = useMemo(() => groupByDate(checkIns, timezone), [checkIns, timezone]);
    const dates = [...checkInsByDate.keys()];
    const lowDates = dates.filter(date => checkInsByDate.get(date)?.some(({ mood }) => mood <= MAX_FLAGGED_MOOD));
    const earliestDate = dates.at(-1) ?? today;

    return {
        query,
        checkIns,
        isComplete,
        checkInsByDate,
        today,
        month,
        setMonth,
        hasPreviousMonth: earliestDate < month || query.hasNextPage,
        trendPoints: calculateMoodTrend(getDailyMoods(checkIns, trendStartDate, timezone), month),
        hasLowWeek: isLowWeek(lowDates, today),
    };
}
