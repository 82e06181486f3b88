import { useTheme } from '@shared/hooks/theme/use-theme';
import { View } from 'react-native';
import Bar from 'react-native-progress/Bar';
import { useReducedMotion } from 'react-native-reanimated';

const BAR_HEIGHT = 6;

interface ProgressBarProps {
    /** From 0 to 1. */
    progress: number;
    label: string;
}

export function ProgressBar({ progress, label }: ProgressBarProps) {
    const { colours } = useTheme();
    const isMotionReduced = useReducedMotion();
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(progress * 100)}
        >
            <Bar
                progress={progress}
                width={null}
                height={BAR_HEIGHT}
                borderWidth={0}
                borderRadius={BAR_HEIGHT / 2}
                color={colours.foreground}
                unfilledColor={colours.muted}
                animated={!isMotionReduced}
            />
        </View>
    );
}
