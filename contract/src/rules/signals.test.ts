import { expect, it } from 'vitest';
import { isInLowWeek, isLowWeek } from './signals.ts';

it.each([
    [['2027-01-07', '2027-01-10', '2027-01-13'], true],
    [['2027-01-06', '2027-01-10', '2027-01-13'], false],
    [['2027-01-12', '2027-01-13', '2027-01-13'], false],
    [['2027-01-12', '2027-01-13', '2027-01-14'], false],
])('isLowWeek(%j, 2027-01-13) is %s', (lowDates, expected) => {
    expect(isLowWeek(lowDates, '2027-01-13')).toBe(expected);
});

it.each([
    [['2027-01-13', '2027-01-15', '2027-01-19'], true],
    [['2027-01-10', '2027-01-13', '2027-01-16'], true],
    [['2027-01-09', '2027-01-13', '2027-01-16'], false],
])('isInLowWeek(%j, 2027-01-13) is %s', (lowDates, expected) => {
    expect(isInLowWeek(lowDates, '2027-01-13')).toBe(expected);
});
