import { answerQuestions, createThreeQuestions, pressNext } from '../support/assessment.ts';
import { pressButtons } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';

test('Submit stays disabled until the third required question is answered', async ({ openApp, owner, employee }) => {
    await createThreeQuestions(owner);
    const page = await openApp(employee);
    const submitButton = page.getByRole('button', { name: 'Submit', exact: true });

    await pressButtons(page, /^Start assessment/);
    await answerQuestions(page, ['At eye level', 'On every floor']);
    await pressNext(page);
    await expect(submitButton).toBeDisabled();

    await pressButtons(page, '1 question still needs an answer');
    await answerQuestions(page, ['All day']);
    await expect(submitButton).toBeEnabled();
});
