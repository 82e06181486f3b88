import { useEnqueueChange } from '@shared/hooks/use-enqueue-change';
import type { LocalRiskItem } from '@shared/lib/assessment/apply-pending-changes';
import { getCreationTimestamp } from '@shared/lib/offline-queue/offline-queue';

export function useEnqueueResolution() {
    const enqueueChange = useEnqueueChange();
    return (
        { id, reopenedAt, isUpdateQueued }: LocalRiskItem,
        resolvedNote: string | null,
        createdAt = getCreationTimestamp()
    ) =>
        void enqueueChange('riskItemUpdate', {
            params: { id },
            body: {
                status: 'resolved',
                resolvedNote,
                // This replaces a queued undo, which was to delete the note.
                keepsStoredNote: !isUpdateQueued,
                seenReopenedAt: reopenedAt,
                createdAt,
            },
        });
}
