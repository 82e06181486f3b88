import { dismissAlert } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';
import { sendUrgentRequest } from '../support/wellbeing.ts';

test('the tracking card shows "Acknowledged" after an administrator acknowledges', async ({
    owner,
    employee,
    openApp,
}) => {
    const employeePage = await openApp(employee);
    await sendUrgentRequest(employeePage);
    await dismissAlert(employeePage);
    await expect(employeePage.getByRole('group', { name: 'Mental health: Sent' })).toBeVisible();

    const ownerPage = await openApp(owner);
    await ownerPage.getByRole('button', { name: /Employee 1.*Mental health/ }).click();
    await ownerPage.getByRole('button', { name: 'Acknowledge', exact: true }).click();

    await expect(employeePage.getByRole('group', { name: 'Mental health: Acknowledged' })).toBeVisible();
});
