import { openPerson } from '../support/administration.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { pressButtons, pressExactButton } from '../support/controls.ts';
import { test } from '../support/fixtures.ts';
import { createExpiredRecords, openRetention, selectPeriod } from '../support/retention.ts';

test('retention periods', async ({ openApp, serverClock, owner, employee }) => {
    await createExpiredRecords(serverClock, owner, employee);
    const page = await openApp(owner);
    await openRetention(page);
    await page.getByText('Nothing, until you set a period').waitFor();
    await captureScreen(page, 'retention/unset');

    await pressButtons(page, /^Leavers' records/);
    await captureScreen(page, 'retention/choice');

    await page.getByRole('radio', { name: '6 months' }).click();
    await selectPeriod(page, 'Check-ins', '3 months');
    await selectPeriod(page, 'Closed requests', '6 months');
    await page.getByText('1 request that you can read').waitFor();
    await captureScreen(page, 'retention/preview', { height: 1000 });

    await pressExactButton(page, 'Save');
    await captureScreen(page, 'retention/confirmation');
});

test('access request', async ({ openApp, owner, employee }) => {
    const page = await openApp(owner);
    await openPerson(page, employee.user.displayName);
    await pressButtons(page, 'Export their data');
    await captureScreen(page, 'retention/access-request');
});
