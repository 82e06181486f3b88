import { i18n } from '@shared/config/i18n';
import { usePreferenceStore } from '@shared/config/preference-store';
import { useLanguage } from '@shared/hooks/locale/use-language';
import { useTheme } from '@shared/hooks/theme/use-theme';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme } from 'nativewind';
import { useEffect, useLayoutEffect, type PropsWithChildren } from 'react';
import { DoubleTapGuard, useDoubleTapGuardTimeout } from './double-tap-guard';
import { ThemeScope } from './theme-scope';
import { useToastTimeout } from './toast';

/** Applies the theme and language preferences to the app and to the system's own views. */
export function UiProvider({ children }: PropsWithChildren) {
    const themePreference = usePreferenceStore(state => state.theme);
    const { scheme, colours } = useTheme();
    const language = useLanguage();
    useToastTimeout();
    useDoubleTapGuardTimeout();

    useLayoutEffect(() => {
        if (i18n.language !== language) void i18n.changeLanguage(language);
    }, [language]);

    // Native dialogs and pickers follow this override.
    useEffect(() => colorScheme.set(themePreference), [themePreference]);

    useEffect(() => {
        void setBackgroundColorAsync(colours.background);
    }, [colours.background]);

    return (
        <ThemeScope>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            {children}
            <DoubleTapGuard />
        </ThemeScope>
    );
}
