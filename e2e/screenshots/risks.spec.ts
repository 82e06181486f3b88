import { apiRoutes } from '@nookwell/contract';
import { openManageEntry } from '../support/administration.ts';
import { createThreeQuestions, openRiskAssessment, submitLabels } from '../support/assessment.ts';
import { captureQueryStates } from '../support/capture-query-states.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { openTab, pressButtons, pressExactButton } from '../support/controls.ts';
import { test } from '../support/fixtures.ts';
import { createRecordsOfBothScopes } from '../support/scopes.ts';

const INSTRUCTION = 'Fit a smoke alarm on each floor. Claim the cost on expenses.';
const COMMENT = 'Thank you. The upper floor needs one too.';

async function submitRisks({ owner, employee }) {
    await createThreeQuestions(owner);
    const { riskItems } = await submitLabels(employee);
    return riskItems.map(({ id }) => ({ id }));
}

function assignAction({ owner, employee }, params) {
    const body = { instruction: INSTRUCTION, assigneeId: employee.user.id, dueDate: '2030-03-01' };
    return owner.callApi(apiRoutes.assignAction, { params, body });
}

function resolveRisk(employee, params) {
    const body = { status: 'resolved', resolvedNote: 'Fitted one in the hall.' };
    return employee.callApi(apiRoutes.updateRiskItem, { params, body });
}

test('adding an action', async ({ openApp, owner, employee }) => {
    await submitRisks({ owner, employee });
    const page = await openApp(owner);
    await pressButtons(page, /^Open red items/);
    await captureQueryStates(page, 'risks/record', apiRoutes.getRiskRecord, () =>
        pressButtons(page, /^No smoke alarm/)
    );
    await page.getByText('Found in the assessment').waitFor();
    await captureScreen(page, 'risks/record-open');
    await pressButtons(page, 'Add an action');
    await page.getByLabel('What needs doing?').fill(INSTRUCTION);
    await captureScreen(page, 'risks/add-action');
});

test('checking a fix', async ({ openApp, owner, employee }) => {
    const [params] = await submitRisks({ owner, employee });
    const { action } = await assignAction({ owner, employee }, params);
    await employee.callApi(apiRoutes.completeAction, { params: { id: action.id }, body: { version: action.version } });
    await resolveRisk(employee, params);
    const page = await openApp(owner);
    await pressButtons(page, /^Fixes to check/);
    await page.getByRole('button', { name: /^No smoke alarm/ }).waitFor();
    await captureScreen(page, 'risks/unchecked');
    await pressButtons(page, /^No smoke alarm/);
    await page.getByText('Awaiting a check').waitFor();
    await captureScreen(page, 'risks/record-unchecked', { height: 1100 });
    await pressButtons(page, 'Confirm the fix');
    await page.getByText('Confirmed', { exact: true }).waitFor();
    await captureScreen(page, 'risks/record-confirmed', { height: 1100 });
    await pressExactButton(page, 'Reopen');
    await page.getByLabel('What is still needed?').fill(COMMENT);
    await captureScreen(page, 'risks/reopen');
});

test('a second action', async ({ openApp, owner, employee }) => {
    const [params] = await submitRisks({ owner, employee });
    const request = { kind: 'equipment', note: 'I rent, and cannot drill into the ceiling.' };
    const { id, version } = await employee.callApi(apiRoutes.requestAction, { params, body: request });
    const completionNote = 'Posted two adhesive alarms.';
    const body = { assigneeId: null, dueDate: null, isCompleted: true, completionNote, version };
    await owner.callApi(apiRoutes.updateAction, { params: { id }, body });
    await assignAction({ owner, employee }, params);
    const page = await openApp(owner);
    await pressButtons(page, /^Open red items/, /^No smoke alarm/);
    await page.getByText(completionNote).waitFor();
    await captureScreen(page, 'risks/record-second-action', { height: 1100 });
    await pressButtons(page, 'Manage action');
    await page.getByRole('switch', { name: 'Completed' }).waitFor();
    await captureScreen(page, 'risks/manage-action');

    await page.reload();
    await openManageEntry(page, 'Actions');
    await page.getByRole('radio', { name: 'Completed' }).click();
    await page.getByText(completionNote).waitFor();
    await captureScreen(page, 'risks/completed-actions');
    await pressButtons(page, completionNote);
    await page.getByRole('switch', { name: 'Completed' }).click();
    await pressExactButton(page, 'Save');
    await page.getByText('This risk already has an open action').waitFor();
    await captureScreen(page, 'risks/manage-action-rejected');
});

test('a confidential risk', async ({ openApp, owner, employee }) => {
    await createRecordsOfBothScopes(owner, employee);
    const page = await openApp(employee);
    await openTab(page, 'My Workplace');
    await pressButtons(page, /Struggling to cope/);
    await captureScreen(page, 'risks/confidential');
    await pressButtons(page, /^Mark as resolved/);
    await captureScreen(page, 'risks/confidential-resolve');
});

test('empty lists', async ({ openApp, owner, employee }) => {
    await submitRisks({ owner, employee });
    const page = await openApp(owner);
    await openManageEntry(page, 'Fixes to check');
    await page.getByText('Nothing to check').waitFor();
    await captureScreen(page, 'risks/unchecked-empty');
    await pressButtons(page, /^Back$/, /^Actions/);
    await page.getByRole('radio', { name: 'New' }).click();
    await page.getByText('No new requests').waitFor();
    await captureScreen(page, 'risks/new-requests-empty');
});

test("the employee's action and reopened risk", async ({ openApp, owner, employee }) => {
    const [params] = await submitRisks({ owner, employee });
    const { resolvedAt } = await resolveRisk(employee, params);
    await owner.callApi(apiRoutes.reopenRisk, { params, body: { resolvedAt, comment: COMMENT } });
    await assignAction({ owner, employee }, params);
    const page = await openApp(employee);
    await page.getByText('For you to do').waitFor();
    await captureScreen(page, 'risks/home', { height: 1200 });
    await openRiskAssessment(page);
    await page.getByText('Reopened by an administrator').waitFor();
    await captureScreen(page, 'risks/own-cards', { height: 1600 });
    await pressButtons(page, 'Mark as done: No smoke alarm');
    await page.getByLabel('What was done?').fill('Both floors have one now.');
    await captureScreen(page, 'risks/complete-action');
});
