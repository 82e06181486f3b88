import { useEffect, useRef, type ComponentRef, type PropsWithChildren } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';

// Space below the focused input for its counter and error.
const FOCUSED_INPUT_MARGIN = 56;

/** The keyboard shrinks the body of a sheet, so this scrolls the focused input back into view. */
export function SheetBody({ children }: PropsWithChildren) {
    const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
    const contentRef = useRef<ComponentRef<typeof View>>(null);
    const viewportHeight = useRef(0);

    function scrollToFocusedInput() {
        if (!KeyboardController.isVisible() || !contentRef.current) return;
        TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y, _width, height) => {
            const scrollOffset = y + height + FOCUSED_INPUT_MARGIN - viewportHeight.current;
            if (scrollOffset > 0) scrollViewRef.current?.scrollTo({ y: scrollOffset });
        });
    }

    useEffect(() => {
        const subscription = KeyboardEvents.addListener('keyboardDidShow', scrollToFocusedInput);
        return () => subscription.remove();
    }, []);

    return (
        <ScrollView
            ref={scrollViewRef}
            tabIndex={0}
            className="shrink grow-0"
            keyboardShouldPersistTaps="handled"
            onContentSizeChange={scrollToFocusedInput}
            onLayout={event => {
                viewportHeight.current = event.nativeEvent.layout.height;
                scrollToFocusedInput();
            }}
        >
            <View ref={contentRef} className="gap-3 px-4 pb-4">
                {children}
            </View>
        </ScrollView>
    );
}
