import { mergeClassNames } from '@shared/lib/merge-class-names';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { STATUS_TONES, type StatusTone } from './tones';

interface BadgeProps {
    label: string;
    tone?: StatusTone;
    icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
    const { className, textTone } = STATUS_TONES[tone];
    // The outer row keeps the badge at its intrinsic width in a column, and centred in a row.
    return (
        <View className="max-w-full flex-row items-center">
            <View
                className={mergeClassNames(
                    'min-h-7 shrink flex-row items-center gap-1.5 rounded-[18px] px-2.5 py-1',
                    className
                )}
            >
                {icon && <Icon name={icon} size={14} tone={textTone} />}
                <Text variant="footnote" tone={textTone} className="shrink font-bold">
                    {label}
                </Text>
            </View>
        </View>
    );
}
