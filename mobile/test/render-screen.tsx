import { AppProviders } from '@app/AppProviders';
import { createNavigationContainerRef, NavigationContainer, type NavigationAction } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { startFakeSession, type SessionOptions } from './fake-session';

const Stack = createNativeStackNavigator();
const PreviousScreen = () => null;

/** Flushes the pending responses and the renders that they cause. */
export async function flushPendingUpdates(): Promise<void> {
    const { setTimeout: waitForRealTimeout } = jest.requireActual('node:timers/promises');
    await act(async () => {
        // TanStack Query notifies its observers from a zero-delay timer.
        for (let iterationIndex = 0; iterationIndex < 3; iterationIndex += 1) {
            if ('clock' in setTimeout) await jest.advanceTimersByTimeAsync(0);
            await waitForRealTimeout(0);
        }
    });
}

/**
 * Renders one screen above an empty one, with the app's providers, in a session.
 * `navigatedRoutes` collects the `{ name, params }` of each screen that it tries to open.
 */
export async function renderScreen<Props>(
    Screen: ComponentType<Props>,
    { params, beforeRender, ...sessionOptions }: SessionOptions & { params?: object; beforeRender?: () => unknown } = {}
) {
    const session = await startFakeSession(sessionOptions);
    await beforeRender?.();
    const navigationRef = createNavigationContainerRef();
    const navigatedRoutes: { name: string; params?: object }[] = [];

    function recordAction({ payload }: NavigationAction) {
        const route = payload as { name: string; params?: object };
        navigatedRoutes.push({ name: route.name, params: route.params });
    }

    await render(
        <AppProviders services={session.services}>
            <NavigationContainer
                ref={navigationRef}
                initialState={{ routes: [{ name: 'Previous' }, { name: 'Subject', params }] }}
                onUnhandledAction={recordAction}
            >
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                    <Stack.Screen name="Previous" component={PreviousScreen} />
                    <Stack.Screen name="Subject" component={Screen as ComponentType} />
                </Stack.Navigator>
            </NavigationContainer>
        </AppProviders>
    );
    await flushPendingUpdates();

    return { ...session, navigatedRoutes, isScreenOpen: () => navigationRef.getCurrentRoute()?.name === 'Subject' };
}
