import { apiRoutes, groupQuestionsBySection } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { addQuestion } from '../../../../test/assessment-fixtures.ts';
import { startTestServer } from '../../../../test/test-server.ts';

const server = await startTestServer();

/** An organisation with one question for each of `sections`, created in that order. */
async function createFixture(...sections) {
    const { owner } = await server.createOrganisation();
    const questions = [];
    for (const section of sections) questions.push(await addQuestion(owner, section, { section }));
    return {
        owner,
        questions,
        setRetired: ({ id }, retired) =>
            owner.callApi(apiRoutes.setQuestionRetired, { params: { id }, body: { retired } }),
        setSection: (question, section) =>
            owner.callApi(apiRoutes.updateQuestion, { params: question, body: { ...question, section } }),
        async listSections() {
            const { items } = await owner.callApi(apiRoutes.listQuestions);
            return groupQuestionsBySection(items).map(({ section }) => section);
        },
    };
}

it('keeps a section whose first question is retired', async () => {
    const { questions, setRetired, listSections } = await createFixture('desk', 'fire', 'desk');

    await setRetired(questions[0], true);

    expect(await listSections()).toEqual(['desk', 'fire']);
});

it('keeps a reordered section whose former first question is restored', async () => {
    const { owner, questions, setRetired, listSections } = await createFixture('desk', 'desk', 'fire');
    await setRetired(questions[0], true);
    await owner.callApi(apiRoutes.reorderQuestions, { body: { ids: [questions[2].id, questions[1].id], version: 1 } });

    await setRetired(questions[0], false);

    expect(await listSections()).toEqual(['fire', 'desk']);
});

it('keeps both sections when a first question moves to another section', async () => {
    const { questions, setSection, listSections } = await createFixture('desk', 'desk', 'chair', 'fire');

    await setSection(questions[0], 'fire');

    expect(await listSections()).toEqual(['desk', 'chair', 'fire']);
});

it('puts a new section last when a first question moves to it', async () => {
    const { questions, setSection, listSections } = await createFixture('desk', 'desk', 'fire');

    await setSection(questions[0], 'Garden');

    expect(await listSections()).toEqual(['desk', 'fire', 'Garden']);
});

it('keeps the position of a section that is renamed through its only question', async () => {
    const { questions, setSection, listSections } = await createFixture('Gardn', 'fire');

    await setSection(questions[0], 'Garden');

    expect(await listSections()).toEqual(['Garden', 'fire']);
});

it('keeps a section whose only question is retired and then replaced', async () => {
    const { owner, questions, setRetired, listSections } = await createFixture('desk', 'fire');
    await setRetired(questions[0], true);

    await addQuestion(owner, 'Replacement', { section: 'desk' });

    expect(await listSections()).toEqual(['desk', 'fire']);
});
