import { triggerSelectionHaptic } from '@shared/lib/haptics';
import { mergeClassNames } from '@shared/lib/merge-class-names';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { IconName } from './icon';
import { ROW_CLASS_NAME, RowContent } from './row';

const THUMB_TRAVEL = 20;

interface SwitchStateProps {
    value: boolean;
    onValueChange: (value: boolean) => void;
    disabled?: boolean;
}

interface SwitchProps extends SwitchStateProps {
    label: string;
    className?: string;
    /** Content before the track that is part of the touch target. */
    children?: ReactNode;
}

export function Switch({ label, value, onValueChange, disabled, className, children }: SwitchProps) {
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
    }));
    return (
        <Pressable
            role="switch"
            aria-label={label}
            aria-checked={value}
            disabled={disabled}
            className={mergeClassNames(
                'min-h-11 flex-row items-center active:opacity-60',
                disabled && 'opacity-50',
                className
            )}
            onPress={() => {
                triggerSelectionHaptic();
                onValueChange(!value);
            }}
        >
            {children}
            <View
                className={mergeClassNames(
                    'h-8 w-13 flex-row p-1',
                    'rounded-full',
                    value ? 'bg-foreground' : 'bg-muted'
                )}
            >
                <Animated.View style={thumbStyle}>
                    <View
                        className={mergeClassNames(
                            'size-6 rounded-full',
                            value ? 'bg-background' : 'bg-muted-foreground'
                        )}
                    />
                </Animated.View>
            </View>
        </Pressable>
    );
}

interface SwitchRowProps extends SwitchStateProps {
    title: string;
    subtitle?: string;
    icon?: IconName;
}

export function SwitchRow({ title, subtitle, icon, ...state }: SwitchRowProps) {
    return (
        <Switch label={subtitle ? `${title} ${subtitle}` : title} className={ROW_CLASS_NAME} {...state}>
            <RowContent title={title} subtitle={subtitle} icon={icon} />
        </Switch>
    );
}
