import { SupportRequestScreen } from '@app/admin/SupportRequestScreen';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { createReceivedRequest } from '../../test/administration-fixtures';
import { createApiError, createPage } from '../../test/fake-api';
import { createMembership, createTestId } from '../../test/fake-session';
import { flushPendingUpdates, renderScreen } from '../../test/render-screen';
import { fillField, pressButton } from '../../test/user-actions';
import { createSupportRecord, getQueueStatuses } from '../../test/wellbeing-fixtures';
import { SupportTrackingScreen } from './SupportTrackingScreen';

const OWN_ID = createMembership().user.id;

function createReply(fields = {}) {
    const sender = { isFromAuthor: false, senderId: createTestId(11), senderName: 'Reader' };
    return {
        id: createTestId(20),
        localId: 'reply',
        ...sender,
        text: 'Can I call?',
        createdAt: new Date().toISOString(),
        ...fields,
    };
}

const createOwnPage = (fields = {}) => createPage([createSupportRecord({ userId: OWN_ID, ...fields })]);

function renderTracking(fields = {}, responses = {}) {
    return renderScreen(SupportTrackingScreen, {
        responses: { listSupportRequests: createOwnPage(fields), ...responses },
    });
}

async function advanceTime(durationMs) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
    await flushPendingUpdates();
}

async function typeAuthorReply(text) {
    await pressButton('Write a message');
    await fillField('Your message', text);
}

beforeEach(() => jest.useFakeTimers());

describe('the author', () => {
    it('marks the updates that are on the screen as seen', async () => {
        const { api } = await renderTracking({ replies: [createReply()], updateCount: 1, seenUpdateCount: 0 });
        expect(api.getRequests('markSupportSeen')).toMatchObject([{ body: { updateCount: 1 } }]);
    });

    it('sees a reply once when its response was lost', async () => {
        const { api } = await renderTracking({}, { createSupportReply: createApiError('internal_error') });
        await typeAuthorReply('Yes, please');
        await pressButton('Send message');

        const [{ body }] = api.getRequests('createSupportReply');
        api.setResponses({
            listSupportRequests: createOwnPage({ replies: [createReply({ ...body, senderId: OWN_ID })] }),
        });
        await advanceTime(5100);

        expect(screen.getAllByText('Yes, please')).toHaveLength(1);
    });

    it('keeps the text when the request is closed while they type', async () => {
        const { api } = await renderTracking({}, { createSupportReply: createApiError('request_closed') });
        await typeAuthorReply('Yes, please');
        api.setResponses({
            listSupportRequests: createOwnPage({ status: 'closed', closedAt: new Date().toISOString() }),
        });
        await advanceTime(5100);

        await pressButton('Send message');

        expect(screen.getByText('Yes, please')).toBeOnTheScreen();
    });

    it('sees the last six of eight replies until they ask for the rest', async () => {
        await renderTracking({
            replies: Array.from({ length: 8 }, (_, index) => createReply({ id: createTestId(index) })),
        });
        expect(screen.getAllByText('Can I call?')).toHaveLength(6);
        await pressButton('Show 2 earlier messages');
        expect(screen.getAllByText('Can I call?')).toHaveLength(8);
    });
});

describe('a reader', () => {
    const request = createReceivedRequest(1, { userId: createTestId(30) });

    async function sendReaderReply(createSupportReply) {
        const session = await renderScreen(SupportRequestScreen, {
            role: 'admin',
            params: { requestId: request.id },
            responses: { getSupportRequest: request, updateSupportRequest: request, createSupportReply },
        });
        await pressButton(/^Reply to/);
        await fillField('Your message', 'I will call');
        await pressButton('Send reply');
        return session;
    }

    it("sends with a reply the count of the author's replies on the screen", async () => {
        const { api } = await sendReaderReply(({ body }) => createReply(body));
        expect(api.getRequests('createSupportReply')).toMatchObject([{ body: { seenReplyCount: 0 } }]);
    });

    it('is shown the new message instead of closing over it', async () => {
        const replies = [createReply({ isFromAuthor: true, text: 'It is getting worse.' })];
        const { api } = await renderScreen(SupportRequestScreen, {
            role: 'admin',
            params: { requestId: request.id },
            responses: { getSupportRequest: request, updateSupportRequest: createApiError('edit_conflict') },
        });
        api.setResponses({ getSupportRequest: { ...request, replies } });

        await pressButton('Close request');

        expect(api.getRequests('updateSupportRequest')).toMatchObject([{ body: { seenReplyCount: 0 } }]);
        expect(screen.getByText(/they have written again/)).toBeOnTheScreen();
        expect(screen.getByText('It is getting worse.')).toBeOnTheScreen();
    });

    it('can save a reply that a closure rejected as a private note', async () => {
        const { api } = await sendReaderReply(createApiError('request_closed'));
        await pressButton('Save as a private note');
        expect([api.getRequests('updateSupportRequest'), getQueueStatuses()]).toMatchObject([
            [{ body: { adminNote: 'I will call' } }],
            [],
        ]);
    });

    it.each([
        ['queued', createApiError('internal_error'), 1],
        ['sent', ({ body }) => createReply(body), 0],
    ])('stores a %s reply on the phone only until it is sent', async (_status, response, expectedCount) => {
        await sendReaderReply(response);
        expect((await AsyncStorage.getAllKeys()).filter(key => key.includes('readerReply'))).toHaveLength(
            expectedCount
        );
    });
});
