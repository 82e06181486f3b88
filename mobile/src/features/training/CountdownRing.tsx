import { useTheme } from '@shared/hooks/theme/use-theme';
import { Icon, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

const RADIUS = 47;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface CountdownRingProps {
    remainingSeconds: number;
    totalSeconds: number;
    size: number;
}

export function CountdownRing({ remainingSeconds, totalSeconds, size }: CountdownRingProps) {
    const { t } = useTranslation('activities');
    const { colours } = useTheme();
    return (
        <View
            accessible
            role="timer"
            aria-label={t('remaining', { count: remainingSeconds })}
            style={{ width: size, height: size }}
        >
            <Svg width={size} height={size} viewBox="0 0 100 100">
                <Circle cx={50} cy={50} r={RADIUS} fill="none" stroke={colours.muted} strokeWidth={5} />
                {remainingSeconds > 0 && (
                    <Circle
                        cx={50}
                        cy={50}
                        r={RADIUS}
                        fill="none"
                        stroke={colours.foreground}
                        strokeWidth={5}
                        strokeLinecap="round"
                        strokeDasharray={[(CIRCUMFERENCE * remainingSeconds) / totalSeconds, CIRCUMFERENCE]}
                        transform="rotate(-90 50 50)"
                    />
                )}
            </Svg>
            <View className="absolute inset-0 items-center justify-center">
                {remainingSeconds > 0 ? (
                    <Text variant={size > 100 ? 'figure' : 'navigation'}>{remainingSeconds}</Text>
                ) : (
                    <Icon name="check" size={size / 3} />
                )}
            </View>
        </View>
    );
}
