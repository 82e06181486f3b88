import { apiRoutes } from '@nookwell/contract';
import { addMember as addMemberWithEmail } from '../../dev/server/api-client.ts';
import { openPerson } from '../support/administration.ts';
import { createSmokeAlarmQuestion } from '../support/assessment.ts';
import { captureQueryStates } from '../support/capture-query-states.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { confirmDialog, openTab, pressButtons } from '../support/controls.ts';
import { test } from '../support/fixtures.ts';

test('directory', async ({ openApp, seededOrganisation }) => {
    const page = await openApp(seededOrganisation.owner);
    await openTab(page, 'People');
    await page.getByRole('button', { name: /^Administrator/ }).waitFor();
    await captureScreen(page, 'people/list');

    await page.getByRole('radio', { name: 'Not joined' }).click();
    await page.getByRole('button', { name: 'invited1' }).waitFor();
    await captureScreen(page, 'people/invites');

    await pressButtons(page, 'invited1');
    await captureScreen(page, 'people/invite-sheet');

    await pressButtons(page, 'Close');
    await page.getByRole('searchbox').fill('nobody');
    await page.getByText('Nobody found').waitFor();
    await captureScreen(page, 'people/no-matches');
});

test('person', async ({ openApp, seededOrganisation }) => {
    const page = await openApp(seededOrganisation.owner);
    await openPerson(page, 'Employee 12');
    await page.getByRole('button', { name: /\d (red|amber)|No risks/ }).waitFor();
    await captureScreen(page, 'people/person', { height: 1100 });

    await pressButtons(page, /^Role/);
    await captureScreen(page, 'people/role');

    await pressButtons(page, 'Close', /^Training/);
    await page.getByText('Guide').first().waitFor();
    await captureScreen(page, 'people/person-training');

    await pressButtons(page, /^Back$/, /^Check-ins/);
    await page.getByText('Working safely').filter({ visible: true }).first().waitFor();
    await captureScreen(page, 'people/person-check-ins');
});

test('removed person without records', async ({ openApp, owner, addMember }) => {
    await addMember('Employee 1 with a very long double-barrelled name');
    const page = await openApp(owner);
    await openPerson(page, 'Employee 1');
    await pressButtons(page, /^Check-ins/);
    await page.getByRole('heading', { name: 'No check-ins yet' }).waitFor();
    await captureScreen(page, 'people/person-check-ins-empty');

    await pressButtons(page, /^Back$/, 'Remove from organisation');
    await confirmDialog(page, 'Remove');
    await page.getByRole('button', { name: 'Delete their data' }).waitFor();
    await captureScreen(page, 'people/person-removed');

    await pressButtons(page, 'Delete their data');
    await captureScreen(page, 'people/delete-data');
});

test('invite', async ({ openApp, owner, createEmail }) => {
    const page = await openApp(owner);
    await openTab(page, 'People');
    await page.getByText("It's just you so far").waitFor();
    await captureScreen(page, 'people/list-empty');

    await pressButtons(page, 'Invite a person');
    await captureScreen(page, 'people/invite');

    await page.getByRole('textbox', { name: 'E-mail address' }).fill('employee1');
    await pressButtons(page, 'Send invite');
    await captureScreen(page, 'people/invite-invalid');

    await page.getByRole('textbox', { name: 'E-mail address' }).fill(createEmail('Employee 1'));
    await pressButtons(page, 'Send invite');
    await page.getByText('Invite on its way').waitFor();
    await captureScreen(page, 'people/invite-sent');
});

test("invite to a removed person's address", async ({ openApp, owner, employee }) => {
    await owner.callApi(apiRoutes.removePerson, { params: { id: employee.user.id } });
    const page = await openApp(owner);
    await openTab(page, 'People');
    await pressButtons(page, 'Invite a person');
    await page.getByRole('textbox', { name: 'E-mail address' }).fill(employee.user.email);
    await pressButtons(page, 'Send invite');
    await page.getByText('Someone new').waitFor();
    await captureScreen(page, 'people/invite-returning');
});

test('reminder states of a person', async ({ openApp, server, owner, employee, addMember }) => {
    await createSmokeAlarmQuestion(owner);
    const awayEmployee = await addMember('Employee 2');
    await awayEmployee.callApi(apiRoutes.updateWorkingDays, { body: { awayUntil: '2099-01-01' } });
    const page = await openApp(owner);
    await openPerson(page, 'Employee 2');
    await page.getByText(/aren't working today/).waitFor();
    await captureScreen(page, 'people/person-day-off');

    // The mail stays pending until the sheet is captured.
    const { promise, resolve: sendMail } = Promise.withResolvers();
    server.mailer.onSend = () => promise;
    await pressButtons(page, /^Back$/);
    await openPerson(page, employee.user.displayName);
    await pressButtons(page, /^Remind$/);
    await page.getByText('On its way').waitFor();
    await captureScreen(page, 'people/person-reminder-pending');
    server.mailer.onSend = undefined;
    sendMail();
});

test('people query states', async ({ openApp, owner, employee }) => {
    const page = await openApp(owner);
    await captureQueryStates(page, 'people/list', apiRoutes.listPeople, () => openTab(page, 'People'));
    await captureQueryStates(page, 'people/person', apiRoutes.getPerson, () =>
        openPerson(page, employee.user.displayName)
    );
});

test('person with a long e-mail address', async ({ openApp, server, owner }) => {
    const email = 'employee.one.accounts.payable.department@northern-region.offices.example.com';
    await addMemberWithEmail(server, owner, { email, role: 'employee', displayName: 'Employee 1' });
    const page = await openApp(owner);
    await openPerson(page, 'Employee 1');
    await page.getByRole('button', { name: email }).waitFor();
    await captureScreen(page, 'people/person-long-email');
});
