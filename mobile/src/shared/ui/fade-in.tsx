import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useReducedMotion,
    useSharedValue,
    withDelay,
    withTiming,
} from 'react-native-reanimated';

const STAGGER_DELAY_MS = 50;
const MAX_STAGGER_INDEX = 6;
const INITIAL_OFFSET_Y = 10;

interface FadeInProps {
    /** The position among siblings, which staggers the start. */
    index?: number;
    /** Positions the content in its parent. */
    className?: string;
    children: ReactNode;
}

export function FadeIn({ index = 0, className, children }: FadeInProps) {
    const progress = useSharedValue(useReducedMotion() ? 1 : 0);
    useEffect(() => {
        progress.set(
            withDelay(Math.min(index, MAX_STAGGER_INDEX) * STAGGER_DELAY_MS, withTiming(1, { duration: 260 }))
        );
    }, [index, progress]);
    const animatedStyle = useAnimatedStyle(() => ({
        flexGrow: 1,
        opacity: progress.get(),
        transform: [{ translateY: (1 - progress.get()) * INITIAL_OFFSET_Y }],
    }));
    return (
        <View className={className}>
            <Animated.View style={animatedStyle}>{children}</Animated.View>
        </View>
    );
}
