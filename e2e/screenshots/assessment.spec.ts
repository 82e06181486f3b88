import { apiRoutes } from '@nookwell/contract';
import {
    answerQuestions,
    chooseOption,
    createQuestion,
    createThreeQuestions,
    MIXED_LABELS,
    openRiskAssessment,
    submitOptions,
} from '../support/assessment.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { confirmDialog, pressButtons } from '../support/controls.ts';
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

test('reassessment and note', async ({ openApp, owner, employee }) => {
    await owner.callApi(apiRoutes.importStarterSet);
    await submitOptions(employee, (options, index) => findOption(options, index > 22 && index < 27 ? 'red' : 'green'));
    const page = await openApp(employee);
    await openRiskAssessment(page);
    await captureScreen(page, 'assessment/result-next-step');
    await pressButtons(page, /^My workspace has changed/);
    await confirmDialog(page, 'Assess again');

    await page.getByText('Is this still true?').waitFor();
    await captureScreen(page, 'assessment/section-unchanged');
    await pressButtons(page, 'A firm surface with room to work');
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
