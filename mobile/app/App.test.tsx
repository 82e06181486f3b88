import { refreshMe } from '@shared/lib/session/membership';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createReceivedRequest } from '../test/administration-fixtures';
import { createPage, neverRespond } from '../test/fake-api';
import { createFakeServices } from '../test/fake-services';
import { createMembership, createTestId } from '../test/fake-session';
import { advanceTime, renderApp, SCHEDULE } from '../test/render-app';
import { fillField, pressButton } from '../test/user-actions';
import { createSupportRecord } from '../test/wellbeing-fixtures';

jest.mock('expo-video', () => ({}));

const emitUrl = url => Linking.addEventListener.mock.lastCall[1]({ url });

describe('Home', () => {
    it('opens without a connection, with its three tiles', async () => {
        await renderApp({ isOnline: false });

        expect(screen.getAllByRole('button', { name: /^(Check-In|I need support|Start assessment)/ })).toHaveLength(3);
    });

    it('shows "Assessment due" before the first assessment', async () => {
        await renderApp({ responses: { getAssessmentState: { draft: null, latest: null, reassessment: null } } });

        expect(screen.getByText('Assessment due')).toBeOnTheScreen();
    });

    it('opens the tracking card of an open request', async () => {
        await renderApp({ responses: { listSupportRequests: createPage([createSupportRecord()]) } });

        await fireEvent.press(screen.getByRole('button', { name: /^Your request/ }));
        await advanceTime(1000);

        expect(screen.getByRole('heading', { name: 'Workload' })).toBeOnTheScreen();
    });
});

describe('support alerts', () => {
    it.each([
        ['granted', 'push-token'],
        ['denied', null],
    ])("with the permission %s, registers an administrator's token as %p", async (permission, expectedToken) => {
        const { api } = await renderApp({
            role: 'admin',
            services: createFakeServices({ permission }),
            responses: { setPushToken: undefined },
        });

        expect(api.getRequests('setPushToken')).toMatchObject([{ body: { token: expectedToken } }]);
    });

    it('opens the request when its alert is tapped', async () => {
        const { api, services } = await renderApp({ role: 'admin', responses: { getSupportRequest: neverRespond } });

        await act(() => services.notifications.tap({ type: 'supportAlert', requestId: createTestId(5) }));
        await advanceTime(1000);

        expect(api.getRequests('getSupportRequest')).toMatchObject([{ params: { id: createTestId(5) } }]);
    });

    it("opens the request from the e-mail's link", async () => {
        Linking.getInitialURL.mockResolvedValue(`nookwell://support/${createTestId(5)}`);

        const { api } = await renderApp({ role: 'admin', responses: { getSupportRequest: neverRespond } });

        expect(api.getRequests('getSupportRequest')).toMatchObject([{ params: { id: createTestId(5) } }]);
    });

    it.each([
        ['alert', ({ notifications }, requestId) => notifications.tap({ type: 'supportAlert', requestId })],
        ['link', (_services, requestId) => emitUrl(`nookwell://support/${requestId}`)],
    ])('keeps an unsaved note while the %s of another request is followed', async (_source, openRequest) => {
        const requests = [createReceivedRequest(1), createReceivedRequest(2)];
        const { services } = await renderApp({
            role: 'admin',
            responses: { getSupportRequest: ({ params }) => requests.find(({ id }) => id === params.id) },
        });
        await act(() => openRequest(services, requests[0].id));
        await advanceTime(1000);
        await pressButton(/Add a note/);
        await fillField('Private note', 'Called back.');

        await act(() => openRequest(services, requests[1].id));
        await advanceTime(1000);
        await pressButton('Back');

        expect(screen.getByLabelText('Private note')).toHaveDisplayValue('Called back.');
    });
});

describe('shell', () => {
    it('fills in the code of an invite link', async () => {
        Linking.getInitialURL.mockResolvedValue('nookwell://join/ABCD2345');

        await renderApp({ role: 'signedOut' });

        expect(screen.getByDisplayValue(/ABCD.?2345/)).toBeOnTheScreen();
    });

    it('keeps an invite link that the system reports late', async () => {
        Linking.getInitialURL.mockImplementation(
            () => new Promise(resolve => setTimeout(resolve, 500, 'nookwell://join/ABCD2345'))
        );

        await renderApp({ role: 'signedOut' });

        expect(screen.getByDisplayValue(/ABCD.?2345/)).toBeOnTheScreen();
    });

    it("opens Home when the phone does not support the organisation's time zone", async () => {
        await renderApp({ organisation: { checkInSchedule: { ...SCHEDULE, timezone: 'Europe/Unreleased' } } });

        expect(screen.getByRole('button', { name: /^I need support/ })).toBeOnTheScreen();
    });

    it('shows the crisis lines when the user cannot be loaded', async () => {
        await renderApp({ responses: { getMe: new Error('No connection') } });

        expect(screen.getByText('Samaritans')).toBeOnTheScreen();
    });

    it('opens Home after a retry when the user could not be loaded', async () => {
        const { api, me } = await renderApp({ responses: { getMe: new Error('No connection') } });

        api.setResponses({ getMe: me });
        await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
        await advanceTime(1000);

        expect(screen.getByRole('button', { name: /^I need support/ })).toBeOnTheScreen();
    });

    it("replaces an administrator's screens with Home after a demotion", async () => {
        const { api } = await renderApp({ role: 'admin' });
        await fireEvent.press(screen.getByRole('button', { name: 'Settings' }));
        api.setResponses({ getMe: createMembership({ role: 'employee' }) });

        await act(() => refreshMe());
        await advanceTime(1000);

        expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    });

    it("covers a member's screen while the app is not in the foreground", async () => {
        await renderApp();

        await act(() => focusManager.setFocused(false));
        expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();

        await act(() => focusManager.setFocused(true));
        await advanceTime(1000);
        expect(screen.queryByTestId('privacy-cover')).toBeNull();
    });
});
