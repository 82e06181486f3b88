import { apiRoutes } from '@nookwell/contract';
import { createWorkbook } from '../../server/test/create-workbook.ts';
import { selectInviteFile } from '../support/administration.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { confirmDialog, pressButtons } from '../support/controls.ts';
import { test } from '../support/fixtures.ts';
import { suspendRoute } from '../support/network.ts';
import { createStaffRows, importTeams, openImport, previewStaffList } from '../support/staff-list.ts';

const TEAMS = ['Sales', 'Finance', 'Customer service'];
const waitForHeading = (page, name) => page.getByRole('heading', { name }).waitFor();

test('import steps', async ({ openApp, owner, employee, addMember, createEmail }) => {
    const leaver = await addMember('Leaver');
    await owner.callApi(apiRoutes.removePerson, { params: { id: leaver.user.id } });
    await importTeams(owner, { [employee.email]: 'Marketing' });
    const newEmails = Array.from({ length: 12 }, (_value, index) => createEmail(`Employee ${index + 2}`));
    const emails = [employee.email, ...newEmails, leaver.email, newEmails[0], 'employee14.example.com', ''];
    const people = emails.map((email, index) => ({ name: `Employee ${index + 1}`, email, team: TEAMS[index % 3] }));
    const workbook = await createWorkbook({ Staff: createStaffRows(people), Leavers: [[leaver.email]] });
    const page = await openApp(owner);
    await openImport(page);
    await captureScreen(page, 'import/1-list');

    await selectInviteFile(page, workbook, 'staff.xlsx');
    await waitForHeading(page, 'Which sheet');
    await captureScreen(page, 'import/2-sheet');

    await pressButtons(page, 'Staff');
    await waitForHeading(page, 'work address');
    await captureScreen(page, 'import/3-address');

    await pressButtons(page, /^E-mail/);
    await waitForHeading(page, 'holds the team');
    await captureScreen(page, 'import/4-team');

    await pressButtons(page, /^Department/);
    await page.getByText('staff.xlsx').waitFor();
    await captureScreen(page, 'import/5-preview');

    await page.getByRole('checkbox', { name: 'Removed earlier' }).click();
    await captureScreen(page, 'import/5-tick-removed');
    await confirmDialog(page, 'Cancel');

    await page.getByRole('radio', { name: 'Team changes' }).click();
    await captureScreen(page, 'import/5-team-changes');

    await page.getByRole('radio', { name: 'Skipped' }).click();
    await captureScreen(page, 'import/5-skipped');

    const resumeDelivery = await suspendRoute(page, apiRoutes.getInviteDelivery);
    await pressButtons(page, 'Send 12 invites');
    await waitForHeading(page, 'Sending the e-mails');
    await captureScreen(page, 'import/6-sending');

    resumeDelivery();
    await page.getByText('12 people invited').waitFor();
    await captureScreen(page, 'import/6-sent');
});

test('import without a header, in Windows-1252', async ({ openApp, owner }) => {
    const text = 'one@example.com;home1@example.org;Qualité\ntwo@example.com;home2@example.org;Sales';
    const page = await openApp(owner);
    await openImport(page);
    await selectInviteFile(page, Buffer.from(text, 'latin1'));
    await waitForHeading(page, 'work address');
    await captureScreen(page, 'import/3-address-no-header');

    await pressButtons(page, 'Column 1', 'Column 3');
    await page.getByRole('alert').waitFor();
    await captureScreen(page, 'import/4-team-encoding');
});

test('import with an unbalanced quote', async ({ openApp, owner }) => {
    const page = await openApp(owner);
    await openImport(page);
    await selectInviteFile(page, Buffer.from('Name,E-mail\nOne,one@example.com\n"Two,two@example.com'));
    await page.getByText('Row 3 has').waitFor();
    await captureScreen(page, 'import/1-list-quote');
});

test('import of teams only', async ({ openApp, owner, employee }) => {
    const page = await openApp(owner);
    await previewStaffList(page, [{ name: 'Employee 1', email: employee.email, team: 'Sales' }]);
    await pressButtons(page, "Update 1 person's team");
    await page.getByText('Teams are up to date').waitFor();
    await captureScreen(page, 'import/6-teams-updated');
});
