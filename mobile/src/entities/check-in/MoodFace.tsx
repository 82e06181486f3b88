import type { ColourToken } from '@shared/constants/colours';
import { useTheme } from '@shared/hooks/theme/use-theme';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

const VIEW_BOX_SIZE = 48;

const MOUTH_PATHS: Record<number, string> = {
    1: 'M14.5 35Q24 23 33.5 35',
    2: 'M16 33Q24 27 32 33',
    3: 'M16.5 31H31.5',
    4: 'M15.5 29Q24 37 32.5 29',
    5: 'M14 27.5H34C33 40 15 40 14 27.5Z',
};

interface MoodFaceProps {
    /** 1 to 5. `null` draws a dashed outline. */
    mood: number | null;
    size?: number;
    colour?: ColourToken;
    /** In points, independent of `size`. */
    strokeWidth?: number;
}

/** Decorative: the caller renders the mood's label. */
export function MoodFace({ mood, size = 32, colour = 'foreground', strokeWidth = 1.6 }: MoodFaceProps) {
    const { colours } = useTheme();
    return (
        <View aria-hidden>
            <Svg
                width={size}
                height={size}
                viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
                fill="none"
                stroke={colours[colour]}
                strokeWidth={(strokeWidth * VIEW_BOX_SIZE) / size}
                strokeLinecap="round"
                strokeLinejoin="round"
            >
                <Circle cx={24} cy={24} r={22} strokeDasharray={mood === null ? '1.5 4.26' : undefined} />
                {mood !== null && <Path d={`M17 17.5v3M31 17.5v3${MOUTH_PATHS[mood]}`} />}
            </Svg>
        </View>
    );
}
