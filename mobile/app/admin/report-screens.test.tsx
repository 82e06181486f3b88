import { addCalendarDays, getCalendarDate } from '@nookwell/contract';
import { screen } from '@testing-library/react-native';
import {
    createDashboard,
    createReviewedCheckIn,
    createTrendWeeks,
    getMinutesAgo,
} from '../../test/administration-fixtures';
import { createPage } from '../../test/fake-api';
import { createMembership, createTestId } from '../../test/fake-session';
import { renderScreen } from '../../test/render-screen';
import { fillField, pressButton, pressChoice } from '../../test/user-actions';
import { AuditLogScreen } from './AuditLogScreen';
import { CheckInReviewScreen } from './CheckInReviewScreen';
import { InsightsScreen } from './InsightsScreen';
import { OpenRisksScreen } from './OpenRisksScreen';

const getToday = () => getCalendarDate(new Date(), 'Europe/London');

describe('check-in review', () => {
    const responses = {
        getCheckInDay: { employeeCount: 4, checkedInCount: 2, flaggedCount: 1, otherMoods: [{ mood: 4, count: 1 }] },
        listDayCheckIns: createPage([
            createReviewedCheckIn(1, { mood: 2, workingSafely: false, note: 'No heating.' }),
            createReviewedCheckIn(2),
        ]),
        listDayAbsences: createPage([{ id: createTestId(3), displayName: 'Employee 3' }]),
    };
    const renderReview = () => renderScreen(CheckInReviewScreen, { role: 'admin', responses });

    test('shows the note and both reasons of a flagged check-in', async () => {
        await renderReview();

        for (const text of ['No heating.', 'Low mood', 'Not working safely'])
            expect(screen.getByText(text)).toBeOnTheScreen();
    });

    test('names everyone only when asked, and for that day only', async () => {
        const { api } = await renderReview();

        await pressButton('Show names');
        await pressButton('Previous day');

        expect(api.getRequests('listDayCheckIns').map(({ query }) => query.filter)).toEqual([
            'notable',
            'all',
            'notable',
        ]);
    });

    test('lists who has not checked in', async () => {
        await renderReview();

        await pressChoice('radio', 'Not checked in');

        expect(screen.getByText('Employee 3')).toBeOnTheScreen();
    });

    test('keeps the controls mounted when the list changes', async () => {
        await renderReview();
        const dayInput = screen.getByLabelText('Day');

        await pressButton('Previous day');
        await pressChoice('radio', 'Not checked in');

        expect(dayInput).toBeOnTheScreen();
    });

    test('fetches no check-ins while the absences are shown', async () => {
        const { api } = await renderReview();
        await pressChoice('radio', 'Not checked in');

        await pressButton('Previous day');

        expect(api.getRequests('listDayCheckIns')).toHaveLength(1);
    });

    test.each([
        [false, 1],
        [true, 0],
    ])('with the prompt enabled %s, an empty day has %i offers to set it', async (enabled, expectedCount) => {
        await renderScreen(CheckInReviewScreen, {
            role: 'admin',
            organisation: { checkInSchedule: { ...createMembership().organisation.checkInSchedule, enabled } },
            responses: {
                getCheckInDay: { ...responses.getCheckInDay, otherMoods: [] },
                listDayCheckIns: createPage([]),
            },
        });

        expect(screen.queryAllByRole('button', { name: 'Set the daily prompt' })).toHaveLength(expectedCount);
    });

    test('loads the previous day', async () => {
        const { api } = await renderReview();

        await pressButton('Previous day');

        expect(api.getRequests('listDayCheckIns').map(({ params }) => params.date)).toEqual([
            getToday(),
            addCalendarDays(getToday(), -1),
        ]);
    });

    test('stays on today when a future day is picked', async () => {
        await renderReview();

        await fillField('Day', addCalendarDays(getToday(), 3));

        expect(screen.getByLabelText('Day')).toHaveDisplayValue(getToday());
    });
});

