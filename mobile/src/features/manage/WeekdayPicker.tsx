import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { mergeClassNames } from '@shared/lib/merge-class-names';
import { SpringPressable, Text } from '@shared/ui';
import { View } from 'react-native';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

interface WeekdayPickerProps {
    label: string;
    weekdays: number[];
    onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ label, weekdays, onChange }: WeekdayPickerProps) {
    const { formatWeekday } = useFormatters();

    function toggleWeekday(toggledWeekday: number) {
        onChange(ISO_WEEKDAYS.filter(weekday => weekdays.includes(weekday) !== (weekday === toggledWeekday)));
    }

    return (
        <View role="group" aria-label={label} className="flex-row flex-wrap gap-1">
            {ISO_WEEKDAYS.map(weekday => {
                const isSelected = weekdays.includes(weekday);
                return (
                    <SpringPressable
                        key={weekday}
                        role="checkbox"
                        label={formatWeekday(weekday, 'long')}
                        aria-checked={isSelected}
                        onPress={() => toggleWeekday(weekday)}
                        containerClassName="min-w-11 max-w-[33%] grow"
                        className={mergeClassNames(
                            'min-h-14 items-center justify-center rounded-input px-1',
                            isSelected ? 'bg-foreground' : 'bg-card'
                        )}
                    >
                        <Text variant="caption" tone={isSelected ? 'inverse' : 'default'} className="font-semibold">
                            {formatWeekday(weekday, 'short')}
                        </Text>
                    </SpringPressable>
                );
            })}
        </View>
    );
}
