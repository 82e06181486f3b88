import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useTheme } from '@shared/hooks/theme/use-theme';
import { createLinePath, type Point } from '@shared/lib/create-line-path';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Text } from './text';

const CHART_HEIGHT = 128;
const PLOT_INSET = 8;
// With more points than this, only the latest one is marked.
const MAX_MARKER_COUNT = 14;

type Series = readonly (number | null)[];

interface LineChartProps {
    /** Starts the text equivalent, which then lists each value. */
    label: string;
    /** One per value. The first and last are drawn. */
    labels: readonly string[];
    values: Series;
    previousValues?: Series;
    minimum?: number;
    maximum?: number;
    formatValue?: (value: number) => string;
    /** Replaces the text at each end of the vertical axis. */
    renderBound?: (value: number) => ReactNode;
}

export function LineChart({
    label,
    labels,
    values,
    previousValues = [],
    minimum = 0,
    maximum,
    formatValue,
    renderBound,
}: LineChartProps) {
    const { t } = useTranslation();
    const { colours } = useTheme();
    const { formatNumber } = useFormatters();
    const [width, setWidth] = useState(0);

    const upperBound =
        maximum ?? Math.max(minimum + 1, ...[...values, ...previousValues].filter(value => value !== null));
    const stepWidth = (width - 2 * PLOT_INSET) / Math.max(labels.length - 1, 1);

    function getPoint(value: number | null, index: number): Point | null {
        if (value === null) return null;
        const ratio = (value - minimum) / (upperBound - minimum);
        return [PLOT_INSET + index * stepWidth, PLOT_INSET + (1 - ratio) * (CHART_HEIGHT - 2 * PLOT_INSET)];
    }

    function formatPoint(value: number | null | undefined): string {
        if (value === null || value === undefined) return t('chart.noValue');
        return formatValue ? formatValue(value) : formatNumber(value, 1);
    }

    const points = values.map(getPoint);
    const markers = points.filter(point => point !== null).slice(values.length > MAX_MARKER_COUNT ? -1 : 0);
    const descriptions = labels.map((pointLabel, index) =>
        previousValues.length > 0
            ? t('chart.comparison', {
                  label: pointLabel,
                  value: formatPoint(values[index]),
                  previous: formatPoint(previousValues[index]),
              })
            : `${pointLabel}: ${formatPoint(values[index])}`
    );

    return (
        <View accessible role="img" aria-label={[label, ...descriptions].join('. ')} className="flex-row gap-2">
            <View className="justify-between" style={{ height: CHART_HEIGHT }}>
                {[upperBound, minimum].map(bound => (
                    <View key={bound}>
                        {renderBound?.(bound) ?? (
                            <Text variant="footnote" tone="muted">
                                {formatPoint(bound)}
                            </Text>
                        )}
                    </View>
                ))}
            </View>
            <View className="flex-1 gap-1.5">
                <View style={{ height: CHART_HEIGHT }} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
                    {width > 0 && (
                        <Svg width={width} height={CHART_HEIGHT} fill="none" strokeLinecap="round">
                            <Path
                                d={createLinePath(previousValues.map(getPoint))}
                                stroke={colours.mutedForeground}
                                strokeOpacity={0.5}
                                strokeWidth={2}
                            />
                            <Path d={createLinePath(points)} stroke={colours.foreground} strokeWidth={3} />
                            {markers.map(([x, y]) => (
                                <Circle key={x} cx={x} cy={y} r={3.5} fill={colours.foreground} />
                            ))}
                        </Svg>
                    )}
                </View>
                <View className="flex-row flex-wrap justify-between gap-x-2">
                    <Text variant="footnote" tone="muted">
                        {labels[0]}
                    </Text>
                    {labels.length > 1 && (
                        <Text variant="footnote" tone="muted">
                            {labels.at(-1)}
                        </Text>
                    )}
                </View>
            </View>
        </View>
    );
}
