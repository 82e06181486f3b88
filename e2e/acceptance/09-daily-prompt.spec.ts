import { addCalendarDays, apiRoutes, getCalendarDate, getWeekStart, getZonedInstant } from '@nookwell/contract';
import { expect, test } from '../support/fixtures.ts';

const TIMEZONE = 'Europe/London';

test('a notification appears at 09:00 on a weekday, and tapping it opens Check-In', async ({
    owner,
    employee,
    openApp,
}) => {
    const ownerPage = await openApp(owner);
    await ownerPage.getByRole('tab', { name: 'Manage' }).click();
    await ownerPage.getByRole('button', { name: /^Daily check-in/ }).click();
    await ownerPage.getByRole('switch', { name: /^Daily prompt/ }).click();
    await ownerPage.getByLabel('Time', { exact: true }).fill('09:00');
    await ownerPage.getByRole('button', { name: 'Save' }).click();
    await expect(ownerPage.getByRole('button', { name: /^Daily check-in.*09:00/ })).toBeVisible();

    const nextMonday = addCalendarDays(getWeekStart(getCalendarDate(new Date(), TIMEZONE)), 7);
    const page = await openApp(employee, {
        beforeLoad: page => page.clock.install({ time: getZonedInstant(nextMonday, '08:30', TIMEZONE) }),
    });
    const notification = page.getByRole('region', { name: 'Notification' });
    await page.waitForFunction(() => window.nookwellPreview.getScheduledNotifications().length > 0);
    await expect(notification).toHaveCount(0);

    await page.clock.fastForward('30:00');
    await notification.getByRole('button', { name: /Time for your check-in/ }).click();
    await page.getByRole('radio', { name: 'Good' }).click();
    await page.getByRole('button', { name: 'Check in', exact: true }).click();

    await expect
        .poll(async () => (await employee.callApi(apiRoutes.listCheckIns)).items)
        .toMatchObject([{ source: 'scheduled' }]);
});
