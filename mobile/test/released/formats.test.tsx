// Each fixture holds what a release stored, and its in-memory values as `expected`: format 1 is from 1.1.0, and
// format 2 from 1.2.0. Never edit a fixture.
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
import format2Fixture from './format-2/stored.json';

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

describe.each([
    { format: 1, fixture: queuedFixture },
    { format: 2, fixture: format2Fixture },
])('format $format', ({ fixture }) => {
    const guideId = fixture.expected.queries.find(({ queryKey }) => queryKey[0] === '/training/:id').data.id;

    it('restores the preferences', async () => {
        await restoreFixture(fixture);

        await usePreferenceStore.persist.rehydrate();

        expect(usePreferenceStore.getState()).toMatchObject(fixture.expected.preferences);
    });

    it('restores queued items that the current routes accept', async () => {
        await restoreFixture(fixture);

        const { items } = useOfflineQueueStore.getState();
        const validItems = items.filter(
            ({ kind, request }) => QUEUE_KINDS[kind].route.body.safeParse(request.body).success
        );
        expect(validItems).toHaveLength(fixture.expected.queueItems.length);
    });

    it.each(fixture.expected.queries)('restores the cached response of $queryKey.0', async query => {
        await restoreFixture(fixture);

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
        ['useTrainingItem', () => useTrainingItem(guideId)],
        ['useTrainingLibrary', useTrainingLibrary],
    ])('returns the cached response from %s', async (_hookName, useHook) => {
        await restoreFixture(fixture);

        const { result } = await renderHook(useHook, { wrapper: QueryProvider });

        expect(result.current.data).toBeDefined();
    });
});

describe('format 1', () => {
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
});

describe('format 2', () => {
    it('restores the token and the membership', async () => {
        await restoreFixture(format2Fixture);

        const { token, membership } = format2Fixture.expected;
        expect(useSessionStore.getState()).toMatchObject({ status: 'member', token, me: membership });
    });

    it('restores a queued item of every kind, a sent one and a rejected one', async () => {
        await restoreFixture(format2Fixture);

        expect(useOfflineQueueStore.getState().items).toMatchObject(format2Fixture.expected.queueItems);
    });

    it('opens a draft with its cached answer, its queued answers and its queued note', async () => {
        await restoreFixture(format2Fixture);

        const { result } = await renderHook(useAssessmentDraft, { wrapper: QueryProvider });

        const { queries, queueItems } = format2Fixture.expected;
        const cachedDraft = queries.find(({ queryKey }) => queryKey[0] === '/assessments/current').data.draft;
        const queuedDraft = queueItems.find(item => item.kind === 'assessmentDraft').request.body;
        const answers = [...cachedDraft.answers, ...queuedDraft.answers].map(({ questionId, optionId }) => ({
            questionId,
            optionId,
        }));
        expect(result.current.draft).toMatchObject({ answers, note: { text: 'Edited note' } });
    });
});
