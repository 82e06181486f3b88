import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { mergeClassNames } from '@shared/lib/merge-class-names';
import { use, useState, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import {
    KeyboardAwareScrollView,
    KeyboardController,
    KeyboardStickyView,
    type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollToErrorContext, useErrorScrolling } from './error-scrolling';
import { ScreenBody, useBodyHeight } from './screen-body';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { BottomToast } from './toast';
import { useRefreshControl } from './use-refresh-control';

// Space below a focused input for its counter and error, or for a button.
const FOCUSED_INPUT_MARGIN = 88;
const GROW_STYLE = { flexGrow: 1 };

function getKeyboardHeight(): number {
    return KeyboardController.isVisible() ? KeyboardController.state().height : 0;
}

/** Fills the body, also while a toast takes a part of it. */
function ScrollContent(props: ComponentProps<typeof View>) {
    return <View style={{ minHeight: useBodyHeight() }} {...props} />;
}

interface ScreenProps extends ScreenHeaderProps {
    children: ReactNode;
    /** `fixed` has no padding and does not scroll; it is for a body that is a list. */
    body?: 'scroll' | 'fixed';
    /** Stays under the header while the body scrolls. */
    subheader?: ReactNode;
    /** Stays at the bottom, above the keyboard. */
    footer?: ReactNode;
    onRefresh?: () => unknown;
    contentClassName?: string;
}

export function Screen({
    children,
    body = 'scroll',
    subheader,
    footer,
    onRefresh,
    contentClassName,
    ...header
}: ScreenProps) {
    const insets = useSafeAreaInsets();
    const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
    const bottomInset = hasTabBar ? 0 : insets.bottom;
    const refreshControl = useRefreshControl(onRefresh);
    const [footerHeight, setFooterHeight] = useState(0);
    const { scrollViewRef, contentRef, scrollToError, handleLayout, handleScroll } =
        useErrorScrolling<KeyboardAwareScrollViewRef>(getKeyboardHeight);

    return (
        <View
            className="flex-1 bg-background"
            style={{
                paddingTop: insets.top,
                paddingBottom: bottomInset,
                paddingLeft: insets.left,
                paddingRight: insets.right,
            }}
        >
            <ScreenHeader {...header} />
            {subheader ? <View className="gap-3 px-4 pb-3">{subheader}</View> : null}
            <ScreenBody>
                {body === 'fixed' ? (
                    <View className={mergeClassNames('flex-1', contentClassName)}>{children}</View>
                ) : (
                    <KeyboardAwareScrollView
                        ref={scrollViewRef}
                        tabIndex={0}
                        bottomOffset={footerHeight + FOCUSED_INPUT_MARGIN}
                        contentContainerStyle={GROW_STYLE}
                        keyboardShouldPersistTaps="handled"
                        refreshControl={refreshControl}
                        onLayout={handleLayout}
                        onScroll={handleScroll}
                    >
                        <ScrollContent
                            ref={contentRef}
                            className={mergeClassNames('grow gap-3 px-4 pb-6', contentClassName)}
                        >
                            <ScrollToErrorContext value={scrollToError}>{children}</ScrollToErrorContext>
                        </ScrollContent>
                    </KeyboardAwareScrollView>
                )}
                <KeyboardStickyView offset={{ opened: bottomInset }}>
                    <BottomToast hasTitle={Boolean(header.title)} />
                </KeyboardStickyView>
            </ScreenBody>
            <KeyboardStickyView
                offset={{ opened: bottomInset }}
                onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            >
                {footer ? <View className="gap-2 bg-background px-4 py-3">{footer}</View> : null}
            </KeyboardStickyView>
        </View>
    );
}
