import { apiRoutes } from '@nookwell/contract';
import { openManageEntry } from './support/administration.ts';
import { getTextbox, pressExactButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';

test('saves the daily schedule', async ({ owner, openApp }) => {
    const page = await openApp(owner);
    await openManageEntry(page, 'Daily check-in');
    await page.getByRole('switch', { name: 'Daily prompt' }).click();
    await page.getByLabel('Time', { exact: true }).fill('08:30');
    await page.getByRole('checkbox', { name: 'Friday' }).click();
    await page.getByRole('button', { name: 'Time zone' }).click();
    await page.getByRole('searchbox').fill('Barcelona');
    await page.getByRole('radio', { name: 'Madrid' }).click();
    await pressExactButton(page, 'Save');

    await expect(page.getByRole('button', { name: /^Daily check-in.*8:30/ })).toBeVisible();
    const { organisation } = await owner.callApi(apiRoutes.getMe);
    expect(organisation.checkInSchedule).toEqual({
        enabled: true,
        isLocalTime: false,
        time: '08:30',
        weekdays: [1, 2, 3, 4],
        timezone: 'Europe/Madrid',
    });
});

test('shows the saved support contact and response hours to an employee', async ({ owner, employee, openApp }) => {
    const page = await openApp(owner);
    await openManageEntry(page, 'Organisation');
    await pressExactButton(page, 'Add a contact');
    await getTextbox(page, 'Name or team').fill('People team');
    await getTextbox(page, 'Phone number').fill('020 7946 0000');
    await getTextbox(page, 'When requests are answered').fill('Weekdays until 17:00');
    await pressExactButton(page, 'Save');
    await expect(page.getByText('Settings saved')).toBeVisible();

    const employeePage = await openApp(employee);
    await employeePage.getByRole('button', { name: 'I need support' }).click();
    await expect(employeePage.getByRole('heading', { name: 'I need support' })).toBeVisible();
    await expect(employeePage.getByRole('button', { name: 'Call People team, 020 7946 0000' })).toBeVisible();
    await expect(employeePage.getByText('Response hours: Weekdays until 17:00')).toBeVisible();
});

test('ends every session when the owner deletes the organisation', async ({ owner, employee, openApp }) => {
    const page = await openApp(owner);
    await openManageEntry(page, 'Organisation');
    await pressExactButton(page, 'Delete organisation');
    await page.getByRole('textbox', { name: 'to confirm' }).fill('example ltd');
    await pressExactButton(page, 'Delete for good');

    await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
    await expect(employee.callApi(apiRoutes.getMe)).rejects.toThrow('401');
});
