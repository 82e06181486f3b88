import { enqueueItem } from '@shared/lib/offline-queue/offline-queue';
import { act, screen } from '@testing-library/react-native';

import { createApiError, neverRespond } from '../../test/fake-api';
import { createTestId } from '../../test/fake-session';
import { renderScreen } from '../../test/render-screen';
import { pressButton } from '../../test/user-actions';
import { acceptSupportRequest, enqueueSupportRequest } from '../../test/wellbeing-fixtures';
import { OutboxScreen } from './OutboxScreen';

const attemptRequest = async body => (await enqueueSupportRequest(body)).firstAttempt;

beforeEach(() => jest.useFakeTimers());

const renderRejectedRequest = () =>
    renderScreen(OutboxScreen, {
        responses: { createSupportRequest: createApiError('invalid_request') },
        beforeRender: () => attemptRequest({ localId: 'rejected', message: 'My words' }),
    });

it('opens the form of a rejected request', async () => {
    const { navigatedRoutes } = await renderRejectedRequest();

    await pressButton('Edit and resend');

    expect(navigatedRoutes).toEqual([{ name: 'SupportForm', params: { editLocalId: 'rejected' } }]);
});

it('keeps a rejected request when discarding is cancelled', async () => {
    const { services } = await renderRejectedRequest();
    services.dialog.confirm.mockResolvedValue(false);

    await pressButton('Discard');

    expect(screen.getByText('My words')).toBeOnTheScreen();
    expect(services.dialog.confirm).toHaveBeenCalledTimes(1);
});

it('lists the crisis lines under an unsent request', async () => {
    await renderScreen(OutboxScreen, { beforeRender: attemptRequest });

    expect(screen.getByRole('button', { name: /^Call Emergency services/ })).toBeOnTheScreen();
});

it('shows a toast when a manual flush fails', async () => {
    await renderScreen(OutboxScreen, { beforeRender: attemptRequest });

    await pressButton('Try sending now');

    expect(screen.getByText('Not sent yet. Nookwell keeps trying.')).toBeOnTheScreen();
});

it('reports no failure while the attempt of a manual flush is pending', async () => {
    const { api } = await renderScreen(OutboxScreen, { beforeRender: attemptRequest });
    api.setResponses({ createSupportRequest: neverRespond });

    await pressButton('Try sending now');
    await act(() => jest.advanceTimersByTimeAsync(2000));

    expect(screen.getByRole('button', { name: 'Try sending now' })).toBeBusy();
});

it('sends queued items on a manual flush', async () => {
    const { api } = await renderScreen(OutboxScreen, { beforeRender: attemptRequest });
    api.setResponses({ createSupportRequest: acceptSupportRequest });

    await pressButton('Try sending now');

    expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
});

it.each(['assessment_superseded', 'risk_reopened', 'risk_changed'])('offers no resend after %s', async code => {
    const request = { params: { id: createTestId(1) }, body: { status: 'resolved' } };

    await renderScreen(OutboxScreen, {
        responses: { updateRiskItem: createApiError(code) },
        beforeRender: async () => (await enqueueItem('riskItemUpdate', request)).firstAttempt,
    });

    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send again' })).toBeNull();
});
