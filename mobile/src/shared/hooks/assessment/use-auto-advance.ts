import { useDeviceServices } from '@shared/context/device-services';
import { useEffect, useEffectEvent, useState } from 'react';

/** How long an answer shows as chosen before the next page appears. */
const ADVANCE_DELAY_MS = 300;
/** How long that page then ignores taps, which were meant for the previous one. */
const INPUT_LOCK_DURATION_MS = 350;

/** Calls `onAdvance` shortly after `scheduleAdvance`, unless `pageKey` changes first or a screen reader is on. */
export function useAutoAdvance(pageKey: string | undefined, onAdvance: () => void) {
    const { isScreenReaderEnabled } = useDeviceServices();
    // Each answer creates a new object, which restarts the delay.
    const [request, setRequest] = useState<{ pageKey: string | undefined } | null>(null);
    const [isInputLocked, setIsInputLocked] = useState(false);
    if (request && request.pageKey !== pageKey) setRequest(null);

    const advancePage = useEffectEvent(() => {
        setRequest(null);
        setIsInputLocked(true);
        onAdvance();
    });

    useEffect(() => {
        if (!request) return;
        let isCancelled = false;
        const timeoutId = setTimeout(async () => {
            if (!(await isScreenReaderEnabled()) && !isCancelled) advancePage();
        }, ADVANCE_DELAY_MS);
        return () => {
            isCancelled = true;
            clearTimeout(timeoutId);
        };
    }, [request, isScreenReaderEnabled]);

    useEffect(() => {
        if (!isInputLocked) return;
        const timeoutId = setTimeout(() => setIsInputLocked(false), INPUT_LOCK_DURATION_MS);
        return () => clearTimeout(timeoutId);
    }, [isInputLocked]);

    return { isInputLocked, scheduleAdvance: () => setRequest({ pageKey }), cancelAdvance: () => setRequest(null) };
}
