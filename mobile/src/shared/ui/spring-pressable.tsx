import { triggerSelectionHaptic } from '@shared/lib/haptics';
import { mergeClassNames } from '@shared/lib/merge-class-names';
import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { ignoreSecondTap } from './double-tap-guard';

const PRESSED_SCALE = 0.97;
const SPRING_CONFIG = { damping: 30, stiffness: 500, mass: 1 };
const GROW_STYLE = { flexGrow: 1 };

interface SpringPressableProps extends Omit<PressableProps, 'children' | 'onPress' | 'style'> {
    /** The accessible name. */
    label: string;
    onPress: () => void;
    children: ReactNode;
    /** Classes of the surface that scales. */
    className?: string;
    /** Classes that position the control in its parent, such as `flex-1`. */
    containerClassName?: string;
    /**
     * Stretches the surface to the height of a container that its parent sizes, such as a tile in a row of tiles.
     * In a container that its content sizes, Yoga would give the surface all of the available height.
     */
    fillsContainer?: boolean;
    /** Takes each of several quick taps, as a stepper does. */
    isRepeatable?: boolean;
}

export function SpringPressable({
    label,
    onPress,
    children,
    className,
    containerClassName,
    fillsContainer = false,
    isRepeatable = false,
    ...props
}: SpringPressableProps) {
    const scale = useSharedValue(1);
    const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

    function handlePress() {
        triggerSelectionHaptic();
        onPress();
    }

    // NativeWind drops `className` on a view with an animated style, so the classes go on an inner view.
    return (
        <Pressable
            role="button"
            aria-label={label}
            className={mergeClassNames('active:opacity-90', containerClassName)}
            onPress={isRepeatable ? handlePress : ignoreSecondTap(handlePress)}
            onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING_CONFIG))}
            onPressOut={() => scale.set(withSpring(1, SPRING_CONFIG))}
            {...props}
        >
            <Animated.View style={[fillsContainer && GROW_STYLE, animatedStyle]}>
                <View className={mergeClassNames(fillsContainer && 'grow', className)}>{children}</View>
            </Animated.View>
        </Pressable>
    );
}
