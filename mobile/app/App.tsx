import '../global.css';

import { useSession } from '@shared/hooks/session';
import { useAppFonts } from '@shared/hooks/theme/use-app-fonts';
import { useArePreferencesLoaded } from '@shared/hooks/theme/use-are-preferences-loaded';
import type { DeviceServices } from '@shared/lib/device/types';
import { schedulePromptNotifications } from '@shared/lib/prompt-scheduler';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorBoundary } from './system/ErrorBoundary';
import { PrivacyCover } from './system/PrivacyCover';

export function App({ services }: { services: DeviceServices }) {
    const areFontsLoaded = useAppFonts();
    const arePreferencesLoaded = useArePreferencesLoaded();
    const { status } = useSession();
    const isReady = areFontsLoaded && arePreferencesLoaded && status !== 'loading';

    useEffect(() => {
        if (isReady) hideSplashScreen();
    }, [isReady]);

    // Not an unmount cleanup: that also runs after a rendering error, and when Android destroys the activity.
    useEffect(() => {
        if (status !== 'signedOut') return;
        void schedulePromptNotifications(services.notifications, null);
        void services.notifications.dismissAll();
    }, [status, services]);

    if (!isReady) return null;
    return (
        <AppProviders services={services}>
            <ErrorBoundary>
                <RootNavigator />
            </ErrorBoundary>
            <PrivacyCover />
        </AppProviders>
    );
}
