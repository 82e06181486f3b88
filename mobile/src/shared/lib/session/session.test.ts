import { apiRoutes, assessmentDetailSchema } from '@nookwell/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { NetworkError } from '@shared/api/errors';
import { callApi } from '@shared/api/http-client';
import { createApiListQuery, createApiQuery, queryClient } from '@shared/api/queries';
import { assessmentStateQuery } from '@shared/hooks/assessment/use-assessment-state';
import { openUserStorage } from '@shared/lib/storage/user-storage';

import { createAssessment, GUIDE } from '../../../../test/assessment-fixtures';
import { createApiError, createPage } from '../../../../test/fake-api';
import { createFakeServices } from '../../../../test/fake-services';
import { createMembership, createTestId, startFakeSession } from '../../../../test/fake-session';
import { createCheckInRecord, createSupportRecord, enqueueSupportRequest } from '../../../../test/wellbeing-fixtures';
import { deleteUserData } from './data-deletion';
import { refreshMe } from './membership';
import { restoreSession, signOut, startSession, synchroniseSession } from './session';
import { useSessionStore } from './session-store';

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const getUserKeys = async () => (await AsyncStorage.getAllKeys()).filter(key => key.startsWith('user/'));

const ownCheckInsQuery = createApiListQuery(apiRoutes.listCheckIns, {}, { isPersisted: true });
const supportQueueQuery = createApiQuery(apiRoutes.listSupportRequests);
const LIST_RESPONSES = {
    listCheckIns: createPage([createCheckInRecord()]),
    listSupportRequests: createPage([createSupportRecord()]),
};

async function cacheLists() {
    await queryClient.fetchInfiniteQuery(ownCheckInsQuery);
    await queryClient.fetchQuery(supportQueueQuery);
    await advanceTime(1000);
}

beforeEach(() => jest.useFakeTimers());

describe('starting', () => {
    it('restores the member without a connection', async () => {
        const { api, services, me } = await startFakeSession();
        api.setResponses({ getMe: new NetworkError() });

        await restoreSession(services.secureStorage);
        await advanceTime();

        expect(useSessionStore.getState()).toMatchObject({ status: 'member', me });
    });

    it('keeps a new token when GET /me fails, and recovers on a retry', async () => {
        const { api, me } = await startFakeSession({ role: 'signedOut', responses: { getMe: new NetworkError() } });
        await startSession('token');
        expect(useSessionStore.getState().status).toBe('unavailable');

        api.setResponses({ getMe: me });
        await refreshMe();

        expect(useSessionStore.getState().status).toBe('member');
    });

    it('ignores a token that the keychain kept after an uninstall', async () => {
        const { services } = await startFakeSession();
        await AsyncStorage.clear();

        await restoreSession(services.secureStorage);

        expect(useSessionStore.getState().status).toBe('signedOut');
    });

    it('reports secure storage that cannot be read', async () => {
        const services = createFakeServices();
        services.secureStorage.getItem.mockRejectedValueOnce(new Error('Locked'));

        await startFakeSession({ role: 'signedOut', services });

        expect(useSessionStore.getState().status).toBe('unavailable');
    });
});

describe('refreshing', () => {
    it('ignores a response of GET /me that arrives after that of a later request', async () => {
        const { api, me } = await startFakeSession();
        const { promise: earlierResponse, resolve: respond } = Promise.withResolvers();
        api.setResponses({ getMe: () => earlierResponse });
        const earlierRefresh = refreshMe();
        await advanceTime(1);
        api.setResponses({ getMe: createMembership({ displayName: 'New name' }) });
        await refreshMe();

        respond(me);
        await earlierRefresh;

        expect(useSessionStore.getState().me.user.displayName).toBe('New name');
    });
});

