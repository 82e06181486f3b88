import { apiRoutes } from '@nookwell/contract';
import { invalidateRoutes } from '@shared/api/queries';
import { setTeamFilter } from '@shared/hooks/teams/use-teams';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { createDashboard, createReceivedRequest, createSetup } from '../../test/administration-fixtures';
import { createApiError, createPage } from '../../test/fake-api';
import { createTestId } from '../../test/fake-session';
import { flushPendingUpdates, renderScreen } from '../../test/render-screen';
import { pressButton } from '../../test/user-actions';
import { DashboardScreen } from './DashboardScreen';

const urgentRequest = createReceivedRequest(1, { urgency: 'urgent' });

function renderDashboard(responses = {}) {
    return renderScreen(DashboardScreen, {
        role: 'admin',
        responses: {
            getDashboard: createDashboard(),
            listSupportRequests: createPage([]),
            getFollowUpCounts: { newRequestCount: 3, uncheckedRiskCount: 4, overdueActionCount: 2 },
            ...responses,
        },
    });
}

async function advanceTime(durationMs) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
    await flushPendingUpdates();
}

test('opens the longest-waiting urgent request from the banner', async () => {
    const requests = [urgentRequest, createReceivedRequest(2, { urgency: 'urgent' }), createReceivedRequest(3)];
    const { navigatedRoutes } = await renderDashboard({ listSupportRequests: createPage(requests) });

    await pressButton('2 urgent requests are waiting Not acknowledged for 4 minutes');

    expect(navigatedRoutes).toEqual([{ name: 'SupportRequest', params: { requestId: urgentRequest.id } }]);
});

test('shows no banner for a normal request', async () => {
    await renderDashboard({ listSupportRequests: createPage([createReceivedRequest(1)]) });

    expect(screen.getByText('Workload · 4 min')).toBeOnTheScreen();
    expect(screen.queryByText(/urgent request/)).toBeNull();
});

test('shows an urgent request when the figures fail to load', async () => {
    await renderDashboard({
        getDashboard: createApiError('internal_error'),
        listSupportRequests: createPage([urgentRequest]),
    });

    expect(screen.getByText('1 urgent request is waiting')).toBeOnTheScreen();
});

test('does not report an empty queue when the requests fail to load', async () => {
    await renderDashboard({ listSupportRequests: createApiError('internal_error') });

    expect(screen.getByText("Couldn't check for new support requests")).toBeOnTheScreen();
    expect(screen.queryByText('No open requests')).toBeNull();
});

test('does not report an empty queue while offline', async () => {
    await renderDashboard();

    await act(async () => onlineManager.setOnline(false));

    expect(screen.getByText("Couldn't check for new support requests")).toBeOnTheScreen();
    expect(screen.queryByText('No open requests')).toBeNull();
});

test.each([
    ['Checked in today 78% 94 of 120', { name: 'CheckInReview' }],
    ['Assessment current 91% 109 of 120', { name: 'Funnel', params: { filter: 'not_assessed' } }],
    ['Open red items 6 22 amber', { name: 'OpenRisks', params: { colour: 'red' } }],
    ['Screen 6 red · 22 amber', { name: 'OpenRisks', params: { section: 'screen' } }],
    ['Awaiting sign-off 7', { name: 'ReviewQueue' }],
    ['New requests for help 3', { name: 'Actions', params: { status: 'new' } }],
    ['Fixes to check 4', { name: 'UncheckedRisks' }],
    ['Overdue actions 2', { name: 'Actions', params: { status: 'overdue' } }],
])('opens the list of %s', async (buttonName, expectedRoute) => {
    const { navigatedRoutes } = await renderDashboard();

    await pressButton(buttonName);

    expect(navigatedRoutes).toEqual([expectedRoute]);
});

test('opens the people who have not joined from a tile under the figures', async () => {
    const getFunnel = {
        invited: 790,
        joined: 37,
        assessed: 31,
        signed_off: 0,
        outstanding: 759,
        not_joined: 753,
        not_assessed: 6,
    };
    const { navigatedRoutes } = await renderDashboard({ getFunnel });

    await pressButton('Not joined 753');

    expect(navigatedRoutes).toEqual([{ name: 'Funnel', params: { filter: 'not_joined' } }]);
});

test('shows no tile for a list with nothing waiting', async () => {
    await renderDashboard({ getDashboard: createDashboard({ overdueActionCount: 0 }) });

    expect(screen.queryByText('Overdue actions')).toBeNull();
    expect(screen.getByText('Awaiting sign-off')).toBeOnTheScreen();
});

test('says so when the counts of requests for help fail to load', async () => {
    await renderDashboard({ getFollowUpCounts: createApiError('internal_error') });

    expect(screen.getByText(/^Couldn't refresh the counts/)).toBeOnTheScreen();
});

describe('the team filter', () => {
    const team = { id: createTestId(1), name: 'Sales', version: 1 };

    beforeEach(() => setTeamFilter(team.id));
    afterAll(() => setTeamFilter(undefined));

    test.each([
        ['getDashboard', team.id],
        ['getFunnel', team.id],
        ['getFollowUpCounts', team.id],
        ['countIncidents', team.id],
        ['listSupportRequests', undefined],
        ['listSignals', undefined],
    ])('calls %s with teamId %s', async (routeName, expectedTeamId) => {
        const { api } = await renderDashboard({ listTeams: createPage([team]) });
        await flushPendingUpdates();

        expect(api.getRequests(routeName).at(-1).query.teamId).toBe(expectedTeamId);
    });

    test('returns to all teams, and says why, once the team has been deleted elsewhere', async () => {
        const { api } = await renderDashboard({ listTeams: createPage([team]) });
        await flushPendingUpdates();
        api.setResponses({ listTeams: createPage([]) });

        await act(() => invalidateRoutes(apiRoutes.getDashboard));
        await flushPendingUpdates();

        expect(api.getRequests('getDashboard').at(-1).query.teamId).toBeUndefined();
        expect(screen.getByText('Sales has been merged or deleted. Showing all teams.')).toBeOnTheScreen();
    });
});

test('imports the starter set from the checklist of a new organisation', async () => {
    const { api } = await renderDashboard({ getDashboard: createDashboard({ setup: createSetup(false) }) });

    await pressButton('Use the starter set');

    expect(api.getRequests('importStarterSet')).toHaveLength(1);
});

test('hides the checklist when every step is done', async () => {
    await renderDashboard();

    expect(screen.queryByText('Set up Example Ltd')).toBeNull();
    expect(screen.getByText('Checked in today')).toBeOnTheScreen();
});

describe('polling', () => {
    beforeEach(() => jest.useFakeTimers());
    afterEach(() => {
        jest.useRealTimers();
        focusManager.setFocused(undefined);
    });

    test('shows a new urgent request after 30 seconds', async () => {
        const { api } = await renderDashboard();
        api.setResponses({ listSupportRequests: createPage([urgentRequest]) });

        await advanceTime(30_000);

        expect(api.getRequests('listSupportRequests').filter(({ query }) => query.status === 'open')).toHaveLength(2);
        expect(await screen.findByText('1 urgent request is waiting')).toBeOnTheScreen();
    });

    test('sends no request while the app is in the background', async () => {
        const { api } = await renderDashboard();
        focusManager.setFocused(false);

        await advanceTime(90_000);

        expect(api.getRequests('listSupportRequests').map(({ query }) => query.status ?? query.filter)).toEqual([
            'open',
            'awaiting_reply',
        ]);
    });
});
