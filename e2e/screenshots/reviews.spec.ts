import { openPerson } from '../support/administration.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { confirmDialog, pressButtons } from '../support/controls.ts';
import { test } from '../support/fixtures.ts';
import { createReviewQueue, selectTeam } from '../support/reviews.ts';
import { createCheckIn } from '../support/wellbeing.ts';

test('figures of a small team', async ({ openApp, owner, addMember }) => {
    const [employee] = await createReviewQueue(owner, addMember);
    await createCheckIn(employee, { mood: 4 });
    const page = await openApp(owner);
    await selectTeam(page, 'Sales');
    await page.getByText('Withheld').waitFor();
    await captureScreen(page, 'dashboard/small-team', { height: 1300 });

    await pressButtons(page, 'Checked in today');
    await page.getByText('Other moods are withheld').waitFor();
    await captureScreen(page, 'reports/check-ins-withheld');

    await pressButtons(page, /^Back$/, 'Insights');
    await page.getByText('Wellbeing figures are withheld').waitFor();
    await captureScreen(page, 'reports/insights-withheld');
});

test('low-risk sign-off', async ({ openApp, owner, addMember }) => {
    await createReviewQueue(owner, addMember);
    const page = await openApp(owner);
    await pressButtons(page, 'Awaiting sign-off');
    await page.getByText('2 assessments are low risk').waitFor();
    await captureScreen(page, 'reviews/low-risk');

    await pressButtons(page, 'Sign off all low risk');
    await confirmDialog(page, 'Sign off');
    await page.getByText('2 assessments signed off').first().waitFor();
    await pressButtons(page, /^Back$/);
    await openPerson(page, 'Employee 2');
    await pressButtons(page, /Signed off/);
    await page.getByText('Signed off in bulk').waitFor();
    await captureScreen(page, 'reviews/bulk-record');
});

test('review date', async ({ openApp, owner, addMember }) => {
    await createReviewQueue(owner, addMember);
    const page = await openApp(owner);
    await openPerson(page, 'Employee 1');
    await pressButtons(page, 'Review date Not set');
    await captureScreen(page, 'reviews/review-date-sheet');

    await pressButtons(page, /^Save$/);
    await page.getByText('Review date saved').first().waitFor();
    await captureScreen(page, 'reviews/review-date', { height: 1100 });
});