describe('stored data', () => {
    it('holds neither the token nor any text as plaintext', async () => {
        await startFakeSession();
        await enqueueSupportRequest({ message: 'Confidential' });

        const values = (await AsyncStorage.multiGet(await getUserKeys())).map(([, value]) => value);

        expect(values).toHaveLength(2);
        expect(values.map(value => value + atob(value)).join()).not.toMatch(/Confidential|token-of|Employee 1/);
    });

    it("restores the user's own queries and no others", async () => {
        const { services } = await startFakeSession({ role: 'admin', responses: LIST_RESPONSES });
        await cacheLists();

        await restoreSession(services.secureStorage);

        expect(queryClient.getQueryData(ownCheckInsQuery.queryKey).pages).toEqual([LIST_RESPONSES.listCheckIns]);
        expect(queryClient.getQueryData(supportQueueQuery.queryKey)).toBeUndefined();
    });

    it("keeps the user's records when newer guides exceed the cache limit", async () => {
        const getTrainingItem = ({ params }) => ({ ...GUIDE, id: params.id, markdown: 'a'.repeat(20_000) });
        const checkIns = Array.from({ length: 100 }, () => createCheckInRecord({ note: 'a'.repeat(500) }));
        const responses = { ...LIST_RESPONSES, listCheckIns: createPage(checkIns), getTrainingItem };
        const { services } = await startFakeSession({ responses });
        await cacheLists();
        for (let guideIndex = 0; guideIndex < 80; guideIndex += 1) {
            const request = { params: { id: createTestId(guideIndex) } };
            await queryClient.fetchQuery(createApiQuery(apiRoutes.getTrainingItem, request, { isPersisted: true }));
        }
        await advanceTime(1000);

        await restoreSession(services.secureStorage);

        expect(queryClient.getQueryData(ownCheckInsQuery.queryKey)?.pages[0].items).toHaveLength(100);
    });

    it('restores an assessment state of version 1.0.0, which lacks earlierOpenActions', async () => {
        const { services, me } = await startFakeSession();
        const data = { draft: null, latest: assessmentDetailSchema.parse(createAssessment()), reassessment: null };
        const queryKey = ['/assessments/current', 'single', { params: {}, query: {} }];
        await openUserStorage(me.user.id, services.secureStorage).write('query-cache', [
            { queryKey, data, updatedAt: 1 },
        ]);

        await restoreSession(services.secureStorage);

        expect(queryClient.getQueryData(assessmentStateQuery.queryKey)).toEqual({ ...data, earlierOpenActions: [] });
    });

    it('ignores a stored query that no longer matches its schema', async () => {
        const { services } = await startFakeSession({ responses: LIST_RESPONSES });
        await cacheLists();
        queryClient.setQueryData(ownCheckInsQuery.queryKey, {
            pages: [createPage([{ mood: 'good' }])],
            pageParams: [null],
        });
        await advanceTime(1000);

        await restoreSession(services.secureStorage);

        expect(queryClient.getQueryData(ownCheckInsQuery.queryKey)).toBeUndefined();
    });

    it('restores no query after "Delete my data"', async () => {
        const { services } = await startFakeSession({ responses: { ...LIST_RESPONSES, deleteMyData: undefined } });
        await cacheLists();

        await deleteUserData();
        await restoreSession(services.secureStorage);

        expect(queryClient.getQueryData(ownCheckInsQuery.queryKey)).toBeUndefined();
    });
});

describe('ending', () => {
    it('erases the records and the encryption key on sign-out', async () => {
        const { services } = await startFakeSession({ responses: { signOut: undefined } });
        await enqueueSupportRequest();

        await signOut();
        await advanceTime(60_000);

        expect(await getUserKeys()).toEqual([]);
        expect([...services.secureStorage.values.keys()]).toEqual(['credentials']);
    });

    it('revokes a session that was signed out offline once the API is reachable', async () => {
        const { api, me } = await startFakeSession();
        await signOut();
        await advanceTime();
        const revokeSession = jest.fn();
        api.setResponses({ signOut: revokeSession });

        await synchroniseSession();
        await synchroniseSession();

        expect(revokeSession.mock.calls).toMatchObject([[{ token: `token-of-${me.user.id}` }]]);
    });

    it('signs out and erases the data of a removed user', async () => {
        await startFakeSession({ responses: { createSupportRequest: createApiError('user_removed') } });

        await enqueueSupportRequest();
        await advanceTime(1000);

        expect(useSessionStore.getState()).toMatchObject({ status: 'signedOut', endReason: 'removed' });
        expect(await getUserKeys()).toEqual([]);
    });

    it('ignores a late 401 for the token of a previous session', async () => {
        const { promise: response, resolve: respond } = Promise.withResolvers();
        await startFakeSession({ responses: { listCheckIns: () => response } });
        const request = callApi(apiRoutes.listCheckIns).catch(() => undefined);
        await signOut();
        await startSession('new-token');

        respond(createApiError('session_expired'));
        await request;
        await advanceTime();

        expect(useSessionStore.getState().status).toBe('member');
    });

    it("applies a demotion after a 403, and removes other people's data", async () => {
        const { api } = await startFakeSession({ role: 'admin', responses: LIST_RESPONSES });
        await cacheLists();
        api.setResponses({ getDashboard: createApiError('forbidden'), getMe: createMembership({ role: 'employee' }) });

        await callApi(apiRoutes.getDashboard).catch(() => undefined);
        await advanceTime();

        expect(useSessionStore.getState().me.user.role).toBe('employee');
        expect(queryClient.getQueryData(supportQueueQuery.queryKey)).toBeUndefined();
    });
});
