import { captureScreen } from '../support/capture-screen.ts';
import { pressButtons } from '../support/controls.ts';
import { test } from '../support/fixtures.ts';
import { saveDisplayName } from '../support/home.ts';
import { showOutboxToast, suspendToastTimeout } from '../support/layout.ts';

test('short toast with the offline pill', async ({ openApp, employee }) => {
    const page = await openApp(employee);
    await pressButtons(page, 'Settings');
    await page.context().setOffline(true);
    await suspendToastTimeout(page);
    await saveDisplayName(page, 'Employee 2');
    await page.getByRole('textbox').waitFor({ state: 'hidden' });
    await captureScreen(page, 'feedback/toast-short', { height: 568 });
});

test('long toast', async ({ openApp, employee }) => {
    const page = await openApp(employee);
    await showOutboxToast(page);
    await captureScreen(page, 'feedback/toast-long', { height: 568 });
});
