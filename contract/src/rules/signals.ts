import { addCalendarDays } from './calendar.ts';

/** A low week is `LOW_WEEK_DAY_COUNT` days with a low mood within `SIGNAL_WINDOW_DAYS` consecutive days. */
export const SIGNAL_WINDOW_DAYS = 7;
const LOW_WEEK_DAY_COUNT = 3;

/** Whether the window that ends on `endDate` is a low week. `lowDates` may repeat a date. */
export function isLowWeek(lowDates: readonly string[], endDate: string): boolean {
    const startDate = addCalendarDays(endDate, 1 - SIGNAL_WINDOW_DAYS);
    return new Set(lowDates.filter(date => date >= startDate && date <= endDate)).size >= LOW_WEEK_DAY_COUNT;
}

/** Whether any window that contains `date` is a low week. A late check-in can complete one that ends after `date`. */
export function isInLowWeek(lowDates: readonly string[], date: string): boolean {
    const endDates = Array.from({ length: SIGNAL_WINDOW_DAYS }, (_, offset) => addCalendarDays(date, offset));
    return endDates.some(endDate => isLowWeek(lowDates, endDate));
}

/** Whether an answer is a signal once it is submitted. */
export function isSignalAnswer({ isConfidential, colour }: { isConfidential: boolean; colour: string }): boolean {
    return isConfidential && colour === 'red';
}
