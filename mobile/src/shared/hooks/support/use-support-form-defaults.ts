import type { SupportFormParams } from '@shared/config/navigation';
import { useQueueItem } from '@shared/hooks/offline-queue';

import { findCachedRequest } from './use-own-support-requests';

/** The values that the support form starts with. */
export function useSupportFormDefaults({
    category,
    message,
    editLocalId,
    previousRequestId,
    replyLocalId,
}: SupportFormParams) {
    const rejectedBody = useQueueItem('supportRequest', editLocalId)?.request.body;
    const rejectedReply = useQueueItem('authorReply', replyLocalId)?.request.body;
    const previousRequest = previousRequestId ? findCachedRequest(previousRequestId) : undefined;
    const source = rejectedBody ?? previousRequest;
    // The choices for an unknown request may have been narrower than the defaults, so the author makes them again.
    const isSourceUnknown = previousRequestId !== undefined && !previousRequest;

    return {
        category: source?.category ?? category,
        urgency: rejectedBody?.urgency ?? (rejectedReply && previousRequest?.urgency) ?? 'normal',
        message: rejectedBody?.message ?? rejectedReply?.text ?? message ?? '',
        callbackPhone: source?.callbackPhone ?? '',
        isMailEnabled: source?.isMailEnabled ?? !isSourceUnknown,
        readerIds: isSourceUnknown ? [] : (source?.readerIds ?? null),
    };
}
