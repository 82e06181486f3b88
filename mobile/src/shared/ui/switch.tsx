import { triggerSelectionHaptic } from '@shared/lib/haptics';
import { mergeClassNames } from '@shared/lib/merge-class-names';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { ignoreSecondTap } from './double-tap-guard';
import type { IconName } from './icon';
import { ROW_CLASS_NAME, RowContent } from './row';

const CHECKED_THUMB_OFFSET_X = 20;

interface SwitchRowProps {
    title: string;
    subtitle?: string;
    icon?: IconName;
    value: boolean;
    onValueChange: (value: boolean) => void;
    disabled?: boolean;
}

/** The whole row is the switch's touch target. */
export function SwitchRow({ title, subtitle, icon, value, onValueChange, disabled }: SwitchRowProps) {
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(value ? CHECKED_THUMB_OFFSET_X : 0, { duration: 160 }) }],
    }));
    return (
        <Pressable
            role="switch"
            aria-label={subtitle ? `${title} ${subtitle}` : title}
            aria-checked={value}
            disabled={disabled}
            className={mergeClassNames(ROW_CLASS_NAME, 'active:opacity-60', disabled && 'opacity-50')}
            onPress={ignoreSecondTap(() => {
                triggerSelectionHaptic();
                onValueChange(!value);
            })}
        >
            <RowContent title={title} subtitle={subtitle} icon={icon} />
            <View
                className={mergeClassNames('h-8 w-13 flex-row rounded-full p-1', value ? 'bg-foreground' : 'bg-muted')}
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
