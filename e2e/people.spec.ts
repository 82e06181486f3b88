import { apiRoutes } from '@nookwell/contract';
import { openPerson } from './support/administration.ts';
import { createSmokeAlarmQuestion, submitRedAssessment } from './support/assessment.ts';
import { confirmDialog, getTextbox, openTab, pressButtons, pressExactButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { dropNextResponse } from './support/network.ts';
import { createCheckIn, createSupportRequest } from './support/wellbeing.ts';

test('ignores accents in the people search', async ({ openApp, owner, addMember }) => {
    await addMember('Employée Zulu');
    await addMember('Employee Yankee');
    const page = await openApp(owner);
    await openTab(page, 'People');

    await page.getByRole('searchbox').fill('employee zulu');

    await expect(page.getByRole('button', { name: /^Employ/ })).toHaveText([/Employée Zulu/]);
});

test('loads the second page on scrolling', async ({ openApp, seededOrganisation }) => {
    const page = await openApp(seededOrganisation.administrator);
    await openTab(page, 'People');
    await page.getByRole('button', { name: /^Administrator/ }).hover();

    await expect(async () => {
        await page.mouse.wheel(0, 1000);
        await expect(page.getByRole('button', { name: /^Owner/ })).toBeVisible({ timeout: 500 });
    }).toPass();
});

test('invites a person', async ({ openApp, server, owner, createEmail }) => {
    const email = createEmail('Employee 1');
    const page = await openApp(owner);
    await openTab(page, 'People');

    await pressButtons(page, 'Invite a person');
    await getTextbox(page, 'E-mail address').fill(email);
    await pressButtons(page, 'Send invite', 'Done');

    await expect(page.getByRole('radio', { name: 'Not joined 1' })).toBeVisible();
    await expect.poll(() => server.mailer.getMailsTo(email)).toHaveLength(1);
});

test("asks who an invite to a removed person's address is for", async ({ openApp, owner, employee }) => {
    await owner.callApi(apiRoutes.removePerson, { params: { id: employee.user.id } });
    const page = await openApp(owner);
    await openTab(page, 'People');
    await pressButtons(page, 'Invite a person');
    await getTextbox(page, 'E-mail address').fill(employee.user.email);

    await page.getByRole('button', { name: 'Send invite' }).dblclick();
    await page.getByRole('radio', { name: /^Employee 1, coming back/ }).click();
    await pressButtons(page, 'Invite this person');

    await expect(page.getByText('Invite on its way')).toBeVisible();
    expect((await owner.callApi(apiRoutes.listInvites)).items).toMatchObject([{ isReturning: true }]);
});

test('says that another administrator has revoked the open invite', async ({ openApp, owner, createEmail }) => {
    const email = createEmail('Employee 1');
    const { id } = await owner.callApi(apiRoutes.createInvite, { body: { email, role: 'employee' } });
    const page = await openApp(owner);
    await openTab(page, 'People');
    await page.getByRole('radio', { name: 'Not joined 1' }).click();
    await pressButtons(page, email);
    await owner.callApi(apiRoutes.revokeInvite, { params: { id } });

    await pressButtons(page, 'Resend invite');

    await expect(page.getByText('This invite has already been used or revoked')).toBeVisible();
    await expect(page.getByText('No invites waiting')).toBeVisible();
});

test('shows that a person was removed when the response is lost', async ({ openApp, owner, employee }) => {
    const page = await openApp(owner);
    await openPerson(page, employee.user.displayName);
    await dropNextResponse(page, apiRoutes.removePerson);

    await pressButtons(page, 'Remove from organisation');
    await confirmDialog(page, 'Remove');

    await expect(page.getByText('Employee 1 was removed')).toBeVisible();
});

test('resends an invite', async ({ openApp, server, owner, createEmail }) => {
    const email = createEmail('Employee 1');
    await owner.callApi(apiRoutes.createInvite, { body: { email, role: 'employee' } });
    await expect.poll(() => server.mailer.getMailsTo(email)).toHaveLength(1);
    const page = await openApp(owner);
    await openTab(page, 'People');
    await page.getByRole('radio', { name: 'Not joined 1' }).click();

    await pressButtons(page, email, 'Resend invite');

    await expect.poll(() => server.mailer.getMailsTo(email)).toHaveLength(2);
});

test('revokes an invite', async ({ openApp, owner, createEmail }) => {
    const email = createEmail('Employee 1');
    await owner.callApi(apiRoutes.createInvite, { body: { email, role: 'employee' } });
    const page = await openApp(owner);
    await openTab(page, 'People');
    await page.getByRole('radio', { name: 'Not joined 1' }).click();

    await pressButtons(page, email, 'Revoke invite');
    await confirmDialog(page, 'Revoke');

    await expect(page.getByText('No invites waiting')).toBeVisible();
});

test('signs a removed employee out on their next request', async ({ openApp, owner, employee }) => {
    const employeePage = await openApp(employee);
    const ownerPage = await openApp(owner);
    await openPerson(ownerPage, 'Employee 1');
    await pressButtons(ownerPage, 'Remove from organisation');
    await confirmDialog(ownerPage, 'Remove');
    await expect(ownerPage.getByText('Employee 1 was removed')).toBeVisible();

    await pressButtons(employeePage, 'Settings');

    await expect(employeePage.getByRole('button', { name: 'Send me a code' })).toBeVisible();
});

test('moves a demoted administrator to the employee screens on their next request', async ({
    openApp,
    owner,
    employee,
    addMember,
}) => {
    await createSupportRequest(employee);
    const administratorPage = await openApp(await addMember('Administrator 2', 'admin'));
    await expect(administratorPage.getByText('1 urgent request is waiting')).toBeVisible();
    const ownerPage = await openApp(owner);
    await openPerson(ownerPage, 'Administrator 2');
    await pressButtons(ownerPage, /^Role/);
    await ownerPage.getByRole('radio', { name: /^Employee/ }).click();
    await pressExactButton(ownerPage, 'Save');
    await expect(ownerPage.getByText('Role changed')).toBeVisible();

    await openTab(administratorPage, 'People');

    await expect(administratorPage.getByRole('tab')).toHaveCount(4);
    await expect(administratorPage.getByRole('tab', { name: 'My Workplace' })).toBeVisible();
    await expect(administratorPage.getByText('Employee 1')).toHaveCount(0);
});

test('moves a demoted administrator who stays on the support queue to the employee screens', async ({
    openApp,
    owner,
    addMember,
}) => {
    const administrator = await addMember('Administrator 2', 'admin');
    const page = await openApp(administrator, { beforeLoad: page => page.clock.install() });
    await openTab(page, 'Support');
    await expect(page.getByRole('heading', { name: 'No open requests' })).toBeVisible();
    await owner.callApi(apiRoutes.changeRole, { params: administrator.user, body: { role: 'employee' } });

    await page.clock.fastForward(30_000);

    await expect(page.getByRole('tab', { name: 'My Workplace' })).toBeVisible();
});

test("makes a person's assessment due", async ({ openApp, owner, employee }) => {
    await submitRedAssessment(employee, await createSmokeAlarmQuestion(owner));
    const page = await openApp(owner);
    await openPerson(page, 'Employee 1');

    await pressButtons(page, 'Request reassessment');
    await confirmDialog(page, 'Request');

    await expect(page.getByText('Assessment due')).toBeVisible();
    expect((await employee.callApi(apiRoutes.getAssessmentState)).reassessment.reason).toBe('administrator_request');
});

test("deletes a removed person's data", async ({ openApp, owner, employee }) => {
    await createCheckIn(employee);
    await owner.callApi(apiRoutes.removePerson, { params: { id: employee.user.id } });
    const page = await openApp(owner);
    await openTab(page, 'People');
    await page.getByRole('radio', { name: 'Removed 1' }).click();

    await pressButtons(page, /^Employee 1/, 'Delete their data');
    await page.getByRole('textbox', { name: 'to confirm' }).fill('delete');
    await pressButtons(page, 'Delete for good');

    await expect(page.getByText('Their data was deleted')).toBeVisible();
    await pressButtons(page, /^Employee 1/, /^Check-ins/);
    await expect(page.getByRole('heading', { name: 'No check-ins yet' })).toBeVisible();
    expect((await owner.callApi(apiRoutes.getMe)).organisation.dataDeletionCount).toBe(1);
});

test('adds an access event only for the record that is opened', async ({ openApp, owner, employee }) => {
    await createCheckIn(employee, { note: 'Sore wrist.' });
    await createSupportRequest(employee);
    await submitRedAssessment(employee, await createSmokeAlarmQuestion(owner));
    const page = await openApp(owner);
    await openTab(page, 'Support');
    await openPerson(page, 'Employee 1');
    await expect(page.getByRole('button', { name: '1 red' })).toBeVisible();

    await pressButtons(page, /^Check-ins/);

    await expect(page.getByText('Sore wrist.')).toBeVisible();
    expect((await employee.callApi(apiRoutes.listAccessEvents)).items).toMatchObject([{ recordType: 'check_ins' }]);
});
