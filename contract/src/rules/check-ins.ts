import type { CheckInSchedule } from '../schemas/organisation.ts';
import type { WorkingDays } from '../schemas/working-days.ts';
import { addCalendarDays, getCalendarDate, getIsoWeekday, getZonedInstant } from './calendar.ts';

/** iOS keeps 64 pending notifications. */
const MAX_SCHEDULED_PROMPTS = 60;

export const MAX_FLAGGED_MOOD = 2;

export function isCheckInFlagged(checkIn: { mood: number; workingSafely?: boolean | null }): boolean {
    return checkIn.mood <= MAX_FLAGGED_MOOD || checkIn.workingSafely === false;
}

export const DEFAULT_WORKING_DAYS: WorkingDays = { weekdays: [1, 2, 3, 4, 5, 6, 7], awayUntil: null };

export function isAway({ awayUntil }: WorkingDays, date: string): boolean {
    return awayUntil !== null && date <= awayUntil;
}

/** For today or a later date: `workingDays` holds no history. */
export function isWorkingDay(workingDays: WorkingDays, date: string): boolean {
    return workingDays.weekdays.includes(getIsoWeekday(date)) && !isAway(workingDays, date);
}

/** The schedule of one person. `timezone` is their own if the organisation has chosen local time. */
export type PromptSchedule = Omit<CheckInSchedule, 'isLocalTime'> & { workingDays?: WorkingDays };

/** `date` is the calendar date in the schedule's time zone. */
export type Prompt = { date: string; promptAt: Date };

function getUnansweredPrompt(schedule: PromptSchedule, date: string, answeredDate: string | null): Prompt | null {
    if (!schedule.enabled || date === answeredDate || !schedule.weekdays.includes(getIsoWeekday(date))) {
        return null;
    }
    if (schedule.workingDays && !isWorkingDay(schedule.workingDays, date)) return null;
    return { date, promptAt: getZonedInstant(date, schedule.time, schedule.timezone) };
}

/** The prompts after `now`, earliest first. `answeredDate` is the date for which the last check-in counts. */
export function getPromptTimes(
    schedule: PromptSchedule,
    now: Date,
    answeredDate: string | null,
    promptCount = MAX_SCHEDULED_PROMPTS
): Prompt[] {
    const today = getCalendarDate(now, schedule.timezone);
    const awayUntil = schedule.workingDays?.awayUntil;
    const firstDate = awayUntil && awayUntil > today ? awayUntil : today;
    const prompts: Prompt[] = [];
    for (let dayIndex = 0; dayIndex <= promptCount * 7 && prompts.length < promptCount; dayIndex += 1) {
        const prompt = getUnansweredPrompt(schedule, addCalendarDays(firstDate, dayIndex), answeredDate);
        if (prompt && prompt.promptAt > now) {
            prompts.push(prompt);
        }
    }
    return prompts;
}

/** Today's prompt, when its time has passed and no check-in has answered it. */
export function getDuePrompt(schedule: PromptSchedule, now: Date, answeredDate: string | null): Prompt | null {
    const prompt = getUnansweredPrompt(schedule, getCalendarDate(now, schedule.timezone), answeredDate);
    return prompt && prompt.promptAt <= now ? prompt : null;
}
