import { screen } from '@testing-library/react-native';
import { createReceivedRequest, getMinutesAgo } from '../../test/administration-fixtures';
import { createApiError } from '../../test/fake-api';
import { renderScreen } from '../../test/render-screen';
import { fillField, pressButton } from '../../test/user-actions';
import { SupportRequestScreen } from './SupportRequestScreen';

const request = createReceivedRequest(1, { message: 'I cannot keep up.' });

function renderRequest(responses = {}) {
    return renderScreen(SupportRequestScreen, {
        role: 'admin',
        params: { requestId: request.id },
        responses: { getSupportRequest: request, ...responses },
    });
}

test('shows who acknowledged the request', async () => {
    const acknowledgement = { status: 'acknowledged', acknowledgedAt: getMinutesAgo(0), acknowledgedByName: 'Owner' };
    const { api } = await renderRequest({ updateSupportRequest: { ...request, ...acknowledgement } });

    await pressButton('Acknowledge');

    expect(api.getRequests('updateSupportRequest')).toMatchObject([{ body: { status: 'acknowledged' } }]);
    expect(screen.getByText('Acknowledged by Owner')).toBeOnTheScreen();
});

test('keeps the request open when closing is cancelled', async () => {
    const { api, services } = await renderRequest();
    services.dialog.confirm.mockResolvedValue(false);

    await pressButton('Close request');

    expect(api.getRequests('updateSupportRequest')).toEqual([]);
    expect(services.dialog.confirm).toHaveBeenCalledTimes(1);
});

test('shows the closed state when another administrator closed the request first', async () => {
    const { api } = await renderRequest({ updateSupportRequest: createApiError('request_closed') });
    api.setResponses({ getSupportRequest: { ...request, status: 'closed', closedAt: getMinutesAgo(0) } });

    await pressButton('Acknowledge');

    expect(screen.getAllByText('Closed')).not.toHaveLength(0);
    expect(screen.queryByRole('button', { name: 'Acknowledge' })).toBeNull();
});

test('lists a saved note', async () => {
    await renderRequest({
        updateSupportRequest: ({ body }) => ({
            ...request,
            adminNotes: [{ by: 'Owner', text: body.adminNote, at: getMinutesAgo(0) }],
        }),
    });

    await pressButton(/Add a note/);
    await fillField('Private note', 'Called back.');
    await pressButton('Save note');

    expect(screen.getByText('Called back.')).toBeOnTheScreen();
});

test('keeps the text of a note that failed to save', async () => {
    await renderRequest();

    await pressButton(/Add a note/);
    await fillField('Private note', 'Called back.');
    await pressButton('Save note');

    expect(screen.getByLabelText('Private note')).toHaveDisplayValue('Called back.');
    expect(screen.getByText(/couldn't reach Nookwell/)).toBeOnTheScreen();
});

test('rejects a note of 1,001 characters', async () => {
    const { api } = await renderRequest();

    await pressButton(/Add a note/);
    await fillField('Private note', 'a'.repeat(1001));
    await pressButton('Save note');

    expect(screen.getByText('Use 1,000 characters or fewer.')).toBeOnTheScreen();
    expect(api.getRequests('updateSupportRequest')).toEqual([]);
});

test('shows a notice when an alert was not delivered', async () => {
    await renderRequest({ getSupportRequest: { ...request, hasUndeliveredAlert: true } });

    expect(screen.getByText("An alert e-mail wasn't delivered")).toBeOnTheScreen();
});

test("offers no action on the administrator's own request", async () => {
    await renderRequest({ getSupportRequest: { ...request, person: undefined, adminNotes: undefined } });

    expect(screen.getByText('This is your own request')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Acknowledge' })).toBeNull();
});

test('repeats the localId of a note that failed to save', async () => {
    const { api } = await renderRequest();
    await pressButton(/Add a note/);
    await fillField('Private note', 'Called');

    await pressButton('Save note');
    await pressButton('Save note');

    const [firstRequest, secondRequest] = api.getRequests('updateSupportRequest');
    expect(firstRequest.body).toEqual({ adminNote: 'Called', localId: expect.any(String) });
    expect(secondRequest.body).toEqual(firstRequest.body);
});

test('removes the message when a refetch finds the request deleted', async () => {
    const { api } = await renderRequest({ updateSupportRequest: createApiError('not_found') });
    api.setResponses({ getSupportRequest: createApiError('not_found') });

    await pressButton('Acknowledge');

    expect(screen.queryByText(request.message)).toBeNull();
    expect(screen.getByText('This is no longer available.')).toBeOnTheScreen();
});
