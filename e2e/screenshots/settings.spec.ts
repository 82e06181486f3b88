import { apiRoutes } from '@nookwell/contract';
import { captureScreen } from '../support/capture-screen.ts';
import { pressButtons } from '../support/controls.ts';
import { test } from '../support/fixtures.ts';

test('settings', async ({ openApp, owner, employee }) => {
    const body = { enabled: true, time: '09:00', weekdays: [1, 2, 3, 4, 5], timezone: 'Europe/Berlin', version: 1 };
    await owner.callApi(apiRoutes.updateSchedule, { body });
    const page = await openApp(employee);
    await pressButtons(page, 'Settings');
    await captureScreen(page, 'settings/settings', { height: 1300 });

    await pressButtons(page, 'Language');
    await captureScreen(page, 'settings/language');

    await pressButtons(page, 'Close', 'Change your name');
    await captureScreen(page, 'settings/name');

    await page.getByRole('textbox', { name: 'Your name' }).fill('Employee 1 with a very long double-barrelled name');
    await pressButtons(page, 'Save');
    await page.getByText('Name saved').waitFor();
    await captureScreen(page, 'settings/name-saved');
});

test('deletion', async ({ openApp, employee }) => {
    const page = await openApp(employee);
    await pressButtons(page, 'Settings', 'Delete my account');
    await captureScreen(page, 'settings/delete-account');

    await pressButtons(page, /^Back$/, 'Delete my data');
    await page.getByRole('textbox', { name: 'to confirm' }).fill('delete');
    await captureScreen(page, 'settings/delete-data');

    await pressButtons(page, 'Delete my data');
    await page.getByText('Your data has been deleted').waitFor();
    await captureScreen(page, 'settings/delete-data-done');
});

test("deletion of the owner's account", async ({ openApp, owner }) => {
    const page = await openApp(owner);
    await pressButtons(page, 'Settings', 'Delete my account');
    await captureScreen(page, 'settings/delete-account-owner');
});

test('who sees what and the access history', async ({ openApp, owner, employee, addMember }) => {
    const administrator = await addMember('Administrator 1', 'admin');
    const page = await openApp(employee);
    await pressButtons(page, 'Settings', 'Who sees what');
    await page.getByText('Administrator 1').waitFor();
    await captureScreen(page, 'privacy/who-sees-what', { height: 1900 });

    await pressButtons(page, 'Access history');
    await page.getByText('Nothing opened yet').waitFor();
    await captureScreen(page, 'privacy/access-history-empty');

    const body = { localId: 'request-1', category: 'workload', urgency: 'normal' };
    const { id } = await employee.callApi(apiRoutes.createSupportRequest, { body });
    await owner.callApi(apiRoutes.getSupportRequest, { params: { id } });
    await administrator.callApi(apiRoutes.getSupportRequest, { params: { id } });
    const secondPage = await openApp(employee);
    await pressButtons(secondPage, 'Settings', 'Access history');
    await secondPage.getByText('Opened your support request').first().waitFor();
    await captureScreen(secondPage, 'privacy/access-history');
});
