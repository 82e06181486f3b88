import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@shared/hooks/theme/use-theme';

import { SCENES, type SceneName } from './activities';
import { DRAWING_ASPECT_RATIO, DrawingCanvas } from './drawing-canvas';

const FRAME_INTERVAL_MS = 33;
/** The completed movement. The arrows of a scene show its direction. */
const STILL_FRAME = { phase: 0.25, progress: 1 };

/** The milliseconds for which `isRunning` has been true, updated once per frame. */
function useElapsedTime(isRunning: boolean): number {
    const [elapsedMs, setElapsedMs] = useState(0);
    useEffect(() => {
        if (!isRunning) return;
        let previousTime = performance.now();
        const timer = setInterval(() => {
            const frameMs = performance.now() - previousTime;
            previousTime += frameMs;
            setElapsedMs(total => total + frameMs);
        }, FRAME_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [isRunning]);
    return elapsedMs;
}

interface AnimatedSceneProps {
    name: SceneName;
    isPlaying: boolean;
    maxHeight: number;
}

/** Repeats a movement. While paused and with reduced motion, it shows the completed movement. */
export function AnimatedScene({ name, isPlaying, maxHeight }: AnimatedSceneProps) {
    const { colours } = useTheme();
    const isAnimated = !useReducedMotion() && isPlaying;
    const { Scene, cycleMs, getProgress } = SCENES[name];
    const phase = (useElapsedTime(isAnimated) / cycleMs) % 1;
    const frame = isAnimated ? { phase, progress: getProgress(phase) } : STILL_FRAME;

    return (
        <View
            aria-hidden
            className="w-full self-center"
            style={{ aspectRatio: DRAWING_ASPECT_RATIO, maxWidth: maxHeight * DRAWING_ASPECT_RATIO }}
        >
            <DrawingCanvas colours={colours}>
                <Scene {...frame} colours={colours} />
            </DrawingCanvas>
        </View>
    );
}
