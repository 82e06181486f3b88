import { DayFace } from '@entities/check-in/DayFace';
import { getMoodKey } from '@entities/check-in/moods';
import { ISO_WEEKDAYS } from '@shared/constants/weekdays';
import type { CheckInEntry } from '@shared/hooks/check-in/use-check-ins';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { getMonth, getNextMonth, getPreviousMonth, listMonthWeeks } from '@shared/lib/calendar-month';
import { mergeClassNames } from '@shared/lib/merge-class-names';
import { Card, IconButton, SpringPressable, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface MoodCalendarProps {
    month: string;
    today: string;
    /** Each day's check-ins, newest first. */
    checkInsByDate: ReadonlyMap<string, readonly CheckInEntry[]>;
    /** The date of the earliest loaded check-in. An earlier day is left blank. */
    earliestDate: string;
    hasPreviousMonth: boolean;
    onChangeMonth: (month: string) => void;
    onOpenDay: (date: string) => void;
}

/** Each day shows the face of its last check-in, and a dot if it has a note. */
export function MoodCalendar({
    month,
    today,
    checkInsByDate,
    earliestDate,
    hasPreviousMonth,
    onChangeMonth,
    onOpenDay,
}: MoodCalendarProps) {
    const { t } = useTranslation('checkIn');
    const { formatDate, formatMonth, formatWeekday } = useFormatters();

    function renderDay(date: string) {
        if (getMonth(date) !== month) return null;
        const checkIns = checkInsByDate.get(date) ?? [];
        const mood = checkIns[0]?.mood;
        if (mood === undefined) {
            const isKnown = date > earliestDate && date <= today;
            return <DayFace date={date} mood={isKnown ? null : undefined} isToday={date === today} />;
        }

        const hasNote = checkIns.some(checkIn => checkIn.note);
        const labels = [`${formatDate(date)}: ${t(getMoodKey(mood))}`, hasNote && t('history.hasNote')];
        return (
            <SpringPressable
                label={labels.filter(Boolean).join(', ')}
                onPress={() => onOpenDay(date)}
                className="items-center gap-1"
            >
                <DayFace date={date} mood={mood} isToday={date === today} />
                <View className={mergeClassNames('size-1.5 rounded-full', hasNote && 'bg-foreground')} />
            </SpringPressable>
        );
    }

    return (
        <Card className="gap-1 px-1 pb-3 pt-3">
            <View className="flex-row items-center gap-2 px-2 pb-2">
                <IconButton
                    isRepeatable
                    variant="surface"
                    icon="chevron-left"
                    label={t('history.previousMonth')}
                    disabled={!hasPreviousMonth}
                    onPress={() => onChangeMonth(getPreviousMonth(month))}
                />
                <Text variant="title" role="heading" aria-live="polite" className="flex-1 text-center">
                    {formatMonth(month)}
                </Text>
                <IconButton
                    isRepeatable
                    variant="surface"
                    icon="chevron-right"
                    label={t('history.nextMonth')}
                    disabled={month >= getMonth(today)}
                    onPress={() => onChangeMonth(getNextMonth(month))}
                />
            </View>
            <View aria-hidden className="flex-row pb-1">
                {ISO_WEEKDAYS.map(weekday => (
                    <Text key={weekday} variant="footnote" numberOfLines={1} className="flex-1 text-center font-bold">
                        {formatWeekday(weekday).slice(0, 2)}
                    </Text>
                ))}
            </View>
            {listMonthWeeks(month).map(dates => (
                <View key={dates[0]} className="min-h-16 flex-row">
                    {dates.map(date => (
                        <View key={date} className="flex-1">
                            {renderDay(date)}
                        </View>
                    ))}
                </View>
            ))}
        </Card>
    );
}
