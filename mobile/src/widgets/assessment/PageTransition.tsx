import { useEffect, useState, type ReactNode } from 'react';
import Animated, {
    Easing,
    useAnimatedStyle,
    useReducedMotion,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';

const SLIDE_DISTANCE = 96;
const TIMING_CONFIG = { duration: 320, easing: Easing.out(Easing.cubic) };

/** Slides its content in when it mounts: from the right, or from the left if `isBackward`. */
export function PageTransition({ isBackward, children }: { isBackward: boolean; children: ReactNode }) {
    const [initialOffset] = useState(isBackward ? -SLIDE_DISTANCE : SLIDE_DISTANCE);
    const progress = useSharedValue(useReducedMotion() ? 1 : 0);
    useEffect(() => {
        progress.set(withTiming(1, TIMING_CONFIG));
    }, [progress]);
    const animatedStyle = useAnimatedStyle(() => ({
        flex: 1,
        opacity: progress.get(),
        transform: [{ translateX: (1 - progress.get()) * initialOffset }],
    }));
    return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
