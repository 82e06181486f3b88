import { DayFace } from '@entities/check-in/DayFace';
import { getMoodKey } from '@entities/check-in/moods';
import { ISO_WEEKDAYS } from '@shared/constants/weekdays';
import type { CheckInEntry } from '@shared/hooks/check-in/use-check-ins';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { getMonth, getNextMonth, getPreviousMonth, listMonthWeeks } from '@shared/lib/calendar-month';
import { IconButton, SpringPressable, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface MoodCalendarProps {
    month: string;
    today: string;
    /** Each day's check-ins, newest first. */
    checkInsByDate: ReadonlyMap<string, readonly CheckInEntry[]>;
    hasPreviousMonth: boolean;
    onChangeMonth: (month: string) => void;
    onOpenDay: (date: string) => void;
}

/** Each day shows the face of its last check-in, and a dot if it has a note. */
export function MoodCalendar({
    month,
    today,
    checkInsByDate,
    hasPreviousMonth,
    onChangeMonth,
    onOpenDay,
}: MoodCalendarProps) {
    const { t } = useTranslation('checkIn');
    const { formatDate, formatMonth, formatWeekday } = useFormatters();

    function renderDay(date: string) {
        if (getMonth(date) !== month) return null;
        const checkIns = checkInsByDate.get(date) ?? [];
        const mood = checkIns[0]?.mood ?? null;
        const hasNote = checkIns.some(checkIn => checkIn.note);
        const face = <DayFace date={date} mood={mood} isToday={date === today} hasNote={hasNote} />;
        if (mood === null) return face;

        const labels = [`${formatDate(date)}: ${t(getMoodKey(mood))}`, hasNote && t('history.hasNote')];
        return (
            <SpringPressable label={labels.filter(Boolean).join(', ')} onPress={() => onOpenDay(date)}>
                {face}
            </SpringPressable>
        );
    }

    // The grid extends into the gutters, so that each of its seven columns is 44 wide in a window of 320.
    return (
        <View className="-mx-2.5 gap-2 pb-2">
            <View className="flex-row items-center pl-3.5">
                <Text variant="header" role="heading" aria-live="polite" className="flex-1 font-bold">
                    {formatMonth(month)}
                </Text>
                <IconButton
                    isRepeatable
                    variant="ghost"
                    icon="chevron-left"
                    label={t('history.previousMonth')}
                    disabled={!hasPreviousMonth}
                    onPress={() => onChangeMonth(getPreviousMonth(month))}
                />
                <IconButton
                    isRepeatable
                    variant="ghost"
                    icon="chevron-right"
                    label={t('history.nextMonth')}
                    disabled={month >= getMonth(today)}
                    onPress={() => onChangeMonth(getNextMonth(month))}
                />
            </View>
            <View aria-hidden className="flex-row">
                {ISO_WEEKDAYS.map(weekday => (
                    <Text key={weekday} variant="footnote" numberOfLines={1} className="flex-1 text-center font-bold">
                        {formatWeekday(weekday).slice(0, 2)}
                    </Text>
                ))}
            </View>
            {listMonthWeeks(month).map(dates => (
                <View key={dates[0]} className="flex-row">
                    {dates.map(date => (
                        <View key={date} className="flex-1">
                            {renderDay(date)}
                        </View>
                    ))}
                </View>
            ))}
        </View>
    );
}
