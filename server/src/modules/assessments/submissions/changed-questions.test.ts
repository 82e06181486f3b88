import { apiRoutes } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import {
    addQuestion,
    createAnswer,
    createOrganisationWithQuestion,
    submitAnswers,
} from '../../../../test/assessment-fixtures.ts';
import { startTestServer } from '../../../../test/test-server.ts';
import { saveDraft } from './save-draft.ts';

const server = await startTestServer();

const sendAnswers = (client, route, answers) => client.requestRoute(route, { body: { localId: 'draft', answers } });

function editQuestion(owner, question, changes) {
    return owner.callApi(apiRoutes.updateQuestion, { params: question, body: { ...question, ...changes } });
}

describe.each([
    ['the question is reworded', () => ({ text: 'Is anything blocking your desk?' })],
    [
        "the option's label is changed",
        ({ options }) => ({ options: options.map(option => ({ ...option, label: `Not ${option.label}` })) }),
    ],
])('when %s', (_change, getChanges) => {
    it('rejects the submission of the answer of the draft', async () => {
        const { owner, employee, question } = await createOrganisationWithQuestion(server);
        const answers = [createAnswer(question, 'green')];
        await sendAnswers(employee, apiRoutes.saveDraft, answers);
        await editQuestion(owner, question, getChanges(question));

        const response = await sendAnswers(employee, apiRoutes.submitAssessment, answers);

        expect(response.body.code).toBe('answers_incomplete');
    });

    it('accepts the same option once it is saved again', async () => {
        const { owner, employee, question } = await createOrganisationWithQuestion(server);
        const answers = [createAnswer(question, 'green')];
        await sendAnswers(employee, apiRoutes.saveDraft, answers);
        await editQuestion(owner, question, getChanges(question));
        await sendAnswers(employee, apiRoutes.saveDraft, answers);

        expect((await sendAnswers(employee, apiRoutes.submitAssessment, answers)).status).toBe(201);
    });

    it('keeps an offline answer with the words that were seen, and does not record it', async () => {
        const { owner, employee, question } = await createOrganisationWithQuestion(server);
        const answer = { ...createAnswer(question, 'green'), questionText: 'Desk?', optionLabel: 'Fine' };
        await editQuestion(owner, question, getChanges(question));

        await sendAnswers(employee, apiRoutes.saveDraft, [answer]);

        const { draft } = await employee.callApi(apiRoutes.getAssessmentState);
        expect(draft).toMatchObject({ answers: [], draftContent: { answers: [answer] } });
    });
});

it("keeps an answer whose option's advice was edited", async () => {
    const { owner, employee, question } = await createOrganisationWithQuestion(server);
    const answers = [createAnswer(question, 'red')];
    await sendAnswers(employee, apiRoutes.saveDraft, answers);
    await editQuestion(owner, question, { options: question.options.map(option => ({ ...option, advice: 'New' })) });

    const { body } = await sendAnswers(employee, apiRoutes.submitAssessment, answers);

    expect(body.answers).toMatchObject([{ advice: 'New' }]);
});

it('keeps an offline answer to a retired question, so that the app can say so', async () => {
    const { owner, employee, question } = await createOrganisationWithQuestion(server);
    await owner.callApi(apiRoutes.setQuestionRetired, { params: question, body: { retired: true } });

    await sendAnswers(employee, apiRoutes.saveDraft, [createAnswer(question, 'red')]);

    const { draft } = await employee.callApi(apiRoutes.getAssessmentState);
    expect(draft.draftContent.answers).toMatchObject([createAnswer(question, 'red')]);
});

it('returns 400 for a questionText that PostgreSQL cannot store', async () => {
    const { employee, question } = await createOrganisationWithQuestion(server);

    const response = await sendAnswers(employee, apiRoutes.saveDraft, [
        { ...createAnswer(question, 'red'), questionText: 'a\u0000' },
    ]);

    expect(response.status).toBe(400);
});

it('loads only the question that a save answers', async () => {
    const { owner, employee, question } = await createOrganisationWithQuestion(server);
    await sendAnswers(employee, apiRoutes.saveDraft, [createAnswer(await addQuestion(owner, 'Chair'), 'red')]);
    const loadedTexts = [];
    const database = server.database.withPlugin({
        transformQuery: ({ node }) => node,
        async transformResult({ result }) {
            loadedTexts.push(...result.rows.filter(row => row.options).map(row => row.text));
            return result;
        },
    });
    const caller = { orgId: employee.user.orgId, userId: employee.user.id };

    await saveDraft({ database, clock: server.clock }, caller, {
        localId: 'draft',
        answers: [createAnswer(question, 'red')],
    });

    expect(loadedTexts).toEqual(['Desk?']);
});

describe('an answer to a confidential question', () => {
    it('stays confidential when the question is changed after the submission', async () => {
        const { owner } = await server.createOrganisation();
        const question = await addQuestion(owner, 'Sleep', { isConfidential: true });
        const assessment = await submitAnswers(owner, [createAnswer(question, 'red')]);

        await editQuestion(owner, question, { isConfidential: false });

        const { answers } = await owner.callApi(apiRoutes.getAssessment, { params: assessment });
        expect(answers).toMatchObject([{ isConfidential: true }]);
    });

    it('stays confidential when the question is changed before the submission', async () => {
        const { owner } = await server.createOrganisation();
        const question = await addQuestion(owner, 'Sleep', { isConfidential: true });
        const answers = [createAnswer(question, 'red')];
        await sendAnswers(owner, apiRoutes.saveDraft, answers);
        await editQuestion(owner, question, { isConfidential: false });

        const { body } = await sendAnswers(owner, apiRoutes.submitAssessment, answers);

        expect(body.answers).toMatchObject([{ isConfidential: true }]);
    });
});

it("gives an administrator none of a submission's draft content", async () => {
    const { owner, employee, question } = await createOrganisationWithQuestion(server);
    const assessment = await submitAnswers(employee, [createAnswer(question, 'red')]);

    const response = await owner.requestRoute(apiRoutes.getAssessment, { params: assessment });

    expect(response.text).not.toContain('draftContent');
});
