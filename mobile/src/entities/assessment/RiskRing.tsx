import { RISK_STYLES } from '@entities/risk/risk-styles';
import { RISK_COLOURS, type RiskColour } from '@nookwell/contract';
import { useIsLargeText } from '@shared/hooks/theme/use-is-large-text';
import { useTheme } from '@shared/hooks/theme/use-theme';
import { mergeClassNames } from '@shared/lib/merge-class-names';
import { Icon, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

const NARROW_WINDOW_WIDTH = 360;
const STROKE_WIDTH = 9;
const RADIUS = (100 - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const GAP_LENGTH = 3;
const MIN_ARC_LENGTH = 1.5;

function getArcs(counts: Record<RiskColour, number>) {
    const colours = RISK_COLOURS.filter(colour => counts[colour] > 0);
    const sumCounts = (summedColours: RiskColour[]) => summedColours.reduce((sum, colour) => sum + counts[colour], 0);
    const gapLength = colours.length > 1 ? GAP_LENGTH : 0;
    return colours.map((colour, index) => ({
        colour,
        startAngle: (sumCounts(colours.slice(0, index)) / sumCounts(colours)) * 360 - 90,
        length: Math.max((counts[colour] / sumCounts(colours)) * CIRCUMFERENCE - gapLength, MIN_ARC_LENGTH),
    }));
}

/** A donut chart of `counts`, with the open item count in its centre. */
export function RiskRing({ counts, caption }: { counts: Record<RiskColour, number>; caption: string }) {
    const { t } = useTranslation('assessment');
    const { colours } = useTheme();
    const isNarrowWindow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
    const isLargeText = useIsLargeText();
    const openCount = counts.red + counts.amber;

    return (
        <View
            accessible
            role="img"
            aria-label={t('result.ring', { redCount: counts.red, amberCount: counts.amber, greenCount: counts.green })}
            className={mergeClassNames(
                'items-center justify-center',
                isNarrowWindow ? 'size-[5.25rem]' : 'size-[6.5rem]',
                isLargeText && 'size-36'
            )}
        >
            <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
                {getArcs(counts).map(({ colour, startAngle, length }) => (
                    <Circle
                        key={colour}
                        cx={50}
                        cy={50}
                        r={RADIUS}
                        fill="none"
                        stroke={colours[RISK_STYLES[colour].chartColour]}
                        strokeWidth={STROKE_WIDTH}
                        strokeDasharray={[length, CIRCUMFERENCE]}
                        transform={`rotate(${startAngle} 50 50)`}
                    />
                ))}
            </Svg>
            {openCount === 0 ? (
                <Icon name="check" size={36} tone="success" />
            ) : (
                <>
                    <Text variant="heading" role={undefined}>
                        {openCount}
                    </Text>
                    <Text variant="footnote" tone="muted" className="-mt-0.5">
                        {caption}
                    </Text>
                </>
            )}
        </View>
    );
}
