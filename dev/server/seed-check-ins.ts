import { randomUUID } from 'node:crypto';
import { addCalendarDays, apiRoutes, getCalendarDate, getIsoWeekday, getZonedInstant } from '@nookwell/contract';
import { addMinutes } from 'date-fns/addMinutes';
import type { Member } from './api-client.ts';
import { getSeededFraction, selectSeededItem } from './seeded-random.ts';

export const CHECK_IN_SCHEDULE = { enabled: true, time: '09:00', weekdays: [1, 2, 3, 4, 5] };

const MAX_RESPONSE_DELAY_MINUTES = 45;
const RECENT_DAY_COUNT = 14;
/** The index of the employee whose low week appears under "May need support". */
const LOW_WEEK_EMPLOYEE_INDEX = 6;
const LOW_WEEK_MOODS_BY_AGE_DAYS: Record<number, number> = { 4: 2, 2: 2, 1: 1 };
const UNSAFE_EMPLOYEE_INDEX = 19;
const MOOD_DISTRIBUTIONS = [
    [2, 3, 3, 4, 4, 4, 4, 5, 5],
    [3, 4, 4, 4, 5, 5, 5],
    [3, 3, 3, 4, 4],
    [3, 3, 3, 4, 4, 4, 5],
];
const NOTES_BY_MOOD: Record<number, string[]> = {
    1: ['I have not spoken to anyone all week.'],
    2: ['My back is sore again.', 'Slept badly, and the deadline is close.', 'Calls all day, with no break.'],
    3: ['Building work next door.', 'A slow start, but getting there.', 'Tired eyes by the afternoon.'],
    4: ['Busy day, but going well.', 'The new lamp helps a lot.', 'Took a proper lunch break.'],
    5: ['Walked before work and feel great.', 'Finished the project!', 'No neck ache since I raised the screen.'],
};

function getCheckInProbability(employeeIndex: number, ageDays: number): number {
    // The first employee is the test login, whose calendar is nearly full.
    if (employeeIndex === 0) return 0.9;
    return ageDays < RECENT_DAY_COUNT ? 0.75 : 0.16;
}

/** Returns undefined for a day without a check-in. */
function getMood(employeeIndex: number, ageDays: number, date: string): number | undefined {
    const lowMood = employeeIndex === LOW_WEEK_EMPLOYEE_INDEX ? LOW_WEEK_MOODS_BY_AGE_DAYS[ageDays] : undefined;
    if (lowMood) return lowMood;
    if (ageDays > 0 && !CHECK_IN_SCHEDULE.weekdays.includes(getIsoWeekday(date))) return undefined;
    if (getSeededFraction('day', employeeIndex, ageDays) > getCheckInProbability(employeeIndex, ageDays))
        return undefined;
    const moods = MOOD_DISTRIBUTIONS[employeeIndex % MOOD_DISTRIBUTIONS.length]!;
    return selectSeededItem(moods, 'mood', employeeIndex, ageDays);
}

/** Each check-in follows its day's prompt. The server caps the time of today's at `now`. */
export async function seedCheckIns(employee: Member, employeeIndex: number, dayCount: number, now: Date) {
    const { timezone } = (await employee.callApi(apiRoutes.getMe)).organisation!.checkInSchedule;
    for (let ageDays = dayCount; ageDays >= 0; ageDays -= 1) {
        const date = addCalendarDays(getCalendarDate(now, timezone), -ageDays);
        const mood = getMood(employeeIndex, ageDays, date);
        if (mood === undefined) continue;
        const keys = [employeeIndex, ageDays];
        const hasNote = mood <= 2 || getSeededFraction('note', ...keys) < 0.25;
        await employee.callApi(apiRoutes.createCheckIn, {
            body: {
                localId: randomUUID(),
                source: 'scheduled',
                mood,
                workingSafely: employeeIndex !== UNSAFE_EMPLOYEE_INDEX || ageDays > 3,
                note: hasNote ? selectSeededItem(NOTES_BY_MOOD[mood]!, 'text', ...keys) : null,
                createdAt: addMinutes(
                    getZonedInstant(date, CHECK_IN_SCHEDULE.time, timezone),
                    getSeededFraction('time', ...keys) * MAX_RESPONSE_DELAY_MINUTES
                ).toISOString(),
            },
        });
    }
}
