import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
    Easing,
    useAnimatedStyle,
    useReducedMotion,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Text } from './text';
import { ThemeScope } from './theme-scope';

const CONTAINER_STYLE = { flex: 1, justifyContent: 'flex-end' } as const;
const SLIDE_DISTANCE = 160;

/** The modal fades, so that the backdrop stays still while the panel slides up. */
function SlidingPanel({ children }: PropsWithChildren) {
    const offset = useSharedValue(useReducedMotion() ? 0 : SLIDE_DISTANCE);
    useEffect(() => {
        offset.set(withTiming(0, { duration: 260, easing: Easing.out(Easing.cubic) }));
    }, [offset]);
    const animatedStyle = useAnimatedStyle(() => ({ flexShrink: 1, transform: [{ translateY: offset.get() }] }));
    return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}

interface SheetProps {
    isOpen: boolean;
    /** Called for the close button, the backdrop, Android back and the VoiceOver escape gesture. */
    onClose: () => void;
    title: string;
    children: ReactNode;
    footer?: ReactNode;
}

export function Sheet({ isOpen, onClose, title, children, footer }: SheetProps) {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const isMotionReduced = useReducedMotion();
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={title}
            visible={isOpen}
            animationType={isMotionReduced ? 'none' : 'fade'}
            onRequestClose={onClose}
        >
            <ThemeScope>
                <KeyboardAvoidingView
                    behavior="padding"
                    keyboardVerticalOffset={-insets.bottom}
                    style={CONTAINER_STYLE}
                >
                    <Pressable
                        aria-hidden
                        accessible={false}
                        tabIndex={-1}
                        className="absolute inset-0 bg-scrim"
                        onPress={onClose}
                    />
                    <SlidingPanel>
                        <View
                            onAccessibilityEscape={onClose}
                            className="shrink rounded-t-[32px] bg-background"
                            style={{ marginTop: insets.top + 24, paddingBottom: insets.bottom }}
                        >
                            <View className="flex-row items-center gap-3 py-4 pl-5 pr-4">
                                <Text variant="header" role="heading" maxFontSizeMultiplier={1.4} className="flex-1">
                                    {title}
                                </Text>
                                <IconButton icon="x" label={t('actions.close')} onPress={onClose} />
                            </View>
                            <ScrollView tabIndex={0} className="shrink grow-0" keyboardShouldPersistTaps="handled">
                                <View className="gap-3 px-4 pb-4">{children}</View>
                            </ScrollView>
                            {footer ? <View className="gap-2 px-4 pb-4">{footer}</View> : null}
                        </View>
                    </SlidingPanel>
                </KeyboardAvoidingView>
            </ThemeScope>
        </Modal>
    );
}
