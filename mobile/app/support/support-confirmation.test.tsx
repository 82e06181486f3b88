import { act, fireEvent, screen } from '@testing-library/react-native';

import { createApiError, createPage, neverRespond } from '../../test/fake-api';
import { createMembership, createTestId } from '../../test/fake-session';
import { flushPendingUpdates, renderScreen } from '../../test/render-screen';
import { pressButton } from '../../test/user-actions';
import { acceptSupportRequest, enqueueSupportRequest } from '../../test/wellbeing-fixtures';
import { SupportFormScreen } from './SupportFormScreen';
import { SupportTrackingScreen } from './SupportTrackingScreen';

const ONE_ADMINISTRATOR = createPage([createMembership().user]);
const TWO_ADMINISTRATORS = createPage([createMembership().user, { id: createTestId(11), displayName: 'Colleague' }]);

async function advanceTime(durationMs) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
    await flushPendingUpdates();
}

function renderOwnerForm(listAdministrators) {
    return renderScreen(SupportFormScreen, {
        role: 'owner',
        responses: { listAdministrators, createSupportRequest: acceptSupportRequest },
    });
}

async function sendRequest() {
    await fireEvent.press(screen.getByRole('radio', { name: 'Workload' }));
    await pressButton('Send request');
}

beforeEach(() => jest.useFakeTimers());

it('confirms a request as sent when its response takes 10 seconds', async () => {
    const createSupportRequest = request =>
        new Promise(resolve => setTimeout(() => resolve(acceptSupportRequest(request)), 10_000));
    const { services } = await renderScreen(SupportFormScreen, { responses: { createSupportRequest } });

    await sendRequest();
    await advanceTime(10_000);

    expect(services.dialog.alert.mock.calls).toMatchObject([[{ title: 'Request sent' }]]);
});

it('advises calling emergency services while a request is being sent', async () => {
    await renderScreen(SupportTrackingScreen, {
        responses: { createSupportRequest: neverRespond },
        beforeRender: enqueueSupportRequest,
    });

    expect(screen.getByText("If you are in danger, don't wait: call emergency services.")).toBeOnTheScreen();
});

it.each([
    ['joined', ONE_ADMINISTRATOR, TWO_ADMINISTRATORS, /^Your administrators may not see it straight away/],
    ['left', TWO_ADMINISTRATORS, ONE_ADMINISTRATOR, /nobody else has received it/],
    ['may have joined', ONE_ADMINISTRATOR, createApiError('internal_error'), /^We couldn't check/],
])(
    'says who received the request when a second administrator %s while the form was open',
    async (_description, initialResponse, laterResponse, expectedMessage) => {
        const { api, services } = await renderOwnerForm(initialResponse);
        api.setResponses({ listAdministrators: laterResponse });

        await sendRequest();

        expect(services.dialog.alert.mock.calls).toMatchObject([[{ message: expect.stringMatching(expectedMessage) }]]);
    }
);

it('names an administrator who joins while the form is open', async () => {
    const { api } = await renderOwnerForm(ONE_ADMINISTRATOR);
    api.setResponses({ listAdministrators: TWO_ADMINISTRATORS });

    await advanceTime(30_000);

    expect(await screen.findByText('Goes only to Colleague')).toBeOnTheScreen();
});
