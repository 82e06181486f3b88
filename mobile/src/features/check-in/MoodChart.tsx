import { MoodFace } from '@entities/check-in/MoodFace';
import { getMoodKey } from '@entities/check-in/moods';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { Card, LineChart, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';

const MIN_POINT_COUNT = 2;

/** `points` are `[date, mood]`, earliest first. Renders nothing below `MIN_POINT_COUNT`. */
export function MoodChart({ points }: { points: readonly [string, number][] }) {
    const { t } = useTranslation('checkIn');
    const { formatShortDate } = useFormatters();
    if (points.length < MIN_POINT_COUNT) return null;

    return (
        <Card className="gap-4">
            <Text variant="title" role="heading">
                {t('history.chartTitle')}
            </Text>
            <LineChart
                label={t('history.chartTitle')}
                labels={points.map(([date]) => formatShortDate(date))}
                values={points.map(([, mood]) => mood)}
                minimum={1}
                maximum={5}
                formatValue={mood => t(getMoodKey(mood))}
                renderBound={mood => <MoodFace mood={mood} size={22} colour="mutedForeground" />}
            />
        </Card>
    );
}
