import { NetworkError } from '@shared/api/errors';
import { restoreSession, signOut, startSession, synchroniseSession } from '@shared/lib/session/session';
import { useSessionStore } from '@shared/lib/session/session-store';
import * as fc from 'fast-check';

import { createApiError, RawResponse } from '../../../../test/fake-api';
import { createTestId, startFakeSession } from '../../../../test/fake-session';
import {
    acceptCheckIn,
    acceptDraft,
    acceptSupportRequest,
    enqueueCheckIn,
    enqueueSupportRequest,
    getQueueStatuses,
} from '../../../../test/wellbeing-fixtures';
import { enqueueItem } from './offline-queue';

const REQUEST_TIMEOUT_MS = 15_000;

const simulateTimeout = () => new Promise(resolve => setTimeout(resolve, REQUEST_TIMEOUT_MS, new NetworkError()));

/** Each behaviour receives a function that commits the request and returns its record. */
const SERVER_BEHAVIOURS = {
    accept: commit => commit(),
    loseResponse: commit => commit() && new NetworkError(),
    commitThenTimeOut: commit => commit() && simulateTimeout(),
    timeOut: simulateTimeout,
    offline: () => new NetworkError(),
    fail: () => createApiError('internal_error'),
    rateLimit: () => createApiError('rate_limited'),
    expireSession: () => createApiError('session_expired'),
    captivePortal: () => new RawResponse(200, '<html></html>'),
    proxyRejection: () => new RawResponse(403, 'Forbidden'),
};

/** Deduplicates on localId as the API does, follows `behaviourNames` in order, and accepts everything afterwards. */
function createModelServer(behaviourNames) {
    const remainingNames = [...behaviourNames];
    const state = { textsByLocalId: new Map(), draftOptionId: undefined };

    const createHandler = (store, createRecord) => request =>
        SERVER_BEHAVIOURS[remainingNames.shift() ?? 'accept'](() => {
            store(request.body);
            return createRecord(request);
        });
    const storeText = body => state.textsByLocalId.set(body.localId, body.note ?? body.message);
    const storeDraft = body => (state.draftOptionId = body.answers[0].optionId);

    const responses = {
        signOut: undefined,
        createCheckIn: createHandler(storeText, acceptCheckIn),
        createSupportRequest: createHandler(storeText, acceptSupportRequest),
        saveDraft: createHandler(storeDraft, acceptDraft),
    };
    return { state, responses };
}

async function advanceTimeAndSignIn(durationMs) {
    await jest.advanceTimersByTimeAsync(durationMs);
    while (useSessionStore.getState().status !== 'member') {
        await startSession(`token-${Date.now()}`);
        await jest.advanceTimersByTimeAsync(1);
    }
}

it('stores every accepted item exactly once, and the newest draft, for any sequence of failures', async () => {
    jest.useFakeTimers();
    const stepArbitrary = fc.record({
        action: fc.constantFrom('checkIn', 'supportRequest', 'draft', 'restart', 'reconnect'),
        waitMs: fc.constantFrom(0, 500, 3000, 20_000),
    });
    const behavioursArbitrary = fc.array(fc.constantFrom(...Object.keys(SERVER_BEHAVIOURS)), {
        maxLength: 30,
        size: 'max',
    });

    await fc.assert(
        fc.asyncProperty(
            fc.array(stepArbitrary, { maxLength: 20, size: 'max' }),
            behavioursArbitrary,
            async (steps, behaviourNames) => {
                const server = createModelServer(behaviourNames);
                const { services } = await startFakeSession({ responses: server.responses });
                const expectedTexts = [];
                let expectedOptionId;

                for (const [stepIndex, { action, waitMs }] of steps.entries()) {
                    const text = `Step ${stepIndex}`;
                    if (action === 'checkIn' || action === 'supportRequest') expectedTexts.push(text);
                    if (action === 'checkIn') await enqueueCheckIn({ note: text });
                    if (action === 'supportRequest') await enqueueSupportRequest({ message: text });
                    if (action === 'restart') await restoreSession(services.secureStorage);
                    if (action === 'reconnect') void synchroniseSession();
                    if (action === 'draft') {
                        expectedOptionId = createTestId(stepIndex);
                        const answers = [{ questionId: createTestId(100), optionId: expectedOptionId }];
                        await enqueueItem('assessmentDraft', { body: { localId: 'draft', answers } });
                    }
                    await advanceTimeAndSignIn(waitMs);
                }
                // Only the retry timer and a new sign-in drain the queue. Each round consumes at least one behaviour.
                for (
                    let roundIndex = 0;
                    roundIndex <= behaviourNames.length && getQueueStatuses().includes('queued');
                    roundIndex += 1
                )
                    await advanceTimeAndSignIn(60_000);

                const statuses = getQueueStatuses();
                await signOut();
                expect([...server.state.textsByLocalId.values()].sort()).toEqual(expectedTexts.sort());
                expect(server.state.draftOptionId).toBe(expectedOptionId);
                expect(statuses.filter(status => status !== 'sent')).toEqual([]);
            }
        ),
        { seed: 20270325, numRuns: 100 }
    );
}, 180_000);
