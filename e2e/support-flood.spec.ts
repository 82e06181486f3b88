import { apiRoutes } from '@nookwell/contract';
import { confirmDialog, pressButtons } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { dropNextResponse } from './support/network.ts';
import { createSupportRequest } from './support/wellbeing.ts';

test.beforeEach(({ employee }) => Promise.all(Array.from({ length: 8 }, () => createSupportRequest(employee))));

test('closes the repeated requests together, and keeps the first five', async ({ openApp, owner }) => {
    const page = await openApp(owner);

    await pressButtons(page, '8 urgent requests are waiting', 'Close them together');
    await confirmDialog(page, 'Close requests');
    await expect(page.getByText('Repeated requests closed')).toBeVisible();
    await pressButtons(page, 'Back');

    await expect(page.getByText('5 urgent requests are waiting')).toBeVisible();
});

test('keeps a request open that arrives during the confirmation', async ({ openApp, owner, employee }) => {
    const page = await openApp(owner);
    await pressButtons(page, '8 urgent requests are waiting', 'Close them together');

    await createSupportRequest(employee);
    await confirmDialog(page, 'Close requests');

    await expect(page.getByText('1 repeated request is open')).toBeVisible();
});

test('shows no failure when the response of the closure is lost', async ({ openApp, owner }) => {
    const page = await openApp(owner);
    await dropNextResponse(page, apiRoutes.closeExcessRequests);
    await pressButtons(page, '8 urgent requests are waiting', 'Close them together');
    await expect(page.getByText('3 repeated requests are open')).toBeVisible();

    await confirmDialog(page, 'Close requests');

    await expect(page.getByText('3 repeated requests are open')).toBeHidden();
    await expect(page.getByText(/couldn't reach Nookwell/)).toBeHidden();
});
