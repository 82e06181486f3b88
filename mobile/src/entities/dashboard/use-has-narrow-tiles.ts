import { useWindowDimensions } from 'react-native';

const MIN_WINDOW_WIDTH = 360;

/** True if the longest translations fit in three figure tiles, or two follow-up tiles, per row. */
export function useHasNarrowTiles(): boolean {
    const { width, fontScale } = useWindowDimensions();
    return width >= MIN_WINDOW_WIDTH * Math.max(fontScale, 1);
}
