import { i18n } from '@shared/config/i18n';
import { createFormatters } from './create-formatters';
import { getElapsedTime } from './elapsed-time';

const englishFormatters = createFormatters('en-GB', i18n.getFixedT('en'));
const germanFormatters = createFormatters('de-DE', i18n.getFixedT('de'));

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 14, 6) }));
afterEach(() => jest.useRealTimers());

it('reads a calendar date as a local day', () => {
    expect(englishFormatters.formatDate('2027-01-08')).toBe('8 January');
});

it('adds the year to a date of another year', () => {
    expect(germanFormatters.formatDate('2026-12-02')).toBe('2. Dezember 2026');
});

it('formats the current date as Today', () => {
    expect(englishFormatters.formatDateTime(new Date(2027, 0, 10, 14, 2))).toBe('Today, 14:02');
});

it('formats ISO weekday 7 as Sunday under a US locale', () => {
    expect(createFormatters('en-US', i18n.getFixedT('en')).formatWeekday(7, 'long')).toBe('Sunday');
});

it.each([
    [new Date(2027, 0, 10, 14, 5), '1 minute'],
    [new Date(2027, 0, 10, 13, 7), '59 minutes'],
    [new Date(2027, 0, 10, 11, 30), '2 hours'],
    [new Date(2027, 0, 7, 9, 0), '3 days'],
])('formats the time elapsed since %p as %s', (date, expectedText) => {
    expect(englishFormatters.formatElapsedTime(getElapsedTime(date, new Date()))).toBe(expectedText);
});

it('uses the decimal separator of the language', () => {
    expect(germanFormatters.formatNumber(1234.56, 1)).toBe('1.234,6');
});
