import { useIsLargeText } from '@shared/hooks/theme/use-is-large-text';
import { useTheme } from '@shared/hooks/theme/use-theme';
import { useAnnouncement } from '@shared/lib/accessibility';
import { triggerSuccessHaptic } from '@shared/lib/haptics';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
    useAnimatedProps,
    useAnimatedStyle,
    useReducedMotion,
    useSharedValue,
    withDelay,
    withSpring,
    withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { StateLayout, type StateLayoutProps } from './empty-state';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const CHECK_MARK_LENGTH = 64;

function AnimatedCheckMark() {
    const { colours } = useTheme();
    const size = useIsLargeText() ? 96 : 152;
    const isMotionReduced = useReducedMotion();
    const scale = useSharedValue(isMotionReduced ? 1 : 0.6);
    const dashOffset = useSharedValue(isMotionReduced ? 0 : CHECK_MARK_LENGTH);

    useEffect(() => {
        triggerSuccessHaptic();
        scale.set(withSpring(1, { damping: 14, stiffness: 220, mass: 1 }));
        dashOffset.set(withDelay(150, withTiming(0, { duration: 320 })));
    }, [dashOffset, scale]);

    const circleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
    const checkMarkProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));
    return (
        <View aria-hidden className="items-center">
            <Animated.View style={circleStyle}>
                <Svg width={size} height={size} viewBox="0 0 152 152">
                    <Circle cx={76} cy={76} r={76} fill={colours.card} />
                    <Circle cx={76} cy={76} r={52} fill={colours.foreground} />
                    <AnimatedPath
                        d="M55 77l14 14 28-29"
                        fill="none"
                        stroke={colours.background}
                        strokeWidth={6}
                        strokeLinecap="round"
                        strokeLinejoin="round"
                        strokeDasharray={CHECK_MARK_LENGTH}
                        animatedProps={checkMarkProps}
                    />
                </Svg>
            </Animated.View>
        </View>
    );
}

export function SuccessState(props: StateLayoutProps) {
    useAnnouncement(props.title);
    return <StateLayout graphic={<AnimatedCheckMark />} {...props} />;
}
