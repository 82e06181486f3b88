import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.35;

/** True when the font scale is large enough that row layouts must become columns. */
export function useIsLargeText(): boolean {
    return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
