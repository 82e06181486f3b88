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

const VALUE_FORMATS = { time: 'HH:mm', date: 'yyyy-MM-dd' };
// No time zone has a daylight saving transition on this date, so every time of day exists.
const REFERENCE_DATE = '2020-01-15';

export function NativeDateTimeInput({ mode, label, value, minimum, onChange }: DateTimeInputProps) {
    const { scheme, colours } = useTheme();
    const { formatClockTime, formatDate } = useFormatters();
    const language = useLanguage();
    const [calendar] = useCalendars();

    const parseValue = (text: string) => parseISO(mode === 'time' ? `${REFERENCE_DATE}T${text}` : text);
    const pickerProps = {
        mode,
        value: parseValue(value),
        minimumDate: minimum ? parseValue(minimum) : undefined,
        onValueChange: (_event: unknown, date: Date) => onChange(lightFormat(date, VALUE_FORMATS[mode])),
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
