import { useEffect } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

/** Longer than a double tap and than the entry animations. It is the same with reduced motion. */
const GUARD_DURATION_MS = 400;
const GUARD_RADIUS = 24;

interface Position {
    x: number;
    y: number;
}

const useGuardStore = create<{ tapPosition: Position | null }>(() => ({ tapPosition: null }));

function isGuarded({ x, y }: Position): boolean {
    const { tapPosition } = useGuardStore.getState();
    return tapPosition !== null && Math.max(Math.abs(x - tapPosition.x), Math.abs(y - tapPosition.y)) < GUARD_RADIUS;
}

/**
 * Wraps the `onPress` of a pressable. For `GUARD_DURATION_MS` after a tap, no control takes a press at its position,
 * whether that control has appeared, has been uncovered or has changed its meaning.
 */
export function ignoreSecondTap(onPress: () => void) {
    return ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void => {
        // A press from a keyboard or from TalkBack has no position.
        if (pageX || pageY) {
            const tapPosition = { x: pageX, y: pageY };
            // The system can choose the target of a second tap before `DoubleTapGuard` has been drawn.
            if (isGuarded(tapPosition)) return;
            useGuardStore.setState({ tapPosition });
        }
        onPress();
    };
}

/** Expires each guard, counting from the render that its tap caused. Called once, at the root. */
export function useDoubleTapGuardTimeout(): void {
    const tapPosition = useGuardStore(state => state.tapPosition);
    useEffect(() => {
        if (!tapPosition) return;
        const timeoutId = setTimeout(() => useGuardStore.setState({ tapPosition: null }), GUARD_DURATION_MS);
        return () => clearTimeout(timeoutId);
    }, [tapPosition]);
}

/**
 * An invisible view over the guarded position. It protects tabs, inputs and links too, and a test driver waits for it
 * as for any view that covers its target. It is the last child of the app root and of each `Modal`.
 */
export function DoubleTapGuard() {
    const tapPosition = useGuardStore(state => state.tapPosition);
    if (!tapPosition) return null;
    return (
        <View aria-hidden pointerEvents="box-none" className="absolute inset-0 overflow-hidden">
            <View
                collapsable={false}
                className="absolute"
                style={{
                    left: tapPosition.x - GUARD_RADIUS,
                    top: tapPosition.y - GUARD_RADIUS,
                    width: 2 * GUARD_RADIUS,
                    height: 2 * GUARD_RADIUS,
                }}
            />
        </View>
    );
}
