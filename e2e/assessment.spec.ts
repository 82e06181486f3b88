import { apiRoutes } from '@nookwell/contract';
import {
    answerQuestions,
    createQuestion,
    createThreeQuestions,
    getRiskCard,
    MIXED_LABELS,
    openRiskAssessment,
    submitLabels,
} from './support/assessment.ts';
import { confirmDialog, openTab, pressButtons } from './support/controls.ts';
import { expect, test, waitForApp } from './support/fixtures.ts';
import { failRoute } from './support/network.ts';

const SUBMIT_BUTTON_NAME = /^Submit$/;

async function countDraftAnswers(member) {
    return (await member.callApi(apiRoutes.getAssessmentState)).draft?.answers.length;
}

test('resumes an unsent draft after a restart', async ({ openApp, owner, employee }) => {
    await createThreeQuestions(owner);
    const page = await openApp(employee);
    await failRoute(page, apiRoutes.saveDraft);
    await pressButtons(page, /^Start assessment/);
    await answerQuestions(page, ['Well below']);
    await expect(page.getByText('Saved on this phone')).toBeVisible();

    await page.goto('/');
    await waitForApp(page);
    await pressButtons(page, /^Continue assessment/);

    await expect(page.getByText('Question 2 of 3')).toBeVisible();
    await pressButtons(page, 'Previous question');
    await expect(page.getByRole('radio', { name: 'Well below' })).toBeChecked();
});

test('resumes a draft on another device', async ({ openApp, owner, employee }) => {
    await createThreeQuestions(owner);
    const firstPage = await openApp(employee);
    await pressButtons(firstPage, /^Start assessment/);
    await answerQuestions(firstPage, ['Well below', 'There is none']);
    await expect.poll(() => countDraftAnswers(employee)).toBe(2);

    const secondPage = await openApp(employee);
    await pressButtons(secondPage, /^Continue assessment/);

    await expect(secondPage.getByText('Question 3 of 3')).toBeVisible();
});

test('stores answers offline, and submits them after reconnecting', async ({ openApp, owner, employee }) => {
    await createThreeQuestions(owner);
    const page = await openApp(employee);
    await expect(page.getByRole('button', { name: /^Start assessment/ })).toContainText('3 questions');
    await page.context().setOffline(true);

    await pressButtons(page, /^Start assessment/);
    await answerQuestions(page, MIXED_LABELS);
    await expect(page.getByText('Connect to submit them')).toBeVisible();
    await page.context().setOffline(false);
    await pressButtons(page, SUBMIT_BUTTON_NAME);

    await expect(getRiskCard(page, 'No smoke alarm')).toBeVisible();
    expect(await countDraftAnswers(employee)).toBeUndefined();
});

test('asks only the changed and the added question of a draft, and says why', async ({ openApp, owner, employee }) => {
    const { screen, fire } = await createThreeQuestions(owner);
    const page = await openApp(employee);
    await pressButtons(page, /^Start assessment/);
    await answerQuestions(page, MIXED_LABELS);
    await expect.poll(() => countDraftAnswers(employee)).toBe(3);

    const remainingOptions = screen.options.filter(({ label }) => label !== 'Well below');
    await owner.callApi(apiRoutes.updateQuestion, {
        params: { id: screen.id },
        body: { ...screen, options: remainingOptions },
    });
    await owner.callApi(apiRoutes.setQuestionRetired, { params: { id: fire.id }, body: { retired: true } });
    await createQuestion(owner, 'lighting', 'Is there enough light?', [
        { label: 'Plenty', riskColour: 'green', severity: 1 },
        { label: 'Too dim', riskColour: 'amber', severity: 2, riskTitle: 'Dim room' },
    ]);
    await pressButtons(page, SUBMIT_BUTTON_NAME);

    await expect(page.getByText('Your employer removed 1 question')).toBeVisible();
    await pressButtons(page, '2 questions still need an answer');
    await expect(page.getByText('Your employer changed the answers to this question')).toBeVisible();
    await answerQuestions(page, ['Well above']);
    await expect(page.getByText('Your employer added this question')).toBeVisible();
    await answerQuestions(page, ['Plenty']);
    await pressButtons(page, SUBMIT_BUTTON_NAME);

    await expect(getRiskCard(page, 'Screen too high')).toBeVisible();
    const { latest } = await employee.callApi(apiRoutes.getAssessmentState);
    expect(latest.answers.map(answer => answer.optionLabel).sort()).toEqual(['All day', 'Plenty', 'Well above']);
});

