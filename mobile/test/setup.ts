import '@shared/config/i18n';
import { format } from 'node:util';

jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () =>
    jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('expo-crypto', () => jest.requireActual('./expo-crypto-mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
// The app loads its fonts before the first screen; otherwise each icon loads them and updates outside `act`.
jest.mock('expo-font', () => ({
    ...jest.requireActual('expo-font'),
    isLoaded: () => true,
    useFonts: () => [true, null],
}));
// The bar's spring would update on animation frames, outside `act`.
jest.mock('react-native-progress/Bar', () => {
    const { createElement } = jest.requireActual('react');
    const Bar = jest.requireActual('react-native-progress/Bar').default;
    return (props: object) => createElement(Bar, { ...props, animated: false });
});
jest.mock('expo-localization', () => {
    const locales = [{ languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB' }];
    const calendars = [{ timeZone: 'Europe/London', uses24hourClock: true }];
    return {
        getLocales: jest.fn(() => locales),
        useLocales: jest.fn(() => locales),
        getCalendars: jest.fn(() => calendars),
        useCalendars: jest.fn(() => calendars),
    };
});

// A console warning or error fails the test. A test that expects one replaces the implementation with its own spy.
const consoleMessages: string[] = [];
// A list renders more cells from its own 50 ms timer, which can fire between two `act` scopes on a slow machine.
const LIST_TIMER_MESSAGE = 'An update to VirtualizedList inside a test was not wrapped in act';

beforeEach(() => {
    for (const method of ['warn', 'error'] as const) {
        jest.spyOn(console, method).mockImplementation((...values) => consoleMessages.push(format(...values)));
    }
});

afterEach(() => {
    const messages = consoleMessages.splice(0).filter(message => !message.startsWith(LIST_TIMER_MESSAGE));
    if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n\n')}`);
});
