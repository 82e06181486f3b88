import { addCalendarDays, getIsoWeekday } from '@nookwell/contract';
import { useDeviceServices } from '@shared/context/device-services';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { IconButton, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface DayPickerProps {
    /** `yyyy-MM-dd`, as is `maximum`. */
    value: string;
    maximum: string;
    onChange: (date: string) => void;
}

export function DayPicker({ value, maximum, onChange }: DayPickerProps) {
    const { t } = useTranslation('reports');
    const { formatWeekday } = useFormatters();
    const { DateTimeInput } = useDeviceServices();
    return (
        <View className="flex-row items-center gap-2">
            <IconButton
                icon="arrow-left"
                label={t('checkIns.previousDay')}
                onPress={() => onChange(addCalendarDays(value, -1))}
            />
            <View className="flex-1 flex-row flex-wrap items-center justify-center gap-x-2">
                <Text variant="strong">{formatWeekday(getIsoWeekday(value))}</Text>
                <DateTimeInput
                    mode="date"
                    label={t('checkIns.day')}
                    value={value}
                    onChange={date => onChange(date < maximum ? date : maximum)}
                />
            </View>
            <IconButton
                icon="arrow-right"
                label={t('checkIns.nextDay')}
                disabled={value >= maximum}
                onPress={() => onChange(addCalendarDays(value, 1))}
            />
        </View>
    );
}
