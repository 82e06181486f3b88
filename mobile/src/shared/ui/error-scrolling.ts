import { createContext, useEffect, useRef, type ComponentRef, type RefObject } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent, ScrollView, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { create } from 'zustand';

type ViewRef = RefObject<ComponentRef<typeof View> | null>;

/** Scrolls the nearest screen or sheet to an error. Outside a scrolling body, it does nothing. */
export const ScrollToErrorContext = createContext<(errorRef: ViewRef) => void>(() => undefined);

export const useSubmitStore = create(() => ({ submitCount: 0 }));

/** Scrolls to the first field error again, which a repeated submit leaves unchanged. */
export function notifyFormSubmitted(): void {
    useSubmitStore.setState(({ submitCount }) => ({ submitCount: submitCount + 1 }));
}

function measureView(view: ComponentRef<typeof View>, ancestor: ComponentRef<typeof View>) {
    return new Promise<{ y: number; height: number }>(resolve =>
        view.measureLayout(ancestor, (_x, y, _width, height) => resolve({ y, height }))
    );
}

/**
 * Connects a scroll view to `ScrollToErrorContext`. Of the errors that appear together, the first is centred unless it
 * is already visible. `getCoveredHeight` returns how much of the scroll view's bottom the keyboard covers.
 */
export function useErrorScrolling<Scroller extends Pick<ComponentRef<typeof ScrollView>, 'scrollTo'>>(
    getCoveredHeight: () => number = () => 0
) {
    const scrollViewRef = useRef<Scroller>(null);
    const contentRef = useRef<ComponentRef<typeof View>>(null);
    const viewport = useRef({ offset: 0, height: 0 });
    const pendingErrorRefs = useRef<ViewRef[]>([]);
    const frameId = useRef(0);

    async function scrollToFirstError() {
        const errorViews = pendingErrorRefs.current.splice(0).flatMap(({ current }) => current ?? []);
        const content = contentRef.current;
        if (!content) return;
        const layouts = await Promise.all(errorViews.map(view => measureView(view, content)));
        const [firstError] = layouts.sort((first, second) => first.y - second.y);
        if (!firstError) return;

        const { offset, height } = viewport.current;
        const visibleHeight = height - getCoveredHeight();
        if (firstError.y >= offset && firstError.y + firstError.height <= offset + visibleHeight) return;
        scrollViewRef.current?.scrollTo({ y: Math.max(firstError.y - (visibleHeight - firstError.height) / 2, 0) });
    }

    const scrollToError = useLatestCallback((errorRef: ViewRef) => {
        if (pendingErrorRefs.current.push(errorRef) === 1) frameId.current = requestAnimationFrame(scrollToFirstError);
    });

    useEffect(() => () => cancelAnimationFrame(frameId.current), []);

    return {
        scrollViewRef,
        contentRef,
        scrollToError,
        getViewportHeight: () => viewport.current.height,
        handleLayout({ nativeEvent }: LayoutChangeEvent) {
            viewport.current.height = nativeEvent.layout.height;
        },
        handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
            viewport.current.offset = nativeEvent.contentOffset.y;
        },
    };
}
