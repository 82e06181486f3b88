import { COLOURS, getColourName, type ColourTable } from '@shared/constants/colours';
import { useTheme } from '@shared/hooks/theme/use-theme';
import { vars } from 'nativewind';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

function createColourVariables(colours: ColourTable) {
    return vars(
        Object.fromEntries(Object.entries(colours).map(([token, value]) => [`--${getColourName(token)}`, value]))
    );
}

const COLOUR_VARIABLES = { light: createColourVariables(COLOURS.light), dark: createColourVariables(COLOURS.dark) };

/** Sets the variables behind the colour classes. The app root and the content of each `Modal` need one. */
export function ThemeScope({ children }: PropsWithChildren) {
    const { scheme } = useTheme();
    return (
        <View className="flex-1" style={COLOUR_VARIABLES[scheme]}>
            {children}
        </View>
    );
}
