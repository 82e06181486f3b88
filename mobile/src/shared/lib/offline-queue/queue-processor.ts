import { millisecondsInWeek } from 'date-fns/constants';
import pTimeout from 'p-timeout';
import type { StoreApi } from 'zustand';

import { ApiError } from '@shared/api/errors';
import type { UserStorage } from '@shared/lib/storage/user-storage';

import {
    getItemKey,
    getLocalId,
    getTargetId,
    isAboutAnotherPerson,
    survivesDataDeletion,
    type QueueItem,
    type QueueItemState,
    type QueueItemStatus,
    type QueueKind,
    type QueueRequest,
} from './queue-item';
import { STORED_QUEUE_ITEM_SCHEMAS, type StoredQueueItem } from './stored-queue-item';

const RECORD_PREFIX = 'queue/';
const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 30_000;
/** After this timeout a flush starts the next item, so that a pending request blocks no other. */
const FLUSH_STEP_TIMEOUT_MS = 1000;
const SENT_ITEM_RETENTION_MS = millisecondsInWeek;
/** These concern the session or the server's load, not the item. */
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

export interface EnqueueResult {
    isPersisted: boolean;
    firstAttempt: Promise<QueueItemStatus>;
}

interface QueueDependencies {
    storage: UserStorage;
    store: StoreApi<{ items: QueueItem[] }>;
    sendItem(item: QueueItem): Promise<unknown>;
    onSent(item: QueueItem): void;
    onRejected(item: QueueItem): void;
}

function isRejection(error: unknown): error is ApiError {
    return error instanceof ApiError && error.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}

