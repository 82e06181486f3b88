import { MAX_PAGE_SIZE } from '@nookwell/contract';
import { act, screen } from '@testing-library/react-native';
import { createDashboard, createReceivedRequest, getMinutesAgo } from '../../test/administration-fixtures';
import { createPage } from '../../test/fake-api';
import { createTestId } from '../../test/fake-session';
import { flushPendingUpdates, renderScreen } from '../../test/render-screen';
import { pressButton } from '../../test/user-actions';
import { DashboardScreen } from '../tabs/DashboardScreen';
import { SupportRequestScreen } from './SupportRequestScreen';

function renderRequest(request, responses = {}) {
    return renderScreen(SupportRequestScreen, {
        role: 'admin',
        params: { requestId: request.id },
        responses: { getSupportRequest: request, ...responses },
    });
}

function renderDashboard(requests, figures = {}) {
    return renderScreen(DashboardScreen, {
        role: 'admin',
        responses: { getDashboard: createDashboard(figures), listSupportRequests: createPage(requests) },
    });
}

async function advanceTime(durationMs) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
    await flushPendingUpdates();
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 13, 23, 59, 30) }));

describe('an open request', () => {
    it("shows another administrator's acknowledgement without a tap", async () => {
        const request = createReceivedRequest(1);
        const { api } = await renderRequest(request);
        const changes = { status: 'acknowledged', acknowledgedAt: getMinutesAgo(0), acknowledgedByName: 'Owner' };
        api.setResponses({ getSupportRequest: { ...request, ...changes } });

        await advanceTime(30_000);

        expect(await screen.findByText('Acknowledged by Owner')).toBeOnTheScreen();
    });

    it('is dated yesterday after midnight', async () => {
        await renderRequest(createReceivedRequest(1));

        await advanceTime(60_000);

        expect(screen.getByText('Yesterday, 23:55')).toBeOnTheScreen();
    });
});

describe("a removed person's request", () => {
    function createRemovedRequest(fields = {}) {
        const request = createReceivedRequest(1, fields);
        return { ...request, person: { ...request.person, removedAt: getMinutesAgo(1) } };
    }

    it('says that they were removed, and not that they see who opened it', async () => {
        await renderRequest(createRemovedRequest());

        expect(screen.getByText('Employee 1 was removed from the organisation')).toBeOnTheScreen();
        expect(screen.queryByText(/They can see/)).toBeNull();
    });

    it('says on acknowledgement that they were removed since the screen opened', async () => {
        const updateSupportRequest = createRemovedRequest({ status: 'acknowledged' });
        await renderRequest(createReceivedRequest(1), { updateSupportRequest });

        await pressButton('Acknowledge');

        expect(screen.getByText("Acknowledged. They were removed, so they can't see it")).toBeOnTheScreen();
    });

    it('says before closing that they will not see it', async () => {
        const { services } = await renderRequest(createRemovedRequest());

        await pressButton('Close request');

        expect(services.dialog.confirm.mock.calls[0][0].message).toContain("was removed and won't see");
    });
});

describe('excess requests', () => {
    const createFloodedRequest = (count, lastRequestId) =>
        createReceivedRequest(1, { excessRequests: { count, lastRequestId } });

    it('are closed up to the last one that was counted before the confirmation', async () => {
        const { api, services } = await renderRequest(createFloodedRequest(2995, createTestId(1)));
        const confirmation = Promise.withResolvers();
        services.dialog.confirm.mockReturnValue(confirmation.promise);
        await pressButton('Close them together');
        api.setResponses({ getSupportRequest: createFloodedRequest(2996, createTestId(2)) });
        await advanceTime(30_000);

        confirmation.resolve(true);
        await flushPendingUpdates();

        expect(services.dialog.confirm.mock.calls).toMatchObject([[{ title: 'Close 2,995 repeated requests?' }]]);
        expect(api.getRequests('closeExcessRequests')).toMatchObject([{ params: { id: createTestId(1) } }]);
    });

    it('stay open when the confirmation is cancelled', async () => {
        const { api, services } = await renderRequest(createFloodedRequest(3, createTestId(1)));
        services.dialog.confirm.mockResolvedValue(false);

        await pressButton('Close them together');

        expect(api.getRequests('closeExcessRequests')).toEqual([]);
    });
});

describe('the dashboard', () => {
    it("counts a request's age from its receipt", async () => {
        await renderDashboard([createReceivedRequest(1, { urgency: 'urgent', createdAt: getMinutesAgo(3000) })]);

        expect(screen.getByText('Not acknowledged for 4 minutes')).toBeOnTheScreen();
        expect(screen.getByText('Workload · 4 min')).toBeOnTheScreen();
    });

    it.each(['urgent', 'normal'])('counts the urgent requests after a full page of %s ones', async urgency => {
        const requests = Array.from({ length: MAX_PAGE_SIZE }, (_, index) => createReceivedRequest(index, { urgency }));

        await renderDashboard(requests, { openUrgentRequestCount: 3000 });

        expect(screen.getByText('3,000 urgent requests are waiting')).toBeOnTheScreen();
    });
});
