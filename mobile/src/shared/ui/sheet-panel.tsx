import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
    Easing,
    useAnimatedStyle,
    useReducedMotion,
    useSharedValue,
    withDelay,
    withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

const INITIAL_OFFSET_Y = 160;
const TIMING_CONFIG = { duration: 260, easing: Easing.out(Easing.cubic) };
const DRAG_ACTIVATION_DISTANCE = 10;
const CLOSE_DISTANCE = 96;
/** In points per second. */
const CLOSE_VELOCITY = 800;
/** The drag offset persists during the modal's fade-out, and resets if `onClose` leaves the sheet open. */
const OFFSET_RESET_DELAY_MS = 350;

interface SheetPanelProps {
    /** Dragging it down calls `onClose`. */
    header: ReactNode;
    onClose: () => void;
    children: ReactNode;
}

/** The modal fades, so that the backdrop stays still while the panel slides up. */
export function SheetPanel({ header, onClose, children }: SheetPanelProps) {
    const insets = useSafeAreaInsets();
    const offset = useSharedValue(useReducedMotion() ? 0 : INITIAL_OFFSET_Y);
    useEffect(() => {
        offset.set(withTiming(0, TIMING_CONFIG));
    }, [offset]);
    const animatedStyle = useAnimatedStyle(() => ({ flexShrink: 1, transform: [{ translateY: offset.get() }] }));

    const dragGesture = usePanGesture({
        testID: 'sheet-drag',
        activeOffsetY: DRAG_ACTIVATION_DISTANCE,
        onUpdate: ({ translationY }) => {
            offset.set(Math.max(translationY, 0));
        },
        onDeactivate: ({ canceled, translationY, velocityY }) => {
            const shouldClose = !canceled && (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY);
            if (shouldClose) scheduleOnRN(onClose);
            offset.set(withDelay(shouldClose ? OFFSET_RESET_DELAY_MS : 0, withTiming(0, TIMING_CONFIG)));
        },
    });

    return (
        <Animated.View style={animatedStyle}>
            <View
                onAccessibilityEscape={onClose}
                className="shrink rounded-t-[32px] bg-background"
                style={{ paddingBottom: insets.bottom }}
            >
                <GestureDetector gesture={dragGesture}>
                    <View collapsable={false} className="pt-2">
                        <View className="h-1 w-10 self-center rounded-full bg-muted" />
                        {header}
                    </View>
                </GestureDetector>
                {children}
            </View>
        </Animated.View>
    );
}
