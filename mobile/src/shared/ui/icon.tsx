import Feather from '@expo/vector-icons/Feather';
import { useTheme } from '@shared/hooks/theme/use-theme';
import { TEXT_TONES, type TextTone } from './tones';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
    name: IconName;
    size?: number;
    tone?: TextTone;
}

/** Decorative: the text or label beside it carries the meaning. */
export function Icon({ name, size = 20, tone = 'default' }: IconProps) {
    const { colours } = useTheme();
    return <Feather aria-hidden name={name} size={size} color={colours[TEXT_TONES[tone].token]} />;
}
