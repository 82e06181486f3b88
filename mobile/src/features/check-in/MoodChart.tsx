import { MoodFace } from '@entities/check-in/MoodFace';
import { getMoodKey } from '@entities/check-in/moods';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import type { TrendPoint } from '@shared/lib/mood-trend';
import { Card, LineChart, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const MIN_POINT_COUNT = 2;

/** Renders nothing below `MIN_POINT_COUNT`. */
export function MoodChart({ points }: { points: readonly TrendPoint[] }) {
    const { t } = useTranslation('checkIn');
    const { formatShortDate } = useFormatters();
    if (points.length < MIN_POINT_COUNT) return null;

    return (
        <Card className="gap-4">
            <View>
                <Text variant="title" role="heading">
                    {t('history.chartTitle')}
                </Text>
                <Text variant="caption" tone="muted">
                    {t('history.chartCaption')}
                </Text>
            </View>
            <LineChart
                label={t('history.chartTitle')}
                labels={points.map(({ date }) => formatShortDate(date))}
                values={points.map(point => point.meanMood)}
                minimum={1}
                maximum={5}
                formatValue={mood => t(getMoodKey(Math.round(mood)))}
                renderBound={mood => <MoodFace mood={mood} size={22} colour="mutedForeground" />}
            />
        </Card>
    );
}
