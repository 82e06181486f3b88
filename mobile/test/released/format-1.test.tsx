// Each fixture holds what release 1.1.0 stored, and its in-memory values as `expected`. Never edit a fixture.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryClient } from '@shared/api/queries';
import { usePreferenceStore } from '@shared/config/preference-store';
import { useAssessmentDraft } from '@shared/hooks/assessment/use-assessment-draft';
import { useAssessmentHistory } from '@shared/hooks/assessment/use-assessment-history';
import { useLatestAssessment } from '@shared/hooks/assessment/use-assessment-state';
import { useQuestions } from '@shared/hooks/assessment/use-questions';
import { useCheckIns } from '@shared/hooks/check-in/use-check-ins';
import { useInfoPages } from '@shared/hooks/info/use-info-pages';
import { useAccessEvents } from '@shared/hooks/privacy/use-access-events';
import { useAdministrators } from '@shared/hooks/support/use-administrators';
import { useOwnSupportRequests } from '@shared/hooks/support/use-own-support-requests';
import { useTrainingItem, useTrainingLibrary } from '@shared/hooks/training/use-training';
import { useOfflineQueueStore } from '@shared/lib/offline-queue/offline-queue';
import { QUEUE_KINDS } from '@shared/lib/offline-queue/queue-item';
import { restoreSession } from '@shared/lib/session/session';
import { useSessionStore } from '@shared/lib/session/session-store';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';

import { installFakeApi } from '../fake-api';
import { createFakeServices } from '../fake-services';
import { createTestId } from '../fake-session';
import queuedFixture from './format-1/queued.json';
import rejectedFixture from './format-1/rejected.json';
import sentFixture from './format-1/sent.json';

/** Starts the app's session on the storage contents of `fixture`, without a connection. */
async function restoreFixture(fixture) {
    jest.useFakeTimers({ now: new Date(fixture.writtenAt) });
    const api = installFakeApi();
    const { secureStorage } = createFakeServices();
    for (const [key, value] of Object.entries(fixture.secureStorage)) await secureStorage.setItem(key, value);
    await AsyncStorage.multiSet(Object.entries(fixture.asyncStorage));

    await restoreSession(secureStorage);
    await jest.advanceTimersByTimeAsync(0);
    return api;
}

function QueryProvider({ children }) {
    return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

it('restores the token and the membership, with its support contact as a list', async () => {
    await restoreFixture(queuedFixture);

    const { token, membership } = queuedFixture.expected;
    const { supportContactName: name, supportContactPhone: phone, ...organisation } = membership.organisation;
    const supportContacts = [{ name, phone, hours: organisation.supportResponseHours, countryCode: null }];
    const me = { ...membership, organisation: { ...organisation, supportContacts } };
    expect(useSessionStore.getState()).toMatchObject({ status: 'member', token, me });
});

it('revokes the token of a session that was signed out offline', async () => {
    const api = await restoreFixture(queuedFixture);

    expect(api.getRequests('signOut')).toMatchObject([{ token: `token-of-${createTestId(9001)}` }]);
});

it('restores the preferences', async () => {
    await restoreFixture(queuedFixture);

    await usePreferenceStore.persist.rehydrate();

    expect(usePreferenceStore.getState()).toMatchObject(queuedFixture.expected.preferences);
});

it.each([
    ['queued', queuedFixture],
    ['rejected', rejectedFixture],
    ['sent', sentFixture],
])('restores a %s item of every kind', async (_status, fixture) => {
    await restoreFixture(fixture);

    expect(useOfflineQueueStore.getState().items).toMatchObject(fixture.expected.queueItems);
});

it.each(['riskItemUpdate', 'actionRequest'])('dates a queued %s at the time when it was queued', async kind => {
    await restoreFixture(queuedFixture);

    const { request, enqueuedAt } = useOfflineQueueStore.getState().items.find(item => item.kind === kind);
    expect(request.body.createdAt).toBe(new Date(enqueuedAt).toISOString());
});

it('opens a queued draft with its answers', async () => {
    await restoreFixture(queuedFixture);

    const { result } = await renderHook(useAssessmentDraft, { wrapper: QueryProvider });

    const { request } = queuedFixture.expected.queueItems.find(item => item.kind === 'assessmentDraft');
    expect(result.current.draft).toMatchObject({ localId: request.body.localId, answers: request.body.answers });
});

it('restores queued items that the current routes accept', async () => {
    await restoreFixture(queuedFixture);

    const { items } = useOfflineQueueStore.getState();
    const validItems = items.filter(
        ({ kind, request }) => QUEUE_KINDS[kind].route.body.safeParse(request.body).success
    );
    expect(validItems).toHaveLength(queuedFixture.expected.queueItems.length);
});

it.each(queuedFixture.expected.queries)('restores the cached response of $queryKey.0', async query => {
    await restoreFixture(queuedFixture);

    expect(queryClient.getQueryState(query.queryKey)).toMatchObject({
        data: query.data,
        dataUpdatedAt: query.updatedAt,
    });
});

it.each([
    ['useAccessEvents', useAccessEvents],
    ['useAdministrators', useAdministrators],
    ['useAssessmentHistory', useAssessmentHistory],
    ['useCheckIns', () => useCheckIns().query],
    ['useInfoPages', useInfoPages],
    ['useLatestAssessment', () => useLatestAssessment().query],
    ['useOwnSupportRequests', () => useOwnSupportRequests(60_000).query],
    ['useQuestions', useQuestions],
    ['useTrainingItem', () => useTrainingItem(createTestId(500))],
    ['useTrainingLibrary', useTrainingLibrary],
])('returns the cached response from %s', async (_hookName, useHook) => {
    await restoreFixture(queuedFixture);

    const { result } = await renderHook(useHook, { wrapper: QueryProvider });

    expect(result.current.data).toBeDefined();
});
