import { apiRoutes } from '@nookwell/contract';
import { selectInviteFile } from './support/administration.ts';
import { getTextbox, pressButtons } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { dropNextResponse } from './support/network.ts';
import { importStaffList, importTeams, openImport, previewStaffList } from './support/staff-list.ts';

const listInvitedEmails = async owner => (await owner.callApi(apiRoutes.listInvites)).items.map(({ email }) => email);

test('imports a workbook of 800 rows with two address columns in at most 8 taps', async ({
    openApp,
    owner,
    createEmail,
}) => {
    const people = Array.from({ length: 800 }, (_value, index) => ({
        name: `Employee ${index + 1}`,
        email: createEmail(`Employee ${index + 1}`),
        team: `Department ${(index % 10) + 1}`,
    }));
    const page = await openApp(owner);
    // The count starts at the tap that picks the file in the system's dialog.
    await page.evaluate(() => {
        window.tapCount = 1;
        document.addEventListener('pointerdown', () => window.tapCount++, true);
    });

    await importStaffList(page, people);

    expect(await page.evaluate(() => window.tapCount)).toBe(8);
    const { items: counts } = await owner.callApi(apiRoutes.countTeamPeople);
    expect(counts.map(team => team.inviteCount)).toEqual(Array(10).fill(80));
    expect((await owner.callApi(apiRoutes.listInvites, { query: { search: 'example.org' } })).items).toEqual([]);
    // The worker's later tests would otherwise share the mail queue with these invites.
    await owner.callApi(apiRoutes.deleteOrganisation, { body: { name: 'Example Ltd' } });
});

test('invites neither an unticked row nor a person who was removed', async ({
    openApp,
    owner,
    employee,
    createEmail,
}) => {
    await owner.callApi(apiRoutes.removePerson, { params: { id: employee.user.id } });
    const emails = [createEmail('Ticked'), createEmail('Unticked'), employee.email];
    const page = await openApp(owner);
    await previewStaffList(
        page,
        emails.map(email => ({ name: 'Employee', email, team: 'Sales' }))
    );

    await page.getByRole('checkbox', { name: emails[1] }).click();
    await pressButtons(page, 'Send 1 invite', 'See the invites');

    expect(await listInvitedEmails(owner)).toEqual([emails[0]]);
});

test('updates the teams of existing people when a list is imported again', async ({ openApp, owner, employee }) => {
    await importTeams(owner, { [employee.email]: 'Sales' });
    const page = await openApp(owner);
    await previewStaffList(page, [{ name: 'Employee 1', email: employee.email, team: 'Legal, "North"' }]);

    await pressButtons(page, "Update 1 person's team", 'See the teams');

    await expect(page.getByRole('button', { name: 'Legal, "North" 1 member' })).toBeVisible();
});

test('invites nobody who was removed after the preview of their team change', async ({ openApp, owner, employee }) => {
    const page = await openApp(owner);
    await previewStaffList(page, [{ name: 'Employee 1', email: employee.email, team: 'Sales' }]);
    await page.getByRole('checkbox').waitFor();
    await owner.callApi(apiRoutes.removePerson, { params: { id: employee.user.id } });

    await pressButtons(page, "Update 1 person's team", 'See the teams');

    expect(await listInvitedEmails(owner)).toEqual([]);
});

test('offers nothing to send when a pasted list is imported again', async ({ openApp, owner, createEmail }) => {
    const addressList = `${createEmail('Employee 1')}\n${createEmail('Employee 2')}`;
    await owner.callApi(apiRoutes.importInvites, { bytes: addressList });
    const page = await openApp(owner);
    await openImport(page);

    await getTextbox(page, 'Or paste addresses').fill(addressList);
    await pressButtons(page, 'Preview');

    await expect(page.getByText('Already invited')).toHaveCount(2);
    await expect(page.getByRole('button', { name: /^Send \d/ })).toHaveCount(0);
});

test('invites once when the response is lost and Send is pressed again', async ({ openApp, owner, createEmail }) => {
    const email = createEmail('Employee 1');
    const page = await openApp(owner);
    await previewStaffList(page, [{ name: 'Employee 1', email, team: 'Sales' }]);
    await page.getByRole('checkbox').waitFor();
    await dropNextResponse(page, apiRoutes.importInvites);
    await pressButtons(page, 'Send 1 invite');
    await page.getByRole('alert').waitFor();

    await pressButtons(page, 'Send 1 invite');

    await expect(page.getByText('1 person invited')).toBeVisible();
    expect(await listInvitedEmails(owner)).toEqual([email]);
});

test('names the encoding when a team name is not UTF-8', async ({ openApp, owner }) => {
    const page = await openApp(owner);
    await openImport(page);
    await selectInviteFile(page, Buffer.from('Mail;Team\none@example.com;Qualité', 'latin1'));

    await pressButtons(page, /^Team/);

    await expect(page.getByRole('alert')).toContainText("the file isn't saved as UTF-8");
});
