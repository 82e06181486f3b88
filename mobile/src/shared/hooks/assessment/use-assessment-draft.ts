import { useQueueItem, usePendingItems } from '@shared/hooks/offline-queue';
import { getLocalDraft } from '@shared/lib/assessment/local-draft';
import { isAwaitingRetry, type QueueItem } from '@shared/lib/offline-queue/queue-item';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { assessmentStateQuery } from './use-assessment-state';

export type DraftSaveStatus = 'saved' | 'savedLocally' | 'failed';

function getSaveStatus(item: QueueItem | undefined): DraftSaveStatus {
    if (!item || item.status === 'sent') return 'saved';
    if (!item.isPersisted || item.status === 'rejected') return 'failed';
    return isAwaitingRetry(item) ? 'savedLocally' : 'saved';
}

/** The user's draft: the server's, merged with `pendingSave`, which holds the changes that it may still lack. */
export function useAssessmentDraft() {
    const { data: state, dataUpdatedAt } = useQuery(assessmentStateQuery);
    const [pendingItem] = usePendingItems('assessmentDraft', dataUpdatedAt);
    const lastItem = useQueueItem('assessmentDraft', 'user');
    // Rejected answers stay in the draft, unless the user has deleted their data.
    const isRejected = lastItem?.status === 'rejected' && lastItem.errorCode !== 'data_deleted';
    const item = isRejected ? lastItem : pendingItem;

    const pendingSave = item?.request.body;
    const draft = useMemo(() => getLocalDraft(state, pendingSave), [state, pendingSave]);
    return { draft, latest: state?.latest ?? null, pendingSave, saveStatus: getSaveStatus(item) };
}
