import { apiRoutes } from '@nookwell/contract';
import { getAnswerGroup, openManageEntry } from '../support/administration.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { getTextbox, pressExactButton } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRoute, suspendRoute } from '../support/network.ts';

const LONG_TITLE = 'How to order a chair, a monitor or other equipment, and how to return it when you leave';

test('question list states', async ({ owner, openApp }) => {
    const page = await openApp(owner);
    await openManageEntry(page, 'Questions');
    await page.getByText('No questions yet').waitFor();
    await captureScreen(page, 'editors/questions-empty');
    await pressExactButton(page, 'Use the starter set');
    await page.getByText(/guides added/).waitFor();
    await captureScreen(page, 'editors/questions');

    await pressExactButton(page, 'Reorder');
    await page.getByText('Drag by the handle').waitFor();
    await captureScreen(page, 'editors/order-sections');
    await page.getByRole('radio', { name: 'Desk' }).click();
    await page.getByRole('button', { name: 'Move down' }).first().click();
    await captureScreen(page, 'editors/order-questions');
});

test('new question', async ({ owner, openApp }) => {
    const page = await openApp(owner);
    await openManageEntry(page, 'Questions');
    await pressExactButton(page, 'Write a question');
    await captureScreen(page, 'editors/question-new');
    await page.getByRole('button', { name: /^Section/ }).click();
    await captureScreen(page, 'editors/section-sheet');
    await page.getByRole('radio', { name: 'Chair' }).click();
    await pressExactButton(page, 'Save');
    await captureScreen(page, 'editors/question-invalid', { height: 1700 });
    await pressExactButton(page, 'Link training');
    await captureScreen(page, 'editors/link-sheet-empty');
});

test('saved question', async ({ owner, openApp }) => {
    await owner.callApi(apiRoutes.importStarterSet);
    const [question] = (await owner.callApi(apiRoutes.listQuestions)).items;
    const riskIndex = question.options.findIndex(option => option.riskColour !== 'green');
    const page = await openApp(owner);
    await openManageEntry(page, 'Questions');
    await page.getByRole('button', { name: question.text }).click();
    await getTextbox(page, 'Question').waitFor();
    await captureScreen(page, 'editors/question', { height: 1000 });
    await getAnswerGroup(page, riskIndex + 1)
        .getByRole('button')
        .click();
    await captureScreen(page, 'editors/question-answer', { height: 1600 });
    await pressExactButton(page, 'Link training');
    await captureScreen(page, 'editors/link-sheet');
    await pressExactButton(page, 'Done');

    await page.getByRole('radio', { name: 'Preview' }).click();
    await page.getByRole('radio', { name: question.options[riskIndex].label }).click();
    await captureScreen(page, 'editors/question-preview', { height: 1100 });
});

test('retired question', async ({ owner, openApp }) => {
    await owner.callApi(apiRoutes.importStarterSet);
    const [question] = (await owner.callApi(apiRoutes.listQuestions)).items;
    await owner.callApi(apiRoutes.setQuestionRetired, { params: { id: question.id }, body: { retired: true } });
    const page = await openApp(owner);
    await openManageEntry(page, 'Questions');
    await page.getByRole('radio', { name: 'Retired 1' }).waitFor();
    await captureScreen(page, 'editors/questions-with-retired');
    await page.getByRole('radio', { name: 'Retired 1' }).click();
    await page.getByRole('button', { name: question.text }).click();
    await failRoute(page, apiRoutes.updateQuestion);
    await pressExactButton(page, 'Save');
    await expect(page.getByText('went wrong on our side')).toBeVisible();
    await captureScreen(page, 'editors/question-retired-save-error');
});

test('new training', async ({ owner, openApp }) => {
    const page = await openApp(owner);
    await openManageEntry(page, 'Training');
    await page.getByText('No training yet').waitFor();
    await captureScreen(page, 'editors/training-empty');
    await pressExactButton(page, 'Add training');
    await page.getByRole('radio', { name: 'Video' }).click();
    await getTextbox(page, 'Title').fill('Setting up your chair');
    await getTextbox(page, 'Video link').fill('https://example.com/watch?v=chair');
    await captureScreen(page, 'editors/video-web-page');
    await page.getByRole('radio', { name: 'Preview' }).click();
    await suspendRoute(page, apiRoutes.createTrainingItem);
    await pressExactButton(page, 'Save');
    await captureScreen(page, 'editors/video-preview-pending');
});

test('saved training', async ({ owner, openApp }) => {
    await owner.callApi(apiRoutes.importStarterSet);
    const [guide] = (await owner.callApi(apiRoutes.listTraining)).items;
    const page = await openApp(owner);
    await openManageEntry(page, 'Training');
    await page.getByRole('searchbox').waitFor();
    await captureScreen(page, 'editors/training');
    await page.getByRole('button', { name: guide.title }).click();
    await getTextbox(page, 'Guide text').waitFor();
    await captureScreen(page, 'editors/guide');
    await page.getByRole('radio', { name: 'Preview' }).click();
    await captureScreen(page, 'editors/guide-preview');
});

test('information pages', async ({ owner, openApp }) => {
    const page = await openApp(owner);
    await openManageEntry(page, 'Information pages');
    await page.getByText('No pages yet').waitFor();
    await captureScreen(page, 'editors/pages-empty');
    for (const title of ['Home working policy', LONG_TITLE]) {
        await owner.callApi(apiRoutes.createInfoPage, { body: { title, markdown: 'Text' } });
    }
    await pressExactButton(page, 'Write a page');
    await getTextbox(page, 'Title').fill('Useful contacts');
    await getTextbox(page, 'Page text').fill('## IT help\n\nWrite to **it@example.com** on weekdays.');
    await captureScreen(page, 'editors/page');
    await pressExactButton(page, 'Save');
    await page.getByText('3 pages').waitFor();
    await captureScreen(page, 'editors/pages');
    await pressExactButton(page, 'Reorder');
    await page.getByText('Drag by the handle').waitFor();
    await captureScreen(page, 'editors/order-pages');
});
