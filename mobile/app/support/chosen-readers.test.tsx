import { fireEvent, screen } from '@testing-library/react-native';

import { createPage } from '../../test/fake-api';
import { createTestId } from '../../test/fake-session';
import { renderScreen } from '../../test/render-screen';
import { fillField, pressButton } from '../../test/user-actions';
import { acceptSupportRequest, createSupportRecord } from '../../test/wellbeing-fixtures';
import { SupportFormScreen } from './SupportFormScreen';
import { SupportTrackingScreen } from './SupportTrackingScreen';

const READER = { id: createTestId(11), displayName: 'Reader', adminScope: 'wellbeing' };
const OWNER = { id: createTestId(12), displayName: 'Owner', adminScope: 'all' };
const ASSESSOR = { id: createTestId(13), displayName: 'Assessor', adminScope: 'workstation' };

function renderForm(params = {}) {
    return renderScreen(SupportFormScreen, {
        params: { category: 'workload', ...params },
        responses: {
            listAdministrators: createPage([ASSESSOR, OWNER, READER]),
            createSupportRequest: acceptSupportRequest,
        },
    });
}

const toggleReader = name => fireEvent.press(screen.getByRole('checkbox', { name }));

async function toggleReaders(...names) {
    await pressButton(/Who will read this/);
    for (const name of names) await toggleReader(name);
    await pressButton('Done');
}

const getSentBodies = api => api.getRequests('createSupportRequest').map(request => request.body);

describe('the support form', () => {
    it('sends to all, with e-mails on, when nothing is changed', async () => {
        const { api } = await renderForm();
        await pressButton('Send request');
        expect(getSentBodies(api)).toMatchObject([{ readerIds: null, isMailEnabled: true }]);
    });

    it('does not offer an administrator with the workstation scope', async () => {
        await renderForm();
        expect(screen.getByText('Goes only to Owner and Reader')).toBeOnTheScreen();
    });

    it('sends only to the readers who stay ticked', async () => {
        const { api } = await renderForm();
        await toggleReaders('Owner');
        await pressButton('Send request');
        expect(getSentBodies(api)).toMatchObject([{ readerIds: [READER.id] }]);
    });

    it('keeps the last reader ticked', async () => {
        await renderForm();
        await toggleReaders('Owner', 'Reader');
        expect(screen.getByText('Goes only to Reader')).toBeOnTheScreen();
    });

    it('says that nobody has received it when the chosen reader has left meanwhile', async () => {
        const { api, services } = await renderForm();
        await toggleReaders('Owner');
        api.setResponses({ listAdministrators: createPage([OWNER]) });
        await pressButton('Send request');
        expect(services.dialog.alert.mock.calls).toMatchObject([
            [{ message: expect.stringContaining('nobody has received it') }],
        ]);
    });

    it('asks for readers when the request that it follows is unknown', async () => {
        const { api } = await renderForm({ previousRequestId: createTestId(2) });
        await pressButton('Send request');
        expect([getSentBodies(api), screen.getAllByText('Choose who will read this.').length]).toEqual([[], 2]);
    });

    it("starts with a check-in's note", async () => {
        const { api } = await renderForm({ message: 'A hard week' });
        await pressButton('Send request');
        expect(getSentBodies(api)).toMatchObject([{ message: 'A hard week' }]);
    });

    it('names the error of a call-back number that cannot be dialled', async () => {
        await renderForm();
        await fillField('Number to call you on (optional)', 'after five');
        await pressButton('Send request');
        expect(screen.getByText('Enter one phone number, or leave this empty.')).toBeOnTheScreen();
    });
});

describe('a request without a reader', () => {
    const record = createSupportRecord({ readerIds: [READER.id], readers: [] });
    const renderTracking = () =>
        renderScreen(SupportTrackingScreen, {
            responses: {
                listAdministrators: createPage([OWNER]),
                listSupportRequests: createPage([record]),
                setSupportReaders: { ...record, readers: [OWNER] },
            },
        });

    it('goes to nobody until its author ticks someone', async () => {
        const { api } = await renderTracking();
        await pressButton('Choose again');
        await pressButton('Send request');
        expect(api.getRequests('setSupportReaders')).toEqual([]);
    });

    it('goes to the reader whom its author ticks', async () => {
        const { api } = await renderTracking();
        await pressButton('Choose again');
        await toggleReader('Owner');
        await pressButton('Send request');
        expect(api.getRequests('setSupportReaders')).toMatchObject([{ body: { readerIds: [OWNER.id] } }]);
    });
});
