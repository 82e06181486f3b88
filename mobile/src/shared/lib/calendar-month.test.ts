import { getNextMonth, getPreviousMonth, listMonthWeeks } from './calendar-month';

it.each([
    ['2026-12-01', '2027-01-01'],
    ['2027-01-01', '2027-02-01'],
    ['2028-02-01', '2028-03-01'],
])('steps between %s and %s', (month, nextMonth) => {
    expect([getPreviousMonth(nextMonth), getNextMonth(month)]).toEqual([month, nextMonth]);
});

it.each([
    ['2027-02-01', 4, '2027-02-01', '2027-02-28'],
    ['2027-05-01', 6, '2027-04-26', '2027-06-06'],
])('lists %s as %i weeks from %s to %s', (month, weekCount, firstDate, lastDate) => {
    const weeks = listMonthWeeks(month);

    expect([weeks.length, weeks[0][0], weeks.at(-1).at(-1)]).toEqual([weekCount, firstDate, lastDate]);
});
