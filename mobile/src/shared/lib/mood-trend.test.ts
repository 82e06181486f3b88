import { calculateMoodTrend } from './mood-trend';

const calculateMarchMeans = moodsByDate =>
    calculateMoodTrend(new Map(Object.entries(moodsByDate)), '2027-03-01').map(point => point.meanMood);

describe('calculateMoodTrend', () => {
    it('has one point for each day between the first and the last check-in', () => {
        expect(calculateMarchMeans({ '2027-03-05': 5, '2027-03-02': 2 })).toEqual([2.6, 3.2, 3.8, 4.4]);
    });

    it('includes the three days before the month in the average', () => {
        expect(calculateMarchMeans({ '2027-03-01': 5, '2027-02-26': 2, '2027-02-25': 1 })).toEqual([4.4]);
    });

    it('has a gap after seven days without a check-in', () => {
        expect(calculateMarchMeans({ '2027-03-09': 5, '2027-03-01': 2 })).toEqual([2, 2, 2, 2, null, 5, 5, 5, 5]);
    });

    it('is empty for a month without a check-in', () => {
        expect(calculateMarchMeans({ '2027-04-01': 4, '2027-02-28': 4 })).toEqual([]);
    });
});
