import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { DoubleTapGuard, ignoreSecondTap } from './double-tap-guard';
import { SheetBody } from './sheet-body';
import { SheetPanel } from './sheet-panel';
import { Text } from './text';
import { ThemeScope } from './theme-scope';

const MIN_TOP_GAP = 24;

interface SheetProps {
    isOpen: boolean;
    /** Called for the close button, the backdrop, a downward drag, Android back and the VoiceOver escape gesture. */
    onClose: () => void;
    title: string;
    children: ReactNode;
    footer?: ReactNode;
}

export function Sheet({ isOpen, onClose, title, children, footer }: SheetProps) {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const isMotionReduced = useReducedMotion();
    // A native modal stays above the navigator, where it would cover a screen that a notification or a link opens.
    const isScreenFocused = useIsFocused();

    const header = (
        <View className="flex-row items-center gap-3 pb-4 pl-5 pr-4 pt-1">
            <Text variant="navigation" role="heading" className="flex-1">
                {title}
            </Text>
            <IconButton icon="x" label={t('actions.close')} onPress={onClose} />
        </View>
    );

    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={title}
            visible={isOpen && isScreenFocused}
            animationType={isMotionReduced ? 'none' : 'fade'}
            onRequestClose={onClose}
        >
            {/* On Android a modal is a separate window, outside the app's GestureHandlerRootView. */}
            <GestureHandlerRootView>
                <ThemeScope>
                    <KeyboardAvoidingView
                        behavior="padding"
                        keyboardVerticalOffset={-insets.bottom}
                        style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + MIN_TOP_GAP }}
                    >
                        <Pressable
                            aria-hidden
                            accessible={false}
                            tabIndex={-1}
                            className="absolute inset-0 bg-scrim"
                            onPress={ignoreSecondTap(onClose)}
                        />
                        <SheetPanel header={header} onClose={onClose}>
                            <SheetBody>{children}</SheetBody>
                            {footer ? <View className="-mt-2 gap-2 bg-background px-4 pb-4 pt-2">{footer}</View> : null}
                        </SheetPanel>
                    </KeyboardAvoidingView>
                    <DoubleTapGuard />
                </ThemeScope>
            </GestureHandlerRootView>
        </Modal>
    );
}
