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

const SLIDE_DISTANCE = 160;
const SLIDE_CONFIG = { duration: 260, easing: Easing.out(Easing.cubic) };
const DRAG_ACTIVATION_DISTANCE = 10;
const CLOSE_DISTANCE = 96;
/** In points per second. */
const CLOSE_VELOCITY = 800;
/** The panel stays down while the modal fades, and returns if `onClose` keeps the sheet open. */
const CLOSE_RETURN_DELAY_MS = 350;

interface SheetPanelProps {
    /** Dragging it down calls `onClose`. */
    header: ReactNode;
    onClose: () => void;
    children: ReactNode;
}

/** The modal fades, so that the backdrop stays still while the panel slides up. */
export function SheetPanel({ header, onClose, children }: SheetPanelProps) {
    const insets = useSafeAreaInsets();
    const offset = useSharedValue(useReducedMotion() ? 0 : SLIDE_DISTANCE);
    useEffect(() => {
        offset.set(withTiming(0, SLIDE_CONFIG));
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
            offset.set(withDelay(shouldClose ? CLOSE_RETURN_DELAY_MS : 0, withTiming(0, SLIDE_CONFIG)));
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
