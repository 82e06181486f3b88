import { apiRoutes } from '@nookwell/contract';
import { openManageEntry } from './support/administration.ts';
import { getTextbox, pressExactButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { dropNextResponse } from './support/network.ts';

async function createQuestions(owner, texts, trainingIds = []) {
    const options = [
        { label: 'Yes', riskColour: 'green', severity: 1 },
        { label: 'No', riskColour: 'red', severity: 4, riskTitle: 'Unstable desk', trainingIds },
    ];
    for (const text of texts) {
        await owner.callApi(apiRoutes.createQuestion, { body: { section: 'desk', text, required: true, options } });
    }
}

async function listQuestionTexts(owner) {
    return (await owner.callApi(apiRoutes.listQuestions)).items.map(question => question.text);
}

test('imports the starter set from the empty question list', async ({ owner, openApp }) => {
    const page = await openApp(owner);
    await openManageEntry(page, 'Questions');
    await pressExactButton(page, 'Use the starter set');

    await expect(page.getByRole('heading', { name: 'Desk', exact: true })).toBeVisible();
    await expect(page.getByText(/\d+ questions and \d+ guides added/)).toBeVisible();
});

test('reorders questions by dragging', async ({ owner, openApp }) => {
    await createQuestions(owner, ['First', 'Second', 'Third']);
    const page = await openApp(owner);
    await openManageEntry(page, 'Questions');
    await pressExactButton(page, 'Reorder');

    const targetBox = await page.getByTestId('drag-handle-2').boundingBox();
    await page.getByTestId('drag-handle-0').hover();
    await page.mouse.down();
    await page.mouse.move(targetBox.x + targetBox.width / 2, targetBox.y + targetBox.height * 0.8, { steps: 30 });
    await page.mouse.up();
    await pressExactButton(page, 'Save order');

    await expect.poll(() => listQuestionTexts(owner)).toEqual(['Second', 'Third', 'First']);
});

test('retires a question', async ({ owner, openApp }) => {
    await createQuestions(owner, ['First', 'Second']);
    const page = await openApp(owner);
    await openManageEntry(page, 'Questions');
    await page.getByRole('button', { name: /^First/ }).click();

    await pressExactButton(page, 'Retire question');
    await pressExactButton(page.getByRole('alertdialog'), 'Retire');

    await expect(page.getByRole('radio', { name: 'Retired 1' })).toBeVisible();
    expect(await listQuestionTexts(owner)).toEqual(['Second']);
});

test('restores a retired question', async ({ owner, openApp }) => {
    await createQuestions(owner, ['First', 'Second']);
    const [{ id }] = (await owner.callApi(apiRoutes.listQuestions)).items;
    await owner.callApi(apiRoutes.setQuestionRetired, { params: { id }, body: { retired: true } });
    const page = await openApp(owner);
    await openManageEntry(page, 'Questions');
    await page.getByRole('radio', { name: 'Retired 1' }).click();
    await page.getByRole('button', { name: /^First/ }).click();

    await pressExactButton(page, 'Restore');

    await expect(page.getByText('2 questions', { exact: true })).toBeVisible();
    expect((await listQuestionTexts(owner)).sort()).toEqual(['First', 'Second']);
});

test('saves a question after its linked guide is deleted', async ({ owner, openApp }) => {
    const guide = await owner.callApi(apiRoutes.createTrainingItem, {
        body: { type: 'guide', title: 'A steady desk', markdown: 'Tighten the legs.' },
    });
    await createQuestions(owner, ['First'], [guide.id]);
    const page = await openApp(owner);
    await openManageEntry(page, 'Training');
    await page.getByRole('button', { name: /^A steady desk/ }).click();
    await pressExactButton(page, 'Delete guide');
    await pressExactButton(page.getByRole('alertdialog'), 'Delete');
    await expect(page.getByText('No training yet')).toBeVisible();
    await pressExactButton(page, 'Back');

    await openManageEntry(page, 'Questions');
    await page.getByRole('button', { name: /^First/ }).click();
    await getTextbox(page, 'Question').fill('Edited');
    await pressExactButton(page, 'Save');
    await expect(page.getByRole('button', { name: /^Edited/ })).toBeVisible();
});

test('shows an employee the information pages in the order that the owner set', async ({
    owner,
    employee,
    openApp,
}) => {
    const page = await openApp(owner);
    await openManageEntry(page, 'Information pages');
    for (const title of ['Page 1', 'Page 2']) {
        await pressExactButton(page, 'Write a page');
        await getTextbox(page, 'Title').fill(title);
        await getTextbox(page, 'Page text').fill('Text');
        await pressExactButton(page, 'Save');
    }
    await pressExactButton(page, 'Reorder');
    await pressExactButton(page, 'Move up: Page 2');
    await pressExactButton(page, 'Save order');
    await expect(page.getByText('Order saved')).toBeVisible();

    const employeePage = await openApp(employee);
    await employeePage.getByRole('tab', { name: 'Information' }).click();
    await expect(employeePage.getByRole('button', { name: /^Page \d/ })).toContainText(['Page 2', 'Page 1']);
});

test('keeps an offline edit and saves it after the reconnection', async ({ owner, openApp }) => {
    await createQuestions(owner, ['First']);
    const page = await openApp(owner);
    await openManageEntry(page, 'Questions');
    await page.getByRole('button', { name: /^First/ }).click();
    await getTextbox(page, 'Question').fill('Edited');
    await page.context().setOffline(true);
    await pressExactButton(page, 'Save');
    await expect(page.getByText("We couldn't confirm the save")).toBeVisible();

    await page.context().setOffline(false);
    await pressExactButton(page, 'Save');
    await expect.poll(() => listQuestionTexts(owner)).toEqual(['Edited']);
});

test('stores one guide, with the later edit, when Save is repeated after a lost response', async ({
    owner,
    openApp,
}) => {
    const page = await openApp(owner);
    await dropNextResponse(page, apiRoutes.createTrainingItem);
    await openManageEntry(page, 'Training');
    await pressExactButton(page, 'Add training');
    await getTextbox(page, 'Title').fill('First title');
    await getTextbox(page, 'Guide text').fill('Text');
    await pressExactButton(page, 'Save');
    await expect(page.getByText("We couldn't confirm the save")).toBeVisible();

    await getTextbox(page, 'Title').fill('Second title');
    await pressExactButton(page, 'Save');

    await expect(page.getByRole('button', { name: /^(First|Second) title/ })).toContainText(['Second title']);
    expect((await owner.callApi(apiRoutes.listTraining)).items).toMatchObject([{ title: 'Second title' }]);
});
