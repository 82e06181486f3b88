import { FileTooLargeError } from '@shared/lib/device/types';
import { formatEmail } from '@shared/lib/format-email';
import { fireEvent, screen } from '@testing-library/react-native';
import { createApiError, RawResponse } from '../../test/fake-api';
import { renderScreen } from '../../test/render-screen';
import { fillField, pressButton } from '../../test/user-actions';
import { BulkInviteScreen } from './BulkInviteScreen';

const createInvitedRows = count =>
    Array.from({ length: count }, (_value, index) => ({
        email: `invited${index}@example.com`,
        role: 'employee',
        team: null,
    }));
const importInvites = {
    invited: createInvitedRows(3),
    skipped: [{ rowNumber: 4, reason: 'already_member', value: 'member@example.com' }],
    teamChanges: [],
    removedEmails: [],
};
const LIST_LAYOUT = { sheets: [{ index: 0, name: '' }], columns: [] };
const createColumn = (index, name, sample) => ({ index, name, samples: [sample], hasAddresses: sample.includes('@') });
const HOME_COLUMN = createColumn(0, 'Home', 'home@example.org');
const WORK_COLUMN = createColumn(1, 'Work', 'invited0@example.com');
const TEAM_COLUMN = createColumn(2, 'Department', 'Sales');
const getLastUpload = api => new TextDecoder().decode(api.getRequests('importInvites').at(-1).body);
const PENDING_DELIVERY = {
    pendingCount: 2,
    sentCount: 1,
    failedCount: 0,
    estimatedCompletionAt: null,
    isDelayed: false,
};

