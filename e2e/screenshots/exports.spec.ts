import { apiRoutes } from '@nookwell/contract';
import { openManageEntry } from '../support/administration.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { pressButtons } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRoute, suspendRoute } from '../support/network.ts';
import { importTeams } from '../support/staff-list.ts';

test('exports', async ({ openApp, owner }) => {
    const page = await openApp(owner);
    await openManageEntry(page, 'Exports');
    await captureScreen(page, 'exports/all', { height: 1300 });

    await failRoute(page, apiRoutes.exportAuditLogWorkbook);
    await pressButtons(page, 'Export Audit log');
    await expect(page.getByRole('alert')).toBeInViewport();
    await captureScreen(page, 'exports/error');
});

test("a team's exports", async ({ openApp, owner, employee }) => {
    await importTeams(owner, { [owner.email]: 'Finance', [employee.email]: 'Sales' });
    const page = await openApp(owner);
    await openManageEntry(page, 'Exports');
    await pressButtons(page, 'All teams');
    await page.getByRole('radio', { name: 'Sales' }).click();
    await page.getByRole('switch', { name: /^Include leavers/ }).click();
    await suspendRoute(page, apiRoutes.exportIncidentsWorkbook);
    await pressButtons(page, 'Export Accidents');
    await captureScreen(page, 'exports/team-pending', { height: 1400 });
});

test('summary for other dates', async ({ openApp, owner }) => {
    const page = await openApp(owner);
    await openManageEntry(page, 'Exports');
    await page.getByRole('radio', { name: 'Other dates' }).click();
    await captureScreen(page, 'exports/summary-dates');
});
