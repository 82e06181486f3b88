import { openManageEntry } from '../support/administration.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { getTextbox, pressExactButton } from '../support/controls.ts';
import { test } from '../support/fixtures.ts';

test('manage tab', async ({ seededOrganisation, openApp }) => {
    const page = await openApp(seededOrganisation.owner);
    await page.getByRole('tab', { name: 'Manage' }).click();
    await page.getByText(/\d+ in use/).waitFor();
    await captureScreen(page, 'manage/menu', { height: 1300 });
});

test('schedule editor', async ({ owner, openApp }) => {
    const page = await openApp(owner);
    await openManageEntry(page, 'Daily check-in');
    await page.getByRole('switch', { name: 'Daily prompt' }).waitFor();
    await captureScreen(page, 'manage/schedule-off');
    await page.getByRole('switch', { name: 'Daily prompt' }).click();
    await captureScreen(page, 'manage/schedule');
    await page.getByRole('switch', { name: "Each person's local time" }).click();
    await captureScreen(page, 'manage/schedule-local-time');
    await page.getByRole('button', { name: 'Time zone' }).click();
    await captureScreen(page, 'manage/time-zones');
    await page.getByRole('searchbox').fill('Australia');
    await captureScreen(page, 'manage/time-zone-search');
});

test('organisation settings', async ({ owner, openApp }) => {
    const page = await openApp(owner);
    await openManageEntry(page, 'Organisation');
    await getTextbox(page, 'Organisation name').waitFor();
    await captureScreen(page, 'manage/organisation');
    await getTextbox(page, 'Days an assessment stays current').fill('0');
    await pressExactButton(page, 'Add a contact');
    await getTextbox(page, 'Phone number').fill('ask reception');
    await pressExactButton(page, 'Save');
    await captureScreen(page, 'manage/organisation-invalid');
    await pressExactButton(page, 'Delete organisation');
    await captureScreen(page, 'manage/delete-organisation');
});
