import { usePreferenceStore } from '@shared/config/preference-store';
import { COLOURS, type ColourScheme, type ColourTable } from '@shared/constants/colours';
import { useColorScheme } from 'react-native';

/** The active scheme and its colour values, for props that take no class name (SVG, icons, navigators). */
export function useTheme(): { scheme: ColourScheme; colours: ColourTable } {
    const preference = usePreferenceStore(state => state.theme);
    const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const scheme = preference === 'system' ? systemScheme : preference;
    return { scheme, colours: COLOURS[scheme] };
}
