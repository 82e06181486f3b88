import { enqueueItem } from '@shared/lib/offline-queue/offline-queue';
import { signOut } from '@shared/lib/session/session';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';

import { createPage } from '../test/fake-api';
import { createFakeServices } from '../test/fake-services';
import { advanceTime, launchApp, renderApp, SCHEDULE } from '../test/render-app';
import { acceptCheckIn, createCheckInRecord, enqueueCheckIn } from '../test/wellbeing-fixtures';

jest.mock('expo-video', () => ({}));

const SCHEDULE_OPTIONS = { organisation: { checkInSchedule: SCHEDULE } };
const MINUTE_MS = 60_000;

const getFirstPromptTime = ({ notifications }) =>
    [...notifications.scheduled.values()].map(({ date }) => date.toISOString()).sort()[0];

async function advanceMinutes(minuteCount) {
    // useCurrentTime sets its next timer in an effect, so each minute needs a render.
    for (let minuteIndex = 0; minuteIndex < minuteCount; minuteIndex += 1) await advanceTime(MINUTE_MS);
}

async function tapPrompt({ notifications }) {
    await act(() => notifications.tap({ type: 'checkInPrompt' }));
    await advanceTime(1000);
}

async function submitCheckIn() {
    await fireEvent.press(screen.getByRole('radio', { name: 'Good' }));
    await fireEvent.press(screen.getByRole('button', { name: 'Check in' }));
    await advanceTime(1000);
}

describe('daily prompt', () => {
    it('shows the banner when the time arrives', async () => {
        await renderApp(SCHEDULE_OPTIONS);
        expect(screen.queryByText(/check-in is waiting/)).toBeNull();

        await advanceMinutes(30);

        expect(screen.getByText(/check-in is waiting/)).toBeOnTheScreen();
    });

    it('hides the banner when the reminder is muted', async () => {
        await renderApp(SCHEDULE_OPTIONS);
        await advanceMinutes(30);

        await act(() => enqueueItem('reminderMute', { body: { muteReminder: true } }));

        expect(screen.queryByText(/check-in is waiting/)).toBeNull();
    });

    it("cancels only today's prompt after an offline check-in", async () => {
        const { services } = await renderApp(SCHEDULE_OPTIONS);
        expect(getFirstPromptTime(services)).toBe('2027-03-10T09:00:00.000Z');

        await act(() => enqueueCheckIn());
        await advanceTime(1000);

        expect(getFirstPromptTime(services)).toBe('2027-03-11T09:00:00.000Z');
    });

    it('shows no banner after an offline check-in', async () => {
        await renderApp(SCHEDULE_OPTIONS);

        await act(() => enqueueCheckIn());
        await advanceTime(1000);
        await advanceMinutes(31);

        expect(screen.queryByText(/check-in is waiting/)).toBeNull();
    });

    it('drops the banner on a return to Home after a check-in on another phone', async () => {
        const { api } = await renderApp(SCHEDULE_OPTIONS);
        await advanceMinutes(30);
        api.setResponses({ listCheckIns: createPage([createCheckInRecord()]) });

        for (const name of ['Information', 'Home']) {
            await fireEvent.press(screen.getByLabelText(name));
            await advanceTime(1000);
        }

        expect(screen.queryByText(/check-in is waiting/)).toBeNull();
    });

    it("prompts on Wednesday in London after a check-in on Los Angeles's Tuesday evening", async () => {
        const checkIn = createCheckInRecord({ createdAt: '2027-03-10T01:00:00Z', timezone: 'America/Los_Angeles' });
        const { services } = await renderApp({
            organisation: { checkInSchedule: { ...SCHEDULE, isLocalTime: true } },
            responses: { listCheckIns: createPage([checkIn]) },
        });

        expect(getFirstPromptTime(services)).toBe('2027-03-10T09:00:00.000Z');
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

        await submitCheckIn();

        expect(api.getRequests('createCheckIn')).toMatchObject([{ body: { source: 'scheduled' } }]);
    });

    it('opens Home at the next launch after a cold-start tap', async () => {
        const services = createFakeServices();
        services.notifications.tap({ type: 'checkInPrompt' });
        await renderApp({ services });
        await screen.unmount();

        await launchApp(services);

        expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    });

    it('opens a new Check-In when the app was left on the confirmation of an earlier one', async () => {
        const { api, services } = await renderApp({ responses: { createCheckIn: acceptCheckIn } });
        await tapPrompt(services);
        await submitCheckIn();

        await tapPrompt(services);
        await submitCheckIn();

        expect(new Set(api.getRequests('createCheckIn').map(({ body }) => body.localId)).size).toBe(2);
    });

    it('keeps the note of an open Check-In when the prompt is tapped', async () => {
        const { services } = await renderApp();
        await tapPrompt(services);
        await fireEvent.changeText(screen.getByLabelText('Add a note (optional)'), 'Sore back');

        await tapPrompt(services);

        expect(screen.getByLabelText('Add a note (optional)')).toHaveDisplayValue('Sore back');
    });

    it('keeps the prompts when the app unmounts during a session', async () => {
        const { services } = await renderApp(SCHEDULE_OPTIONS);

        await screen.unmount();
        await advanceTime(1000);

        expect(services.notifications.scheduled.size).toBe(60);
    });

    it('schedules the prompts once the permission is given', async () => {
        const { services } = await renderApp({
            ...SCHEDULE_OPTIONS,
            services: createFakeServices({ permission: 'undetermined' }),
        });
        expect(services.notifications.requestPermission).not.toHaveBeenCalled();

        await fireEvent.press(screen.getByRole('button', { name: 'Allow notifications' }));
        await advanceTime(1000);

        expect(services.notifications.scheduled.size).toBe(60);
    });

    it('shows the next prompt time when the permission is denied', async () => {
        await renderApp({ ...SCHEDULE_OPTIONS, services: createFakeServices({ permission: 'denied' }) });

        expect(screen.getByText(/^Next check-in: \w+day, \d\d:\d\d$/)).toBeOnTheScreen();
    });

    it.each([
        ['muting offline', () => enqueueItem('reminderMute', { body: { muteReminder: true } })],
        ['signing out', signOut],
    ])('cancels every prompt after %s', async (_description, performAction) => {
        const { services } = await renderApp(SCHEDULE_OPTIONS);

        await act(() => performAction());
        await advanceTime(1000);

        expect(services.notifications.scheduled.size).toBe(0);
    });
});
