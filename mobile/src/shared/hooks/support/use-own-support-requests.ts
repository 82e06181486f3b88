import { apiRoutes, type SupportRequest, type SupportStatus } from '@nookwell/contract';
import { callApi } from '@shared/api/http-client';
import { createApiListQuery, invalidateRoutes } from '@shared/api/queries';
import { usePendingItems, useRejectedItems } from '@shared/hooks/offline-queue';
import { getDeliveryStatus, type DeliveryStatus, type QueueItem } from '@shared/lib/offline-queue/queue-item';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';

export type TrackingStatus = DeliveryStatus | Exclude<SupportStatus, 'open'>;

export interface TrackedRequest extends Pick<
    SupportRequest,
    'localId' | 'category' | 'urgency' | 'message' | 'createdAt'
> {
    status: TrackingStatus;
    /** Absent until the list from the server holds the request. */
    record?: SupportRequest;
    queueItem?: QueueItem<'supportRequest'>;
}

function convertRecord(record: SupportRequest): TrackedRequest {
    const { localId, category, urgency, message, createdAt, status } = record;
    return { localId, category, urgency, message, createdAt, record, status: status === 'open' ? 'sent' : status };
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
        ...createApiListQuery(apiRoutes.listSupportRequests, { query: { scope: 'own' } }, { isPersisted: true }),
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

/** Only a sole administrator may close their own request. */
export function useCloseOwnSupportRequest() {
    return useMutation({
        mutationFn: (id: string) =>
            callApi(apiRoutes.updateSupportRequest, { params: { id }, body: { status: 'closed' } }),
        onSuccess: () => invalidateRoutes(apiRoutes.listSupportRequests),
    });
}
