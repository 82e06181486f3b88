import { apiRoutes } from '@nookwell/contract';
import { answerQuestions, createThreeQuestions } from '../support/assessment.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { confirmDialog, pressButtons } from '../support/controls.ts';
import { changeAnswerAfterLostResponse } from '../support/drafts.ts';
import { test } from '../support/fixtures.ts';

test('old draft with a reworded question', async ({ openApp, owner, employee, serverClock }) => {
    const { screen, fire, chair } = await createThreeQuestions(owner);
    const answers = [screen, fire, chair].map(({ id, options }) => ({ questionId: id, optionId: options[0].id }));
    await serverClock.runInPast({ days: 400 }, () =>
        employee.callApi(apiRoutes.saveDraft, { body: { localId: 'old', answers } })
    );
    await owner.callApi(apiRoutes.updateQuestion, {
        params: fire,
        body: { ...fire, text: 'Where are your smoke alarms?' },
    });
    const page = await openApp(employee);

    await pressButtons(page, /^Continue assessment/);
    await captureScreen(page, 'drafts/old-reworded');
    await answerQuestions(page, ['On every floor']);
    await captureScreen(page, 'drafts/old-review');
    await pressButtons(page, 'Start again');
    await confirmDialog(page, 'Start again');
    await page.getByText('Question 1 of 3').waitFor();
});

test('change after a lost response', async ({ openApp, owner, employee }) => {
    await createThreeQuestions(owner);
    const page = await openApp(employee);
    await changeAnswerAfterLostResponse(page);
    await page.getByText('1 change has not been submitted').last().waitFor();
    await captureScreen(page, 'drafts/unsubmitted-review', { height: 1100 });
    await pressButtons(page, /^Close$/);
    await captureScreen(page, 'drafts/unsubmitted-home');
});
