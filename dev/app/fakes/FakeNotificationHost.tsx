import { IconButton, Text } from '@shared/ui';
import { LogoMark } from '@shared/ui/illustrations';
import { ThemeScope } from '@shared/ui/theme-scope';
import { useEffect } from 'react';
import { Pressable, View } from 'react-native';

import {
    presentDueNotifications,
    removeNotification,
    tapNotification,
    useFakeNotificationStore,
} from './fake-notification-scheduler';

const POLL_INTERVAL_MS = 500;

/** Shows the newest due notification as the system's banner would, until it is tapped or dismissed. */
export function FakeNotificationHost() {
    const notification = useFakeNotificationStore(state => state.presented.at(-1));

    useEffect(() => {
        const timer = setInterval(presentDueNotifications, POLL_INTERVAL_MS);
        return () => clearInterval(timer);
    }, []);

    if (!notification) return null;
    return (
        <View role="region" aria-label="Notification" className="absolute inset-x-2 top-2">
            <ThemeScope>
                <View className="flex-row items-center rounded-card border border-muted-foreground bg-card pr-2">
                    <Pressable
                        role="button"
                        className="flex-1 flex-row items-center gap-3 p-4"
                        onPress={() => tapNotification(notification)}
                    >
                        <LogoMark />
                        <View className="flex-1">
                            <Text variant="strong">{notification.title}</Text>
                            <Text variant="caption" tone="muted">
                                {notification.body}
                            </Text>
                        </View>
                    </Pressable>
                    <IconButton
                        icon="x"
                        label="Dismiss"
                        variant="ghost"
                        isRepeatable
                        onPress={() => removeNotification(notification.id)}
                    />
                </View>
            </ThemeScope>
        </View>
    );
}
