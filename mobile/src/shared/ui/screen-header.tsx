import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useIsOnline } from '@shared/hooks/network';
import { useIsLargeText } from '@shared/hooks/theme/use-is-large-text';
import { mergeClassNames } from '@shared/lib/merge-class-names';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Toast, useToast } from './toast';

export interface ScreenHeaderProps {
    title?: string;
    /** Defaults to `back` on a pushed screen, and to `none` on a tab or the first screen. */
    leading?: 'back' | 'close' | 'none';
    onLeadingPress?: () => void;
    action?: { icon: IconName; label: string; onPress: () => void; isLoading?: boolean; disabled?: boolean };
}

/** Has a fixed size and lies in the header's bottom padding, so that it never moves the content. */
function OfflineIndicator() {
    const { t } = useTranslation();
    const isLargeText = useIsLargeText();
    if (useIsOnline()) return null;
    return (
        <View
            accessible
            role="status"
            aria-live="polite"
            className="absolute bottom-1 h-[18px] flex-row items-center gap-1.5 self-center rounded-full bg-warning-surface px-2.5"
        >
            {!isLargeText && <Icon name="wifi-off" size={12} tone="warning" />}
            <Text
                variant="footnote"
                tone="warning"
                allowFontScaling={false}
                className="font-semibold text-[13px] leading-[18px]"
            >
                {t('states.offline')}
            </Text>
        </View>
    );
}

export function ScreenHeader({ title, leading, onLeadingPress, action }: ScreenHeaderProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const routeKey = useRoute().key;
    const isPushed = useNavigationState(state => state.type === 'stack' && state.routes[0]?.key !== routeKey);
    const leadingType = leading ?? (isPushed ? 'back' : 'none');
    const toast = useToast('header', Boolean(title));
    const hasButton = leadingType !== 'none' || action !== undefined;
    // Equal slots keep the title centred. Without a button, the title gets their width.
    const slotClassName = hasButton ? 'h-11 w-11' : 'h-11 w-0';

    return (
        <View className="min-h-6 pb-4.5 pt-1">
            <OfflineIndicator />
            {(title !== undefined || hasButton) && (
                <View className="flex-row items-center gap-2 px-4">
                    <View className={slotClassName}>
                        {leadingType !== 'none' && (
                            <IconButton
                                icon={leadingType === 'back' ? 'chevron-left' : 'x'}
                                label={t(`actions.${leadingType}`)}
                                onPress={onLeadingPress ?? (() => navigation.goBack())}
                            />
                        )}
                    </View>
                    <View className="flex-1 py-1">
                        {title ? (
                            <Text
                                variant="navigation"
                                role="heading"
                                numberOfLines={2}
                                className={mergeClassNames('text-center', toast && 'opacity-0')}
                            >
                                {title}
                            </Text>
                        ) : null}
                        {toast && (
                            <View className="absolute -bottom-3 -top-3 inset-x-0 justify-center">
                                <Toast {...toast} isCompact />
                            </View>
                        )}
                    </View>
                    <View className={slotClassName}>{action && <IconButton {...action} />}</View>
                </View>
            )}
        </View>
    );
}
