import { screen } from '@testing-library/react-native';

import { createReceivedRequest } from '../../test/administration-fixtures';
import { createPage } from '../../test/fake-api';
import { renderApp } from '../../test/render-app';

jest.mock('expo-video', () => ({}));

it('counts each open or unanswered request once', async () => {
    const openRequest = createReceivedRequest(1);
    const acknowledgedRequest = createReceivedRequest(2, { status: 'acknowledged' });
    const listSupportRequests = ({ query }) =>
        createPage(query.filter === 'awaiting_reply' ? [openRequest, acknowledgedRequest] : [openRequest]);

    await renderApp({ role: 'admin', responses: { listSupportRequests } });

    expect(screen.getByLabelText('Support, 2 waiting')).toBeOnTheScreen();
});