describe('open risks', () => {
    const person = { id: createTestId(1), displayName: 'Employee 1' };
    const risk = {
        id: createTestId(40),
        assessmentId: createTestId(41),
        section: 'screen',
        title: 'Screen flickers',
        colour: 'red',
        severity: 4,
        person,
    };
    const responses = { getDashboard: createDashboard(), listOpenRisks: createPage([risk]) };

    test('applies the filter of the route', async () => {
        const params = { colour: 'red', section: 'screen' };

        const { api } = await renderScreen(OpenRisksScreen, { role: 'admin', params, responses });

        expect(api.getRequests('listOpenRisks')).toMatchObject([{ query: params }]);
    });

    test('opens the record of a risk', async () => {
        const { navigatedRoutes } = await renderScreen(OpenRisksScreen, { role: 'admin', responses });

        await pressButton(/Screen flickers/);

        expect(navigatedRoutes).toEqual([{ name: 'RiskRecord', params: { riskItemId: risk.id } }]);
    });
});

describe('insights', () => {
    function renderInsights(weekFields, { commonRisks = [], organisation } = {}) {
        const getInsights = {
            commonRisks,
            weeks: createTrendWeeks('2026-10-19', weekFields),
            previousWeeks: createTrendWeeks('2026-07-27'),
        };
        return renderScreen(InsightsScreen, { role: 'admin', organisation, responses: { getInsights } });
    }

    test('gives each chart a text equivalent', async () => {
        await renderInsights({ openRiskCount: 12, checkInRate: 0.8, averageMood: 3.64 });

        for (const label of [/^Open risks\..*: 12,/, /^Check-in rate\..*: 80%,/, /^Average mood\..*: 3\.6$/])
            expect(screen.getByLabelText(label)).toBeOnTheScreen();
    });

    test('starts a chart in the week in which the organisation was created', async () => {
        // 23:30 UTC on a Sunday is Monday 28 December in Berlin.
        const checkInSchedule = { enabled: false, time: '09:00', weekdays: [1], timezone: 'Europe/Berlin' };
        const organisation = { createdAt: '2026-12-27T23:30:00.000Z', checkInSchedule };

        await renderInsights({ openRiskCount: 12 }, { organisation });

        expect(screen.getByLabelText(/^Open risks\. 28 Dec[^:]*: 12\. 4 Jan[^:]*: 12$/)).toBeOnTheScreen();
    });

    test("shows neither a chart nor last week's figure in the organisation's first week", async () => {
        await renderInsights({ openRiskCount: 12 }, { organisation: { createdAt: '2027-01-06T09:00:00.000Z' } });

        expect(screen.queryByText(/^Last week/)).toBeNull();
        expect(screen.queryByRole('img')).toBeNull();
    });

    test('marks the mood of a small group as withheld', async () => {
        await renderInsights({ checkInRate: 1 });

        expect(screen.getByText('Withheld')).toBeOnTheScreen();
    });

    test('counts the people with a common risk', async () => {
        await renderInsights(
            {},
            { commonRisks: [{ title: 'Glare', section: 'lighting', colour: 'amber', personCount: 9 }] }
        );

        expect(screen.getByText('9 people · Lighting')).toBeOnTheScreen();
    });

    test('shows the empty state without any activity', async () => {
        await renderInsights({});

        expect(screen.getByText('Nothing to show yet')).toBeOnTheScreen();
    });
});

describe('audit log', () => {
    test.each([
        [{ type: 'role_changed', subjectName: 'Employee 1', detail: 'admin' }, /Employee 1 · Administrator/],
        [{ type: 'invites_imported', detail: '1200' }, /1,200 invites/],
        [{ type: 'question_edited', detail: 'admin' }, /^admin\s/],
        [{ type: 'people_exported', actorName: null }, /By a former member/],
    ])('describes %j', async (fields, expectedText) => {
        const event = {
            id: '1',
            actorName: 'Owner',
            subjectName: null,
            detail: null,
            createdAt: getMinutesAgo(0),
            ...fields,
        };

        await renderScreen(AuditLogScreen, { role: 'admin', responses: { listAuditEvents: createPage([event]) } });

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });
});
