import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_FULL_LAYOUT_HEIGHT = 760;

/** True when the safe area is too short, at the current font scale, to show a full layout without scrolling. */
export function useIsShortWindow(): boolean {
    const { height, fontScale } = useWindowDimensions();
    const { top, bottom } = useSafeAreaInsets();
    return height - top - bottom < MIN_FULL_LAYOUT_HEIGHT * Math.max(fontScale, 1);
}
