import { useEnqueueChange } from '@shared/hooks/use-enqueue-change';
import { getCreationTimestamp } from '@shared/lib/offline-queue/offline-queue';

/** Returns the function that queues whether the user has completed the item. */
export function useSetCompletion(trainingId: string) {
    const enqueueChange = useEnqueueChange();
    return function setCompletion(isCompleted: boolean) {
        const body = { isCompleted, createdAt: getCreationTimestamp() };
        void enqueueChange('trainingCompletion', { params: { id: trainingId }, body });
    };
}
