import { fireEvent, screen } from '@testing-library/react-native';
import { createReceivedRequest } from '../../test/administration-fixtures';
import { createPage } from '../../test/fake-api';
import { flushPendingUpdates, renderScreen } from '../../test/render-screen';
import { SupportQueueScreen } from './SupportQueueScreen';

function renderQueue(requests) {
    const listSupportRequests = ({ query }) => createPage(requests.filter(({ status }) => status === query.status));
    return renderScreen(SupportQueueScreen, { role: 'admin', responses: { listSupportRequests } });
}

test('lists the requests of the chosen status', async () => {
    await renderQueue([createReceivedRequest(1), createReceivedRequest(2, { status: 'closed' })]);

    await fireEvent.press(screen.getByRole('radio', { name: 'Closed' }));
    await flushPendingUpdates();

    expect(screen.getByText('Employee 2')).toBeOnTheScreen();
    expect(screen.queryByText('Employee 1')).toBeNull();
});

test('lists requests without opening any', async () => {
    const { api } = await renderQueue([createReceivedRequest(1)]);

    expect(screen.getByText('Employee 1')).toBeOnTheScreen();
    expect(api.getRequests('getSupportRequest')).toEqual([]);
});

test('marks a request whose alert was not delivered', async () => {
    await renderQueue([createReceivedRequest(1, { hasUndeliveredAlert: true })]);

    expect(screen.getByText(/An alert e-mail wasn't delivered/)).toBeOnTheScreen();
});

test('shows the empty state without open requests', async () => {
    await renderQueue([]);

    expect(screen.getByText('No open requests')).toBeOnTheScreen();
});
