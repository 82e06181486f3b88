import { apiRoutes } from '@nookwell/contract';
import { confirmDialog, getTextbox, openTab, pressButtons } from './support/controls.ts';
import { expect, test, waitForApp } from './support/fixtures.ts';
import { failRoute } from './support/network.ts';
import { createSupportRequest } from './support/wellbeing.ts';

const MESSAGE = 'I am not coping.';

test('lists an urgent request before an older normal one', async ({ openApp, owner, employee }) => {
    await createSupportRequest(employee, { category: 'workload', urgency: 'normal' });
    await createSupportRequest(employee, { category: 'physical_safety', urgency: 'urgent' });
    const page = await openApp(owner);

    await openTab(page, 'Support, 2 waiting');

    await expect(page.getByRole('button', { name: /^Employee 1/ })).toHaveText([/Physical safety/, /Workload/]);
});

test('adds a private note to a request', async ({ openApp, owner, employee }) => {
    await createSupportRequest(employee);
    const page = await openApp(owner);
    await pressButtons(page, '1 urgent request is waiting', 'Add a note');

    await getTextbox(page, 'Private note').fill('Called back.');
    await pressButtons(page, 'Save note');

    await expect(page.getByText('Note saved')).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(page.getByText('Called back.')).toBeVisible();
});

test('keeps the message, the acknowledgement and the notes on a closed request', async ({
    openApp,
    owner,
    employee,
}) => {
    const { id } = await createSupportRequest(employee, { message: MESSAGE });
    await owner.callApi(apiRoutes.updateSupportRequest, { params: { id }, body: { adminNote: 'Called back.' } });
    const page = await openApp(owner);

    await pressButtons(page, '1 urgent request is waiting', 'Acknowledge', 'Close request');
    await confirmDialog(page, 'Close request');

    await expect(page.getByText('Request closed')).toBeVisible();
    for (const text of [MESSAGE, 'Acknowledged by Owner', 'Called back.'])
        await expect(page.getByText(text)).toBeVisible();
});

test('removes a closed request from the open queue', async ({ openApp, owner, employee }) => {
    const { id } = await createSupportRequest(employee);
    const page = await openApp(owner);

    await pressButtons(page, '1 urgent request is waiting', 'Close request');
    await confirmDialog(page, 'Close request');
    await page.getByText('Request closed').waitFor();
    await pressButtons(page, 'Back');

    await expect(page.getByText('No open requests')).toBeVisible();
    expect(await employee.callApi(apiRoutes.getSupportRequest, { params: { id } })).toMatchObject({ status: 'closed' });
});

test('shows a new request within 30 seconds when the notification permission is denied', async ({
    openApp,
    owner,
    employee,
}) => {
    const page = await openApp(owner, { beforeLoad: newPage => newPage.clock.install() });
    await page.evaluate(() => window.nookwellPreview.setNotificationPermission('denied'));
    await page.reload();
    await expect(page.getByText('No open requests')).toBeVisible();
    await createSupportRequest(employee);

    await page.clock.fastForward(30_000);

    await expect(page.getByRole('tab', { name: 'Support, 1 waiting' })).toBeVisible();
    await expect(page.getByText('1 urgent request is waiting')).toBeVisible();
});

test("keeps none of other people's data after a restart", async ({ openApp, owner, employee }) => {
    await createSupportRequest(employee, { message: MESSAGE });
    const page = await openApp(owner);
    await openTab(page, 'People');
    await expect(page.getByRole('button', { name: /^Employee 1/ })).toBeVisible();
    await openTab(page, 'Dashboard');
    await pressButtons(page, '1 urgent request is waiting');
    await expect(page.getByText(MESSAGE)).toBeVisible();
    for (const route of [apiRoutes.getDashboard, apiRoutes.listSupportRequests, apiRoutes.listPeople])
        await failRoute(page, route);

    await page.goto('/');
    await waitForApp(page);

    for (const tabName of ['Dashboard', 'Support', 'People']) {
        await openTab(page, tabName);
        await expect(page.getByRole('heading', { name: "That didn't load" })).toBeVisible();
    }
    await expect(page.getByText('Employee 1')).toHaveCount(0);
});

test('does not refetch a request on reconnecting while another screen covers it', async ({
    openApp,
    owner,
    employee,
}) => {
    const { id } = await createSupportRequest(employee);
    const page = await openApp(owner);
    await pressButtons(page, '1 urgent request is waiting', employee.email);
    await expect(page.getByText('No assessment yet')).toBeVisible();
    const requestedUrls = [];
    page.on('request', request => requestedUrls.push(request.url()));

    await page.context().setOffline(true);
    await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
    const personResponse = page.waitForResponse(response => response.url().endsWith(`/users/${employee.user.id}`));
    await page.context().setOffline(false);
    await personResponse;

    expect(requestedUrls.filter(url => url.includes(id))).toEqual([]);
});

test('removes an open request from the screen once its author has deleted their data', async ({
    openApp,
    owner,
    employee,
}) => {
    await createSupportRequest(employee, { message: MESSAGE });
    const page = await openApp(owner);
    await pressButtons(page, '1 urgent request is waiting');
    await expect(page.getByText(MESSAGE)).toBeVisible();
    await employee.callApi(apiRoutes.deleteMyData);

    await pressButtons(page, /^Acknowledge$/);

    await expect(page.getByText(MESSAGE)).toHaveCount(0);
    await expect(page.getByText('This is no longer available.')).toBeVisible();
});
