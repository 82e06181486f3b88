import { MoodFace } from '@entities/check-in/MoodFace';
import { getMoodKey } from '@entities/check-in/moods';
import { addCalendarDays, getCalendarDate, getWeekStart } from '@nookwell/contract';
import type { CheckInEntry } from '@shared/hooks/check-in/use-check-ins';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useMe } from '@shared/hooks/session';
import { useCurrentTime } from '@shared/hooks/use-current-time';
import { getDailyMoods } from '@shared/lib/daily-moods';
import { Card, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const LAST_WORKDAY = 5;

/** Monday to Friday, and a weekend day when it is today, is scheduled or has a check-in. */
export function CheckInWeek({ checkIns, onPress }: { checkIns: readonly CheckInEntry[]; onPress: () => void }) {
    const { t } = useTranslation('checkIn');
    const { formatWeekday } = useFormatters();
    const schedule = useMe().organisation.checkInSchedule;
    const today = getCalendarDate(useCurrentTime(), schedule.timezone);
    const weekStart = getWeekStart(today);
    const moodsByDate = getDailyMoods(checkIns, weekStart, schedule.timezone);

    const days = ISO_WEEKDAYS.map(weekday => {
        const date = addCalendarDays(weekStart, weekday - 1);
        return { weekday, isToday: date === today, mood: moodsByDate.get(date) ?? null };
    }).filter(
        ({ weekday, isToday, mood }) =>
            weekday <= LAST_WORKDAY ||
            isToday ||
            mood !== null ||
            (schedule.enabled && schedule.weekdays.includes(weekday))
    );
    const descriptions = days.map(
        ({ weekday, mood }) =>
            `${formatWeekday(weekday, 'long')}: ${mood === null ? t('week.noCheckIn') : t(getMoodKey(mood))}`
    );

    return (
        <Card
            label={[t('week.label'), ...descriptions].join('. ')}
            onPress={onPress}
            className="flex-row flex-wrap justify-around gap-x-1 gap-y-3 px-2.5 py-4"
        >
            {days.map(({ weekday, isToday, mood }) => (
                <View key={weekday} className="items-center gap-2">
                    <Text
                        variant="footnote"
                        tone={isToday ? 'default' : 'muted'}
                        className={isToday ? 'font-bold' : 'font-medium'}
                    >
                        {formatWeekday(weekday)}
                    </Text>
                    <MoodFace mood={mood} size={34} colour={mood === null ? 'mutedForeground' : 'foreground'} />
                </View>
            ))}
        </Card>
    );
}
