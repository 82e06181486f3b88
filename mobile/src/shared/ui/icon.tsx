import Feather from '@expo/vector-icons/Feather';
import { useTheme } from '@shared/hooks/theme/use-theme';
import { useWindowDimensions } from 'react-native';
import { TEXT_TONES, type TextTone } from './tones';

const MAX_ICON_SCALE = 1.4;
const MAX_SCALED_SIZE = 24;

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
    name: IconName;
    size?: number;
    tone?: TextTone;
}

/** Decorative: the adjacent text or label is the accessible name. A small icon grows with the text size. */
export function Icon({ name, size = 20, tone = 'default' }: IconProps) {
    const { colours } = useTheme();
    const scale = Math.min(useWindowDimensions().fontScale, MAX_ICON_SCALE);
    const scaledSize = Math.max(size, Math.min(Math.round(size * scale), MAX_SCALED_SIZE));
    return <Feather aria-hidden name={name} size={scaledSize} color={colours[TEXT_TONES[tone].token]} />;
}
