import { apiRoutes, type SupportRequest, type SupportStatus } from '@nookwell/contract';
import { useIsFocused } from '@react-navigation/native';
import { callApi } from '@shared/api/http-client';
import { createApiListQuery, invalidateRoutes, queryClient } from '@shared/api/queries';
import { usePendingItems, useRejectedItems } from '@shared/hooks/offline-queue';
import { getDeliveryStatus, type DeliveryStatus, type QueueItem } from '@shared/lib/offline-queue/queue-item';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

export type TrackingStatus = DeliveryStatus | Exclude<SupportStatus, 'open'>;

export interface TrackedRequest extends Pick<
    SupportRequest,
    'localId' | 'category' | 'urgency' | 'message' | 'createdAt'
> {
    status: TrackingStatus;
    /** Whether a reader has replied or closed it since the author last looked. */
    isUnread?: boolean;
    /** Whether it is unclosed, and none of its chosen readers is left. */
    needsReaders?: boolean;
    /** Absent until the list from the server holds the request. */
    record?: SupportRequest;
    queueItem?: QueueItem<'supportRequest'>;
}

const createOwnListQuery = () =>
    createApiListQuery(apiRoutes.listSupportRequests, { query: { scope: 'own' } }, { isPersisted: true });

function isUnread({ updateCount = 0, seenUpdateCount = 0 }: SupportRequest): boolean {
    return updateCount > seenUpdateCount;
}

function convertRecord(record: SupportRequest): TrackedRequest {
    const { localId, category, urgency, message, createdAt, status, readerIds, readers } = record;
    return {
        localId,
        category,
        urgency,
        message,
        createdAt,
        record,
        status: status === 'open' ? 'sent' : status,
        isUnread: isUnread(record),
        needsReaders: status !== 'closed' && Boolean(readerIds) && readers?.length === 0,
    };
}

function convertQueueItem(queueItem: QueueItem<'supportRequest'>): TrackedRequest {
    const {
        message = null,
        createdAt = new Date(queueItem.enqueuedAt).toISOString(),
        ...body
    } = queueItem.request.body;
    return { ...body, message, createdAt, queueItem, status: getDeliveryStatus(queueItem) };
}

/** The user's requests, newest first, including those in the offline queue. Polls while one is not closed. */
export function useOwnSupportRequests(pollIntervalMs: number) {
    const query = useInfiniteQuery({
        ...createOwnListQuery(),
        refetchInterval: ({ state }) => {
            const hasActiveRequest = state.data?.pages.some(page =>
                page.items.some(({ status }) => status !== 'closed')
            );
            return hasActiveRequest || state.status === 'error' ? pollIntervalMs : false;
        },
    });
    const records = query.data;
    const pendingItems = usePendingItems('supportRequest', query.dataUpdatedAt);
    const rejectedItems = useRejectedItems('supportRequest');

    const requests = useMemo(() => {
        const storedLocalIds = new Set(records?.map(record => record.localId));
        const queueItems = [...pendingItems, ...rejectedItems].filter(item => !storedLocalIds.has(item.targetId));
        return [...queueItems.map(convertQueueItem), ...(records ?? []).map(convertRecord)].sort(
            (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)
        );
    }, [records, pendingItems, rejectedItems]);

    return { query, requests };
}

/** The request that Home shows: one that needs its author, or else the newest unclosed one. */
export function findActiveRequest(requests: TrackedRequest[]): TrackedRequest | undefined {
    return (
        requests.find(({ status, needsReaders }) => needsReaders || status === 'queued' || status === 'rejected') ??
        requests.find(request => request.isUnread) ??
        requests.find(request => request.status !== 'closed')
    );
}

export function findCachedRequest(requestId: string): SupportRequest | undefined {
    const pages = queryClient.getQueryData(createOwnListQuery().queryKey)?.pages;
    return pages?.flatMap(page => page.items).find(request => request.id === requestId);
}

function updateCachedRequest(requestId: string, changes: Partial<SupportRequest>): void {
    const { queryKey } = createOwnListQuery();
    const updateRequest = (request: SupportRequest) =>
        request.id === requestId ? { ...request, ...changes } : request;
    queryClient.setQueryData(
        queryKey,
        data => data && { ...data, pages: data.pages.map(page => ({ ...page, items: page.items.map(updateRequest) })) },
        // A later time would hide the sent queue items that the cached list does not hold yet.
        { updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt }
    );
}

/** Marks the updates as seen while the screen is focused. After a failure, the next fetch shows them as unread again. */
export function useMarkUpdatesSeen(record: SupportRequest): void {
    const { id, updateCount = 0 } = record;
    const isSeenNow = useIsFocused() && isUnread(record);
    useEffect(() => {
        if (!isSeenNow) return;
        updateCachedRequest(id, { seenUpdateCount: updateCount });
        callApi(apiRoutes.markSupportSeen, { params: { id }, body: { updateCount } }).catch(() => undefined);
    }, [id, updateCount, isSeenNow]);
}

export function useSetSupportReaders(requestId: string) {
    return useMutation({
        mutationFn: (readerIds: string[]) =>
            callApi(apiRoutes.setSupportReaders, { params: { id: requestId }, body: { readerIds } }),
        onSuccess: request => updateCachedRequest(requestId, request),
        onSettled: () => void invalidateRoutes(apiRoutes.listSupportRequests, apiRoutes.listAdministrators),
    });
}

/** The author may close a request only while it has no reader. */
export function useCloseOwnSupportRequest() {
    return useMutation({
        mutationFn: (id: string) =>
            callApi(apiRoutes.updateSupportRequest, { params: { id }, body: { status: 'closed' } }),
        onSuccess: () => invalidateRoutes(apiRoutes.listSupportRequests),
    });
}
