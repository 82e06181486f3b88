import type { ColourToken } from '@shared/constants/colours';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useTheme } from '@shared/hooks/theme/use-theme';
import { mergeClassNames } from '@shared/lib/merge-class-names';
import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { ScrollView, View } from 'react-native';
import { SpringPressable } from './spring-pressable';
import { Text } from './text';

// Part of the previous chip stays visible, which shows that the row has scrolled.
const SCROLL_MARGIN = 96;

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

/** A single-choice filter. It scrolls horizontally, across the screen's padding, to the selected chip. */
export function Chips<Value>({ label, options, value, onChange }: ChipsProps<Value>) {
    const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
    const [offsetsByKey, setOffsetsByKey] = useState<Record<string, number>>({});
    const selectedOffset = offsetsByKey[String(value)] ?? 0;
    useEffect(() => {
        scrollViewRef.current?.scrollTo({ x: Math.max(selectedOffset - SCROLL_MARGIN, 0) });
    }, [selectedOffset]);

    return (
        <View className="-mx-4">
            <ScrollView
                ref={scrollViewRef}
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
            >
                <View role="radiogroup" aria-label={label} className="flex-row gap-1.5 px-4">
                    {options.map(({ value: optionValue, ...content }) => (
                        <View
                            key={String(optionValue)}
                            onLayout={({ nativeEvent: { layout } }) =>
                                setOffsetsByKey(offsets => ({ ...offsets, [String(optionValue)]: layout.x }))
                            }
                        >
                            <Chip
                                {...content}
                                isSelected={optionValue === value}
                                onPress={() => onChange(optionValue)}
                            />
                        </View>
                    ))}
                </View>
            </ScrollView>
        </View>
    );
}
