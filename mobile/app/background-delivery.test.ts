import { updatePreferences } from '@shared/config/preference-store';
import { startBackgroundDelivery } from '@shared/lib/offline-queue/background-delivery';
import { discardItems, enqueueItem } from '@shared/lib/offline-queue/offline-queue';
import { signOut } from '@shared/lib/session/session';
import { useSessionStore } from '@shared/lib/session/session-store';
import { closeUserData } from '@shared/lib/session/user-data';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { createApiError } from '../test/fake-api';
import { createTestId, startFakeSession } from '../test/fake-session';
import {
    acceptSupportRequest,
    enqueueCheckIn,
    enqueueSupportRequest,
    getQueueStatuses,
} from '../test/wellbeing-fixtures';
import { initialiseApp } from './initialise-app';

const START_TIME = new Date('2027-03-10T08:30:00Z');
const MINUTE_MS = 60_000;

let stopDelivery;

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
afterEach(() => {
    stopDelivery();
    AppState.currentState = 'active';
    updatePreferences({ language: 'system' });
});

/** No route but GET /me answers until a test sets its response. */
async function startOfflineSession() {
    const session = await startFakeSession();
    stopDelivery = startBackgroundDelivery(session.services, Promise.resolve());
    const getNotifications = () => [...session.services.notifications.scheduled.values()];
    return { ...session, backgroundTask: session.services.backgroundTask, getNotifications };
}

async function waitForFirstAttempt(enqueueResult) {
    await (
        await enqueueResult
    ).firstAttempt;
    await jest.advanceTimersByTimeAsync(0);
}

/** Discards the process's memory, and starts the app in the background without rendering it. */
function restartInBackground(services) {
    stopDelivery();
    useSessionStore.setState({ status: 'loading', token: null, me: null });
    closeUserData();
    AppState.currentState = 'background';
    initialiseApp('https://api.example.com', services);
}

describe('the unsent notification', () => {
    it('is due five minutes after a request, and does not name its subject', async () => {
        const { getNotifications } = await startOfflineSession();

        await waitForFirstAttempt(enqueueSupportRequest());

        expect(getNotifications()).toMatchObject([
            {
                title: 'Something has not been sent',
                body: 'Open Nookwell to try again.',
                date: new Date('2027-03-10T08:35:00Z'),
            },
        ]);
    });

    it('is in the chosen language', async () => {
        updatePreferences({ language: 'de' });
        const { getNotifications } = await startOfflineSession();

        await waitForFirstAttempt(enqueueSupportRequest());

        expect(getNotifications()).toMatchObject([{ title: 'Etwas wurde nicht gesendet' }]);
    });

    it.each(['authorReply', 'readerReply'])('is scheduled for an unsent %s', async kind => {
        const { getNotifications } = await startOfflineSession();

        await waitForFirstAttempt(
            enqueueItem(kind, { params: { id: createTestId(2) }, body: { localId: 'reply', text: 'Hello' } })
        );

        expect(getNotifications()).toHaveLength(1);
    });

    it('is not scheduled for a check-in', async () => {
        const { getNotifications } = await startOfflineSession();

        await waitForFirstAttempt(enqueueCheckIn());

        expect(getNotifications()).toEqual([]);
    });

    it('is cancelled by sending', async () => {
        const { api, getNotifications } = await startOfflineSession();
        await waitForFirstAttempt(enqueueSupportRequest());

        api.setResponses({ createSupportRequest: acceptSupportRequest });
        await jest.advanceTimersByTimeAsync(MINUTE_MS);

        expect(getNotifications()).toEqual([]);
    });

    it('moves to the time of the second request when the first is discarded', async () => {
        const { getNotifications } = await startOfflineSession();
        await waitForFirstAttempt(enqueueSupportRequest({ localId: 'first' }));
        await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
        await waitForFirstAttempt(enqueueSupportRequest());

        await discardItems('supportRequest', 'first');
        await jest.advanceTimersByTimeAsync(0);

        expect(getNotifications()).toMatchObject([{ date: new Date('2027-03-10T08:37:00Z') }]);
    });

    it('is cancelled by signing out', async () => {
        const { getNotifications } = await startOfflineSession();
        await waitForFirstAttempt(enqueueSupportRequest());

        await signOut();
        await jest.advanceTimersByTimeAsync(0);

        expect(getNotifications()).toEqual([]);
    });

    it.each(['invalid_request', 'session_expired'])('stays after the response %s', async errorCode => {
        const { api, getNotifications } = await startOfflineSession();
        await waitForFirstAttempt(enqueueSupportRequest());

        api.setResponses({ createSupportRequest: createApiError(errorCode) });
        await jest.advanceTimersByTimeAsync(MINUTE_MS);

        expect(getNotifications()).toHaveLength(1);
    });

    it('is scheduled although the background task cannot be registered', async () => {
        const { backgroundTask, getNotifications } = await startOfflineSession();
        backgroundTask.register.mockRejectedValue(new Error('Unavailable'));

        await waitForFirstAttempt(enqueueSupportRequest());

        expect(getNotifications()).toHaveLength(1);
    });
});

