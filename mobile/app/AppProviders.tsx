import { queryClient } from '@shared/api/queries';
import { DeviceServicesContext } from '@shared/context/device-services';
import type { DeviceServices } from '@shared/lib/device/types';
import { UiProvider } from '@shared/ui';
import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

export function AppProviders({ services, children }: PropsWithChildren<{ services: DeviceServices }>) {
    return (
        <DeviceServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
                <SafeAreaProvider>
                    <GestureHandlerRootView>
                        <KeyboardProvider>
                            <UiProvider>{children}</UiProvider>
                        </KeyboardProvider>
                    </GestureHandlerRootView>
                </SafeAreaProvider>
            </QueryClientProvider>
        </DeviceServicesContext>
    );
}
