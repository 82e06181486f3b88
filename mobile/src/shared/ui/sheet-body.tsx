import { useEffect, useEffectEvent, type ComponentRef, type PropsWithChildren } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';
import { ScrollToErrorContext, useErrorScrolling } from './error-scrolling';

// Space below the focused input for its counter and error.
const FOCUSED_INPUT_MARGIN = 56;

/** The keyboard shrinks the body of a sheet, so this scrolls the focused input back into view. */
export function SheetBody({ children }: PropsWithChildren) {
    const { scrollViewRef, contentRef, scrollToError, getViewportHeight, handleLayout, handleScroll } =
        useErrorScrolling<ComponentRef<typeof ScrollView>>();

    function scrollToFocusedInput() {
        if (!KeyboardController.isVisible() || !contentRef.current) return;
        TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y, _width, height) => {
            const scrollOffset = y + height + FOCUSED_INPUT_MARGIN - getViewportHeight();
            if (scrollOffset > 0) scrollViewRef.current?.scrollTo({ y: scrollOffset });
        });
    }

    const handleKeyboardShown = useEffectEvent(scrollToFocusedInput);
    useEffect(() => {
        const subscription = KeyboardEvents.addListener('keyboardDidShow', () => handleKeyboardShown());
        return () => subscription.remove();
    }, []);

    return (
        <ScrollView
            ref={scrollViewRef}
            tabIndex={0}
            className="shrink grow-0"
            keyboardShouldPersistTaps="handled"
            onContentSizeChange={scrollToFocusedInput}
            onScroll={handleScroll}
            onLayout={event => {
                handleLayout(event);
                scrollToFocusedInput();
            }}
        >
            <View ref={contentRef} className="gap-3 px-4 pb-4">
                <ScrollToErrorContext value={scrollToError}>{children}</ScrollToErrorContext>
            </View>
        </ScrollView>
    );
}
