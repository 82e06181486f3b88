import { apiRoutes } from '@nookwell/contract';
import { dismissAlert } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { failRoute } from './support/network.ts';
import { sendUrgentRequest } from './support/wellbeing.ts';

const getNotification = page => page.getByRole('region', { name: 'Notification' });

/** Returns the page, and the function that lets the API accept the request. */
async function queueRequest(openApp, employee) {
    const page = await openApp(employee, { beforeLoad: page => page.clock.install() });
    const restoreRoute = await failRoute(page, apiRoutes.createSupportRequest);
    await sendUrgentRequest(page);
    await dismissAlert(page);
    return { page, restoreRoute };
}

test('a notification after five minutes opens the Outbox', async ({ employee, openApp }) => {
    const { page } = await queueRequest(openApp, employee);
    await page.clock.fastForward('04:00');
    await expect(getNotification(page)).toHaveCount(0);

    await page.clock.fastForward('01:01');
    await getNotification(page)
        .getByRole('button', { name: /Something has not been sent/ })
        .click();

    await expect(page.getByRole('heading', { name: 'Outbox' })).toBeVisible();
});

test('the background task sends the request and cancels the notification', async ({ employee, openApp }) => {
    const { page, restoreRoute } = await queueRequest(openApp, employee);
    // A suspended app runs no retry timer.
    await page.clock.pauseAt(Date.now() + 60_000);
    await restoreRoute();

    await page.evaluate(() => window.nookwellPreview.runBackgroundTask());

    expect((await employee.callApi(apiRoutes.listSupportRequests)).items).toHaveLength(1);
    expect(await page.evaluate(() => window.nookwellPreview.getScheduledNotifications())).toEqual([]);
    expect(await page.evaluate(() => window.nookwellPreview.isBackgroundTaskRegistered())).toBe(false);
});
