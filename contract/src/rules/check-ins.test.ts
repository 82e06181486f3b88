import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getDuePrompt, getPromptTimes, isCheckInFlagged } from './check-ins.ts';

const schedule = { enabled: true, time: '09:00', weekdays: [1, 2, 3, 4, 5], timezone: 'Europe/London' };

describe('getPromptTimes', () => {
    it('follows the change to summer time', () => {
        expect(getPromptTimes(schedule, new Date('2027-03-25T12:00:00Z'), null, 2)).toEqual([
            { date: '2027-03-26', promptAt: new Date('2027-03-26T09:00:00Z') },
            { date: '2027-03-29', promptAt: new Date('2027-03-29T08:00:00Z') },
        ]);
    });

    it('reads weekday 7 as Sunday', () => {
        const prompts = getPromptTimes({ ...schedule, weekdays: [7] }, new Date('2027-03-25T12:00:00Z'), null, 2);
        expect(prompts.map(prompt => prompt.date)).toEqual(['2027-03-28', '2027-04-04']);
    });

    it('skips the day of the last check-in', () => {
        const [prompt] = getPromptTimes(schedule, new Date('2027-03-25T08:31:00Z'), '2027-03-25');
        expect(prompt.date).toBe('2027-03-26');
    });

    it('is empty when the schedule is off', () => {
        expect(getPromptTimes({ ...schedule, enabled: false }, new Date('2027-03-25T08:00:00Z'), null)).toEqual([]);
    });

    it('returns 60 prompts at the scheduled local time in any time zone', () => {
        fc.assert(
            fc.property(
                fc.constantFrom('Europe/London', 'America/Los_Angeles', 'Asia/Kathmandu', 'Pacific/Auckland'),
                fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
                fc.date({ min: new Date('2027-01-01'), max: new Date('2028-01-01'), noInvalidDate: true }),
                (timezone, weekdays, now) => {
                    const timeFormat = new Intl.DateTimeFormat('en-GB', { timeZone: timezone, timeStyle: 'short' });
                    const prompts = getPromptTimes({ ...schedule, timezone, weekdays }, now, null);
                    expect(prompts.map(({ promptAt }) => timeFormat.format(promptAt))).toEqual(Array(60).fill('09:00'));
                }
            ),
            { seed: 20270110 }
        );
    });
});

describe('getDuePrompt', () => {
    it('is null before the scheduled time', () => {
        expect(getDuePrompt(schedule, new Date('2027-03-25T08:59:00Z'), null)).toBeNull();
    });

    it("is today's prompt from the scheduled time", () => {
        expect(getDuePrompt(schedule, new Date('2027-03-25T09:00:00Z'), null)?.date).toBe('2027-03-25');
    });

    it('is null on a day that is not scheduled', () => {
        expect(getDuePrompt(schedule, new Date('2027-03-27T10:00:00Z'), null)).toBeNull();
    });

    it("takes today from the schedule's time zone, not from UTC", () => {
        const prompt = getDuePrompt({ ...schedule, time: '00:15' }, new Date('2027-06-01T23:30:00Z'), '2027-06-01');
        expect(prompt?.date).toBe('2027-06-02');
    });

    it('is null after a check-in for today', () => {
        expect(getDuePrompt(schedule, new Date('2027-06-02T10:00:00Z'), '2027-06-02')).toBeNull();
    });
});

describe('isCheckInFlagged', () => {
    it.each([
        [{ mood: 2, workingSafely: true }, true],
        [{ mood: 5, workingSafely: false }, true],
        [{ mood: 3, workingSafely: null }, false],
    ])('rates %j as %s', (checkIn, expectedResult) => {
        expect(isCheckInFlagged(checkIn)).toBe(expectedResult);
    });
});
