import { apiRoutes } from '@nookwell/contract';
import { captureScreen } from '../support/capture-screen.ts';
import { dismissAlert, openTab, pressButtons } from '../support/controls.ts';
import { test } from '../support/fixtures.ts';
import { sendUrgentRequest } from '../support/wellbeing.ts';

test('deleted organisation with an unsent support request', async ({ openApp, owner, employee }) => {
    const page = await openApp(employee);
    await page.getByRole('button', { name: /^Your workplace/ }).waitFor();
    await page.context().setOffline(true);
    await sendUrgentRequest(page);
    await dismissAlert(page);

    const { organisation } = await owner.callApi(apiRoutes.getMe);
    await owner.callApi(apiRoutes.deleteOrganisation, { body: { name: organisation.name } });
    await page.context().setOffline(false);

    await page.getByText('Your organisation has been deleted').waitFor();
    await captureScreen(page, 'membership/unsent-support-request', { height: 1100 });
});

test('demotion', async ({ openApp, owner, addMember }) => {
    await addMember('Administrator 1', 'admin');
    const page = await openApp(owner);
    await openTab(page, 'People');
    await pressButtons(page, 'Administrator 1', /^Role/);
    await page.getByRole('radio', { name: /^Employee/ }).click();
    await captureScreen(page, 'membership/demotion');
});
