import { triggerSelectionHaptic } from '@shared/lib/haptics';
import { mergeClassNames } from '@shared/lib/merge-class-names';
import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const PRESSED_SCALE = 0.97;
const SPRING_CONFIG = { damping: 30, stiffness: 500, mass: 1 };

interface SpringPressableProps extends Omit<PressableProps, 'children' | 'onPress' | 'style'> {
    /** The accessible name. */
    label: string;
    onPress: () => void;
    children: ReactNode;
    /** Classes of the surface that scales. */
    className?: string;
    /** Classes that position the control in its parent, such as `flex-1`. */
    containerClassName?: string;
}

export function SpringPressable({
    label,
    onPress,
    children,
    className,
    containerClassName,
    ...props
}: SpringPressableProps) {
    const scale = useSharedValue(1);
    const animatedStyle = useAnimatedStyle(() => ({ flexGrow: 1, transform: [{ scale: scale.get() }] }));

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
            onPress={handlePress}
            onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING_CONFIG))}
            onPressOut={() => scale.set(withSpring(1, SPRING_CONFIG))}
            {...props}
        >
            <Animated.View style={animatedStyle}>
                <View className={mergeClassNames('grow', className)}>{children}</View>
            </Animated.View>
        </Pressable>
    );
}
