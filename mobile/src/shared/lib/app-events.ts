import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Reports connectivity and foreground state to TanStack Query, which is the app's one source for both. */
export function connectAppEvents(healthUrl: string): void {
    // Without reachabilityUrl, NetInfo probes a third-party host.
    NetInfo.configure({
        reachabilityUrl: healthUrl,
        reachabilityMethod: 'GET',
        reachabilityTest: async response => response.status === 200,
        // Otherwise Android reports the system's own check, and never probes reachabilityUrl.
        useNativeReachability: false,
    });
    onlineManager.setEventListener(setOnline =>
        NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
            // isInternetReachable is null while a probe is in flight; the previous value is kept until it ends.
            if (isConnected === false) setOnline(false);
            else if (typeof isInternetReachable === 'boolean') setOnline(isInternetReachable);
        })
    );
    focusManager.setEventListener(setFocused => {
        const subscription = AppState.addEventListener('change', state => setFocused(state === 'active'));
        return () => subscription.remove();
    });
}

/** Calls `listener` when the app returns to the foreground or reconnects. Returns the unsubscribe function. */
export function subscribeToResume(listener: () => void): () => void {
    const handleChange = (isResumed: boolean) => {
        if (isResumed) listener();
    };
    const subscriptions = [focusManager.subscribe(handleChange), onlineManager.subscribe(handleChange)];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
