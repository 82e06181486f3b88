import { calculateShare } from './calculate-share';

test.each([
    { count: 0, total: 0, expected: 0 },
    { count: 0, total: 10, expected: 0 },
    { count: 5, total: 10, expected: 0.5 },
    { count: 10, total: 10, expected: 1 },
    { count: 1, total: 10_000, expected: 0.01 },
    { count: 9999, total: 10_000, expected: 0.99 },
])('returns $expected for $count of $total', ({ count, total, expected }) => {
    expect(calculateShare(count, total)).toBe(expected);
});
