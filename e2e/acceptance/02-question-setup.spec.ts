import { apiRoutes } from '@nookwell/contract';
import { getAnswerGroup, openManageEntry } from '../support/administration.ts';
import { getTextbox, pressExactButton } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';

const QUESTION_TEXTS = ['Is your desk stable?', 'Is there room for your legs?', 'Are the cables tidy?'];

async function fillQuestion(page, text) {
    await pressExactButton(page, 'Write a question');
    await getTextbox(page, 'Question').fill(text);
    await getTextbox(getAnswerGroup(page, 1), 'Answer text').fill('Yes');
    await getTextbox(getAnswerGroup(page, 2), 'Answer text').fill('No');
    await getTextbox(getAnswerGroup(page, 2), 'Risk title').fill('Desk needs attention');
}

test('an invited employee sees the three questions that the owner added, in order', async ({
    owner,
    addMember,
    openApp,
}) => {
    const ownerPage = await openApp(owner);
    await openManageEntry(ownerPage, 'Training');
    await pressExactButton(ownerPage, 'Add training');
    await getTextbox(ownerPage, 'Title').fill('A steady desk');
    await getTextbox(ownerPage, 'Guide text').fill('Tighten the legs.');
    await pressExactButton(ownerPage, 'Save');
    await expect(ownerPage.getByRole('button', { name: /^A steady desk/ })).toBeVisible();
    await pressExactButton(ownerPage, 'Back');

    await openManageEntry(ownerPage, 'Questions');
    await fillQuestion(ownerPage, QUESTION_TEXTS[0]);
    await getAnswerGroup(ownerPage, 2).getByRole('radio', { name: 'Red' }).click();
    await pressExactButton(ownerPage, 'Link training');
    await ownerPage.getByRole('checkbox', { name: 'A steady desk' }).click();
    await pressExactButton(ownerPage, 'Done');
    await pressExactButton(ownerPage, 'Save');
    for (const text of QUESTION_TEXTS.slice(1)) {
        await fillQuestion(ownerPage, text);
        await pressExactButton(ownerPage, 'Save');
    }
    await expect(ownerPage.getByText('3 questions', { exact: true })).toBeVisible();

    const [guide] = (await owner.callApi(apiRoutes.listTraining)).items;
    const [firstQuestion] = (await owner.callApi(apiRoutes.listQuestions)).items;
    expect(firstQuestion.options[1]).toMatchObject({ riskColour: 'red', trainingIds: [guide.id] });

    const employeePage = await openApp(await addMember('Employee 1'));
    await employeePage.getByRole('button', { name: 'Start assessment' }).click();
    for (const [index, text] of QUESTION_TEXTS.entries()) {
        await expect(employeePage.getByText(`Question ${index + 1} of 3`)).toBeVisible();
        await expect(employeePage.getByRole('heading', { name: text })).toBeVisible();
        if (index < QUESTION_TEXTS.length - 1) await pressExactButton(employeePage, 'Next');
    }
});
