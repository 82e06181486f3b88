import { createLocalId } from '@shared/lib/local-id';
import { getCreationTimestamp, enqueueItem, useOfflineQueueStore } from '@shared/lib/offline-queue/offline-queue';

import { createTestId } from './fake-session';

const OWNER_IDS = { orgId: createTestId(9000), userId: createTestId(9001) };

/** The record that the API would return for `body`. */
export function createCheckInRecord(body: object = {}) {
    const now = new Date().toISOString();
    const defaults = {
        localId: 'check-in',
        mood: 4,
        workingSafely: null,
        note: null,
        source: 'manual',
        timezone: null,
        createdAt: now,
    };
    return { id: createTestId(1), ...OWNER_IDS, ...defaults, receivedAt: now, ...body };
}

/** The record that the API would return for `body`. */
export function createSupportRecord(body: object = {}) {
    const now = new Date().toISOString();
    const defaults = { localId: 'request', category: 'workload', urgency: 'normal', message: null, createdAt: now };
    const progress = { status: 'open', receivedAt: now, acknowledgedBy: null, acknowledgedAt: null, closedAt: null };
    return { id: createTestId(2), ...OWNER_IDS, ...defaults, ...progress, ...body };
}

function createDraftRecord({ localId }: { localId: string }) {
    const result = { submittedAt: null, overallLevel: null, score: 0, signOff: null };
    return { id: createTestId(3), ...OWNER_IDS, localId, status: 'draft', answers: [], startedAt: '', ...result };
}

type Request = { body: { localId: string } };
export const acceptCheckIn = ({ body }: Request) => createCheckInRecord(body);
export const acceptSupportRequest = ({ body }: Request) => createSupportRecord(body);
export const acceptDraft = ({ body }: Request) => createDraftRecord(body);

/** Resolves once the item is persisted. */
export function enqueueCheckIn(body: object = {}) {
    return enqueueItem('checkIn', {
        body: { localId: createLocalId(), createdAt: getCreationTimestamp(), mood: 4, source: 'manual', ...body },
    });
}

/** Resolves once the item is persisted. */
export function enqueueSupportRequest(body: object = {}) {
    return enqueueItem('supportRequest', {
        body: {
            localId: createLocalId(),
            createdAt: getCreationTimestamp(),
            category: 'mental_health',
            urgency: 'urgent',
            ...body,
        },
    });
}

export const getQueueStatuses = () => useOfflineQueueStore.getState().items.map(item => item.status);
