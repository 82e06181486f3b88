import { apiRoutes } from '@nookwell/contract';
import {
    answerQuestions,
    chooseOption,
    createQuestion,
    createThreeQuestions,
    MIXED_LABELS,
    openRiskAssessment,
    submitLabels,
    submitOptions,
} from '../support/assessment.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { confirmDialog, openTab, pressButtons } from '../support/controls.ts';
import { test } from '../support/fixtures.ts';
import { failRoute, suspendRoute } from '../support/network.ts';

function findOption(options, colour) {
    return (
        options.find(({ riskColour }) => riskColour === colour) ??
        options.find(({ riskColour }) => riskColour === 'green')
    );
}

test('questions and incomplete review', async ({ openApp, owner, employee }) => {
    await owner.callApi(apiRoutes.importStarterSet);
    const page = await openApp(employee);
    await pressButtons(page, /^Start assessment/);
    await captureScreen(page, 'assessment/question');

    await chooseOption(page.getByRole('radio').nth(1));
    await page.context().setOffline(true);
    await chooseOption(page.getByRole('radio').first());
    await pressButtons(page, 'Previous question');
    await page.getByText('Saved on this phone').waitFor();
    await captureScreen(page, 'assessment/question-offline');

    await page.context().setOffline(false);
    await pressButtons(page, 'All questions');
    await captureScreen(page, 'assessment/review-incomplete');
});

test('submission states', async ({ openApp, owner, employee }) => {
    const { fire } = await createThreeQuestions(owner);
    const page = await openApp(employee);
    await pressButtons(page, /^Start assessment/);
    await answerQuestions(page, MIXED_LABELS);

    const restoreSubmit = await failRoute(page, apiRoutes.submitAssessment);
    const resumeSubmit = await suspendRoute(page, apiRoutes.submitAssessment);
    await pressButtons(page, /^Submit$/);
    await captureScreen(page, 'assessment/review-pending');
    resumeSubmit();
    await page.getByRole('alert').waitFor();
    await captureScreen(page, 'assessment/review-error');

    await restoreSubmit();
    await owner.callApi(apiRoutes.setQuestionRetired, { params: { id: fire.id }, body: { retired: true } });
    await createQuestion(
        owner,
        'Garden offices and outbuildings',
        'If you work in a garden office or another outbuilding, how is it supplied with electricity, and when did a qualified person last inspect the supply?',
        [
            'By a fixed cable that an electrician installed and inspected within five years',
            'By an extension lead',
            'By battery',
            'I work indoors',
            'I do not know',
        ].map(label => ({ label, riskColour: 'green', severity: 1 }))
    );
    await pressButtons(page, /^Submit$/);
    await page.getByText('The questions have just changed').waitFor();
    await captureScreen(page, 'assessment/review-changed');
    await pressButtons(page, '1 question still needs an answer');
    await captureScreen(page, 'assessment/question-added-long');
});

test('result and history', async ({ openApp, owner, employee, serverClock }) => {
    await owner.callApi(apiRoutes.importStarterSet);
    await serverClock.runInPast({ days: 40 }, () =>
        submitOptions(employee, (options, index) => findOption(options, index % 4 ? 'green' : 'amber'))
    );
    const colours = { 4: 'amber', 11: 'amber', 19: 'red', 22: 'red', 26: 'amber' };
    const { id } = await submitOptions(employee, (options, index) => findOption(options, colours[index]));
    await owner.callApi(apiRoutes.signOffAssessment, {
        params: { id },
        body: { comment: 'Please start with the red items this week.' },
    });
    const page = await openApp(employee);

    await openTab(page, 'My Workplace');
    await captureScreen(page, 'assessment/workplace');
    await page
        .getByRole('button', { name: /, Red$/ })
        .first()
        .click();
    await captureScreen(page, 'assessment/risk-item');

    await pressButtons(page, /^I need help with this/, 'Ask for help');
    await captureScreen(page, 'assessment/help-sheet-invalid');
    await page.getByRole('radio', { name: 'Equipment' }).click();
    await page.getByLabel('Add details').fill('Could you send a replacement?');
    await pressButtons(page, 'Ask for help', /^Mark as resolved/);
    await page.getByLabel('What did you change?').fill('Replaced it with a spare from the office.');
    await captureScreen(page, 'assessment/resolve-sheet');
    await page.context().setOffline(true);
    await pressButtons(page, 'Save');
    await captureScreen(page, 'assessment/risk-item-resolved-offline');
    await page.context().setOffline(false);

    await pressButtons(page, /^Back$/, /^Risk assessment/);
    await captureScreen(page, 'assessment/result', { height: 1300 });
    await pressButtons(page, /things have improved/);
    await captureScreen(page, 'assessment/result-improvements');
    await pressButtons(page, 'Your answers');
    await captureScreen(page, 'assessment/detail-answers');
    await pressButtons(page, /^Back$/);
    await pressButtons(page, 'Past assessments');
    await page.getByRole('button', { name: /Signed off/ }).waitFor();
    await captureScreen(page, 'assessment/history');
    await page.getByRole('button', { name: /amber/ }).last().click();
    await page.getByText('A newer assessment has replaced this one.').waitFor();
    await captureScreen(page, 'assessment/detail-superseded');
});

