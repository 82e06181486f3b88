import AsyncStorage from '@react-native-async-storage/async-storage';
import { NetworkError } from '@shared/api/errors';
import { enqueueItem, getCreationTimestamp } from '@shared/lib/offline-queue/offline-queue';

import { createApiError } from '../../../../test/fake-api';
import { createMembership, startFakeSession } from '../../../../test/fake-session';
import {
    acceptSupportRequest,
    enqueueCheckIn,
    enqueueSupportRequest,
    getQueueStatuses,
} from '../../../../test/wellbeing-fixtures';
import { deleteUserData } from './data-deletion';
import { restoreSession } from './session';

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const getFirstAttempt = async enqueueResult => (await enqueueResult).firstAttempt;
const getStoredQueueKeys = async () => (await AsyncStorage.getAllKeys()).filter(key => key.includes('/queue/'));

beforeEach(() => jest.useFakeTimers());

describe('deleting my data', () => {
    it('sends no queued item afterwards, even after a restart', async () => {
        const { api, services } = await startFakeSession({ responses: { deleteMyData: undefined } });
        await getFirstAttempt(enqueueCheckIn());

        await deleteUserData();
        await restoreSession(services.secureStorage);
        await advanceTime(60_000);

        expect(api.getRequests('createCheckIn')).toHaveLength(1);
        expect(await getStoredQueueKeys()).toEqual([]);
    });

    it('waits for an item that is in flight', async () => {
        const { promise: response, resolve: respond } = Promise.withResolvers();
        const { api } = await startFakeSession({
            responses: { createCheckIn: () => response, deleteMyData: undefined },
        });
        await enqueueCheckIn();
        await advanceTime();

        const deletion = deleteUserData();
        await advanceTime();
        expect(api.getRequests('deleteMyData')).toHaveLength(0);

        respond(new NetworkError());
        await deletion;
        expect(api.getRequests('deleteMyData')).toHaveLength(1);
    });

    it('sends a request that was made during the deletion, dated after it', async () => {
        jest.setSystemTime(new Date('2027-03-01T09:00:00Z'));
        const { promise: response, resolve: respond } = Promise.withResolvers();
        const { api } = await startFakeSession({
            responses: { deleteMyData: () => response, createSupportRequest: acceptSupportRequest },
        });
        const deletion = deleteUserData();
        await enqueueSupportRequest();

        api.setResponses({ getMe: createMembership({ dataDeletedAt: '2027-03-01T09:00:05.000Z' }) });
        respond();
        await deletion;
        await advanceTime(60_000);

        expect(api.getRequests('createSupportRequest')).toMatchObject([
            { body: { createdAt: '2027-03-01T09:00:05.001Z' } },
        ]);
    });

    it.each([
        ['nameChange', { displayName: 'Employee 2' }],
        ['reminderMute', { muteReminder: true }],
        ['languageChange', { language: 'de' }],
    ])('sends a queued %s afterwards', async (kind, body) => {
        const { api, me } = await startFakeSession({ responses: { deleteMyData: undefined } });
        await getFirstAttempt(enqueueItem(kind, { body }));
        const updateMe = jest.fn(() => me.user);
        api.setResponses({ updateMe });

        await deleteUserData();
        await advanceTime();

        expect(updateMe.mock.calls).toMatchObject([[{ body }]]);
    });

    it('sends a new request from a phone whose clock is behind a deletion on another phone', async () => {
        const createSupportRequest = request =>
            request.body.createdAt ? createApiError('data_deleted') : acceptSupportRequest(request);
        await startFakeSession({ responses: { createSupportRequest } });

        expect(await getFirstAttempt(enqueueSupportRequest())).toBe('sent');
    });

    it('does not send again an older request that the server rejects as deleted', async () => {
        const { api } = await startFakeSession();
        await getFirstAttempt(enqueueSupportRequest());
        await advanceTime(60_000);
        const createSupportRequest = jest.fn(() => createApiError('data_deleted'));

        api.setResponses({ createSupportRequest });
        await advanceTime(60_000);

        expect(createSupportRequest).toHaveBeenCalledTimes(1);
    });

    it('keeps the queue when the request fails', async () => {
        await startFakeSession();
        await getFirstAttempt(enqueueSupportRequest());

        await expect(deleteUserData()).rejects.toBeInstanceOf(NetworkError);

        expect(getQueueStatuses()).toEqual(['queued']);
    });

    it('dates a resend after a deletion that was made on another phone', async () => {
        jest.setSystemTime(new Date('2027-03-01T09:00:00Z'));
        const { api } = await startFakeSession({ responses: { createSupportRequest: createApiError('data_deleted') } });
        api.setResponses({ getMe: createMembership({ dataDeletedAt: '2027-03-01T09:05:00.000Z' }) });

        expect(await getFirstAttempt(enqueueSupportRequest())).toBe('rejected');

        expect(getCreationTimestamp()).toBe('2027-03-01T09:05:00.001Z');
    });

    it('dates a new item after the deletion when the device clock is earlier', async () => {
        jest.setSystemTime(new Date('2027-03-01T09:00:00Z'));
        await startFakeSession({ user: { dataDeletedAt: '2027-03-01T09:05:00.000Z' } });

        expect(getCreationTimestamp()).toBe('2027-03-01T09:05:00.001Z');
    });
});
