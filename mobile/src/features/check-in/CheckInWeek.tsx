import { MoodFace } from '@entities/check-in/MoodFace';
import { getMoodKey } from '@entities/check-in/moods';
import { addCalendarDays, getCalendarDate, getWeekStart } from '@nookwell/contract';
import { ISO_WEEKDAYS } from '@shared/constants/weekdays';
import { useCheckInDates } from '@shared/hooks/check-in/use-check-in-dates';
import type { CheckInEntry } from '@shared/hooks/check-in/use-check-ins';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useOwnTimeZone } from '@shared/hooks/prompts/use-own-time-zone';
import { useMe } from '@shared/hooks/session';
import { useCurrentTime } from '@shared/hooks/use-current-time';
import { getDailyMoods } from '@shared/lib/daily-moods';
import { Icon, ignoreSecondTap, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

const WORKDAY_COUNT = 5;

/** Monday to Friday, with the weekend when one of its days is today, is scheduled or has a check-in. */
export function CheckInWeek({ checkIns, onPress }: { checkIns: readonly CheckInEntry[]; onPress: () => void }) {
    const { t } = useTranslation('checkIn');
    const { formatWeekday } = useFormatters();
    const schedule = useMe().organisation.checkInSchedule;
    const now = useCurrentTime();
    const ownTimezone = useOwnTimeZone();
    const zoneCaption = useCheckInDates(ownTimezone).getZoneCaption(now);
    const today = getCalendarDate(now, ownTimezone);
    const weekStart = getWeekStart(today);
    const moodsByDate = getDailyMoods(checkIns, weekStart, schedule.timezone);

    const days = ISO_WEEKDAYS.map(weekday => {
        const date = addCalendarDays(weekStart, weekday - 1);
        return { weekday, isToday: date === today, mood: moodsByDate.get(date) ?? null };
    });
    const hasWeekend = days
        .slice(WORKDAY_COUNT)
        .some(
            ({ weekday, isToday, mood }) =>
                isToday || mood !== null || (schedule.enabled && schedule.weekdays.includes(weekday))
        );

    // The button takes its accessible name from the title and the labels of the days.
    return (
        <Pressable
            role="button"
            onPress={ignoreSecondTap(onPress)}
            className="gap-3 rounded-card bg-card py-4.5 active:opacity-60"
        >
            <View className="flex-row items-center gap-2 px-4.5">
                <View className="flex-1">
                    <Text variant="title">{t('week.title')}</Text>
                    {zoneCaption && (
                        <Text variant="caption" tone="muted">
                            {zoneCaption}
                        </Text>
                    )}
                </View>
                <Icon name="chevron-right" tone="muted" />
            </View>
            <View className="flex-row flex-wrap justify-around gap-x-1 gap-y-3 px-2.5">
                {(hasWeekend ? days : days.slice(0, WORKDAY_COUNT)).map(({ weekday, isToday, mood }) => (
                    <View
                        key={weekday}
                        role="img"
                        aria-label={`${formatWeekday(weekday, 'long')}: ${mood === null ? t('week.noCheckIn') : t(getMoodKey(mood))}`}
                        className="items-center gap-1.5"
                    >
                        <Text
                            variant="footnote"
                            tone={isToday ? 'default' : 'muted'}
                            className={isToday ? 'font-bold' : 'font-medium'}
                        >
                            {formatWeekday(weekday)}
                        </Text>
                        <MoodFace
                            mood={mood}
                            size={32}
                            strokeWidth={mood === null ? 1.1 : 1.6}
                            colour={mood === null ? 'mutedForeground' : 'foreground'}
                        />
                    </View>
                ))}
            </View>
        </Pressable>
    );
}
