import { MoodFace } from '@entities/check-in/MoodFace';
import { getMoodKey } from '@entities/check-in/moods';
import { addCalendarDays, getCalendarDate } from '@nookwell/contract';
import { RECENT_DAY_COUNT, type CheckInEntry } from '@shared/hooks/check-in/use-check-ins';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useOwnTimeZone } from '@shared/hooks/prompts/use-own-time-zone';
import { useMe } from '@shared/hooks/session';
import { useCurrentTime } from '@shared/hooks/use-current-time';
import { getDailyMoods } from '@shared/lib/daily-moods';
import { Card, LineChart, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';

const MIN_POINT_COUNT = 2;

/** One point for each recent day that has a check-in. Renders nothing below `MIN_POINT_COUNT`. */
export function MoodChart({ checkIns }: { checkIns: readonly CheckInEntry[] }) {
    const { t } = useTranslation('checkIn');
    const { formatShortDate } = useFormatters();
    const { timezone } = useMe().organisation.checkInSchedule;
    const startDate = addCalendarDays(getCalendarDate(useCurrentTime(), useOwnTimeZone()), 1 - RECENT_DAY_COUNT);
    const points = [...getDailyMoods(checkIns, startDate, timezone)].reverse();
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
