import { CheckInForm, type CheckInValues } from '@features/check-in/CheckInForm';
import type { CheckInSource } from '@nookwell/contract';
import { useQueueItem } from '@shared/hooks/offline-queue';
import { createLocalId } from '@shared/lib/local-id';
import { createQueueStamp, enqueueItem } from '@shared/lib/offline-queue/offline-queue';
import { useState } from 'react';

import { CheckInConfirmation } from './CheckInConfirmation';

/** `editLocalId` names a rejected check-in, which the new submission replaces in the queue. */
export function CheckInFlow({ source, editLocalId }: { source: CheckInSource; editLocalId?: string }) {
    const [localId] = useState(() => editLocalId ?? createLocalId());
    const [isSubmitted, setIsSubmitted] = useState(false);
    const item = useQueueItem('checkIn', localId);

    function submitCheckIn(values: CheckInValues) {
        void enqueueItem('checkIn', { body: { ...values, ...createQueueStamp(), localId, source } });
        setIsSubmitted(true);
    }

    if (isSubmitted && item) return <CheckInConfirmation item={item} onEdit={() => setIsSubmitted(false)} />;
    return <CheckInForm initialValues={item?.request.body} onSubmit={submitCheckIn} />;
}
