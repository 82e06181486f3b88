import type { Theme } from '@react-navigation/native';
import { FONT_FAMILIES } from '@shared/constants/font-families';
import { useTheme } from '@shared/hooks/theme/use-theme';
import { useMemo } from 'react';

// Each font family has one fixed weight; another fontWeight makes Android fall back to the system font.
const FONTS: Theme['fonts'] = {
    regular: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' },
    medium: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal' },
    bold: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
    heavy: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
};

export function useNavigationTheme(): Theme {
    const { scheme, colours } = useTheme();
    return useMemo(
        () => ({
            dark: scheme === 'dark',
            fonts: FONTS,
            colors: {
                primary: colours.foreground,
                background: colours.background,
                card: colours.background,
                text: colours.foreground,
                border: colours.muted,
                notification: colours.dangerSolid,
            },
        }),
        [scheme, colours]
    );
}
