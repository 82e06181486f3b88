import { mergeClassNames } from '@shared/lib/merge-class-names';
import { View } from 'react-native';
import { SpringPressable } from './spring-pressable';
import { Text } from './text';

interface SegmentedControlProps<Value> {
    /** The accessible name of the group. */
    label: string;
    options: readonly { value: Value; label: string }[];
    value: Value | null | undefined;
    onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ label, options, value, onChange }: SegmentedControlProps<Value>) {
    // Yoga resolves a percentage minimum against the row's parent, so the padding is on that parent.
    return (
        <View role="radiogroup" aria-label={label} className="rounded-[26px] bg-card p-1">
            <View className="flex-row flex-wrap">
                {options.map(option => {
                    const isSelected = option.value === value;
                    return (
                        <SpringPressable
                            key={String(option.value)}
                            role="radio"
                            label={option.label}
                            aria-checked={isSelected}
                            onPress={() => onChange(option.value)}
                            containerClassName={mergeClassNames(
                                'max-w-full grow',
                                options.length === 2 ? 'min-w-[49.9%]' : 'min-w-11'
                            )}
                            className={mergeClassNames(
                                'min-h-11 justify-center rounded-[22px] px-3 py-1',
                                isSelected ? 'bg-foreground' : 'bg-transparent'
                            )}
                        >
                            <Text variant="label" tone={isSelected ? 'inverse' : 'default'} className="text-center">
                                {option.label}
                            </Text>
                        </SpringPressable>
                    );
                })}
            </View>
        </View>
    );
}
