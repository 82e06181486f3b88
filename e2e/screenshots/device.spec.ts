import { captureScreen } from '../support/capture-screen.ts';
import { test } from '../support/fixtures.ts';
import { createCheckIn, setSchedule } from '../support/wellbeing.ts';

test('Home without exact alarms', async ({ openApp, owner, employee }) => {
    await setSchedule(owner);
    await createCheckIn(employee);
    const page = await openApp();
    await page.evaluate(() => window.nookwellPreview.denyExactScheduling());
    await page.evaluate(token => window.nookwellPreview.startSession(token), employee.token);
    await page.getByText('Your reminder may be late').waitFor();
    await captureScreen(page, 'home/exact-alarms');
});
