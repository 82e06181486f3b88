import { addCalendarDays, getWeekStart } from '@nookwell/contract';
import { ISO_WEEKDAYS } from '@shared/constants/weekdays';

// A month is the calendar date of its first day.

export function getMonth(date: string): string {
    return `${date.slice(0, 7)}-01`;
}

export function getPreviousMonth(month: string): string {
    return getMonth(addCalendarDays(month, -1));
}

export function getNextMonth(month: string): string {
    return getMonth(addCalendarDays(month, 31));
}

/** The dates of each week, from Monday, that has a day in `month`. */
export function listMonthWeeks(month: string): string[][] {
    const weeks: string[][] = [];
    for (let monday = getWeekStart(month); monday < getNextMonth(month); monday = addCalendarDays(monday, 7)) {
        weeks.push(ISO_WEEKDAYS.map(weekday => addCalendarDays(monday, weekday - 1)));
    }
    return weeks;
}
