import { apiRoutes } from '@nookwell/contract';
import { selectInviteFile } from '../support/administration.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { pressButtons } from '../support/controls.ts';
import { test } from '../support/fixtures.ts';

const TWO_DAYS_MS = 2 * 24 * 60 * 60 * 1000;

test('invite delivery', async ({ openApp, owner }) => {
    const estimatedCompletionAt = new Date(Date.now() + TWO_DAYS_MS).toISOString();
    const delivery = { pendingCount: 2, sentCount: 1, failedCount: 0, estimatedCompletionAt, isDelayed: false };
    const page = await openApp(owner);
    await page.route(`**${apiRoutes.getInviteDelivery.path}`, route =>
        route.fulfill({ headers: { 'access-control-allow-origin': '*' }, json: delivery })
    );
    await pressButtons(page, 'Invite your team', 'Invite many at once');
    await selectInviteFile(page, Buffer.from('one@example.com two@example.com three@example.com'));
    await pressButtons(page, 'Send 3 invites');
    await page.getByText('The last invite should go out').waitFor();
    await captureScreen(page, 'people/bulk-estimate');

    delivery.isDelayed = true;
    await page.getByText("The mail server isn't taking e-mails").waitFor();
    await captureScreen(page, 'people/bulk-delayed');
});
