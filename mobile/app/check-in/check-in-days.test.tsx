import { act, screen } from '@testing-library/react-native';

import { createReviewedCheckIn } from '../../test/administration-fixtures';
import { createPage } from '../../test/fake-api';
import { createMembership } from '../../test/fake-session';
import { flushPendingUpdates, renderScreen } from '../../test/render-screen';
import { pressButton } from '../../test/user-actions';
import { createCheckInRecord } from '../../test/wellbeing-fixtures';
import { CheckInReviewScreen } from '../admin/CheckInReviewScreen';
import { CheckInHistoryScreen } from './CheckInHistoryScreen';

function createOrganisationFields(timezone) {
    return { checkInSchedule: { ...createMembership().organisation.checkInSchedule, timezone } };
}

async function advanceMinute() {
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    await flushPendingUpdates();
}

describe('check-in history', () => {
    it.each([
        ['Europe/London', 'Today, 06:30'],
        ['Europe/Berlin', 'Today, 07:30 (Berlin time)'],
        ['America/Los_Angeles', 'Sun 10 Jan, 22:30 (Los Angeles time)'],
    ])("dates a Monday's check-in on a phone in London, for an organisation in %s, as %s", async (timezone, text) => {
        jest.useFakeTimers({ now: new Date('2027-01-11T06:30:00Z') });

        await renderScreen(CheckInHistoryScreen, {
            organisation: createOrganisationFields(timezone),
            responses: { listCheckIns: createPage([createCheckInRecord()]) },
        });

        await pressButton(/January: Good/);

        expect(screen.getByText(text)).toBeOnTheScreen();
    });
});

describe('check-in review', () => {
    function renderReview() {
        jest.useFakeTimers({ now: new Date('2027-01-13T23:58:00Z') });
        return renderScreen(CheckInReviewScreen, {
            role: 'admin',
            responses: {
                getCheckInDay: { employeeCount: 4, checkedInCount: 0, flaggedCount: 0, otherMoods: [] },
                listDayCheckIns: createPage([]),
            },
        });
    }

    it('shows a new check-in without a tap', async () => {
        const { api } = await renderReview();
        api.setResponses({ listDayCheckIns: createPage([createReviewedCheckIn(1)]) });

        await advanceMinute();

        expect(screen.getByText('Employee 1')).toBeOnTheScreen();
    });

    it('moves to the new day at midnight', async () => {
        await renderReview();

        await advanceMinute();
        await advanceMinute();

        expect(screen.getByDisplayValue('2027-01-14')).toBeOnTheScreen();
    });

    it('stays on an earlier day at midnight', async () => {
        await renderReview();
        await pressButton('Previous day');

        await advanceMinute();
        await advanceMinute();

        expect(screen.getByDisplayValue('2027-01-12')).toBeOnTheScreen();
    });
});
