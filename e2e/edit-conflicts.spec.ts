import { apiRoutes } from '@nookwell/contract';
import { openManageEntry } from './support/administration.ts';
import { confirmDialog, getTextbox, pressButtons, pressExactButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { dropNextResponse, suspendRoute } from './support/network.ts';

const GUIDE_BODY = { type: 'guide', title: 'A steady desk', markdown: 'Tighten the legs.' };

async function openGuideEditor(openApp, administrator) {
    const page = await openApp(administrator);
    await openManageEntry(page, 'Training');
    await pressButtons(page, /^A steady desk/);
    await getTextbox(page, 'Title').waitFor();
    return page;
}

async function saveTitle(page, title) {
    await getTextbox(page, 'Title').fill(title);
    await pressExactButton(page, 'Save');
}

async function listGuideTitles(owner) {
    return (await owner.callApi(apiRoutes.listTraining)).items.map(item => item.title);
}

test.beforeEach(({ owner }) => owner.callApi(apiRoutes.createTrainingItem, { body: GUIDE_BODY }));

test("keeps both phones' edits of a guide, with the chosen title", async ({ owner, openApp }) => {
    const firstPage = await openGuideEditor(openApp, owner);
    const secondPage = await openGuideEditor(openApp, owner);
    await getTextbox(secondPage, 'Title').fill('Second title');
    await getTextbox(firstPage, 'Guide text').fill('First text');
    await saveTitle(firstPage, 'First title');
    await firstPage.getByText('Training saved').waitFor();

    await pressExactButton(secondPage, 'Save');
    await secondPage.getByRole('radio', { name: 'Your version Second title' }).click();
    await pressExactButton(secondPage, 'Save my choices');

    await secondPage.getByText('Training saved').waitFor();
    const [{ id }] = (await owner.callApi(apiRoutes.listTraining)).items;
    expect(await owner.callApi(apiRoutes.getTrainingItem, { params: { id } })).toMatchObject({
        title: 'Second title',
        markdown: 'First text',
    });
});

test('saves a guide that was deleted during the edit as a new one', async ({ owner, openApp }) => {
    const page = await openGuideEditor(openApp, owner);
    const [{ id }] = (await owner.callApi(apiRoutes.listTraining)).items;
    await owner.callApi(apiRoutes.deleteTrainingItem, { params: { id } });

    await saveTitle(page, 'My title');
    await pressExactButton(page, 'Save as new');

    await expect(page.getByRole('button', { name: /^My title/ })).toBeVisible();
});

test('saves a later edit without a conflict after a lost response', async ({ owner, openApp }) => {
    const page = await openGuideEditor(openApp, owner);
    await dropNextResponse(page, apiRoutes.updateTrainingItem);
    await saveTitle(page, 'First title');
    await page.getByText("We couldn't confirm the save").waitFor();

    await saveTitle(page, 'Second title');

    await expect.poll(() => listGuideTitles(owner)).toEqual(['Second title']);
});

test('finishes a slow save after the editor was left, and stays on the list', async ({ owner, openApp }) => {
    const page = await openGuideEditor(openApp, owner);
    const resumeRoute = await suspendRoute(page, apiRoutes.updateTrainingItem);
    await saveTitle(page, 'My title');
    await pressExactButton(page, 'Back');
    await confirmDialog(page, 'Leave');
    await page.getByRole('searchbox').waitFor();

    resumeRoute();

    await expect(page.getByText('Training saved')).toBeVisible();
    await expect(page.getByRole('button', { name: /^My title/ })).toBeVisible();
});
