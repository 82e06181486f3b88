import { describe, expect, it } from 'vitest';
import { incidentFollowUpSchema } from '../schemas/incident.ts';
import { countDaysOff, findInvalidFollowUpDate, getIncidentGuidance } from './incidents.ts';

const NOW = new Date('2027-04-09T22:30:00Z');
const INCIDENT = {
    kind: 'injury',
    occurredAt: '2027-03-26T08:30:00Z',
    calendarDate: '2027-03-26',
    receivedAt: '2027-03-28T22:30:00Z',
    timezone: 'Europe/Berlin',
    firstDayOff: null,
    lastDayOff: null,
};

describe('countDaysOff', () => {
    it.each([
        ['is 0 without an absence', null, null, 0],
        ['excludes the day of the incident', '2027-03-26', '2027-03-26', 0],
        ['includes a weekend with a daylight saving change', '2027-03-26', '2027-03-29', 3],
        ['includes the first and last day of a later absence', '2027-04-01', '2027-04-02', 2],
        ['counts an absence without an end up to the local date', '2027-04-08', null, 3],
        ['is 0 for an absence that has not started', '2027-04-20', null, 0],
    ])('%s', (_title, firstDayOff, lastDayOff, expectedCount) => {
        expect(countDaysOff({ ...INCIDENT, firstDayOff, lastDayOff }, NOW)).toBe(expectedCount);
    });
});

describe('getIncidentGuidance', () => {
    it.each([
        [3, '2027-03-29', []],
        [4, '2027-03-30', ['ukRecord', 'germanyReport']],
        [7, '2027-04-02', ['ukRecord', 'germanyReport']],
        [8, '2027-04-03', ['ukRecord', 'ukReport', 'germanyReport']],
    ])('marks the thresholds that %i days off exceed', (_dayCount, lastDayOff, expectedRules) => {
        const guidance = getIncidentGuidance({ ...INCIDENT, firstDayOff: '2027-03-27', lastDayOff }, NOW);

        expect(guidance.filter(item => item.isThresholdExceeded).map(item => item.rule)).toEqual(expectedRules);
    });

    it("counts the UK's deadlines from the incident, and Germany's from the local date of receipt", () => {
        expect(getIncidentGuidance(INCIDENT, NOW).map(({ rule, deadline }) => [rule, deadline])).toEqual([
            ['ukRecord', null],
            ['ukReport', '2027-04-10'],
            ['ukSerious', '2027-04-05'],
            ['germanyReport', '2027-04-01'],
        ]);
    });

    it('gives a near miss only the rule for dangerous occurrences, undecided', () => {
        expect(getIncidentGuidance({ ...INCIDENT, kind: 'near_miss' }, NOW)).toMatchObject([
            { rule: 'ukSerious', isThresholdExceeded: null },
        ]);
    });
});

it.each([
    [{}, undefined],
    [{ firstDayOff: '2027-03-26', lastDayOff: '2027-03-26' }, undefined],
    [{ calendarDate: '2027-03-29', time: '00:30' }, undefined],
    [{ calendarDate: '2027-03-29', time: '00:31' }, 'calendarDate'],
    [{ calendarDate: '2027-03-27', firstDayOff: '2027-03-26' }, 'firstDayOff'],
    [{ firstDayOff: '2027-03-25' }, 'firstDayOff'],
    [{ lastDayOff: '2027-03-28' }, 'lastDayOff'],
    [{ firstDayOff: '2027-03-29', lastDayOff: '2027-03-28' }, 'lastDayOff'],
    [{ reportStatus: 'reported' }, 'reportedOn'],
    [{ reportStatus: 'reported', reportedOn: '2027-03-25' }, 'reportedOn'],
    [{ reportStatus: 'not_reported', reportedOn: '2027-03-27' }, 'reportedOn'],
])('findInvalidFollowUpDate of %j is %s', (fields, expectedField) => {
    expect(findInvalidFollowUpDate(INCIDENT, incidentFollowUpSchema.parse(fields))).toBe(expectedField);
});
