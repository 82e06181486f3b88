import { readFile } from 'node:fs/promises';
import { apiRoutes } from '@nookwell/contract';
import { createIncident } from '../server/test/incident-requests.ts';
import { getTextbox, openTab, pressButtons, pressExactButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { DESCRIPTION, fillReport } from './support/incidents.ts';
import { dropNextResponse } from './support/network.ts';

const listIncidents = async member => (await member.callApi(apiRoutes.listIncidents)).items;

test('an offline report reaches the export once, with its follow-up', async ({ openApp, owner, employee }) => {
    const page = await openApp(employee, { timezoneId: 'Asia/Tokyo' });
    await page.context().setOffline(true);
    await pressButtons(page, 'Report an accident or near miss');
    await fillReport(page, { date: '2026-12-01' });
    await pressButtons(page, 'Send report');
    await expect(page.getByRole('heading', { name: 'Not sent yet' })).toBeVisible();
    expect(await listIncidents(owner)).toEqual([]);

    await dropNextResponse(page, apiRoutes.createIncident);
    await page.context().setOffline(false);
    await expect(page.getByText('Report recorded')).toBeVisible({ timeout: 30_000 });

    const ownerPage = await openApp(owner);
    await pressButtons(ownerPage, '1 accident report to follow up', /^Employee 1/, 'Add follow-up');
    await ownerPage.getByRole('switch', { name: 'Time off normal work' }).click();
    await ownerPage.getByRole('switch', { name: 'Back at normal work' }).click();
    await ownerPage.getByLabel('Last day off').fill('2026-12-09');
    await getTextbox(ownerPage, 'Cause').fill('A cable across the floor');
    await pressExactButton(ownerPage, 'Save');
    await expect(ownerPage.getByText(/^8 days counted/)).toBeVisible();
    await expect(ownerPage.getByText('Over this threshold')).toHaveCount(3);

    await pressButtons(ownerPage, 'Back', 'Back');
    await openTab(ownerPage, 'Manage');
    await pressButtons(ownerPage, /^Exports/);
    await ownerPage.getByRole('radio', { name: 'CSV' }).click();
    const download = ownerPage.waitForEvent('download');
    await pressButtons(ownerPage, 'Export Accidents');

    const [, ...rows] = (await readFile(await (await download).path(), 'utf8')).trim().split('\n');
    expect(rows).toHaveLength(1);
    for (const text of [
        'Employee 1',
        'Asia/Tokyo',
        DESCRIPTION,
        'Broken left wrist',
        'A cable across the floor',
        '2026-12-09',
    ]) {
        expect(rows[0]).toContain(text);
    }
});

test('an administrator records an accident for someone, with a double tap', async ({ openApp, owner, employee }) => {
    const page = await openApp(owner);
    await openTab(page, 'Manage');
    await pressButtons(page, /^Accidents/, 'Record for someone', /^Employee 1/);
    await fillReport(page);

    await page.getByRole('button', { name: 'Send report' }).dblclick();

    await expect(page.getByText('Report recorded')).toBeVisible();
    expect(await listIncidents(employee)).toMatchObject([{ description: DESCRIPTION, recorderName: 'Owner' }]);
});

test('an administrator records an accident for a removed person', async ({ openApp, owner, employee }) => {
    await owner.callApi(apiRoutes.removePerson, { params: employee.user });
    const page = await openApp(owner);
    await openTab(page, 'Manage');
    await pressButtons(page, /^Accidents/, 'Record for someone');
    await page.getByRole('radio', { name: 'Removed' }).click();
    await pressButtons(page, /^Employee 1/);
    await fillReport(page);

    await pressButtons(page, 'Send report');

    await expect(page.getByText('Report recorded')).toBeVisible();
    expect(await listIncidents(owner)).toMatchObject([{ personName: 'Employee 1' }]);
});

test("a follow-up keeps another administrator's change", async ({ openApp, owner, employee }) => {
    const { id, version } = await createIncident(employee);
    const page = await openApp(owner);
    await pressButtons(page, '1 accident report to follow up', /^Employee 1/, 'Add follow-up');
    await getTextbox(page, 'Cause').fill('A cable');
    await owner.callApi(apiRoutes.updateIncident, { params: { id }, body: { version, actionTaken: 'A cover' } });

    await pressExactButton(page, 'Save');

    await expect(page.getByRole('button', { name: 'Edit follow-up' })).toBeVisible();
    expect(await listIncidents(owner)).toMatchObject([{ cause: 'A cable', actionTaken: 'A cover' }]);
});

test('an administrator moves a record to the right person', async ({ openApp, owner, employee, addMember }) => {
    await addMember('Employee 2');
    await createIncident(owner, { userId: employee.user.id });
    const page = await openApp(owner);
    await pressButtons(page, '1 accident report to follow up', /^Employee 1/, 'Wrong person?', /^Employee 2/);

    await pressExactButton(page, 'Move');

    await expect(page.getByRole('heading', { name: 'Employee 2' })).toBeVisible();
    expect(await listIncidents(employee)).toEqual([]);
});
