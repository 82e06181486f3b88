import { useEffect, useRef, type ComponentRef } from 'react';
import { AccessibilityInfo, type Text } from 'react-native';

/** A view cannot take focus until the platform has added it to the accessibility tree. */
const FOCUS_DELAY_MS = 150;

/** Returns a ref whose text takes the screen reader's focus when the calling component mounts. */
export function useInitialFocus() {
    const ref = useRef<ComponentRef<typeof Text>>(null);
    useEffect(() => {
        const timeoutId = setTimeout(() => {
            if (ref.current) AccessibilityInfo.sendAccessibilityEvent(ref.current, 'focus');
        }, FOCUS_DELAY_MS);
        return () => clearTimeout(timeoutId);
    }, []);
    return ref;
}
