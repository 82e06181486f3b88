import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { AdminTabParamList, EmployeeTabParamList } from '@shared/config/navigation';
import { Icon, SpringPressable, Text, type IconName } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

type TabName = keyof EmployeeTabParamList | keyof AdminTabParamList;

const MAX_BADGE_COUNT = 99;

const TAB_ICONS: Record<TabName, IconName> = {
    Home: 'home',
    MyWorkplace: 'monitor',
    Training: 'play-circle',
    Information: 'info',
    Dashboard: 'bar-chart-2',
    SupportQueue: 'life-buoy',
    People: 'users',
    Manage: 'sliders',
    MyHome: 'home',
};

// VoiceOver announces no trait for the tab role.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
    const { t } = useTranslation('home');

    return (
        <View
            role="tablist"
            className="flex-row bg-background pt-1"
            style={{ paddingBottom: Math.max(insets.bottom, 6) }}
        >
            {state.routes.map((route, index) => {
                const name = route.name as TabName;
                const label = t(`tabs.${name}`);
                const isSelected = index === state.index;
                const tone = isSelected ? 'default' : 'muted';
                const badgeCount = Number(descriptors[route.key]?.options.tabBarBadge ?? 0);
                const badgeText = badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(badgeCount);

                function handlePress() {
                    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
                }

                return (
                    <SpringPressable
                        key={route.key}
                        role={TAB_ROLE}
                        label={
                            badgeCount > 0 ? t('tabs.labelWithBadge', { label, count: badgeCount, badgeText }) : label
                        }
                        aria-selected={isSelected}
                        accessibilityShowsLargeContentViewer
                        accessibilityLargeContentTitle={label}
                        onPress={handlePress}
                        containerClassName="flex-1"
                        className="min-h-13 items-center justify-center gap-1"
                    >
                        <Icon name={TAB_ICONS[name]} size={24} tone={tone} />
                        <Text
                            tone={tone}
                            numberOfLines={1}
                            allowFontScaling={false}
                            className={`text-[11px] leading-[15px] ${isSelected ? 'font-bold' : 'font-semibold'}`}
                        >
                            {label}
                        </Text>
                        {badgeCount > 0 && (
                            <View className="absolute left-1/2 top-0 ml-0.5 h-4.5 min-w-4.5 items-center justify-center rounded-full bg-danger-solid px-1">
                                <Text
                                    tone="onDanger"
                                    allowFontScaling={false}
                                    className="font-bold text-[11px] leading-[15px]"
                                >
                                    {badgeText}
                                </Text>
                            </View>
                        )}
                    </SpringPressable>
                );
            })}
        </View>
    );
}
