import { ISO_WEEKDAYS } from '@shared/constants/weekdays';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useIsLargeText } from '@shared/hooks/theme/use-is-large-text';
import { mergeClassNames } from '@shared/lib/merge-class-names';
import { SpringPressable, Text } from '@shared/ui';
import { useWindowDimensions, View } from 'react-native';

// Seven touch targets of 44, and the two gutters.
const MIN_SINGLE_ROW_WIDTH = 340;

interface WeekdayPickerProps {
    label: string;
    weekdays: number[];
    onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ label, weekdays, onChange }: WeekdayPickerProps) {
    const { formatWeekday } = useFormatters();
    const isLargeText = useIsLargeText();
    const isSingleRow = useWindowDimensions().width >= MIN_SINGLE_ROW_WIDTH && !isLargeText;

    function toggleWeekday(toggledWeekday: number) {
        onChange(ISO_WEEKDAYS.filter(weekday => weekdays.includes(weekday) !== (weekday === toggledWeekday)));
    }

    return (
        <View role="group" aria-label={label} className="-m-0.5 flex-row flex-wrap">
            {ISO_WEEKDAYS.map(weekday => {
                const isSelected = weekdays.includes(weekday);
                return (
                    <SpringPressable
                        key={weekday}
                        role="checkbox"
                        label={formatWeekday(weekday, 'long')}
                        aria-checked={isSelected}
                        onPress={() => toggleWeekday(weekday)}
                        containerClassName={mergeClassNames(
                            'p-0.5',
                            isSingleRow ? 'max-w-[25%] grow basis-[2.75rem]' : 'w-1/4'
                        )}
                        className={mergeClassNames(
                            'min-h-12 items-center justify-center rounded-full',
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
