import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { TYPE_SCALE } from '@shared/constants/type-scale';
import { useIsOnline } from '@shared/hooks/network';
import { mergeClassNames } from '@shared/lib/merge-class-names';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { HeaderToast, useToast } from './toast';

export interface ScreenHeaderProps {
    title?: string;
    /** Defaults to `back` on a pushed screen, and to `none` on a tab or the first screen. */
    leading?: 'back' | 'close' | 'none';
    onLeadingPress?: () => void;
    action?: { icon: IconName; label: string; onPress: () => void; isLoading?: boolean; disabled?: boolean };
}

/** Its row has the same height online, so that the pill never moves the content. */
function OfflineIndicator() {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const { lineHeight, maxScale } = TYPE_SCALE.indicator;
    const height = lineHeight * Math.min(useWindowDimensions().fontScale, maxScale);
    return (
        <View className="mb-1 items-center" style={{ height }}>
            {!isOnline && (
                <View
                    accessible
                    role="status"
                    aria-live="polite"
                    className="flex-row items-center gap-1.5 rounded-full bg-warning-surface px-2.5"
                >
                    <Icon name="wifi-off" size={12} tone="warning" />
                    <Text variant="indicator" tone="warning">
                        {t('states.offline')}
                    </Text>
                </View>
            )}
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
        <View className="pt-1">
            {(title !== undefined || hasButton) && (
                <View className="-mb-1 flex-row items-center gap-2 px-4">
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
                            <View className="absolute inset-0 justify-center">
                                <HeaderToast {...toast} />
                            </View>
                        )}
                    </View>
                    <View className={slotClassName}>{action && <IconButton {...action} />}</View>
                </View>
            )}
            <OfflineIndicator />
        </View>
    );
}
