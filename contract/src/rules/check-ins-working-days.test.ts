import { expect, it } from 'vitest';
import { DEFAULT_WORKING_DAYS, getDuePrompt, getPromptTimes } from './check-ins.ts';

const MONDAY_NOON = new Date('2027-01-11T12:00:00Z');

function createSchedule(workingDays) {
    const schedule = { enabled: true, time: '09:00', weekdays: [1, 2, 3, 4, 5], timezone: 'Europe/London' };
    return { ...schedule, workingDays: { ...DEFAULT_WORKING_DAYS, ...workingDays } };
}

it.each([
    [{ weekdays: [3, 6] }, ['2027-01-13', '2027-01-20']],
    [{ weekdays: [6, 7] }, []],
    [{ awayUntil: '2027-01-14' }, ['2027-01-15', '2027-01-18']],
    [{ awayUntil: '2029-01-31' }, ['2029-02-01', '2029-02-02']],
    [{ awayUntil: '2027-01-01' }, ['2027-01-12', '2027-01-13']],
])('with %j the next two prompts are on %j', (workingDays, expectedDates) => {
    const prompts = getPromptTimes(createSchedule(workingDays), MONDAY_NOON, null, 2);
    expect(prompts.map(prompt => prompt.date)).toEqual(expectedDates);
});

it.each([{ weekdays: [2] }, { awayUntil: '2027-01-11' }])('with %j no prompt is due on Monday', workingDays => {
    expect(getDuePrompt(createSchedule(workingDays), MONDAY_NOON, null)).toBeNull();
});
