import { apiRoutes } from '@nookwell/contract';
import { openManageEntry } from '../support/administration.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { getTextbox, pressButtons, pressExactButton } from '../support/controls.ts';
import { test } from '../support/fixtures.ts';
import { dropNextResponse } from '../support/network.ts';

test.beforeEach(({ owner }) => owner.callApi(apiRoutes.importStarterSet));

test('guide conflict and save notices', async ({ owner, openApp }) => {
    const [{ id }] = (await owner.callApi(apiRoutes.listTraining)).items;
    const guide = await owner.callApi(apiRoutes.getTrainingItem, { params: { id } });
    const page = await openApp(owner);
    await openManageEntry(page, 'Training');
    await pressButtons(page, guide.title);
    await getTextbox(page, 'Title').fill('A comfortable start');
    await getTextbox(page, 'Guide text').fill(`${guide.markdown}\n\nAsk your manager for help.`);
    const body = { ...guide, title: 'Getting comfortable', markdown: `${guide.markdown}\n\nWrite to the People team.` };
    await owner.callApi(apiRoutes.updateTrainingItem, { params: { id }, body });
    await pressExactButton(page, 'Save');
    await page.getByRole('radio', { name: 'Your version A comfortable start' }).click();
    await captureScreen(page, 'editors/conflict');

    await page.getByRole('radio', { name: /People team/ }).click();
    await dropNextResponse(page, apiRoutes.updateTrainingItem);
    await pressExactButton(page, 'Save my choices');
    await page.getByText("We couldn't confirm the save").waitFor();
    await captureScreen(page, 'editors/save-unconfirmed');

    await owner.callApi(apiRoutes.deleteTrainingItem, { params: { id } });
    await pressExactButton(page, 'Save');
    await page.getByText('Someone has deleted this').waitFor();
    await captureScreen(page, 'editors/save-deleted');
});

test('order conflict', async ({ owner, openApp }) => {
    const { items, orderVersion } = await owner.callApi(apiRoutes.listQuestions);
    const page = await openApp(owner);
    await openManageEntry(page, 'Questions');
    await pressButtons(page, 'Reorder', 'Move down: Desk');
    const ids = items.map(question => question.id).reverse();
    await owner.callApi(apiRoutes.reorderQuestions, { body: { ids, version: orderVersion } });
    await pressExactButton(page, 'Save order');
    await page.getByText('This was also changed elsewhere').waitFor();
    await captureScreen(page, 'editors/conflict-order');
});
