import { enqueueItem } from '@shared/lib/offline-queue/offline-queue';
import { refreshMe, signOut } from '@shared/lib/session/session';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { Linking } from 'react-native';

import { createPage, neverRespond } from '../test/fake-api';
import { createFakeServices } from '../test/fake-services';
import { createMembership, createTestId, startFakeSession } from '../test/fake-session';
import { flushPendingUpdates, renderScreen } from '../test/render-screen';
import { acceptCheckIn, createSupportRecord, enqueueCheckIn } from '../test/wellbeing-fixtures';
import { App } from './App';
import { ErrorBoundary } from './system/ErrorBoundary';

jest.mock('expo-video', () => ({}));

const WEDNESDAY_08_30 = new Date('2027-03-10T08:30:00Z');
const SCHEDULE = { enabled: true, time: '09:00', weekdays: [1, 2, 3, 4, 5], timezone: 'Europe/London' };
const WITH_SCHEDULE = { organisation: { checkInSchedule: SCHEDULE } };
const MINUTE_MS = 60_000;

const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));
const getFirstPromptTime = ({ notifications }) =>
    [...notifications.scheduled.values()].map(({ date }) => date.toISOString()).sort()[0];

async function advanceMinutes(minuteCount) {
    // The clock of the screen sets its next timer in an effect, so each minute needs a render.
    for (let minuteIndex = 0; minuteIndex < minuteCount; minuteIndex += 1) await advanceTime(MINUTE_MS);
}

async function launchApp(services) {
    await render(<App services={services} />);
    await flushPendingUpdates();
    await advanceTime(1000);
}

async function renderApp(options = {}) {
    const session = await startFakeSession({
        ...options,
        responses: { listCheckIns: createPage([]), ...options.responses },
    });
    await launchApp(session.services);
    return session;
}

beforeEach(() => {
    jest.useFakeTimers({ now: WEDNESDAY_08_30 });
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
});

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

describe('daily prompt', () => {
    it('shows the banner when the time arrives', async () => {
        await renderApp(WITH_SCHEDULE);
        expect(screen.queryByText(/check-in is waiting/)).toBeNull();

        await advanceMinutes(30);

        expect(screen.getByText(/check-in is waiting/)).toBeOnTheScreen();
    });

    it("drops today's prompt and banner after an offline check-in, and keeps tomorrow's", async () => {
        const { services } = await renderApp(WITH_SCHEDULE);
        expect(getFirstPromptTime(services)).toBe('2027-03-10T09:00:00.000Z');

        await act(() => enqueueCheckIn());
        await advanceTime(1000);
        expect(getFirstPromptTime(services)).toBe('2027-03-11T09:00:00.000Z');

        await advanceMinutes(31);
        expect(screen.queryByText(/check-in is waiting/)).toBeNull();
    });

    it.each(['GB', 'US'])('schedules weekdays [7] on Sundays in region %s', async regionCode => {
        const defaultLocales = useLocales.getMockImplementation()();
        useLocales.mockReturnValue([{ languageTag: `en-${regionCode}`, languageCode: 'en', regionCode }]);
        const { services } = await renderApp({ organisation: { checkInSchedule: { ...SCHEDULE, weekdays: [7] } } });
        useLocales.mockReturnValue(defaultLocales);

        expect(getFirstPromptTime(services)).toBe('2027-03-14T09:00:00.000Z');
    });

    it('opens Check-In with source scheduled from a cold start', async () => {
        const services = createFakeServices();
        services.notifications.tap({ type: 'checkInPrompt' });
        const { api } = await renderApp({ services, responses: { createCheckIn: acceptCheckIn } });

        await fireEvent.press(screen.getByRole('radio', { name: 'Good' }));
        await fireEvent.press(screen.getByRole('button', { name: 'Check in' }));
        await advanceTime(1000);

        expect(api.getRequests('createCheckIn')).toMatchObject([{ body: { source: 'scheduled' } }]);
    });

    it('opens Home at the launch after that', async () => {
        const services = createFakeServices();
        services.notifications.tap({ type: 'checkInPrompt' });
        await renderApp({ services });
        await screen.unmount();

        await launchApp(services);

        expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    });

    it('schedules the prompts once the permission is given', async () => {
        const { services } = await renderApp({
            ...WITH_SCHEDULE,
            services: createFakeServices({ permission: 'undetermined' }),
        });
        expect(services.notifications.requestPermission).not.toHaveBeenCalled();

        await fireEvent.press(screen.getByRole('button', { name: 'Allow notifications' }));
        await advanceTime(1000);

        expect(services.notifications.scheduled.size).toBe(60);
    });

    it('shows the next prompt time when the permission is refused', async () => {
        await renderApp({ ...WITH_SCHEDULE, services: createFakeServices({ permission: 'denied' }) });

        expect(screen.getByText(/^Next check-in: \w+day, \d\d:\d\d$/)).toBeOnTheScreen();
    });

    it.each([
        ['muting offline', () => enqueueItem('reminderMute', { body: { muteReminder: true } })],
        ['signing out', signOut],
    ])('cancels every prompt after %s', async (_description, performAction) => {
        const { services } = await renderApp(WITH_SCHEDULE);

        await act(() => performAction());
        await advanceTime(1000);

        expect(services.notifications.scheduled.size).toBe(0);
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

    it('offers a retry and the crisis lines when the user cannot be loaded', async () => {
        const { api, me } = await renderApp({ responses: { getMe: new Error('No connection') } });
        expect(screen.getByText('Samaritans')).toBeOnTheScreen();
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

    it('offers the crisis lines after a rendering error', async () => {
        jest.spyOn(console, 'error').mockImplementation(() => undefined);
        function FailingScreen() {
            throw new Error('Rendering failed');
        }

        await renderScreen(() => (
            <ErrorBoundary>
                <FailingScreen />
            </ErrorBoundary>
        ));

        expect(screen.getByRole('button', { name: /^Call Emergency services/ })).toBeOnTheScreen();
    });
});
