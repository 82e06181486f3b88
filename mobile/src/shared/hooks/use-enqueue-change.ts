import { enqueueItem } from '@shared/lib/offline-queue/offline-queue';
import type { QueueKind, QueueRequest } from '@shared/lib/offline-queue/queue-item';
import { showToast } from '@shared/ui/toast';
import { useTranslation } from 'react-i18next';

/** Returns a function that queues a change, and shows a toast when it was rejected, or neither sent nor persisted. */
export function useEnqueueChange() {
    const { t } = useTranslation('assessment');
    return async <Kind extends QueueKind>(kind: Kind, request: QueueRequest<Kind>): Promise<void> => {
        const { isPersisted, firstAttempt } = await enqueueItem(kind, request);
        const status = await firstAttempt;
        if (status === 'rejected' || (status === 'queued' && !isPersisted)) showToast(t('changeNotSaved'), 'danger');
    };
}
