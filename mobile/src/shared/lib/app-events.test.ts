import { onlineManager } from '@tanstack/react-query';
import { NativeModules } from 'react-native';
import { connectAppEvents } from './app-events';

const HEALTH_URL = 'https://api.example.com/health';
/** Unlike iOS, Android reports its own `isInternetReachable`. */
const ANDROID_STATE = { type: 'wifi', isConnected: true, isInternetReachable: true, details: {} };

jest.mock('@react-native-community/netinfo', () => jest.requireActual('@react-native-community/netinfo'));

it('is offline when the system reports internet access but the API does not answer', async () => {
    jest.useFakeTimers();
    NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(ANDROID_STATE);
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 502 });

    connectAppEvents(HEALTH_URL);
    await jest.advanceTimersByTimeAsync(0);

    expect(new Set(fetchSpy.mock.calls.map(([url]) => url))).toEqual(new Set([HEALTH_URL]));
    expect(onlineManager.isOnline()).toBe(false);
});
