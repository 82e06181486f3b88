import { mergeClassNames } from '@shared/lib/merge-class-names';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SpringPressable } from './spring-pressable';

const TONE_CLASS_NAMES = {
    card: 'bg-card',
    inverse: 'bg-foreground',
    surface: 'bg-background',
    danger: 'bg-danger-surface',
    warning: 'bg-warning-surface',
    success: 'bg-success-surface',
};

type CardProps = {
    children: ReactNode;
    tone?: keyof typeof TONE_CLASS_NAMES;
    className?: string;
    /** Positions the card in its parent, such as `flex-1`. */
    containerClassName?: string;
} & ({ onPress: () => void; label: string } | { onPress?: undefined; label?: undefined });

export function Card({ children, tone = 'card', className, containerClassName, onPress, label }: CardProps) {
    const surfaceClassName = mergeClassNames('gap-2 rounded-card p-4.5', TONE_CLASS_NAMES[tone], className);
    if (!onPress) return <View className={mergeClassNames(surfaceClassName, containerClassName)}>{children}</View>;
    return (
        <SpringPressable
            label={label}
            onPress={onPress}
            className={surfaceClassName}
            containerClassName={containerClassName}
            fillsContainer={containerClassName !== undefined}
        >
            {children}
        </SpringPressable>
    );
}