test('sends a resolution made offline after reconnecting', async ({ openApp, owner, employee }) => {
    await createThreeQuestions(owner);
    await submitLabels(employee);
    const page = await openApp(employee);
    await openRiskAssessment(page);
    await page.context().setOffline(true);

    await pressButtons(page, 'Mark as resolved: No smoke alarm', 'Save');
    await expect(getRiskCard(page, 'No smoke alarm')).toContainText('Will send when online');
    await page.context().setOffline(false);

    await expect(getRiskCard(page, 'No smoke alarm')).not.toContainText('Will send when online');
    const { items } = await employee.callApi(apiRoutes.listRiskItems);
    expect(items.find(({ colour }) => colour === 'red').status).toBe('resolved');
});

test('shows what improved after "My workspace has changed"', async ({ openApp, owner, employee }) => {
    await createThreeQuestions(owner);
    await submitLabels(employee);
    const page = await openApp(employee);
    await openRiskAssessment(page);

    await pressButtons(page, /^My workspace has changed/);
    await confirmDialog(page, 'Assess again');
    await answerQuestions(page, ['Well below', 'On every floor']);
    await pressButtons(page, 'Confirm');
    await pressButtons(page, SUBMIT_BUTTON_NAME);

    await pressButtons(page, '1 thing has improved');
    await expect(page.getByText('Score 3, previously 8')).toBeVisible();
    await expect(page.getByText('Red to green')).toBeVisible();
    await expect(page.getByRole('button', { name: /^Assessment due/ })).toBeHidden();
});

test('sends a request for help with a risk', async ({ openApp, owner, employee }) => {
    await createThreeQuestions(owner);
    await submitLabels(employee);
    const page = await openApp(employee);
    await openRiskAssessment(page);

    await pressButtons(page, 'I need help with this: Screen too low');
    await page.getByRole('radio', { name: 'Equipment' }).click();
    await pressButtons(page, 'Ask for help');

    await expect
        .poll(async () => (await owner.callApi(apiRoutes.listActions)).items)
        .toMatchObject([{ kind: 'equipment', riskTitle: 'Screen too low' }]);
});

test('shows the employee the assignee of their request for help', async ({ openApp, owner, employee }) => {
    await createThreeQuestions(owner);
    const { id } = (await submitLabels(employee)).riskItems.find(({ title }) => title === 'Screen too low');
    await employee.callApi(apiRoutes.requestAction, { params: { id }, body: { kind: 'equipment' } });
    const ownerPage = await openApp(owner);
    await openTab(ownerPage, 'Manage');

    await pressButtons(ownerPage, /^Review/, /^Employee 1/, 'Manage action: Screen too low');
    await ownerPage.getByRole('radio', { name: 'Owner' }).click();
    await pressButtons(ownerPage, 'Save');
    await expect(getRiskCard(ownerPage, 'Screen too low')).toContainText('Assigned · Owner');

    const page = await openApp(employee);
    await openRiskAssessment(page);
    await expect(getRiskCard(page, 'Screen too low')).toContainText('Assigned · Owner');
});

test('shows the employee the sign-off comment', async ({ openApp, owner, employee }) => {
    await createThreeQuestions(owner);
    await submitLabels(employee);
    const page = await openApp(employee);
    await openRiskAssessment(page);
    const ownerPage = await openApp(owner);
    await openTab(ownerPage, 'Manage');

    await pressButtons(ownerPage, /^Review/, /^Employee 1/, /^Sign off$/, 'Sign off anyway');
    await ownerPage.getByLabel('Comment').fill('A laptop stand is on its way.');
    await ownerPage.getByRole('dialog').getByRole('button', { name: 'Sign off' }).click();
    await expect(ownerPage.getByRole('heading', { name: 'Signed off' })).toBeVisible();

    await page.goto('/');
    await waitForApp(page);
    await openRiskAssessment(page);
    await expect(page.getByText('A laptop stand is on its way.')).toBeVisible();
});

test('shares the risk assessment as a dated PDF', async ({ openApp, owner, employee }) => {
    await createThreeQuestions(owner);
    await submitLabels(employee);
    const page = await openApp(employee);
    await openRiskAssessment(page);

    const download = page.waitForEvent('download');
    await pressButtons(page, 'Share as PDF');

    expect((await download).suggestedFilename()).toMatch(/^assessment-.+-\d{4}-\d\d-\d\d-[\da-f]{8}\.pdf$/);
});

test('keeps an open request for help on My Workplace after a reassessment', async ({ openApp, owner, employee }) => {
    await createThreeQuestions(owner);
    const [{ id }] = (await submitLabels(employee)).riskItems;
    await employee.callApi(apiRoutes.requestAction, { params: { id }, body: { kind: 'equipment' } });
    const page = await openApp(employee);

    await pressButtons(page, /^Start assessment/);
    await answerQuestions(page, ['At eye level', 'On every floor']);
    await pressButtons(page, 'Confirm', /^Submit$/);
    await page.getByRole('heading', { name: 'Risk assessment' }).waitFor();
    await pressButtons(page, /^Back$/);
    await openTab(page, 'My Workplace');

    await expect(page.getByRole('button', { name: /^Equipment request.*Requested/ })).toBeVisible();
});