describe('the background task', () => {
    it('is registered while a check-in is queued', async () => {
        const { backgroundTask } = await startOfflineSession();

        await waitForFirstAttempt(enqueueCheckIn());

        expect(backgroundTask.isRegistered).toBe(true);
    });

    it('is registered although the notification cannot be scheduled', async () => {
        const { backgroundTask, services } = await startOfflineSession();
        services.notifications.schedule.mockRejectedValue(new Error('Not permitted'));

        await waitForFirstAttempt(enqueueSupportRequest());

        expect(backgroundTask.isRegistered).toBe(true);
    });

    it('waits for a slow response', async () => {
        const { api, backgroundTask } = await startOfflineSession();
        await waitForFirstAttempt(enqueueSupportRequest());
        api.setResponses({
            createSupportRequest: request =>
                new Promise(resolve => setTimeout(() => resolve(acceptSupportRequest(request)), 10_000)),
        });

        const statusesAtEnd = backgroundTask.run().then(getQueueStatuses);
        await jest.advanceTimersByTimeAsync(10_000);

        expect(await statusesAtEnd).toEqual(['sent']);
    });
});

describe('after a cold start in the background', () => {
    it('the task sends the stored request once, cancels the notification and unregisters', async () => {
        const { api, services, backgroundTask, getNotifications } = await startOfflineSession();
        await waitForFirstAttempt(enqueueSupportRequest());
        const createSupportRequest = jest.fn(acceptSupportRequest);
        api.setResponses({ createSupportRequest });

        restartInBackground(services);
        await backgroundTask.run();

        expect(createSupportRequest).toHaveBeenCalledTimes(1);
        expect(getNotifications()).toEqual([]);
        expect(backgroundTask.isRegistered).toBe(false);
    });

    it('an overdue notification is neither repeated nor withdrawn', async () => {
        const { services, backgroundTask, getNotifications } = await startOfflineSession();
        await waitForFirstAttempt(enqueueSupportRequest());
        await jest.advanceTimersByTimeAsync(20 * MINUTE_MS);

        restartInBackground(services);
        await backgroundTask.run();

        expect(services.notifications.schedule).toHaveBeenCalledTimes(1);
        expect(getNotifications()).toHaveLength(1);
    });

    it("a removed person's request is kept until the app can say that it reached nobody", async () => {
        const { api, services, backgroundTask } = await startOfflineSession();
        await waitForFirstAttempt(enqueueSupportRequest());
        api.setResponses({ createSupportRequest: createApiError('user_removed') });
        restartInBackground(services);

        await backgroundTask.run();
        expect(getQueueStatuses()).toEqual(['queued']);

        AppState.currentState = 'active';
        focusManager.setFocused(true);
        await jest.advanceTimersByTimeAsync(0);
        expect(useSessionStore.getState()).toMatchObject({ endReason: 'removed', erasedKinds: ['supportRequest'] });
    });
});
