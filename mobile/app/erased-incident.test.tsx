import { enqueueItem } from '@shared/lib/offline-queue/offline-queue';
import { refreshMe } from '@shared/lib/session/membership';
import { signOut } from '@shared/lib/session/session';
import { act, screen } from '@testing-library/react-native';

import { createApiError } from '../test/fake-api';
import { advanceTime, renderApp } from '../test/render-app';
import { fillField, pressButton } from '../test/user-actions';

jest.mock('expo-video', () => ({}));

const NOTICE_TITLE = "An accident report wasn't sent";
const BODY = { localId: 'report', kind: 'injury', occurredAt: '2027-03-10T08:00:00.000Z', description: 'Tripped' };

async function renderWithQueuedReport(responses = {}) {
    const session = await renderApp({ responses });
    await act(() => enqueueItem('incident', { body: BODY }));
    return session;
}

async function endSessionWith(api, errorCode) {
    api.setResponses({ getMe: createApiError(errorCode) });
    await act(() => refreshMe());
    await advanceTime(1000);
}

it('says after a removal that the report was not sent', async () => {
    const { api } = await renderWithQueuedReport();

    await endSessionWith(api, 'user_removed');

    expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
});

it('says after an account deletion that the last attempt failed', async () => {
    await renderWithQueuedReport({ deleteAccount: undefined });
    for (const name of ['Settings', /Delete my account/]) {
        await pressButton(name);
        await advanceTime(1000);
    }

    await fillField(/to confirm/, 'delete');
    await pressButton('Delete my account');
    await advanceTime(1000);

    expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
});

it('shows no notice when an expired session keeps the report', async () => {
    const { api } = await renderWithQueuedReport();

    await endSessionWith(api, 'session_expired');

    expect(screen.getByText("You've been signed out")).toBeOnTheScreen();
    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
});

it('shows no notice after a sign-out', async () => {
    await renderWithQueuedReport();

    await act(() => signOut());
    await advanceTime(1000);

    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
});
