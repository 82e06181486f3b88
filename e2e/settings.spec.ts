import { readFile } from 'node:fs/promises';
import { apiRoutes } from '@nookwell/contract';
import { expect, test, waitForApp } from './support/fixtures.ts';

const CHECK_IN_BODY = { localId: 'check-in-1', mood: 4, source: 'manual', note: 'A quiet morning' };

async function openSettings(page) {
    await page.getByRole('button', { name: 'Settings' }).click();
    return page;
}

async function confirmDeletion(page, name) {
    await page.getByRole('button', { name }).click();
    await page.getByRole('textbox', { name: 'to confirm' }).fill('delete');
    await page.getByRole('button', { name }).click();
}

async function selectGerman(page) {
    await page.getByRole('button', { name: 'Language' }).click();
    await page.getByRole('radio', { name: 'Deutsch' }).click();
}

test('the selected language is saved to the profile, for e-mails', async ({ openApp, employee }) => {
    const page = await openSettings(await openApp(employee));

    await selectGerman(page);

    await expect.poll(async () => (await employee.callApi(apiRoutes.getMe)).user.language).toBe('de');
});

test('the selected language persists across a restart', async ({ openApp, employee }) => {
    const page = await openSettings(await openApp(employee));
    await selectGerman(page);
    await page.getByRole('heading', { name: 'Einstellungen' }).waitFor();

    await page.goto('/');
    await waitForApp(page);

    await expect(page.getByRole('button', { name: 'Einstellungen' })).toBeVisible();
});

test('the dark theme overrides a light system theme', async ({ openApp, employee }) => {
    const page = await openSettings(await openApp(employee, { colorScheme: 'light' }));
    await page.getByRole('button', { name: 'Theme' }).click();
    await page.getByRole('radio', { name: 'Dark' }).click();

    await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', 'rgb(247, 246, 243)');
});

test('the download contains the check-ins of the user', async ({ openApp, employee }) => {
    await employee.callApi(apiRoutes.createCheckIn, { body: CHECK_IN_BODY });
    const page = await openSettings(await openApp(employee));

    const downloadPromise = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Download my data' }).click();

    expect(await readFile(await (await downloadPromise).path(), 'utf8')).toContain(CHECK_IN_BODY.note);
});

test('deleting the data removes the check-ins from the server', async ({ openApp, employee }) => {
    await employee.callApi(apiRoutes.createCheckIn, { body: CHECK_IN_BODY });
    const page = await openSettings(await openApp(employee));

    await confirmDeletion(page, 'Delete my data');

    await expect(page.getByText('Your data has been deleted')).toBeVisible();
    expect((await employee.callApi(apiRoutes.listCheckIns)).items).toEqual([]);
});

test('deleting the account returns to sign-in', async ({ openApp, employee }) => {
    const page = await openSettings(await openApp(employee));

    await confirmDeletion(page, 'Delete my account');

    await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
    await expect(employee.callApi(apiRoutes.getMe)).rejects.toThrow('401');
});

test('the access history names the administrator who opened a request', async ({ openApp, owner, employee }) => {
    const body = { localId: 'request-1', category: 'workload', urgency: 'normal' };
    const { id } = await employee.callApi(apiRoutes.createSupportRequest, { body });
    await owner.callApi(apiRoutes.getSupportRequest, { params: { id } });
    const page = await openSettings(await openApp(employee));

    await page.getByRole('button', { name: 'Access history' }).click();

    await expect(page.getByText('Opened your support request')).toBeVisible();
    await expect(page.getByText(/^Owner · /)).toBeVisible();
});
