import { useShallow } from 'zustand/react/shallow';

import { useOfflineQueueStore } from '@shared/lib/offline-queue/offline-queue';
import type { QueueItem, QueueKind } from '@shared/lib/offline-queue/queue-item';

function useQueueItems(isIncluded: (item: QueueItem) => boolean): QueueItem[] {
    return useOfflineQueueStore(useShallow(({ items }) => items.filter(isIncluded)));
}

/**
 * The items to overlay on a query's data, oldest first: queued ones, and those sent since `dataUpdatedAt`.
 * A sent item is excluded in the render that receives the refetched data, so the screen does not flicker.
 */
export function usePendingItems<Kind extends QueueKind>(kind: Kind, dataUpdatedAt: number): QueueItem<Kind>[] {
    const isPending = ({ status, sentAt }: QueueItem) =>
        status === 'queued' || (sentAt !== null && sentAt >= dataUpdatedAt);
    return useQueueItems(item => item.kind === kind && isPending(item)) as QueueItem<Kind>[];
}

export function useRejectedItems<Kind extends QueueKind>(kind: Kind): QueueItem<Kind>[] {
    return useQueueItems(item => item.kind === kind && item.status === 'rejected') as QueueItem<Kind>[];
}

/** Queued and rejected items of every kind, oldest first. */
export function useUnsentItems(): QueueItem[] {
    return useQueueItems(item => item.status !== 'sent');
}

export function useQueueItem<Kind extends QueueKind>(
    kind: Kind,
    targetId: string | undefined
): QueueItem<Kind> | undefined {
    return useQueueItems(item => item.kind === kind && item.targetId === targetId)[0] as QueueItem<Kind> | undefined;
}
