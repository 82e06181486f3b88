import { App } from '@app/App';
import { act, render } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createPage } from './fake-api';
import { startFakeSession, type SessionOptions } from './fake-session';
import { flushPendingUpdates } from './render-screen';

const WEDNESDAY_08_30 = new Date('2027-03-10T08:30:00Z');

export const SCHEDULE = { enabled: true, time: '09:00', weekdays: [1, 2, 3, 4, 5], timezone: 'Europe/London' };

beforeEach(() => {
    jest.useFakeTimers({ now: WEDNESDAY_08_30 });
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
});

export const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

export async function launchApp(services: NonNullable<SessionOptions['services']>) {
    await render(<App services={services} />);
    await flushPendingUpdates();
    await advanceTime(1000);
}

/** Starts a session and renders the whole app in it, on fake timers that start on a Wednesday at 08:30 UTC. */
export async function renderApp(options: SessionOptions = {}) {
    const session = await startFakeSession({
        ...options,
        responses: { listCheckIns: createPage([]), ...options.responses },
    });
    await launchApp(session.services);
    return session;
}
