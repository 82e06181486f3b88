import { calculateShare } from './calculate-share';

test.each([
    { count: 0, totalCount: 0, expectedShare: 0 },
    { count: 0, totalCount: 10, expectedShare: 0 },
    { count: 5, totalCount: 10, expectedShare: 0.5 },
    { count: 10, totalCount: 10, expectedShare: 1 },
    { count: 1, totalCount: 10_000, expectedShare: 0.01 },
    { count: 9999, totalCount: 10_000, expectedShare: 0.99 },
])('returns $expectedShare for $count of $totalCount', ({ count, totalCount, expectedShare }) => {
    expect(calculateShare(count, totalCount)).toBe(expectedShare);
});
