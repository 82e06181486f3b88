import { DayFace } from '@entities/check-in/DayFace';
import { getMoodKey } from '@entities/check-in/moods';
import { addCalendarDays, ENTRY_MOOD_DAY_COUNT, type SignalEntry } from '@nookwell/contract';
import { useCheckInDates } from '@shared/hooks/check-in/use-check-in-dates';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useCurrentTime } from '@shared/hooks/use-current-time';
import { Card, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function RecentMoods({ moods }: { moods: SignalEntry['moods'] }) {
    const { t } = useTranslation(['signals', 'checkIn']);
    const { formatDate } = useFormatters();
    const { getDate, getZoneCaption } = useCheckInDates();
    const now = useCurrentTime();
    const today = getDate(now);
    // A person in a time zone further east can be a day ahead.
    const endDate = moods.find(({ date }) => date > today)?.date ?? today;
    const days = Array.from({ length: ENTRY_MOOD_DAY_COUNT }, (_, index) => {
        const date = addCalendarDays(endDate, index + 1 - ENTRY_MOOD_DAY_COUNT);
        return { date, mood: moods.find(day => day.date === date)?.mood ?? null };
    });

    return (
        <Card className="gap-3 px-2">
            <View className="flex-row flex-wrap gap-y-2">
                {days.map(({ date, mood }) => (
                    <View
                        key={date}
                        accessible
                        role="img"
                        aria-label={`${formatDate(date)}: ${t(`checkIn:${mood ? getMoodKey(mood) : 'week.noCheckIn'}`)}`}
                        className="w-[14.28%]"
                    >
                        <DayFace date={date} mood={mood} isToday={date === today} marksLowMood />
                    </View>
                ))}
            </View>
            <Text variant="footnote" tone="muted" className="px-2.5">
                {[t('entry.moodsHint'), getZoneCaption(now)].filter(Boolean).join('\n')}
            </Text>
        </Card>
    );
}