/** Processes one user's queue. Each item is its own record, so a record that cannot be read affects no other. */
export function createQueueProcessor({ storage, store, sendItem, onSent, onRejected }: QueueDependencies) {
    const inFlightAttempts = new Map<string, { enqueuedAt: number; result: Promise<QueueItemStatus> }>();
    const discardedKeys = new Set<string>();
    let state: 'running' | 'paused' | 'closed' = 'running';
    let hasUnreadRecords = true;
    let lastEnqueuedAt = 0;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let retryCount = 0;

    const getItems = () => (state === 'closed' ? [] : store.getState().items);
    const getRecordName = (item: QueueItem) => RECORD_PREFIX + getItemKey(item);

    /** Returns `undefined` when `item` has been replaced or discarded. */
    function findCurrentItem(item: QueueItem): QueueItem | undefined {
        return getItems().find(other => other.enqueuedAt === item.enqueuedAt && getItemKey(other) === getItemKey(item));
    }

    function putItem(item: QueueItem): void {
        const otherItems = getItems().filter(other => getItemKey(other) !== getItemKey(item));
        store.setState({ items: [...otherItems, item].sort((a, b) => a.enqueuedAt - b.enqueuedAt) });
        lastEnqueuedAt = Math.max(lastEnqueuedAt, item.enqueuedAt);
    }

    function updateItem(item: QueueItem, changes: Partial<QueueItemState>): void {
        const currentItem = findCurrentItem(item);
        if (currentItem) putItem({ ...currentItem, ...changes });
    }

    async function persistItem(item: QueueItem): Promise<boolean> {
        const currentItem = findCurrentItem(item);
        if (!currentItem) return false;
        const isPersisted = await storage.write(getRecordName(item), currentItem satisfies StoredQueueItem).then(
            () => true,
            () => false
        );
        if (isPersisted !== currentItem.isPersisted) updateItem(item, { isPersisted });
        return isPersisted;
    }

    /** A record that could not be removed is sent again after a restart, and the API deduplicates it. */
    function removeRecord(item: QueueItem): Promise<void> {
        return storage.remove(getRecordName(item)).catch(() => undefined);
    }

    async function loadRecord(name: string): Promise<void> {
        const item = await storage.read(name, STORED_QUEUE_ITEM_SCHEMAS);
        if (!item || state === 'closed' || discardedKeys.has(getItemKey(item))) return;
        if (getItems().some(other => getItemKey(other) === getItemKey(item))) return;

        if (item.sentAt !== null && Date.now() - item.sentAt > SENT_ITEM_RETENTION_MS) await storage.remove(name);
        else putItem({ ...item, isPersisted: true, isFirstAttemptPending: false });
    }

    /** Never rejects: an unreadable record stays stored, and each later flush retries it. */
    async function loadItems(): Promise<void> {
        try {
            const results = await Promise.allSettled((await storage.listNames(RECORD_PREFIX)).map(loadRecord));
            hasUnreadRecords = results.some(result => result.status === 'rejected');
        } catch {
            hasUnreadRecords = true;
        }
    }

    function scheduleRetry(): void {
        if (retryTimer !== undefined || state !== 'running') return;
        const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
        retryCount += 1;
        retryTimer = setTimeout(() => void flushItems(), delayMs);
    }

    function cancelRetry(): void {
        clearTimeout(retryTimer);
        retryTimer = undefined;
    }

    async function getAttemptOutcome(item: QueueItem): Promise<Partial<QueueItemState> & { status: QueueItemStatus }> {
        try {
            const response = await sendItem(item);
            const isOwnRecord = getLocalId(response) === getLocalId(item.request.body);
            return isOwnRecord ? { status: 'sent', sentAt: Date.now() } : { status: 'queued' };
        } catch (error) {
            return isRejection(error) ? { status: 'rejected', errorCode: error.code } : { status: 'queued' };
        }
    }

    async function runAttempt(item: QueueItem): Promise<QueueItemStatus> {
        const currentStatus = findCurrentItem(item)?.status;
        if (state !== 'running' || currentStatus !== 'queued') return currentStatus ?? 'queued';

        const outcome = await getAttemptOutcome(item);
        if (!findCurrentItem(item)) return outcome.status;

        updateItem(item, outcome);
        if (outcome.status === 'sent') onSent(item);
        if (outcome.status === 'rejected') onRejected(item);
        if (outcome.status === 'queued') scheduleRetry();
        else if (outcome.status === 'sent' && isAboutAnotherPerson(item)) await removeRecord(item);
        else await persistItem(item);
        return outcome.status;
    }

    /** An attempt waits for the item that it replaced, so that the server receives the newest one last. */
    function attemptItem(item: QueueItem): Promise<QueueItemStatus> {
        if (state !== 'running') return Promise.resolve('queued');
        const key = getItemKey(item);
        const previousAttempt = inFlightAttempts.get(key);
        if (previousAttempt?.enqueuedAt === item.enqueuedAt) return previousAttempt.result;

        const result = Promise.resolve(previousAttempt?.result)
            .then(() => runAttempt(item))
            .finally(() => {
                if (inFlightAttempts.get(key)?.result === result) inFlightAttempts.delete(key);
            });
        inFlightAttempts.set(key, { enqueuedAt: item.enqueuedAt, result });
        return result;
    }

    /** Resolves to `queued` when the attempt is still pending after `timeoutMs`. The attempt continues. */
    function attemptItemWithTimeout(item: QueueItem, timeoutMs: number): Promise<QueueItemStatus> {
        return pTimeout(attemptItem(item), { milliseconds: timeoutMs, fallback: () => 'queued' as const });
    }

    async function waitForAttempts(): Promise<void> {
        await Promise.all([...inFlightAttempts.values()].map(({ result }) => result));
    }

    async function flushItems(): Promise<void> {
        cancelRetry();
        if (hasUnreadRecords) await loadItems();
        for (const item of getItems().filter(({ status }) => status === 'queued')) {
            if (!item.isPersisted) await persistItem(item);
            await attemptItemWithTimeout(item, FLUSH_STEP_TIMEOUT_MS);
        }
        if (hasUnreadRecords || getItems().some(({ status }) => status === 'queued')) scheduleRetry();
    }

    /** `flushItems` that also waits for every attempt to end, so that the system does not suspend one in flight. */
    async function drainItems(): Promise<void> {
        await flushItems();
        await waitForAttempts();
    }

    async function enqueueItem<Kind extends QueueKind>(
        kind: Kind,
        request: QueueRequest<Kind>
    ): Promise<EnqueueResult> {
        const item = {
            kind,
            request,
            targetId: getTargetId(kind, request as QueueItem['request']),
            enqueuedAt: Math.max(Date.now(), lastEnqueuedAt + 1),
            status: 'queued',
            sentAt: null,
            errorCode: null,
            isPersisted: true,
            isFirstAttemptPending: true,
        } as QueueItem;
        putItem(item);
        cancelRetry();
        retryCount = 0;
        const hasOlderItems = getItems().some(other => other !== item && other.status === 'queued');
        if (hasOlderItems || hasUnreadRecords) scheduleRetry();

        const isPersisted = await persistItem(item);
        const firstAttempt = attemptItem(item).finally(() => updateItem(item, { isFirstAttemptPending: false }));
        return { isPersisted, firstAttempt };
    }

    async function discardItems(shouldDiscard: (item: QueueItem) => boolean): Promise<void> {
        const items = getItems().filter(shouldDiscard);
        if (items.length === 0) return;
        items.forEach(item => discardedKeys.add(getItemKey(item)));
        store.setState({ items: getItems().filter(item => !items.includes(item)) });
        await Promise.all(items.map(item => storage.remove(getRecordName(item))));
    }

    /**
     * Runs `task` while no request is in flight. If it succeeds, deletes the items from before the call, unreadable
     * ones too, and passes those that `survivesDataDeletion` selects or that were added meanwhile to `requeueItem`.
     */
    async function clearItemsAfter(
        task: () => Promise<void>,
        requeueItem: (item: QueueItem) => Promise<unknown>
    ): Promise<void> {
        const lastClearedTime = Math.max(lastEnqueuedAt, Date.now());
        lastEnqueuedAt = lastClearedTime;
        state = 'paused';
        try {
            await waitForAttempts();
            await task();
            await discardItems(item => item.enqueuedAt <= lastClearedTime && !survivesDataDeletion(item));
            const storedNames = await storage.listNames(RECORD_PREFIX);
            const keptNames = getItems().map(getRecordName);
            const isKept = (name: string) => keptNames.includes(name) || name.startsWith(`${RECORD_PREFIX}incident/`);
            await Promise.all(storedNames.filter(name => !isKept(name)).map(storage.remove));
            await Promise.all(getItems().map(requeueItem));
        } finally {
            if (state === 'paused') state = 'running';
            void flushItems();
        }
    }

    /** Stops all sending and writing. Stored items remain for the user's next session. */
    function closeProcessor(): void {
        state = 'closed';
        cancelRetry();
        store.setState({ items: [] });
    }

    return { loadItems, flushItems, drainItems, enqueueItem, discardItems, clearItemsAfter, close: closeProcessor };
}

export type QueueProcessor = ReturnType<typeof createQueueProcessor>;
