import type { ColourToken } from '@shared/constants/colours';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useTheme } from '@shared/hooks/theme/use-theme';
import { mergeClassNames } from '@shared/lib/merge-class-names';
import { ScrollView, View } from 'react-native';
import { SpringPressable } from './spring-pressable';
import { Text } from './text';

interface ChipContent {
    label: string;
    count?: number;
    dotColour?: ColourToken;
}

interface ChipProps extends ChipContent {
    isSelected: boolean;
    onPress: () => void;
    role?: 'radio' | 'checkbox';
    /** Replaces an abbreviated `label` as the accessible name. */
    accessibilityLabel?: string;
}

export function Chip({ label, count, dotColour, isSelected, onPress, role = 'radio', accessibilityLabel }: ChipProps) {
    const { colours } = useTheme();
    const { formatNumber } = useFormatters();
    const text = count === undefined ? label : `${label} ${formatNumber(count)}`;
    return (
        <SpringPressable
            role={role}
            label={accessibilityLabel ?? text}
            aria-checked={isSelected}
            onPress={onPress}
            containerClassName="max-w-full py-0.5"
            className={mergeClassNames(
                'min-h-10 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full px-3.5 py-1',
                isSelected ? 'bg-foreground' : 'bg-card'
            )}
        >
            {dotColour && <View className="size-2.5 rounded-full" style={{ backgroundColor: colours[dotColour] }} />}
            <Text variant="caption" tone={isSelected ? 'inverse' : 'default'} className="shrink font-semibold">
                {text}
            </Text>
        </SpringPressable>
    );
}

interface ChipsProps<Value> {
    /** The accessible name of the group. */
    label: string;
    options: readonly (ChipContent & { value: Value })[];
    value: Value;
    onChange: (value: Value) => void;
}

/** A single-choice filter. It scrolls sideways, over the screen's gutter. */
export function Chips<Value>({ label, options, value, onChange }: ChipsProps<Value>) {
    return (
        <View className="-mx-4">
            <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
                <View role="radiogroup" aria-label={label} className="flex-row gap-1.5 px-4">
                    {options.map(({ value: optionValue, ...content }) => (
                        <Chip
                            key={String(optionValue)}
                            {...content}
                            isSelected={optionValue === value}
                            onPress={() => onChange(optionValue)}
                        />
                    ))}
                </View>
            </ScrollView>
        </View>
    );
}
