import { apiRoutes, type TrainingSummary } from '@nookwell/contract';
import { createApiQuery, queryClient, selectItems } from '@shared/api/queries';
import { useLatestAssessment } from '@shared/hooks/assessment/use-assessment-state';
import { usePendingItems } from '@shared/hooks/offline-queue';
import { findRecommendedItems } from '@shared/lib/assessment/recommended-training';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

/** A full library is 10 MB of text, which is more than the phone's cache holds. */
const MAX_PREFETCHED_GUIDE_COUNT = 20;

const libraryQuery = createApiQuery(apiRoutes.listTraining, {}, { isPersisted: true });

function createTrainingItemQuery(id: string) {
    return createApiQuery(apiRoutes.getTrainingItem, { params: { id } }, { isPersisted: true });
}

/** The library, with the user's queued completions applied. */
export function useTrainingLibrary() {
    const query = useQuery({ ...libraryQuery, select: selectItems });
    const completions = usePendingItems('trainingCompletion', query.dataUpdatedAt);

    const data = useMemo(
        () =>
            query.data?.map(item => {
                const completion = completions.find(({ targetId }) => targetId === item.id);
                if (!completion) return item;
                const { isCompleted } = completion.request.body;
                const completedAt = item.completedAt ?? new Date(completion.enqueuedAt).toISOString();
                return { ...item, completedAt: isCompleted ? completedAt : null };
            }),
        [query.data, completions]
    );

    return { data, error: query.error, isFetching: query.isFetching, refetch: query.refetch };
}

/** An item that has been opened stays readable offline. */
export function useTrainingItem(id: string) {
    return useQuery(createTrainingItemQuery(id));
}

/** The items of `trainingIds` that still exist. Their guides are cached, so that they open immediately and offline. */
export function useLinkedTraining(trainingIds: readonly string[]): TrainingSummary[] {
    const library = useTrainingLibrary().data;
    const items = useMemo(
        () => trainingIds.flatMap(trainingId => library?.find(({ id }) => id === trainingId) ?? []),
        [library, trainingIds]
    );

    useEffect(() => {
        for (const { id } of items) {
            void queryClient.prefetchQuery({ ...createTrainingItemQuery(id), staleTime: Infinity });
        }
    }, [items]);

    return items;
}

/** Caches the guides at the top of the Training tab. Each is fetched once, and again whenever it is opened. */
export function useGuidePrefetch(): void {
    const library = useTrainingLibrary().data;
    const riskItems = useLatestAssessment().assessment?.riskItems;

    useEffect(() => {
        if (!library) return;
        const items = new Set([...findRecommendedItems(library, riskItems ?? []), ...library]);
        const guides = [...items].filter(({ type }) => type === 'guide');
        for (const { id } of guides.slice(0, MAX_PREFETCHED_GUIDE_COUNT)) {
            void queryClient.prefetchQuery({ ...createTrainingItemQuery(id), staleTime: 'static' });
        }
    }, [library, riskItems]);
}
