import { apiRoutes } from '@nookwell/contract';
import { openManageEntry } from './support/administration.ts';
import { confirmDialog, pressButtons } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { dropNextResponse } from './support/network.ts';

test.describe('a transfer of ownership', () => {
    async function chooseEmployee(page) {
        await openManageEntry(page, 'Organisation');
        await pressButtons(page, 'Transfer ownership');
        await page.getByRole('searchbox').fill('Employee 1');
        await pressButtons(page, /Employee 1/);
    }

    test('starts in Organisation, and says what it changes', async ({ openApp, owner, employee }) => {
        const page = await openApp(owner);
        await chooseEmployee(page);
        await expect(page.getByRole('alertdialog')).toContainText(/Information pages.*you can be removed/);

        await confirmDialog(page, 'Transfer');

        await expect(page.getByText('Employee 1 is now the owner')).toBeVisible();
        await expect(page.getByRole('heading', { name: 'Organisation' })).toBeVisible();
        await expect(page.getByRole('button', { name: 'Transfer ownership' })).toHaveCount(0);
        expect((await employee.callApi(apiRoutes.getMe)).user.role).toBe('owner');
    });

    test('is confirmed when its response is lost', async ({ openApp, owner, employee }) => {
        const page = await openApp(owner);
        await dropNextResponse(page, apiRoutes.transferOwnership);
        await chooseEmployee(page);

        await confirmDialog(page, 'Transfer');

        await expect(page.getByText(`${employee.user.displayName} is now the owner`)).toBeVisible();
    });
});
