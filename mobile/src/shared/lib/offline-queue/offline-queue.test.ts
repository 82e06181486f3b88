import { TEXT_LIMITS } from '@nookwell/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { NetworkError } from '@shared/api/errors';
import { restoreSession, signOut, startSession } from '@shared/lib/session/session';
import { useSessionStore } from '@shared/lib/session/session-store';
import { openUserStorage } from '@shared/lib/storage/user-storage';

import { createApiError, neverRespond, RawResponse } from '../../../../test/fake-api';
import { createMembership, createTestId, startFakeSession } from '../../../../test/fake-session';
import {
    acceptCheckIn,
    acceptDraft,
    acceptSupportRequest,
    createSupportRecord,
    enqueueCheckIn,
    enqueueSupportRequest,
    getQueueStatuses,
} from '../../../../test/wellbeing-fixtures';
import { enqueueItem, flushOfflineQueue, useOfflineQueueStore } from './offline-queue';

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const getFirstAttempt = async enqueueResult => (await enqueueResult).firstAttempt;
const getStoredQueueKeys = async () => (await AsyncStorage.getAllKeys()).filter(key => key.includes('/queue/'));

function enqueueDraft(optionIndex) {
    const answers = [{ questionId: createTestId(1), optionId: createTestId(optionIndex) }];
    return enqueueItem('assessmentDraft', { body: { localId: 'draft', answers } });
}

beforeEach(() => jest.useFakeTimers());

describe('sending', () => {
    it('persists an item before its first attempt', async () => {
        let keysAtAttempt;
        const recordKeys = async () => (keysAtAttempt = await getStoredQueueKeys()) && new NetworkError();
        await startFakeSession({ responses: { createCheckIn: recordKeys } });

        await getFirstAttempt(enqueueCheckIn());

        expect(keysAtAttempt).toHaveLength(1);
    });

    it('repeats the same localId after a lost response', async () => {
        const createSupportRequest = jest.fn(acceptSupportRequest).mockReturnValueOnce(new NetworkError());
        await startFakeSession({ responses: { createSupportRequest } });

        await enqueueSupportRequest({ localId: 'one' });
        await advanceTime(60_000);

        expect(createSupportRequest.mock.calls.map(([{ body }]) => body.localId)).toEqual(['one', 'one']);
        expect(getQueueStatuses()).toEqual(['sent']);
    });

    it('flushes oldest first', async () => {
        const { api } = await startFakeSession();
        for (const localId of ['first', 'second', 'third']) await getFirstAttempt(enqueueCheckIn({ localId }));
        const createCheckIn = jest.fn(acceptCheckIn);
        api.setResponses({ createCheckIn });

        await flushOfflineQueue();

        expect(createCheckIn.mock.calls.map(([{ body }]) => body.localId)).toEqual(['first', 'second', 'third']);
    });

    it('sends a request queued after an item that always receives 500', async () => {
        const { api } = await startFakeSession({ responses: { createCheckIn: createApiError('internal_error') } });
        await enqueueCheckIn();
        await getFirstAttempt(enqueueSupportRequest());
        api.setResponses({ createSupportRequest: acceptSupportRequest });

        await flushOfflineQueue();

        expect(getQueueStatuses()).toEqual(['queued', 'sent']);
    });

    it('sends a new support request immediately while an older request is pending', async () => {
        await startFakeSession({
            responses: { createCheckIn: neverRespond, createSupportRequest: acceptSupportRequest },
        });
        await enqueueCheckIn();

        expect(await getFirstAttempt(enqueueSupportRequest())).toBe('sent');
    });

    it('sends the next item of a flush after one times out', async () => {
        const { api } = await startFakeSession({ responses: { createCheckIn: neverRespond } });
        await enqueueCheckIn();
        await getFirstAttempt(enqueueSupportRequest());
        api.setResponses({ createSupportRequest: acceptSupportRequest });

        void flushOfflineQueue();
        await advanceTime(1000);

        expect(getQueueStatuses()).toEqual(['queued', 'sent']);
    });

    it('keeps only the newest draft', async () => {
        const { api } = await startFakeSession();
        await enqueueDraft(10);
        await getFirstAttempt(enqueueDraft(11));
        const saveDraft = jest.fn(acceptDraft);
        api.setResponses({ saveDraft });

        await flushOfflineQueue();

        expect(saveDraft.mock.calls.map(([{ body }]) => body.answers[0].optionId)).toEqual([createTestId(11)]);
    });

    it('defers a draft while the one that it replaces is in flight', async () => {
        const { api } = await startFakeSession({ responses: { saveDraft: neverRespond } });
        await enqueueDraft(10);
        await advanceTime();

        await enqueueDraft(11);
        await advanceTime();

        expect(api.getRequests('saveDraft')).toHaveLength(1);
    });
});

