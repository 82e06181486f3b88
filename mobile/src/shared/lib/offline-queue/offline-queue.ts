import { create } from 'zustand';

import { hasErrorCode } from '@shared/api/errors';
import { callRoute } from '@shared/api/http-client';
import { invalidateRoutes } from '@shared/api/queries';
import { useSessionStore } from '@shared/lib/session/session-store';
import type { UserStorage } from '@shared/lib/storage/user-storage';

import { isProfileChange, QUEUE_KINDS, type QueueItem, type QueueKind, type QueueRequest } from './queue-item';
import { createQueueProcessor, type EnqueueResult, type QueueProcessor } from './queue-processor';

const NEW_ITEM_MAX_AGE_MS = 30_000;

/** The signed-in user's items, oldest first. */
export const useOfflineQueueStore = create<{ items: QueueItem[] }>(() => ({ items: [] }));

let processor: QueueProcessor | null = null;

function getProcessor(): QueueProcessor {
    if (!processor) throw new Error('The offline queue is closed: no member is signed in');
    return processor;
}

export async function openOfflineQueue(storage: UserStorage, refreshProfile: () => Promise<void>): Promise<void> {
    async function sendItem(item: QueueItem): Promise<unknown> {
        const { route, target } = QUEUE_KINDS[item.kind];
        try {
            return await callRoute(route, item.request);
        } catch (error) {
            if (!hasErrorCode(error, 'data_deleted')) throw error;
            // The data was deleted on another phone, and `getCreationTimestamp` needs the new dataDeletedAt.
            await refreshProfile();
            if (target !== 'localId' || Date.now() - item.enqueuedAt >= NEW_ITEM_MAX_AGE_MS) throw error;
            // An item this recent is new, so its rejection means that the phone's clock or the server's was wrong.
            return callRoute(route, { body: { ...item.request.body, createdAt: undefined } });
        }
    }

    processor = createQueueProcessor({
        storage,
        store: useOfflineQueueStore,
        sendItem,
        // A rejection can mean that the record has changed on the server.
        onRejected: item => void invalidateRoutes(...QUEUE_KINDS[item.kind].staleRoutes),
        onSent(item) {
            void invalidateRoutes(...QUEUE_KINDS[item.kind].staleRoutes);
            if (isProfileChange(item)) void refreshProfile();
        },
    });
    await processor.loadItems();
}

export function closeOfflineQueue(): void {
    processor?.close();
    processor = null;
}

export async function flushOfflineQueue(): Promise<void> {
    await processor?.flushItems();
}

/** Resolves once each queued item has had an attempt that ended. */
export async function drainOfflineQueue(): Promise<void> {
    await processor?.drainItems();
}

/** Adds the item to the store synchronously, persists it, then attempts it. It replaces an item of the same target. */
export function enqueueItem<Kind extends QueueKind>(kind: Kind, request: QueueRequest<Kind>): Promise<EnqueueResult> {
    return getProcessor().enqueueItem(kind, request);
}

/** Discards the items of `kind`, or only the one of `targetId`. */
export function discardItems(kind: QueueKind, targetId?: string): Promise<void> {
    return getProcessor().discardItems(
        item => item.kind === kind && (targetId === undefined || item.targetId === targetId)
    );
}

export function discardSentItems(): Promise<void> {
    return getProcessor().discardItems(item => item.status === 'sent');
}

/** Queues `item` again with the current time, so that the server does not reject it as older than dataDeletedAt. */
export function requeueItem({ kind, request }: QueueItem): Promise<EnqueueResult> {
    const changes = 'createdAt' in request.body && { createdAt: getCreationTimestamp() };
    return enqueueItem(kind, { ...request, body: { ...request.body, ...changes } } as typeof request);
}

export function clearOfflineQueueAfter(task: () => Promise<void>): Promise<void> {
    return getProcessor().clearItemsAfter(task, requeueItem);
}

/** The `createdAt` of a new request: the current time, or just after dataDeletedAt if the phone's clock is earlier. */
export function getCreationTimestamp(): string {
    const dataDeletedAt = useSessionStore.getState().me?.user.dataDeletedAt;
    // The server rejects a createdAt before dataDeletedAt.
    const earliestTime = dataDeletedAt ? Date.parse(dataDeletedAt) + 1 : 0;
    return new Date(Math.max(Date.now(), earliestTime)).toISOString();
}
