import { mergeClassNames } from '@shared/lib/merge-class-names';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { SpringPressable } from './spring-pressable';
import { Text } from './text';

type ChoiceType = 'radio' | 'checkbox';

interface ChoiceProps {
    label: string;
    description?: string;
    isSelected: boolean;
    onPress: () => void;
    type?: ChoiceType;
    disabled?: boolean;
}

export function Choice({ label, description, isSelected, onPress, type = 'radio', disabled }: ChoiceProps) {
    return (
        <SpringPressable
            role={type}
            label={description ? `${label} ${description}` : label}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={onPress}
            className={mergeClassNames(
                'min-h-14 flex-row items-center gap-3 rounded-[20px] px-4.5 py-3.5',
                isSelected ? 'bg-foreground' : 'bg-card',
                disabled && 'opacity-50'
            )}
        >
            {isSelected ? (
                <Icon name={type === 'radio' ? 'check-circle' : 'check-square'} size={22} tone="inverse" />
            ) : (
                <View
                    className={mergeClassNames(
                        'size-[22px] border-[1.5px] border-muted-foreground',
                        type === 'radio' ? 'rounded-full' : 'rounded-[6px]'
                    )}
                />
            )}
            <View className="flex-1">
                <Text variant="strong" tone={isSelected ? 'inverse' : 'default'}>
                    {label}
                </Text>
                {description ? (
                    <Text variant="caption" tone={isSelected ? 'mutedInverse' : 'muted'}>
                        {description}
                    </Text>
                ) : null}
            </View>
        </SpringPressable>
    );
}

interface ChoiceGroupProps {
    /** The accessible name of the group. */
    label: string;
    type?: ChoiceType;
    children: ReactNode;
}

export function ChoiceGroup({ label, type = 'radio', children }: ChoiceGroupProps) {
    return (
        <View role={type === 'radio' ? 'radiogroup' : 'group'} aria-label={label} className="gap-3">
            {children}
        </View>
    );
}
