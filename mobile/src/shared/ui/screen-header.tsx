import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useIsOnline } from '@shared/hooks/network';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export interface ScreenHeaderProps {
    title?: string;
    /** Defaults to `back` on a pushed screen, and to `none` on a tab or the first screen. */
    leading?: 'back' | 'close' | 'none';
    onLeadingPress?: () => void;
    action?: { icon: IconName; label: string; onPress: () => void; isLoading?: boolean; disabled?: boolean };
}

function OfflineIndicator() {
    const { t } = useTranslation();
    if (useIsOnline()) return null;
    return (
        <View
            accessible
            role="status"
            aria-live="polite"
            className="mb-2 flex-row items-center gap-1.5 self-center rounded-full bg-warning-surface px-2.5 py-0.5"
        >
            <Icon name="wifi-off" size={13} tone="warning" />
            <Text variant="footnote" tone="warning" className="font-semibold">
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
    const hasButton = leadingType !== 'none' || action !== undefined;
    // Equal slots keep the title centred. Without a button, the title gets their width.
    const slotClassName = hasButton ? 'h-11 w-11' : 'h-11 w-0';

    return (
        <View className="pt-1.5">
            {(title !== undefined || hasButton) && (
                <View className="flex-row items-center gap-2 px-4 pb-3">
                    <View className={slotClassName}>
                        {leadingType !== 'none' && (
                            <IconButton
                                icon={leadingType === 'back' ? 'chevron-left' : 'x'}
                                label={t(`actions.${leadingType}`)}
                                onPress={onLeadingPress ?? (() => navigation.goBack())}
                            />
                        )}
                    </View>
                    <View className="flex-1">
                        {title ? (
                            <Text variant="navigation" role="heading" numberOfLines={2} className="text-center">
                                {title}
                            </Text>
                        ) : null}
                    </View>
                    <View className={slotClassName}>{action && <IconButton {...action} />}</View>
                </View>
            )}
            <OfflineIndicator />
        </View>
    );
}
