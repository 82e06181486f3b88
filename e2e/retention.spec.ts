import { readFile } from 'node:fs/promises';
import { apiRoutes } from '@nookwell/contract';
import { openPerson } from './support/administration.ts';
import { confirmDialog, pressButtons, pressExactButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { createExpiredRecords, openRetention, selectPeriod } from './support/retention.ts';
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
