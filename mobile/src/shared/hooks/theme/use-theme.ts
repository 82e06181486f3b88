import { usePreferenceStore } from '@shared/config/preference-store';
import { COLOURS, type ColourScheme, type ColourTable } from '@shared/constants/colours';
import { Appearance } from 'react-native';
import { create } from 'zustand';

function getSystemScheme(): ColourScheme {
    return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}

// One listener serves every icon and field, so they all change in the same render.
const useSystemScheme = create(getSystemScheme);
Appearance.addChangeListener(() => useSystemScheme.setState(getSystemScheme()));

/** The active scheme and its colour values, for props that take no class name (SVG, icons, navigators). */
export function useTheme(): { scheme: ColourScheme; colours: ColourTable } {
    const preference = usePreferenceStore(state => state.theme);
    const systemScheme = useSystemScheme();
    const scheme = preference === 'system' ? systemScheme : preference;
    return { scheme, colours: COLOURS[scheme] };
}
