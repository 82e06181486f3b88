import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.35;

/** True when the phone's text size calls for stacking what is otherwise side by side. */
export function useIsLargeText(): boolean {
    return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
