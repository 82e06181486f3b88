import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@shared/hooks/theme/use-theme';

const DOORWAY_PATH = 'M2 12a10 10 0 0 1 20 0v10.5a1.5 1.5 0 0 1-1.5 1.5h-17A1.5 1.5 0 0 1 2 22.5z';
const WINDOW_PATH = 'M12 8.2a3.8 3.8 0 1 0 0 7.6 3.8 3.8 0 0 0 0-7.6z';

/** The decorative Nookwell mark. The icons in `mobile/assets` show the same outline. */
export function LogoMark({ size = 28 }: { size?: number }) {
    const { colours } = useTheme();

    return (
        <View aria-hidden>
            <Svg width={size} height={size} viewBox="0 1 24 24">
                <Path d={DOORWAY_PATH + WINDOW_PATH} fill={colours.foreground} fillRule="evenodd" />
            </Svg>
        </View>
    );
}
