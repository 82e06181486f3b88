import { readFile } from 'node:fs/promises';
import { apiRoutes } from '@nookwell/contract';
import { openPerson } from './support/administration.ts';
import { confirmDialog, pressButtons, pressExactButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { dropNextResponse } from './support/network.ts';
import { createExpiredRecords, createRetentionConflict, openRetention, selectPeriod } from './support/retention.ts';
import { createCheckIn } from './support/wellbeing.ts';

test('the owner sees what a period will delete before saving', async ({ openApp, serverClock, owner, employee }) => {
    await createExpiredRecords(serverClock, owner, employee);
    const page = await openApp(owner);
    await openRetention(page);
    await page.getByText('Nothing, until you set a period').waitFor();

    await selectPeriod(page, 'Check-ins', '6 months');

    await expect(page.getByText('2 check-ins')).toBeVisible();
    expect(await owner.callApi(apiRoutes.getRetentionPolicy)).toMatchObject({ checkInMonths: null });
});

test('an employee reads the period that the owner has confirmed', async ({ openApp, owner, employee }) => {
    const ownerPage = await openApp(owner);
    await openRetention(ownerPage);
    await selectPeriod(ownerPage, 'Closed requests', '2 years');
    await pressExactButton(ownerPage, 'Save');
    await confirmDialog(ownerPage, 'Set the periods');
    await ownerPage.getByText('Retention periods saved').waitFor();

    const page = await openApp(employee);
    await pressButtons(page, 'Settings', 'Who sees what');

    await expect(page.getByText('2 years')).toBeVisible();
});

test('a period is saved once after a double tap and a lost response', async ({ openApp, owner }) => {
    const page = await openApp(owner);
    await openRetention(page);
    await selectPeriod(page, 'Closed requests', '2 years');
    await page.getByText('0 requests that you can read').waitFor();
    await dropNextResponse(page, apiRoutes.updateRetentionPolicy);

    await page.getByRole('button', { name: 'Save', exact: true }).dblclick();
    await confirmDialog(page, 'Set the periods');
    await expect(page.getByText(/couldn't confirm the save/)).toBeVisible();
    await pressExactButton(page, 'Save');

    await expect(page.getByText('Retention periods saved')).toBeVisible();
    expect(await owner.callApi(apiRoutes.getRetentionPolicy)).toMatchObject({ closedRequestMonths: 24, version: 2 });
});

test("the owner chooses between their period and another phone's", async ({ openApp, owner }) => {
    const page = await openApp(owner);
    await createRetentionConflict(page, owner);

    await page.getByRole('radio', { name: /3 years/ }).click();
    await pressButtons(page, 'Save my choices');

    await expect(page.getByText('Retention periods saved')).toBeVisible();
    expect(await owner.callApi(apiRoutes.getRetentionPolicy)).toMatchObject({ checkInMonths: 36 });
});

test("an administrator exports a person's records, and the person sees it", async ({ openApp, owner, employee }) => {
    await createCheckIn(employee, { note: 'A quiet morning' });
    const ownerPage = await openApp(owner);
    await openPerson(ownerPage, 'Employee 1');

    const downloadPromise = ownerPage.waitForEvent('download');
    await pressButtons(ownerPage, 'Export their data', 'Export as JSON');

    expect(await readFile(await (await downloadPromise).path(), 'utf8')).toContain('A quiet morning');
    const page = await openApp(employee);
    await pressButtons(page, 'Settings', 'Access history');
    await expect(page.getByText('Exported all your records that they may see')).toBeVisible();
});
