import { apiRoutes } from '@nookwell/contract';
import { answerQuestions, createThreeQuestions, getRiskCard } from './support/assessment.ts';
import { pressButtons } from './support/controls.ts';
import { changeAnswerAfterLostResponse, getDraftLabels } from './support/drafts.ts';
import { expect, test, waitForApp } from './support/fixtures.ts';
import { failRoute } from './support/network.ts';

test("merges an offline phone's answer with the other phone's", async ({ openApp, owner, employee }) => {
    await createThreeQuestions(owner);
    const offlinePage = await openApp(employee);
    await pressButtons(offlinePage, /^Start assessment/);
    await offlinePage.getByText('Question 1 of 3').waitFor();
    await offlinePage.context().setOffline(true);
    const onlinePage = await openApp(employee);
    await pressButtons(onlinePage, /^Start assessment/);
    await answerQuestions(onlinePage, ['At eye level', 'There is none', 'All day']);
    await answerQuestions(offlinePage, ['Well below']);

    await offlinePage.context().setOffline(false);

    await expect.poll(() => getDraftLabels(employee)).toEqual(['All day', 'There is none', 'Well below']);
    await pressButtons(offlinePage, 'All questions');
    await expect(offlinePage.getByRole('button', { name: /^Submit$/ })).toBeEnabled();
});

test('keeps a change after a lost response as a new draft, and submits it', async ({ openApp, owner, employee }) => {
    await createThreeQuestions(owner);
    const page = await openApp(employee);

    await changeAnswerAfterLostResponse(page);

    await expect(page.getByRole('alert').filter({ hasText: 'without it: Low risk' })).toBeVisible();
    await expect.poll(() => getDraftLabels(employee)).toEqual(['All day', 'At eye level', 'There is none']);
    await pressButtons(page, /^Submit$/);
    await expect(getRiskCard(page, 'No smoke alarm')).toBeVisible();
});

test('says what changed while a draft was offline and closed', async ({ openApp, owner, employee }) => {
    const { screen, fire } = await createThreeQuestions(owner);
    const page = await openApp(employee);
    const restoreSaves = await failRoute(page, apiRoutes.saveDraft);
    await pressButtons(page, /^Start assessment/);
    await answerQuestions(page, ['At eye level', 'On every floor', 'All day']);
    await owner.callApi(apiRoutes.setQuestionRetired, { params: screen, body: { retired: true } });
    await owner.callApi(apiRoutes.updateQuestion, {
        params: fire,
        body: { ...fire, text: 'Where is an alarm missing?' },
    });
    await restoreSaves();

    await page.goto('/');
    await waitForApp(page);
    await expect.poll(() => getDraftLabels(employee)).toEqual(['All day']);
    await pressButtons(page, /^Continue assessment/);

    await expect(page.getByText('Your employer reworded this question')).toBeVisible();
    await answerQuestions(page, ['There is none']);
    await expect(page.getByText('Your employer removed 1 question')).toBeVisible();
});