function renderBulkInvite(responses = {}) {
    return renderScreen(BulkInviteScreen, {
        role: 'admin',
        responses: { listImportColumns: LIST_LAYOUT, importInvites, ...responses },
    });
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

test('gives the value and reason of a skipped row', async () => {
    await renderBulkInvite();
    await previewPastedList();

    await fireEvent.press(screen.getByRole('radio', { name: 'Skipped 1' }));

    expect(screen.getByText(formatEmail('member@example.com'))).toBeOnTheScreen();
    expect(screen.getByText('Row 4 · Already a member')).toBeOnTheScreen();
});

test('previews the chosen address and team columns', async () => {
    const columns = [HOME_COLUMN, WORK_COLUMN, TEAM_COLUMN];
    const { api } = await renderBulkInvite({ listImportColumns: { ...LIST_LAYOUT, columns } });
    await previewPastedList();

    await pressButton(/^Work/);
    await pressButton(/^Department/);

    expect(api.getRequests('importInvites')).toMatchObject([{ query: { emailColumn: '1', teamColumn: '2' } }]);
});

test('does not ask for the only address column', async () => {
    await renderBulkInvite({ listImportColumns: { ...LIST_LAYOUT, columns: [WORK_COLUMN, TEAM_COLUMN] } });

    await previewPastedList();

    expect(screen.getByText('Which column holds the team?')).toBeOnTheScreen();
});

test('reads the columns of the chosen sheet', async () => {
    const sheets = ['Leavers', 'Staff'].map((name, index) => ({ index, name }));
    const { api } = await renderBulkInvite({ listImportColumns: { sheets, columns: [] } });
    await previewPastedList();

    await pressButton(/^Staff/);

    expect(api.getRequests('listImportColumns').at(-1).query.sheet).toBe('1');
});

test('does not import an unticked row', async () => {
    const { api } = await renderBulkInvite();
    await previewPastedList();

    await fireEvent.press(screen.getByRole('checkbox', { name: 'invited1@example.com' }));
    await pressButton('Send 2 invites');

    expect(getLastUpload(api)).toBe('email,team\ninvited0@example.com,""\ninvited2@example.com,""');
});

test('lists a person who was removed earlier first, and unticked', async () => {
    await renderBulkInvite({ importInvites: { ...importInvites, removedEmails: ['invited2@example.com'] } });

    await previewPastedList();

    const [firstRow] = screen.getAllByRole('checkbox');
    expect(firstRow).toHaveAccessibleName('invited2@example.com, Removed earlier');
    expect(firstRow).not.toBeChecked();
});

test.each([true, false])('ticks a person who was removed earlier if the confirmation is %s', async isConfirmed => {
    const { services } = await renderBulkInvite({
        importInvites: { ...importInvites, removedEmails: ['invited2@example.com'] },
    });
    services.dialog.confirm.mockResolvedValue(isConfirmed);
    await previewPastedList();

    await fireEvent.press(screen.getByRole('checkbox', { name: /Removed earlier/ }));

    expect(screen.getByRole('checkbox', { name: /Removed earlier/, checked: isConfirmed })).toBeOnTheScreen();
});

test('quotes the team name of a team change', async () => {
    const teamChanges = [{ rowNumber: 4, email: 'member@example.com', team: 'Sales, "North"', previousTeam: null }];
    const { api } = await renderBulkInvite({ importInvites: { ...importInvites, invited: [], teamChanges } });
    await previewPastedList();

    await pressButton("Update 1 person's team");

    expect(getLastUpload(api)).toBe('email,team\nmember@example.com,"Sales, ""North"""');
});

test('does not invite a person who was removed after the preview of their team change', async () => {
    const teamChanges = [{ rowNumber: 4, email: 'member@example.com', team: 'Sales', previousTeam: null }];
    const { api } = await renderBulkInvite({ importInvites: { ...importInvites, teamChanges } });
    await previewPastedList();
    api.setResponses({ importInvites: { ...importInvites, removedEmails: ['member@example.com'] } });

    await pressButton('Send 3 invites');

    expect(getLastUpload(api)).not.toContain('member@example.com');
});

test('mounts only the visible rows of a preview of 10,000', async () => {
    await renderBulkInvite({ importInvites: { ...importInvites, invited: createInvitedRows(10_000) } });

    await previewPastedList();

    expect(screen.getAllByText(/^invited\d+/).length).toBeLessThan(50);
});

test('uploads the bytes of a file unchanged', async () => {
    const windows1252Bytes = Uint8Array.of(0x52, 0xf4, 0x6c, 0x65);
    const { api, services } = await renderBulkInvite();
    services.files.pickFile.mockResolvedValue({ name: 'team.csv', bytes: windows1252Bytes });

    await pressButton('Choose a file');

    expect([...new Uint8Array(api.getRequests('importInvites')[0].body)]).toEqual([...windows1252Bytes]);
});

test('names the size limit for an oversized file', async () => {
    const { services } = await renderBulkInvite();
    services.files.pickFile.mockRejectedValue(new FileTooLargeError(6_000_000, 5_000_000));

    await pressButton('Choose a file');

    expect(screen.getByText(/That list is over 5 MB/)).toBeOnTheScreen();
});

test('keeps the pasted text when the list has too many rows', async () => {
    await renderBulkInvite({ listImportColumns: createApiError('import_too_large') });

    await previewPastedList();

    expect(screen.getByText(/Split|split/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Or paste addresses')).toHaveDisplayValue('invited0@example.com');
});

test('names the row of an unbalanced quote', async () => {
    const response = new RawResponse(400, { code: 'import_unreadable', message: '', rowNumber: 1204 });
    await renderBulkInvite({ listImportColumns: response });

    await previewPastedList();

    expect(screen.getByText(/^Row 1,204 has an unpaired or misplaced quotation mark/)).toBeOnTheScreen();
});

test('says that other lists are being read when the parse queue is full', async () => {
    await renderBulkInvite({ listImportColumns: createApiError('rate_limited') });

    await previewPastedList();

    expect(screen.getByText('Other lists are still being read. Try again in a few seconds.')).toBeOnTheScreen();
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
