import { apiRoutes } from '@nookwell/contract';
import { createThreeQuestions, submitLabels } from '../support/assessment.ts';
import { captureQueryStates } from '../support/capture-query-states.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { openTab, pressButtons } from '../support/controls.ts';
import { test } from '../support/fixtures.ts';
import { failRoute } from '../support/network.ts';

/** Returns the actions of the two risk items of `employee`, and submits assessments for two more members. */
async function createSubmissions({ owner, employee, addMember }) {
    await createThreeQuestions(owner);
    await submitLabels(await addMember('Employee 2 with a long double-barrelled name'), [
        'Well below',
        'On every floor',
        'Not really',
    ]);
    await submitLabels(await addMember('Employee 3'), ['At eye level', 'On every floor', 'All day']);
    const { riskItems } = await submitLabels(employee);
    const body = { kind: 'equipment', note: 'I rent, and have nothing suitable at home.' };
    return Promise.all(riskItems.map(({ id }) => employee.callApi(apiRoutes.requestAction, { params: { id }, body })));
}

test('reviews', async ({ openApp, owner, employee, addMember }) => {
    await createSubmissions({ owner, employee, addMember });
    const page = await openApp(owner);
    await openTab(page, 'Manage');
    await pressButtons(page, /^Review/);
    await page.getByRole('button', { name: /Employee 1/ }).waitFor();
    await captureScreen(page, 'compliance/reviews');
    await captureQueryStates(page, 'compliance/assessment', apiRoutes.getAssessment, () =>
        pressButtons(page, /Employee 1/)
    );
    await page.getByRole('button', { name: 'Employee 1 Awaiting sign-off' }).waitFor();
    await captureScreen(page, 'compliance/assessment', { height: 1100 });

    await pressButtons(page, 'Sign off');
    await page.getByLabel('Comment').fill('Thank you. An alarm and a laptop stand are on their way.');
    const submitButton = page.getByRole('dialog').getByRole('button', { name: 'Sign off' });
    const restoreSignOff = await failRoute(page, apiRoutes.signOffAssessment);
    await submitButton.click();
    await page.getByRole('alert').waitFor();
    await captureScreen(page, 'compliance/sign-off-sheet-error');
    await restoreSignOff();
    await submitButton.click();
    await page.getByRole('button', { name: /^Employee 2.*Awaiting sign-off$/ }).waitFor();
    await captureScreen(page, 'compliance/assessment-next');
});

test('actions', async ({ openApp, owner, employee, addMember }) => {
    const [{ id }] = await createSubmissions({ owner, employee, addMember });
    const body = { assigneeId: owner.user.id, dueDate: '2026-01-05', isCompleted: false, version: 1 };
    await owner.callApi(apiRoutes.updateAction, { params: { id }, body });
    const page = await openApp(owner);
    await openTab(page, 'Manage');
    await pressButtons(page, /^Actions/);
    await page.getByText('Unassigned').waitFor();
    await captureScreen(page, 'compliance/actions');
    await pressButtons(page, /Overdue since/);
    await page.getByRole('switch', { name: 'Completed' }).click();
    await captureScreen(page, 'compliance/action-sheet');
});

test('empty states', async ({ openApp, owner }) => {
    const page = await openApp(owner);
    await openTab(page, 'Manage');
    await captureQueryStates(page, 'compliance/reviews', apiRoutes.listReviews, () => pressButtons(page, /^Review/));
    await page.getByText('Nothing to review').waitFor();
    await captureScreen(page, 'compliance/reviews-empty');
    await captureQueryStates(page, 'compliance/actions', apiRoutes.listActions, () =>
        pressButtons(page, /^Back$/, /^Actions/)
    );
    await page.getByText('No open actions').waitFor();
    await captureScreen(page, 'compliance/actions-empty');
});
