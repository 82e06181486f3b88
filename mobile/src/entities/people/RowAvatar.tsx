import { useIsLargeText } from '@shared/hooks/theme/use-is-large-text';
import { Avatar } from '@shared/ui';
import { useWindowDimensions } from 'react-native';

const MIN_WINDOW_WIDTH = 360;

/** Renders nothing with large text or below `MIN_WINDOW_WIDTH`. */
export function RowAvatar({ name }: { name: string }) {
    const isLargeText = useIsLargeText();
    const { width } = useWindowDimensions();
    return isLargeText || width < MIN_WINDOW_WIDTH ? null : <Avatar name={name} />;
}
