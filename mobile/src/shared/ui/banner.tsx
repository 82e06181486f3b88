import { useIsLargeText } from '@shared/hooks/theme/use-is-large-text';
import { useAnnouncement } from '@shared/lib/accessibility';
import { mergeClassNames } from '@shared/lib/merge-class-names';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { SpringPressable } from './spring-pressable';
import { Text } from './text';
import { STATUS_TONES, type StatusTone } from './tones';

interface BannerProps {
    title: string;
    message?: string;
    icon?: IconName;
    tone?: StatusTone;
    /** Makes the whole banner a button. Not to be combined with `action`. */
    onPress?: () => void;
    action?: { label: string; icon?: IconName; onPress: () => void; variant?: 'primary' | 'danger' | 'surface' };
    /** Announces the banner when it appears. */
    isAlert?: boolean;
    /** Small buttons under the text, for a banner with several actions. */
    children?: ReactNode;
}

export function Banner({
    title,
    message,
    icon,
    tone = 'neutral',
    onPress,
    action,
    isAlert = false,
    children,
}: BannerProps) {
    const { className, textTone } = STATUS_TONES[tone];
    const isLargeText = useIsLargeText();
    const fullText = message ? `${title} ${message}` : title;
    useAnnouncement(isAlert ? fullText : undefined);

    const surfaceClassName = mergeClassNames(
        'min-h-11 flex-row items-center gap-3 rounded-input px-4.5 py-3',
        className
    );
    const content = (
        <>
            {icon && !isLargeText && <Icon name={icon} size={message ? 22 : 18} tone={textTone} />}
            <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-2">
                <View className={mergeClassNames('shrink grow', isLargeText ? 'basis-full' : 'basis-[9rem]')}>
                    <Text tone={textTone} className={message ? 'font-bold' : 'font-semibold text-caption'}>
                        {title}
                    </Text>
                    {message ? (
                        <Text variant="caption" tone={textTone}>
                            {message}
                        </Text>
                    ) : null}
                </View>
                {action && <Button size="small" variant={tone === 'danger' ? 'danger' : 'primary'} {...action} />}
                {children ? <View className="basis-full flex-row flex-wrap gap-2">{children}</View> : null}
            </View>
            {onPress && <Icon name="chevron-right" tone={textTone} />}
        </>
    );

    if (onPress) {
        return (
            <SpringPressable label={fullText} onPress={onPress} className={surfaceClassName}>
                {content}
            </SpringPressable>
        );
    }
    return (
        <View role={isAlert ? 'alert' : undefined} className={surfaceClassName}>
            {content}
        </View>
    );
}
