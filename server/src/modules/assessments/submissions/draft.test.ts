import { apiRoutes } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import {
    addQuestion,
    createAnswer,
    createOrganisationWithQuestion,
    submitAnswers,
} from '../../../../test/assessment-fixtures.ts';
import { startTestServer } from '../../../../test/test-server.ts';

const server = await startTestServer();

const EARLIER_TIME = '2027-01-12T09:00:00.000Z';
const LATER_TIME = '2027-01-12T09:00:01.000Z';

function saveDraft(client, answers, fields = {}) {
    return client.requestRoute(apiRoutes.saveDraft, { body: { localId: 'draft-1', answers, ...fields } });
}

async function getDraft(client) {
    return (await client.callApi(apiRoutes.getAssessmentState)).draft;
}

describe('PUT /assessments/draft', () => {
    it('replaces the answer to the same question', async () => {
        const { employee, question } = await createOrganisationWithQuestion(server);
        await saveDraft(employee, [createAnswer(question, 'red')], { createdAt: EARLIER_TIME });

        await saveDraft(employee, [createAnswer(question, 'green')]);

        expect(await getDraft(employee)).toMatchObject({ status: 'draft', answers: [createAnswer(question, 'green')] });
    });

    it('keeps the time of the first save as startedAt', async () => {
        const { employee, question } = await createOrganisationWithQuestion(server);
        await saveDraft(employee, [createAnswer(question, 'red')], { createdAt: EARLIER_TIME });

        await saveDraft(employee, [createAnswer(question, 'green')]);

        expect(await getDraft(employee)).toMatchObject({ startedAt: EARLIER_TIME });
    });

    it('hides a draft from administrators', async () => {
        const { owner, employee, question } = await createOrganisationWithQuestion(server);

        const { body: draft } = await saveDraft(employee, [createAnswer(question, 'red')]);

        expect((await owner.requestRoute(apiRoutes.getAssessment, { params: draft })).status).toBe(404);
        expect((await owner.requestRoute(apiRoutes.downloadAssessmentReport, { params: draft })).status).toBe(404);
        expect((await owner.requestRoute(apiRoutes.signOffAssessment, { params: draft, body: {} })).status).toBe(404);
        expect((await owner.callApi(apiRoutes.listPersonAssessments, { params: employee.user })).items).toEqual([]);
    });

    it('drops the answers to a retired question and a deleted option, and keeps the valid one', async () => {
        const { owner, employee, question } = await createOrganisationWithQuestion(server);
        const retired = await addQuestion(owner, 'Retired');
        const edited = await addQuestion(owner, 'Edited');
        await owner.callApi(apiRoutes.setQuestionRetired, { params: retired, body: { retired: true } });
        const options = edited.options.filter(option => option.riskColour !== 'red');
        await owner.callApi(apiRoutes.updateQuestion, { params: edited, body: { ...edited, options } });
        await addQuestion(owner, 'Added');

        const { body } = await saveDraft(
            employee,
            [question, retired, edited].map(item => createAnswer(item, 'red'))
        );

        expect(body.answers).toMatchObject([createAnswer(question, 'red')]);
    });

    it('returns 400 and stores nothing for an option of another question', async () => {
        const { owner, employee, question } = await createOrganisationWithQuestion(server);
        const { optionId } = createAnswer(await addQuestion(owner, 'Chair'), 'red');

        const response = await saveDraft(employee, [{ questionId: question.id, optionId }]);

        expect(response).toMatchObject({ status: 400, body: { code: 'invalid_answer' } });
        expect(await getDraft(employee)).toBeNull();
    });

    it("returns 400 and stores nothing for another organisation's question", async () => {
        const { employee } = await createOrganisationWithQuestion(server);
        const { question: foreignQuestion } = await createOrganisationWithQuestion(server);

        const response = await saveDraft(employee, [createAnswer(foreignQuestion, 'red')]);

        expect(response).toMatchObject({ status: 400, body: { code: 'invalid_answer' } });
        expect(await getDraft(employee)).toBeNull();
    });

    it('ignores a save that arrives after a newer one', async () => {
        const { employee, question } = await createOrganisationWithQuestion(server);
        await saveDraft(employee, [createAnswer(question, 'green')], { createdAt: LATER_TIME });

        const response = await saveDraft(employee, [createAnswer(question, 'red')], { createdAt: EARLIER_TIME });

        expect(response.status).toBe(200);
        expect((await getDraft(employee)).answers).toMatchObject([{ colour: 'green' }]);
    });

    it("takes the localId of a second device's save", async () => {
        const { employee, question } = await createOrganisationWithQuestion(server);
        await saveDraft(employee, [], { createdAt: EARLIER_TIME });

        await saveDraft(employee, [createAnswer(question, 'red')], { localId: 'device-2', createdAt: LATER_TIME });

        expect(await getDraft(employee)).toMatchObject({ localId: 'device-2', answers: [{ colour: 'red' }] });
    });

    it('returns a submitted localId unchanged', async () => {
        const { employee, question } = await createOrganisationWithQuestion(server);
        await submitAnswers(employee, [createAnswer(question, 'red')], 'draft-1');

        const { body } = await saveDraft(employee, [createAnswer(question, 'green')]);

        expect(body).toMatchObject({ status: 'submitted', answers: [{ colour: 'red' }] });
        expect(await getDraft(employee)).toBeNull();
    });

    it("rejects a second device's draft that is older than the latest submission", async () => {
        const { employee, question } = await createOrganisationWithQuestion(server);
        await submitAnswers(employee, [createAnswer(question, 'red')]);

        const response = await saveDraft(employee, [], { createdAt: EARLIER_TIME });

        expect(response.body.code).toBe('assessment_superseded');
        expect(await getDraft(employee)).toBeNull();
    });

    it('leaves no draft when saves race with the submission', async () => {
        const { employee, question } = await createOrganisationWithQuestion(server);
        const answers = [createAnswer(question, 'red')];

        await Promise.all([
            saveDraft(employee, answers),
            submitAnswers(employee, answers, 'draft-1'),
            saveDraft(employee, answers),
        ]);

        const state = await employee.callApi(apiRoutes.getAssessmentState);
        expect(state).toMatchObject({ draft: null, latest: { localId: 'draft-1' } });
    });

    it('returns data_deleted for a draft that was queued before the deletion', async () => {
        const { employee, question } = await createOrganisationWithQuestion(server);
        await employee.callApi(apiRoutes.deleteMyData);

        const response = await saveDraft(employee, [createAnswer(question, 'red')], { createdAt: EARLIER_TIME });

        expect(response.body.code).toBe('data_deleted');
        expect(await getDraft(employee)).toBeNull();
    });
});
