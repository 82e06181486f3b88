import { act, fireEvent, screen } from '@testing-library/react-native';

import { createApiError, createPage, neverRespond, RawResponse } from '../../test/fake-api';
import { createMembership, createTestId } from '../../test/fake-session';
import { flushPendingUpdates, renderScreen } from '../../test/render-screen';
import {
    acceptSupportRequest,
    createSupportRecord,
    enqueueSupportRequest,
    getQueueStatuses,
} from '../../test/wellbeing-fixtures';
import { SupportFormScreen } from './SupportFormScreen';
import { SupportTrackingScreen } from './SupportTrackingScreen';

const EMERGENCY_TEXT = 'Will send when online — if you are in danger call emergency services';
const ADMINISTRATORS = createPage([
    { id: createTestId(11), displayName: 'Administrator' },
    { id: createTestId(12), displayName: 'Owner' },
]);
const SOLE_ADMINISTRATOR_PAGE = createPage([createMembership().user]);

const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));
const attemptRequest = async body => (await enqueueSupportRequest(body)).firstAttempt;

function renderForm(createSupportRequest, options = {}) {
    return renderScreen(SupportFormScreen, {
        responses: { listAdministrators: ADMINISTRATORS, createSupportRequest },
        ...options,
    });
}

async function sendRequest() {
    await fireEvent.press(screen.getByRole('radio', { name: 'Workload' }));
    await fireEvent.press(screen.getByRole('button', { name: 'Send request' }));
    await flushPendingUpdates();
}

beforeEach(() => jest.useFakeTimers());

describe('I need support', () => {
    it('names the administrators who will read it', async () => {
        await renderForm(acceptSupportRequest);

        expect(screen.getByText('Goes only to Administrator and Owner')).toBeOnTheScreen();
    });

    it('sends one request and shows one confirmation after a double tap', async () => {
        const { api, services } = await renderForm(acceptSupportRequest);
        await fireEvent.press(screen.getByRole('radio', { name: 'Workload' }));
        const sendButton = screen.getByRole('button', { name: 'Send request' });

        await act(() => [1, 2].forEach(() => sendButton.props.onClick({ nativeEvent: {} })));
        await advanceTime(60_000);

        expect(api.getRequests('createSupportRequest')).toHaveLength(1);
        expect(services.dialog.alert.mock.calls).toMatchObject([[{ title: 'Request sent' }]]);
    });

    it('opens the tracking card before the network replies', async () => {
        const { navigatedRoutes } = await renderForm(neverRespond);

        await sendRequest();

        expect(navigatedRoutes).toMatchObject([{ name: 'SupportTracking' }]);
    });

    it.each([
        ['the reply is an HTML page', new RawResponse(200, '<html></html>')],
        ['the request times out', () => new Promise(resolve => setTimeout(resolve, 15_000, new Error('timeout')))],
    ])('confirms with the emergency text when %s', async (_description, response) => {
        const { services } = await renderForm(response);

        await sendRequest();
        await advanceTime(15_000);

        expect(services.dialog.alert.mock.calls).toMatchObject([
            [{ title: 'Request queued', message: EMERGENCY_TEXT }],
        ]);
    });

    it('shows no second alert when the queued request is sent', async () => {
        const { api, services } = await renderForm(createApiError('internal_error'));
        await sendRequest();

        api.setResponses({ createSupportRequest: acceptSupportRequest });
        await advanceTime(60_000);

        expect(getQueueStatuses()).toEqual(['sent']);
        expect(services.dialog.alert).toHaveBeenCalledTimes(1);
    });

    it('asks for a sign-in when the session has expired', async () => {
        const { services } = await renderForm(createApiError('session_expired'));

        await sendRequest();

        expect(services.dialog.alert.mock.calls).toMatchObject([
            [{ message: expect.stringContaining('when you sign in again') }],
        ]);
    });

    it('asks for a category before it sends', async () => {
        await renderForm(acceptSupportRequest);

        await fireEvent.press(screen.getByRole('button', { name: 'Send request' }));
        await flushPendingUpdates();

        expect(screen.getByText('Choose what it is about.')).toBeOnTheScreen();
    });

    it('rejects a message of 1,001 characters and keeps it', async () => {
        await renderForm(acceptSupportRequest);
        await fireEvent.changeText(screen.getByLabelText('Tell us more (optional)'), 'a'.repeat(1001));

        await sendRequest();

        expect(getQueueStatuses()).toEqual([]);
        expect(screen.getByDisplayValue('a'.repeat(1001))).toBeOnTheScreen();
    });

    it('replaces a rejected request with its edited version', async () => {
        const { api } = await renderForm(createApiError('invalid_request'), {
            params: { editLocalId: 'rejected' },
            beforeRender: () => attemptRequest({ localId: 'rejected', message: 'My words' }),
        });
        api.setResponses({ createSupportRequest: acceptSupportRequest });

        await sendRequest();

        expect(api.getRequests('createSupportRequest')[1].body).toMatchObject({
            category: 'workload',
            message: 'My words',
        });
        expect(getQueueStatuses()).toEqual(['sent']);
    });

    it('tells a sole administrator that nobody else will receive it, with the crisis lines', async () => {
        await renderScreen(SupportFormScreen, {
            role: 'owner',
            responses: { listAdministrators: SOLE_ADMINISTRATOR_PAGE },
        });

        expect(screen.getByText('Nobody else will receive this')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: /^Call Samaritans/ })).toBeOnTheScreen();
    });
});

describe('tracking', () => {
    it('shows a queued request with the emergency text, without any cached list', async () => {
        await renderScreen(SupportTrackingScreen, { isOnline: false, beforeRender: attemptRequest });

        expect(screen.getByText('Queued')).toBeOnTheScreen();
        expect(screen.getByText(EMERGENCY_TEXT)).toBeOnTheScreen();
    });

    it('shows an acknowledgement without a tap', async () => {
        const { api } = await renderScreen(SupportTrackingScreen, {
            responses: { listSupportRequests: createPage([createSupportRecord()]) },
        });
        const record = createSupportRecord({ status: 'acknowledged', acknowledgedAt: new Date().toISOString() });
        api.setResponses({ listSupportRequests: createPage([record]) });

        await advanceTime(5100);

        expect(screen.getByRole('listitem', { name: /Acknowledged/ })).not.toHaveTextContent(/Not yet/);
    });

    it('lets a sole administrator close their own request', async () => {
        const record = createSupportRecord();
        const { api } = await renderScreen(SupportTrackingScreen, {
            role: 'owner',
            responses: {
                listAdministrators: SOLE_ADMINISTRATOR_PAGE,
                listSupportRequests: createPage([record]),
                updateSupportRequest: record,
            },
        });

        await fireEvent.press(screen.getByRole('button', { name: 'Close request' }));
        await flushPendingUpdates();

        expect(api.getRequests('updateSupportRequest')).toMatchObject([
            { params: { id: record.id }, body: { status: 'closed' } },
        ]);
    });
});
