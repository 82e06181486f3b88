import { apiRoutes } from '@nookwell/contract';
import { captureScreen } from '../support/capture-screen.ts';
import { dismissAlert } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRoute, suspendRoute } from '../support/network.ts';
import { createSupportRequest, fillUrgentRequest, sendUrgentRequest } from '../support/wellbeing.ts';

test('support form, confirmation and tracking', async ({ owner, employee, addMember, openApp }) => {
    await addMember('Administrator', 'admin');
    const earlierRequest = await createSupportRequest(employee, { category: 'workload', urgency: 'normal' });
    await owner.callApi(apiRoutes.updateSupportRequest, { params: earlierRequest, body: { status: 'closed' } });
    const page = await openApp(employee);
    await fillUrgentRequest(page);
    await captureScreen(page, 'support/form');

    await page.getByRole('button', { name: /^Who will read this/ }).click();
    await captureScreen(page, 'support/readers');
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

    await page.getByRole('button', { name: 'Send request' }).click();
    await expect(page.getByRole('alertdialog')).toBeVisible();
    await captureScreen(page, 'support/confirmation');
    await dismissAlert(page);

    const [request] = (await employee.callApi(apiRoutes.listSupportRequests)).items;
    await owner.callApi(apiRoutes.updateSupportRequest, { params: request, body: { status: 'acknowledged' } });
    await expect(page.getByRole('group', { name: 'Mental health: Acknowledged' })).toBeVisible({ timeout: 30_000 });
    await captureScreen(page, 'support/tracking', { height: 1000 });
});

test('queued and rejected request', async ({ employee, openApp }) => {
    const page = await openApp(employee);
    await page.context().setOffline(true);
    await sendUrgentRequest(page);
    await dismissAlert(page);
    await captureScreen(page, 'support/tracking-queued');

    await failRoute(page, apiRoutes.createSupportRequest, 400, 'invalid_request');
    await page.context().setOffline(false);
    await expect(page.getByRole('button', { name: 'Edit and resend' })).toBeVisible();
    await captureScreen(page, 'support/tracking-rejected');
});

test('support form of a sole administrator', async ({ owner, openApp }) => {
    const page = await openApp(owner);
    await page.getByRole('tab', { name: 'My home' }).click();
    await page.getByRole('button', { name: /^I need support/ }).click();
    await page.getByRole('button', { name: 'Send request' }).click();
    await expect(page.getByText('Nobody else will receive this')).toBeVisible();
    await captureScreen(page, 'support/form-sole-administrator', { height: 1000 });
});

test('slow request', async ({ employee, openApp }) => {
    const page = await openApp(employee);
    await suspendRoute(page, apiRoutes.createSupportRequest);
    await sendUrgentRequest(page);
    await page.getByText("If you are in danger, don't wait").waitFor();
    await captureScreen(page, 'support/tracking-sending');
});
