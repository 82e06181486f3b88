import { usePreferenceStore } from '@shared/config/preference-store';
import { COLOURS, type ColourScheme, type ColourTable } from '@shared/constants/colours';
import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

function subscribeToAppearance(listener: () => void): () => void {
    const subscription = Appearance.addChangeListener(listener);
    return () => subscription.remove();
}

function getSystemScheme(): ColourScheme {
    return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}

/** The active scheme and its colour values, for props that take no class name (SVG, icons, navigators). */
export function useTheme(): { scheme: ColourScheme; colours: ColourTable } {
    const preference = usePreferenceStore(state => state.theme);
    const systemScheme = useSyncExternalStore(subscribeToAppearance, getSystemScheme);
    const scheme = preference === 'system' ? systemScheme : preference;
    return { scheme, colours: COLOURS[scheme] };
}
