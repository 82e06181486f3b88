import { addCalendarDays, apiRoutes } from '@nookwell/contract';
import { openPerson, selectTeam } from '../support/administration.ts';
import { createThreeQuestions, MIXED_LABELS } from '../support/assessment.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { confirmDialog, openTab, pressButtons, pressExactButton } from '../support/controls.ts';
import { test } from '../support/fixtures.ts';
import { createReviewQueue } from '../support/reviews.ts';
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
    await page.getByRole('alertdialog').waitFor();
    await captureScreen(page, 'reviews/low-risk-dialog');
    await confirmDialog(page, 'Sign off');
    await page.getByText('2 assessments signed off').first().waitFor();
    await pressButtons(page, /^Back$/);
    await openPerson(page, 'Employee 2');
    await pressButtons(page, /Signed off/);
    await page.getByText('Signed off in bulk').waitFor();
    await captureScreen(page, 'reviews/bulk-record');
});

test('an assessment with a note and an open red risk', async ({ openApp, owner, employee }) => {
    const { screen, fire, chair } = await createThreeQuestions(owner);
    const answers = [screen, fire, chair].map(({ id, options }) => ({
        questionId: id,
        optionId: options.find(({ label }) => MIXED_LABELS.includes(label)).id,
    }));
    const note = 'The room gets very cold in the mornings, and my wrist aches after long calls.';
    await employee.callApi(apiRoutes.submitAssessment, { body: { localId: 'note', answers, note } });
    const page = await openApp(owner);
    await pressButtons(page, 'Awaiting sign-off', /^Employee 1/);
    await page.getByText(note).waitFor();
    await captureScreen(page, 'reviews/note');

    await pressExactButton(page, 'Sign off');
    await page.getByRole('alertdialog').waitFor();
    await captureScreen(page, 'reviews/open-risk-dialog');
    await confirmDialog(page, 'Sign off anyway');
    await captureScreen(page, 'reviews/sign-off-sheet');
});

test('review date', async ({ openApp, owner, addMember }) => {
    const [employee] = await createReviewQueue(owner, addMember);
    const page = await openApp(owner);
    await openPerson(page, 'Employee 1');
    await pressButtons(page, 'Review date Not set');
    await captureScreen(page, 'reviews/review-date-sheet');

    const dateInput = page.getByLabel('Due on');
    const defaultDate = await dateInput.inputValue();
    await dateInput.fill('2020-01-01');
    await captureScreen(page, 'reviews/review-date-past');

    await dateInput.fill(defaultDate);
    const body = { date: addCalendarDays(defaultDate, 7), previousDate: null };
    await owner.callApi(apiRoutes.setReviewDate, { params: { id: employee.user.id }, body });
    await pressExactButton(page, 'Save');
    await page.getByText('Someone has just changed this').waitFor();
    await captureScreen(page, 'reviews/review-date-conflict');

    await pressExactButton(page, 'Save');
    await page.getByText('Review date saved').first().waitFor();
    await captureScreen(page, 'reviews/review-date', { height: 1100 });

    const employeePage = await openApp(employee);
    await employeePage.getByRole('tab', { name: 'My Workplace' }).waitFor();
    await employeePage.clock.setFixedTime(`${addCalendarDays(defaultDate, 1)}T12:00:00Z`);
    await openTab(employeePage, 'My Workplace');
    await captureScreen(employeePage, 'reviews/review-date-due');
});
