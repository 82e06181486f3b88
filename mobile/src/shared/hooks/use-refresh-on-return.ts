import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/**
 * Calls `refresh` each time the screen regains focus. A tab stays mounted, so its queries would otherwise
 * miss other people's changes until the app resumes. `refresh` must be stable.
 */
export function useRefreshOnReturn(refresh: () => unknown): void {
    const hasBeenFocused = useRef(false);
    useFocusEffect(
        useCallback(() => {
            if (hasBeenFocused.current) refresh();
            hasBeenFocused.current = true;
        }, [refresh])
    );
}
