import { apiRoutes, type CheckIn } from '@nookwell/contract';
import { createApiListQuery } from '@shared/api/queries';
import { usePendingItems } from '@shared/hooks/offline-queue';
import { getDeliveryStatus, type DeliveryStatus, type QueueItem } from '@shared/lib/offline-queue/queue-item';
import { useInfiniteQuery } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';
import { useEffect, useMemo } from 'react';

/** Covers the week on Home and the window of a low week, in every time zone. */
const RECENT_DAY_COUNT = 8;

export type CheckInEntry = Pick<CheckIn, 'localId' | 'mood' | 'workingSafely' | 'note' | 'createdAt' | 'timezone'> & {
    deliveryStatus: DeliveryStatus;
};

function convertQueueItem(item: QueueItem<'checkIn'>): CheckInEntry {
    const { localId, mood, workingSafely = null, note = null, timezone = null, createdAt } = item.request.body;
    return {
        localId,
        mood,
        workingSafely,
        note,
        timezone,
        createdAt: createdAt ?? new Date(item.enqueuedAt).toISOString(),
        deliveryStatus: getDeliveryStatus(item),
    };
}

/** The user's check-ins, newest first, including those in the offline queue. It loads those from `startDate` on. */
export function useCheckIns(startDate?: string) {
    const query = useInfiniteQuery(createApiListQuery(apiRoutes.listCheckIns, {}, { isPersisted: true }));
    const { data: records, dataUpdatedAt, hasNextPage, isFetching, isError, fetchNextPage } = query;
    const pendingItems = usePendingItems('checkIn', dataUpdatedAt);

    const oldestTime = Date.parse(records?.at(-1)?.createdAt ?? '');
    const startTime = Math.min(
        dataUpdatedAt - RECENT_DAY_COUNT * millisecondsInDay,
        startDate ? Date.parse(startDate) - millisecondsInDay : Infinity
    );
    const needsNextPage = hasNextPage && oldestTime > startTime;
    useEffect(() => {
        if (needsNextPage && !isFetching && !isError) void fetchNextPage({ cancelRefetch: false });
    }, [needsNextPage, isFetching, isError, fetchNextPage]);

    const checkIns = useMemo(() => {
        const storedEntries = (records ?? []).map((record): CheckInEntry => ({ ...record, deliveryStatus: 'sent' }));
        const storedLocalIds = new Set(storedEntries.map(entry => entry.localId));
        const pendingEntries = pendingItems.filter(item => !storedLocalIds.has(item.targetId)).map(convertQueueItem);
        return [...pendingEntries, ...storedEntries].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
    }, [records, pendingItems]);

    return { query, checkIns, isComplete: records !== undefined && !needsNextPage };
}
