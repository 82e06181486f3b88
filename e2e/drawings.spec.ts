import { apiRoutes } from '@nookwell/contract';
import { openManageEntry } from './support/administration.ts';
import { createGuide, createThreeQuestions, openRiskAssessment } from './support/assessment.ts';
import { getTextbox, openTab, pressButtons, pressExactButton } from './support/controls.ts';
import { offerStarterSetAdditions, submitStarterSetRisk } from './support/drawings.ts';
import { expect, test } from './support/fixtures.ts';
import { restartWithoutApi } from './support/restart.ts';

test('completes the desk set-up from the risk that it fixes', async ({ openApp, owner, employee }) => {
    await submitStarterSetRisk(owner, employee, 'Feet unsupported');
    const page = await openApp(employee);
    await openRiskAssessment(page);

    await pressButtons(page, /^Set up your desk Activity/, /^Start$/);
    for (let stepNumber = 1; stepNumber <= 7; stepNumber += 1) {
        await page.getByText(`Step ${stepNumber} of 7`, { exact: true }).waitFor();
        await page.getByRole('button', { name: /^(Next|Finish)$/ }).press('Enter');
    }

    await expect(page.getByRole('heading', { name: 'Your desk is set up' })).toBeVisible();
    await expect
        .poll(async () => (await employee.callApi(apiRoutes.listTraining)).items.filter(item => item.completedAt))
        .toMatchObject([{ activity: 'deskSetup' }]);
});

test('sends the completion of a movement break that was finished offline', async ({ openApp, owner, employee }) => {
    await owner.callApi(apiRoutes.importStarterSet);
    const page = await openApp(employee);
    await openTab(page, 'Training');
    await pressButtons(page, /^Two-minute movement break/);
    await page.context().setOffline(true);
    await pressExactButton(page, 'Start');
    for (let stepNumber = 1; stepNumber <= 6; stepNumber += 1) {
        await page.getByText(`Step ${stepNumber} of 6`, { exact: true }).waitFor();
        await page.getByRole('button', { name: /^(Next|Finish)$/ }).press('Enter');
    }
    await page.getByRole('heading', { name: 'That’s your break' }).waitFor();

    await page.context().setOffline(false);

    await expect
        .poll(async () => (await employee.callApi(apiRoutes.listTraining)).items.filter(item => item.completedAt))
        .toMatchObject([{ activity: 'movementBreak' }]);
});

test('shows an inserted drawing to an employee who is offline', async ({ openApp, owner, employee, server }) => {
    await createGuide(owner);
    const editorPage = await openApp(owner);
    await openManageEntry(editorPage, 'Training');
    await pressButtons(editorPage, /^Fire safety at home/, 'Insert a drawing', 'The way out', /^Save$/);
    await editorPage.getByText('Training saved').waitFor();
    const page = await openApp(employee);
    await openTab(page, 'Training');
    await pressButtons(page, /^Fire safety at home/);
    await page.getByText('A second route').waitFor();

    await restartWithoutApi(page, server);
    await openTab(page, 'Training');
    await pressButtons(page, /^Fire safety at home/);

    await expect(page.getByRole('img', { name: /^A floor plan/ })).toBeVisible();
});

test('saves the drawing that an editor chooses for a question', async ({ openApp, owner }) => {
    await createThreeQuestions(owner);
    const [{ text }] = (await owner.callApi(apiRoutes.listQuestions)).items;
    const page = await openApp(owner);
    await openManageEntry(page, 'Questions');

    await pressButtons(page, text, /^Drawing/);
    await page.getByRole('radio', { name: 'Glare' }).click();
    await pressExactButton(page, 'Save');

    await expect.poll(async () => (await owner.callApi(apiRoutes.listQuestions)).items[0].drawing).toBe('glare');
});

test('adds a guide from the link sheet of a library that is not empty', async ({ openApp, owner }) => {
    await createGuide(owner);
    const page = await openApp(owner);
    await openManageEntry(page, 'Questions');
    await pressButtons(page, 'Write a question', 'Link training', 'Add training');

    await page.getByRole('textbox', { name: 'Title', exact: true }).fill('Lifting boxes');
    await getTextbox(page, 'Guide text').fill('Bend your knees.');
    await pressExactButton(page, 'Save');

    await expect(page.getByRole('checkbox', { name: /Lifting boxes/ })).toBeVisible();
});

test("withdraws the offer of the starter set's additions once they are added", async ({ openApp, server, owner }) => {
    await createThreeQuestions(owner);
    await offerStarterSetAdditions(server, owner);
    const page = await openApp(owner);
    await openManageEntry(page, 'Questions');

    await pressButtons(page, /^The starter set has new/, 'Add them');

    await expect(page.getByText('8 questions', { exact: true })).toBeVisible();
    await expect(page.getByRole('button', { name: /^The starter set has new/ })).toBeHidden();
});
