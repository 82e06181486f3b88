import { dismissAlert } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';
import { fillUrgentRequest } from '../support/wellbeing.ts';

const ALERT_TIMEOUT_MS = 30_000;

test('an urgent request is confirmed once, alerts every administrator device and is open in the queue', async ({
    owner,
    employee,
    addMember,
    openApp,
}) => {
    const administratorPages = [];
    for (const administrator of [owner, await addMember('Administrator', 'admin')]) {
        let tokenRegistration;
        const page = await openApp(administrator, {
            beforeLoad: page => void (tokenRegistration = page.waitForResponse('**/me/push-token', { timeout: 0 })),
        });
        await tokenRegistration;
        administratorPages.push(page);
    }
    const employeePage = await openApp(employee);

    await fillUrgentRequest(employeePage, 'Please call me today.');
    await employeePage.getByRole('button', { name: 'Send request' }).evaluate(button => {
        button.click();
        button.click();
    });

    const notifications = administratorPages.map(page => page.getByRole('region', { name: 'Notification' }));
    await Promise.all(
        notifications.map(notification => expect(notification).toContainText(/urgent/i, { timeout: ALERT_TIMEOUT_MS }))
    );
    await expect(employeePage.getByRole('alertdialog')).toContainText('Request sent');
    await dismissAlert(employeePage);
    await expect(employeePage.getByRole('group', { name: 'Mental health: Sent' })).toHaveCount(1);
    await expect(employeePage.getByRole('alertdialog')).toHaveCount(0);

    const [ownerPage, administratorPage] = administratorPages;
    await ownerPage.getByRole('tab', { name: 'Support, 1 waiting' }).click();
    await expect(ownerPage.getByRole('button', { name: /Employee 1.*Mental health/ }).last()).toBeVisible();

    await notifications[1].getByRole('button', { name: /urgent/i }).click();
    await expect(administratorPage.getByText('Please call me today.')).toBeVisible();
    await expect(notifications[1]).toHaveCount(0);
});
