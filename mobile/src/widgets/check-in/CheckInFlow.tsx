import { CheckInForm, type CheckInValues } from '@features/check-in/CheckInForm';
import type { CheckInSource } from '@nookwell/contract';
import { useQueueItem } from '@shared/hooks/offline-queue';
import { useLocalScheduleTimeZone } from '@shared/hooks/prompts/use-own-time-zone';
import { createLocalId } from '@shared/lib/local-id';
import { getCreationTimestamp, enqueueItem } from '@shared/lib/offline-queue/offline-queue';
import { useState } from 'react';

import { CheckInConfirmation } from './CheckInConfirmation';

interface CheckInFlowProps {
    source: CheckInSource;
    /** The face that was tapped on Home. */
    mood?: number;
    /** A rejected check-in, which the new submission replaces in the queue. */
    editLocalId?: string;
    /** Changes with each tap on the daily prompt. A tap replaces a confirmation with a new form, and keeps an open form. */
    promptTappedAt?: number;
}

export function CheckInFlow({ source, mood, editLocalId, promptTappedAt }: CheckInFlowProps) {
    const [localId, setLocalId] = useState(() => editLocalId ?? createLocalId());
    const [isSubmitted, setIsSubmitted] = useState(false);
    const [previousTappedAt, setPreviousTappedAt] = useState(promptTappedAt);
    const item = useQueueItem('checkIn', localId);
    const timezone = useLocalScheduleTimeZone();

    if (promptTappedAt !== previousTappedAt) {
        setPreviousTappedAt(promptTappedAt);
        if (isSubmitted) setLocalId(createLocalId());
        setIsSubmitted(false);
    }

    function submitCheckIn(values: CheckInValues) {
        void enqueueItem('checkIn', {
            body: { ...values, createdAt: getCreationTimestamp(), localId, source, timezone },
        });
        setIsSubmitted(true);
    }

    if (isSubmitted && item) return <CheckInConfirmation item={item} onEdit={() => setIsSubmitted(false)} />;
    return <CheckInForm initialValues={item?.request.body ?? { mood }} onSubmit={submitCheckIn} />;
}