test('reassessment and note', async ({ openApp, owner, employee }) => {
    await owner.callApi(apiRoutes.importStarterSet);
    await submitOptions(employee, (options, index) => findOption(options, index > 22 && index < 27 ? 'red' : 'green'));
    const page = await openApp(employee);
    await openRiskAssessment(page);
    await captureScreen(page, 'assessment/result-next-step');
    await pressButtons(page, /^My workspace has changed/);
    await confirmDialog(page, 'Assess again');

    await page.getByRole('button', { name: /\? / }).first().click();
    await captureScreen(page, 'assessment/section-change');
    await chooseOption(page.getByRole('dialog').getByRole('radio').last());
    await captureScreen(page, 'assessment/section');
    await pressButtons(page, /^Confirm$/);
    await captureScreen(page, 'assessment/section-short');

    await pressButtons(page, 'All questions', /^Anything else/);
    await page.getByLabel('Your note').fill('The room gets very cold in the afternoon, and the heater is noisy.');
    await captureScreen(page, 'assessment/note-sheet');
    await pressButtons(page, /^Save$/);
    await captureScreen(page, 'assessment/review-note');
});

test('no risks', async ({ openApp, owner, employee }) => {
    await createThreeQuestions(owner);
    await submitLabels(employee, ['At eye level', 'On every floor', 'All day']);
    await owner.callApi(apiRoutes.requestReassessment, { params: { id: employee.user.id } });
    const page = await openApp(employee);
    await openRiskAssessment(page);
    await captureScreen(page, 'assessment/result-no-risks-due');
    await pressButtons(page, /^Back$/);
    await page.getByRole('radio', { name: 'Red 0' }).click();
    await captureScreen(page, 'assessment/workplace-filter-empty');
});

test('before the first assessment', async ({ openApp, owner, employee }) => {
    const emptyPage = await openApp(employee);
    await openTab(emptyPage, 'My Workplace');
    await emptyPage.getByRole('heading', { name: 'Your employer has not set up' }).waitFor();
    await captureScreen(emptyPage, 'assessment/not-set-up');

    await createThreeQuestions(owner);
    const page = await openApp(employee);
    await openTab(page, 'My Workplace');
    await page.getByText('How is your workspace?').waitFor();
    await captureScreen(page, 'assessment/workplace-empty');
});

test('open actions of an earlier assessment', async ({ openApp, owner, employee }) => {
    await createThreeQuestions(owner);
    const [firstRisk, secondRisk] = (await submitLabels(employee)).riskItems;
    await employee.callApi(apiRoutes.requestAction, { params: { id: firstRisk.id }, body: { kind: 'equipment' } });
    const { id } = await employee.callApi(apiRoutes.requestAction, {
        params: { id: secondRisk.id },
        body: { kind: 'eye_test' },
    });
    await owner.callApi(apiRoutes.updateAction, {
        params: { id },
        body: { assigneeId: owner.user.id, dueDate: null, isCompleted: false, version: 1 },
    });
    await submitLabels(employee, ['At eye level', 'On every floor', 'Not really']);
    const page = await openApp(employee);

    await openTab(page, 'My Workplace');
    await page.getByRole('button', { name: /^Equipment request/ }).waitFor();
    await captureScreen(page, 'assessment/workplace-earlier-actions');
    await pressButtons(page, /^Risk assessment/);
    await captureScreen(page, 'assessment/result-earlier-actions', { height: 1100 });
});
