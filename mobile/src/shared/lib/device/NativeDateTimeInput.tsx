import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useLanguage } from '@shared/hooks/locale/use-language';
import { useTheme } from '@shared/hooks/theme/use-theme';
import { Button } from '@shared/ui';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useCalendars } from 'expo-localization';
import { Platform } from 'react-native';

import type { DateTimeInputProps } from './types';

// Hermes applies a zone's current offset to every year, and the native picker applies the offset of that year.
// A time of day is therefore picked in UTC, and a date at noon, where the difference cannot change the day.
const VALUE_FORMATS = {
    time: {
        timeZoneName: 'UTC',
        parseValue: (time: string) => new Date(`2020-01-15T${time}:00Z`),
        formatValue: (date: Date) => date.toISOString().slice(11, 16),
    },
    date: {
        timeZoneName: undefined,
        parseValue: (date: string) => parseISO(`${date}T12:00`),
        formatValue: (date: Date) => lightFormat(date, 'yyyy-MM-dd'),
    },
};

export function NativeDateTimeInput({ mode, label, value, minimum, onChange }: DateTimeInputProps) {
    const { scheme, colours } = useTheme();
    const { formatClockTime, formatDate } = useFormatters();
    const language = useLanguage();
    const [calendar] = useCalendars();

    const { timeZoneName, parseValue, formatValue } = VALUE_FORMATS[mode];
    const pickerProps = {
        mode,
        timeZoneName,
        value: parseValue(value),
        minimumDate: minimum ? parseValue(minimum) : undefined,
        onValueChange: (_event: unknown, date: Date) => onChange(formatValue(date)),
    };

    if (Platform.OS === 'ios') {
        return (
            <DateTimePicker
                {...pickerProps}
                display="compact"
                accessibilityLabel={label}
                locale={language === 'en' ? undefined : language}
                themeVariant={scheme}
                accentColor={colours.accent}
            />
        );
    }

    const valueText = mode === 'time' ? formatClockTime(value) : formatDate(value);
    return (
        <Button
            size="small"
            variant="surface"
            label={valueText}
            accessibilityLabel={`${label}, ${valueText}`}
            onPress={() =>
                DateTimePickerAndroid.open({ ...pickerProps, is24Hour: calendar?.uses24hourClock ?? undefined })
            }
        />
    );
}
