import pLimit from 'p-limit';

import { subscribeToResume } from '@shared/lib/app-events';
import type { DeviceServices } from '@shared/lib/device/types';
import { useSessionStore } from '@shared/lib/session/session-store';

import { drainOfflineQueue, useOfflineQueueStore } from './offline-queue';
import { selectNotifiedItems, updateUnsentNotification } from './unsent-notification';

/** False while the queue is unread, and after an expired session, whose items stay stored but are not in memory. */
function isQueueStateKnown(): boolean {
    const { status, endReason } = useSessionStore.getState();
    return status !== 'loading' && status !== 'unavailable' && endReason !== 'expired';
}

/**
 * Keeps the background task registered while an item is queued, and the unsent notification scheduled while one that
 * needs it is unsent. Uses no React, since a background start mounts nothing. Returns the unsubscribe function.
 */
export function startBackgroundDelivery(
    { backgroundTask, notifications }: DeviceServices,
    sessionRestoration: Promise<void>
): () => void {
    const runSerially = pLimit(1);
    let appliedStateKey: string | undefined;

    async function applyQueueState(): Promise<void> {
        if (!isQueueStateKnown()) return;
        const { items } = useOfflineQueueStore.getState();
        const notifiedItems = selectNotifiedItems(items);
        const hasQueuedItems = items.some(({ status }) => status === 'queued');
        const stateKey = JSON.stringify([hasQueuedItems, notifiedItems.map(({ enqueuedAt }) => enqueuedAt)]);
        if (stateKey === appliedStateKey) return;

        // Each is the other's fallback, so one failing must not prevent the other. Unregistering comes last,
        // because it can stop a running task.
        const results = [
            ...(await Promise.allSettled([updateUnsentNotification(notifications, notifiedItems)])),
            ...(await Promise.allSettled([hasQueuedItems ? backgroundTask.register() : backgroundTask.unregister()])),
        ];
        appliedStateKey = results.every(({ status }) => status === 'fulfilled') ? stateKey : undefined;
    }

    const synchroniseDevice = () => runSerially(applyQueueState);

    backgroundTask.define(async () => {
        await sessionRestoration;
        await drainOfflineQueue();
        await synchroniseDevice();
    });

    const subscriptions = [
        useOfflineQueueStore.subscribe(synchroniseDevice),
        useSessionStore.subscribe(synchroniseDevice),
        // The notification permission may have been granted meanwhile.
        subscribeToResume(() => {
            appliedStateKey = undefined;
            void synchroniseDevice();
        }),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
