import { apiRoutes } from '@nookwell/contract';
import { dismissAlert, pressButtons } from './support/controls.ts';
import { listSupportRequests } from './support/conversations.ts';
import { expect, test, waitForApp } from './support/fixtures.ts';
import { restartWithoutApi } from './support/restart.ts';
import { QUEUED_REQUEST_TEXT, sendUrgentRequest } from './support/wellbeing.ts';

test('a retry after a lost response leaves one request', async ({ employee, openApp }) => {
    const page = await openApp(employee);
    let attemptCount = 0;
    await page.route('**/support', async route => {
        attemptCount += 1;
        const response = await route.fetch();
        await (attemptCount === 1 ? route.abort() : route.fulfill({ response }));
    });

    await sendUrgentRequest(page);
    await expect(page.getByRole('alertdialog')).toContainText(QUEUED_REQUEST_TEXT);
    await dismissAlert(page);

    await expect(page.getByRole('group', { name: 'Mental health: Sent' })).toBeVisible();
    await expect.poll(() => attemptCount).toBe(2);
    expect(await listSupportRequests(employee)).toHaveLength(1);
});

test('Home shows its cached data after a restart without the API', async ({ server, owner, employee, openApp }) => {
    const { questionCount } = await owner.callApi(apiRoutes.importStarterSet);
    const page = await openApp(employee);
    const assessmentTile = page.getByRole('button', {
        name: new RegExp(`^Start assessment ${questionCount} questions`),
    });
    await expect(assessmentTile).toBeVisible();

    await restartWithoutApi(page, server);

    await expect(assessmentTile).toBeVisible();
});

test('a request that was queued before a restart is sent once the API is reachable', async ({
    server,
    employee,
    openApp,
}) => {
    const page = await openApp(employee);
    await expect(page.getByText('Not assessed yet')).toBeVisible();
    await page.route(`${server.url}/**`, route => route.abort());
    await sendUrgentRequest(page);
    await dismissAlert(page);

    await page.reload();
    await waitForApp(page);
    await expect(page.getByRole('button', { name: /^Your request.*Queued$/ })).toBeVisible();

    await page.unrouteAll();
    await expect(page.getByRole('button', { name: /^Your request.*Sent$/ })).toBeVisible({ timeout: 45_000 });
    expect(await listSupportRequests(employee)).toHaveLength(1);
});

test('a new request is stored after a deletion on another phone, although the clock is behind', async ({
    employee,
    openApp,
}) => {
    const fiveMinutesAgo = Date.now() - 5 * 60_000;
    const page = await openApp(employee, { beforeLoad: page => page.clock.install({ time: fiveMinutesAgo }) });
    await expect(page.getByText('Not assessed yet')).toBeVisible();
    await employee.callApi(apiRoutes.deleteMyData);

    await sendUrgentRequest(page);

    await expect(page.getByRole('alertdialog')).toContainText('Request sent');
    expect(await listSupportRequests(employee)).toHaveLength(1);
});

test('a request that was queued before a deletion on another phone is stored only when it is resent', async ({
    employee,
    openApp,
}) => {
    const fiveMinutesAgo = Date.now() - 5 * 60_000;
    const page = await openApp(employee, { beforeLoad: page => page.clock.install({ time: fiveMinutesAgo }) });
    await expect(page.getByText('Not assessed yet')).toBeVisible();
    await page.context().setOffline(true);
    await sendUrgentRequest(page);
    await dismissAlert(page);
    await employee.callApi(apiRoutes.deleteMyData);
    await page.clock.fastForward(60_000);
    await page.context().setOffline(false);
    await expect(page.getByRole('button', { name: 'Edit and resend' })).toBeVisible();
    expect(await listSupportRequests(employee)).toEqual([]);

    await pressButtons(page, 'Edit and resend', 'Send request');

    await expect(page.getByRole('alertdialog')).toContainText('Request sent');
    expect(await listSupportRequests(employee)).toMatchObject([{ urgency: 'urgent' }]);
});
