import { addCalendarDays } from '@nookwell/contract';
import { useDeviceServices } from '@shared/context/device-services';
import { IconButton } from '@shared/ui';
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
    const { DateTimeInput } = useDeviceServices();
    return (
        <View className="flex-row items-center justify-center gap-1.5">
            <IconButton
                isRepeatable
                icon="arrow-left"
                label={t('checkIns.previousDay')}
                onPress={() => onChange(addCalendarDays(value, -1))}
            />
            <View className="shrink">
                <DateTimeInput
                    mode="date"
                    label={t('checkIns.day')}
                    value={value}
                    onChange={date => onChange(date < maximum ? date : maximum)}
                />
            </View>
            <IconButton
                isRepeatable
                icon="arrow-right"
                label={t('checkIns.nextDay')}
                disabled={value >= maximum}
                onPress={() => onChange(addCalendarDays(value, 1))}
            />
        </View>
    );
}
