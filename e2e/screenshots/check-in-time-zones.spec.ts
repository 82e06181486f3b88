import { captureScreen } from '../support/capture-screen.ts';
import { pressButtons } from '../support/controls.ts';
import { test } from '../support/fixtures.ts';
import { createCheckIn } from '../support/wellbeing.ts';

const SYDNEY_PHONE = { timezoneId: 'Australia/Sydney' };

test.beforeEach(({ employee }) => createCheckIn(employee));

test('Home and history in another time zone', async ({ employee, openApp }) => {
    const page = await openApp(employee, SYDNEY_PHONE);
    await page.getByText('Days follow London time').waitFor();
    await captureScreen(page, 'check-in/home-other-zone', { height: 1000 });

    await pressButtons(page, 'Your week');
    await page.getByRole('heading', { name: 'Your check-ins' }).waitFor();
    await captureScreen(page, 'check-in/history-other-zone');
});

test('review in another time zone', async ({ owner, openApp }) => {
    const page = await openApp(owner, SYDNEY_PHONE);
    await pressButtons(page, 'Checked in today', 'Show names');
    await page.getByText('(London time)').waitFor();
    await captureScreen(page, 'check-in/review-other-zone');
});
