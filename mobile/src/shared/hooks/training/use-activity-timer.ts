import { useIsFocused } from '@react-navigation/native';
import type { Activity } from '@shared/constants/activities';
import { triggerSuccessHaptic } from '@shared/lib/haptics';
import { focusManager } from '@tanstack/react-query';
import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useEffectEvent, useState } from 'react';

/** Counts down each step of an activity. It pauses when the app leaves the foreground, and waits behind a screen. */
export function useActivityTimer({ steps, secondsPerStep, isSelfPaced }: Activity, onFinish: () => void) {
    const [stepIndex, setStepIndex] = useState(0);
    const [remainingSeconds, setRemainingSeconds] = useState(secondsPerStep);
    const [isPaused, setIsPaused] = useState(false);
    const isPlaying = useIsFocused() && !isPaused;
    const isCounting = isPlaying && remainingSeconds > 0;
    const isLastStep = stepIndex === steps.length - 1;

    function openStep(index: number) {
        setStepIndex(index);
        setRemainingSeconds(secondsPerStep);
    }

    function openNextStep() {
        if (isLastStep) onFinish();
        else openStep(stepIndex + 1);
    }

    const countSecond = useEffectEvent(() => {
        setRemainingSeconds(remainingSeconds - 1);
        if (remainingSeconds > 1) return;
        triggerSuccessHaptic();
        if (!isSelfPaced) openNextStep();
    });

    // A new `stepIndex` restarts the interval, so that the first second of a step is a whole one.
    useEffect(() => {
        if (!isCounting) return;
        const timer = setInterval(countSecond, millisecondsInSecond);
        return () => clearInterval(timer);
    }, [isCounting, stepIndex]);

    useEffect(() => focusManager.subscribe(isForeground => !isForeground && setIsPaused(true)), []);

    return {
        stepIndex,
        isLastStep,
        remainingSeconds,
        isPlaying,
        togglePause: () => setIsPaused(!isPaused),
        openPreviousStep: () => openStep(stepIndex - 1),
        openNextStep,
    };
}