describe('responses', () => {
    it.each([
        ['200 with an HTML page', new RawResponse(200, '<html>Sign in to the Wi-Fi</html>')],
        ['403 from a proxy', new RawResponse(403, 'Forbidden')],
        ['404 with a JSON body of another service', new RawResponse(404, { code: 'NoSuchKey', message: 'Not found' })],
        ['408', createApiError('request_timeout')],
        ['429', createApiError('rate_limited')],
        ['503', createApiError('service_unavailable')],
        ['the record of another localId', createSupportRecord({ localId: 'other' })],
    ])('keeps the item after %s, and retries on a timer', async (_description, response) => {
        const { api } = await startFakeSession({ responses: { createSupportRequest: response } });
        expect(await getFirstAttempt(enqueueSupportRequest())).toBe('queued');

        api.setResponses({ createSupportRequest: acceptSupportRequest });
        await advanceTime(2000);

        expect(getQueueStatuses()).toEqual(['sent']);
    });

    it('stops retrying after a 400, and keeps the text across a restart', async () => {
        const { api, services } = await startFakeSession({
            responses: { createSupportRequest: createApiError('invalid_request') },
        });
        await getFirstAttempt(enqueueSupportRequest({ message: 'Please call me' }));

        await restoreSession(services.secureStorage);
        await advanceTime(60_000);

        expect(api.getRequests('createSupportRequest')).toHaveLength(1);
        expect(useOfflineQueueStore.getState().items).toMatchObject([
            { status: 'rejected', errorCode: 'invalid_request', request: { body: { message: 'Please call me' } } },
        ]);
    });
});

describe('sessions', () => {
    it('sends an item at the next start when the app terminates during its first attempt', async () => {
        const { api, services } = await startFakeSession({ responses: { createSupportRequest: neverRespond } });
        await enqueueSupportRequest();
        await advanceTime();
        api.setResponses({ createSupportRequest: acceptSupportRequest });

        await restoreSession(services.secureStorage);
        await advanceTime();

        expect(getQueueStatuses()).toEqual(['sent']);
    });

    it('sends a request that received 429 and then 401 after the same user signs in', async () => {
        const createSupportRequest = jest
            .fn(acceptSupportRequest)
            .mockReturnValueOnce(createApiError('rate_limited'))
            .mockReturnValueOnce(createApiError('session_expired'));
        await startFakeSession({ responses: { createSupportRequest } });
        await enqueueSupportRequest();
        await advanceTime(60_000);
        expect(useSessionStore.getState()).toMatchObject({ status: 'signedOut', unsentItemCount: 1 });

        await startSession('new-token');
        await advanceTime();

        expect(createSupportRequest).toHaveBeenLastCalledWith(expect.objectContaining({ token: 'new-token' }));
        expect(getQueueStatuses()).toEqual(['sent']);
    });

    it.each([
        ['signed out', new NetworkError(), signOut],
        ['let their session expire', createApiError('session_expired'), advanceTime],
    ])('neither shows nor sends the request of a previous user who %s', async (_description, response, endSession) => {
        const { api } = await startFakeSession({ responses: { createSupportRequest: response } });
        await getFirstAttempt(enqueueSupportRequest());
        await endSession();

        api.setResponses({ getMe: createMembership({ id: createTestId(2) }) });
        await startSession('second-token');
        await advanceTime(60_000);

        expect(getQueueStatuses()).toEqual([]);
        expect(api.getRequests('createSupportRequest')).toHaveLength(1);
    });
});

describe('stored items', () => {
    // The route's current limit is below this length, as it would be after a release that lowers the limit.
    const overlongMessage = 'a'.repeat(TEXT_LIMITS.supportMessage + 1);

    it("loads a support request that exceeds the route's current limit", async () => {
        const { services } = await startFakeSession();
        await getFirstAttempt(enqueueSupportRequest({ message: overlongMessage }));

        await restoreSession(services.secureStorage);

        expect(useOfflineQueueStore.getState().items).toMatchObject([
            { status: 'queued', request: { body: { message: overlongMessage } } },
        ]);
    });

    it('loads a rejected item whose errorCode the API no longer defines', async () => {
        const { services, me } = await startFakeSession();
        await getFirstAttempt(enqueueSupportRequest({ localId: 'one' }));
        const storedItem = { ...useOfflineQueueStore.getState().items[0], status: 'rejected', errorCode: 'retired' };
        await openUserStorage(me.user.id, services.secureStorage).write('queue/supportRequest/one', storedItem);

        await restoreSession(services.secureStorage);

        expect(useOfflineQueueStore.getState().items).toMatchObject([
            { status: 'rejected', errorCode: 'invalid_request' },
        ]);
    });

    it('does not load an item that does not match its format', async () => {
        const { services } = await startFakeSession();
        await getFirstAttempt(enqueueSupportRequest({ message: 42 }));

        await restoreSession(services.secureStorage);

        expect(getQueueStatuses()).toEqual([]);
    });
});

describe('storage failures', () => {
    it('attempts and reports an item that could not be persisted', async () => {
        await startFakeSession({ responses: { createSupportRequest: acceptSupportRequest } });
        jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));

        const { isPersisted, firstAttempt } = await enqueueSupportRequest();

        expect([isPersisted, await firstAttempt]).toEqual([false, 'sent']);
    });

    it('retries a failed write at the next flush', async () => {
        await startFakeSession();
        jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));
        await getFirstAttempt(enqueueSupportRequest());

        await flushOfflineQueue();

        expect(await getStoredQueueKeys()).toHaveLength(1);
    });

    it('recovers an item that was unreadable at start-up, and keeps a newer one', async () => {
        const { api, services } = await startFakeSession();
        await getFirstAttempt(enqueueSupportRequest());
        const readItem = services.secureStorage.getItem.getMockImplementation();
        services.secureStorage.getItem.mockImplementation(key =>
            key === 'credentials' ? readItem(key) : Promise.reject(new Error('Locked'))
        );
        await restoreSession(services.secureStorage);
        await advanceTime();
        await getFirstAttempt(enqueueCheckIn());

        services.secureStorage.getItem.mockImplementation(readItem);
        api.setResponses({ createCheckIn: acceptCheckIn, createSupportRequest: acceptSupportRequest });
        await advanceTime(60_000);

        expect(getQueueStatuses()).toEqual(['sent', 'sent']);
    });
});
