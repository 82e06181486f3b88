import { FONT_FAMILIES } from '@shared/constants/font-families';
import { useTheme } from '@shared/hooks/theme/use-theme';
import type { DateTimeInputProps } from '@shared/lib/device/types';

export function FakeDateTimeInput({ mode, label, value, minimum, onChange }: DateTimeInputProps) {
    const { colours, scheme } = useTheme();
    return (
        <input
            type={mode}
            aria-label={label}
            value={value}
            min={minimum}
            onChange={({ target }) => target.value && onChange(target.value)}
            style={{
                minHeight: 44,
                maxWidth: '100%',
                boxSizing: 'border-box',
                padding: '0 14px',
                border: 0,
                borderRadius: 22,
                font: `calc(1rem * var(--font-scale, 1)) ${FONT_FAMILIES.semibold}`,
                color: colours.foreground,
                background: colours.muted,
                colorScheme: scheme,
            }}
        />
    );
}
