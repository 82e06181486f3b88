import { FileTooLargeError } from '@shared/lib/device/types';
import { formatEmail } from '@shared/lib/format-email';
import { fireEvent, screen } from '@testing-library/react-native';
import { createApiError } from '../../test/fake-api';
import { renderScreen } from '../../test/render-screen';
import { fillField, pressButton } from '../../test/user-actions';
import { BulkInviteScreen } from './BulkInviteScreen';

const createInvitedRows = count =>
    Array.from({ length: count }, (_value, index) => ({ email: `invited${index}@example.com`, role: 'employee' }));
const importInvites = { invited: createInvitedRows(3), skipped: [{ rowNumber: 4, reason: 'already_member' }] };
const PENDING_DELIVERY = {
    pendingCount: 2,
    sentCount: 1,
    failedCount: 0,
    estimatedCompletionAt: null,
    isDelayed: false,
};

function renderBulkInvite(responses = {}) {
    return renderScreen(BulkInviteScreen, { role: 'admin', responses: { importInvites, ...responses } });
}

async function previewPastedList() {
    await fillField('Or paste addresses', 'invited0@example.com');
    await pressButton('Preview');
}

test('previews with a dry run only', async () => {
    const { api } = await renderBulkInvite();

    await previewPastedList();

    expect(api.getRequests('importInvites').map(({ query }) => query.dryRun)).toEqual(['true']);
});

test('gives the reason for a skipped row', async () => {
    await renderBulkInvite();
    await previewPastedList();

    await fireEvent.press(screen.getByRole('radio', { name: 'Skipped 1' }));

    expect(screen.getByText('Row 4')).toBeOnTheScreen();
    expect(screen.getByText('Already a member')).toBeOnTheScreen();
});

test('lists administrators before employees', async () => {
    await renderBulkInvite({
        importInvites: {
            invited: [...createInvitedRows(100), { email: 'admin@example.com', role: 'admin' }],
            skipped: [],
        },
    });

    await previewPastedList();

    expect(screen.getAllByText(/@example/)[0]).toHaveTextContent(formatEmail('admin@example.com'));
});

test('mounts only the visible rows of a preview of 10,000', async () => {
    await renderBulkInvite({ importInvites: { invited: createInvitedRows(10_000), skipped: [] } });

    await previewPastedList();

    expect(screen.getAllByText(/^invited\d+/).length).toBeLessThan(50);
});

test('uploads the bytes of a file unchanged', async () => {
    const windows1252Bytes = Uint8Array.of(0x52, 0xf4, 0x6c, 0x65);
    const { api, services } = await renderBulkInvite();
    services.files.pickFile.mockResolvedValue({ name: 'team.csv', bytes: windows1252Bytes });

    await pressButton('Choose a CSV file');

    expect([...new Uint8Array(api.getRequests('importInvites')[0].body)]).toEqual([...windows1252Bytes]);
});

test('names the size limit for an oversized file', async () => {
    const { services } = await renderBulkInvite();
    services.files.pickFile.mockRejectedValue(new FileTooLargeError(6_000_000, 5_000_000));

    await pressButton('Choose a CSV file');

    expect(screen.getByText(/That list is over 5 MB/)).toBeOnTheScreen();
});

test('keeps the pasted text when the list has too many rows', async () => {
    await renderBulkInvite({ importInvites: createApiError('import_too_large') });

    await previewPastedList();

    expect(screen.getByText(/Split|split/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Or paste addresses')).toHaveDisplayValue('invited0@example.com');
});

test('shows the progress while e-mails are pending', async () => {
    await renderBulkInvite({ getInviteDelivery: PENDING_DELIVERY });
    await previewPastedList();

    await pressButton('Send 3 invites');

    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

test('reports undelivered e-mails when sending has finished', async () => {
    await renderBulkInvite({ getInviteDelivery: { ...PENDING_DELIVERY, pendingCount: 0, failedCount: 1 } });
    await previewPastedList();

    await pressButton('Send 3 invites');

    expect(screen.getByText('3 people invited')).toBeOnTheScreen();
    expect(screen.getByText("1 of your open invites couldn't be e-mailed.")).toBeOnTheScreen();
});

test.each([
    [{ estimatedCompletionAt: '2020-01-01T00:00:00Z' }, 'The last invite should go out within a few minutes.'],
    [{ estimatedCompletionAt: new Date(2099, 2, 5, 14, 32).toISOString() }, /on 5 March 2099 at about 14:35/],
    [{ estimatedCompletionAt: '2020-01-01T00:00:00Z', isDelayed: true }, /The mail server isn't taking e-mails/],
])('says when the last invite goes out, given %j', async (delivery, expectedText) => {
    await renderBulkInvite({ getInviteDelivery: { ...PENDING_DELIVERY, ...delivery } });
    await previewPastedList();

    await pressButton('Send 3 invites');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
