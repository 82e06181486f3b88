import { useIsLargeText } from '@shared/hooks/theme/use-is-large-text';
import { mergeClassNames } from '@shared/lib/merge-class-names';
import { SpringPressable, Text } from '@shared/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface PictureGridProps<Value> {
    options: { value: Value; label: string; picture: ReactNode }[];
    /** Makes the options radio buttons. Without it, each is a button. */
    selection?: { label: string; value: Value };
    onSelect: (value: Value) => void;
}

export function PictureGrid<Value>({ options, selection, onSelect }: PictureGridProps<Value>) {
    const isLargeText = useIsLargeText();
    return (
        <View role={selection && 'radiogroup'} aria-label={selection?.label} className="-m-1 flex-row flex-wrap">
            {options.map(({ value, label, picture }) => {
                const isSelected = selection && value === selection.value;
                return (
                    <SpringPressable
                        key={String(value)}
                        role={selection ? 'radio' : 'button'}
                        label={label}
                        aria-checked={isSelected}
                        onPress={() => onSelect(value)}
                        fillsContainer
                        containerClassName={mergeClassNames('p-1', isLargeText ? 'w-full' : 'w-1/2')}
                        className={mergeClassNames(
                            'justify-between overflow-hidden rounded-input border-2',
                            isSelected ? 'border-foreground' : 'border-card'
                        )}
                    >
                        <View className="p-2">{picture}</View>
                        <View
                            className={mergeClassNames(
                                'grow justify-center p-2',
                                isSelected ? 'bg-foreground' : 'bg-card'
                            )}
                        >
                            <Text
                                variant="caption"
                                tone={isSelected ? 'inverse' : 'default'}
                                className="text-center font-semibold"
                            >
                                {label}
                            </Text>
                        </View>
                    </SpringPressable>
                );
            })}
        </View>
    );
}
