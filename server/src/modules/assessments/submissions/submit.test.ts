import { apiRoutes } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import {
    addQuestion,
    createAnswer,
    createOrganisationWithQuestion,
    createOrganisationWithRisk,
    submitAnswers,
} from '../../../../test/assessment-fixtures.ts';
import { listAllPages } from '../../../../test/list-all-pages.ts';
import { startTestServer } from '../../../../test/test-server.ts';

const server = await startTestServer();

function requestSubmit(client, answers, localId = 'submission-1') {
    return client.requestRoute(apiRoutes.submitAssessment, { body: { localId, answers } });
}

describe('POST /assessments/submit', () => {
    it('gives a red level, a score and two risk items for an amber, a green and a red answer', async () => {
        const { owner, employee, question } = await createOrganisationWithQuestion(server);
        const answers = [
            createAnswer(question, 'amber'),
            createAnswer(await addQuestion(owner, 'Chair'), 'green'),
            createAnswer(await addQuestion(owner, 'Screen'), 'red'),
        ];

        const { status, body } = await requestSubmit(employee, answers);

        expect(status).toBe(201);
        expect(body).toMatchObject({ status: 'submitted', overallLevel: 'red', score: 6, comparison: null });
        expect(body.riskItems).toMatchObject([
            { title: 'Screen red', severity: 4, status: 'open' },
            { title: 'Desk amber', severity: 2, advice: 'Adjust Desk' },
        ]);
    });

    it('titles an untitled green answer with its question and label', async () => {
        const { employee, question } = await createOrganisationWithQuestion(server);

        const assessment = await submitAnswers(employee, [createAnswer(question, 'green')]);

        expect(assessment).toMatchObject({ overallLevel: 'green', answers: [{ title: 'Desk? Fine' }], riskItems: [] });
    });

    it('names the unanswered required question and stores nothing', async () => {
        const { owner, employee, question } = await createOrganisationWithQuestion(server);
        const unansweredQuestion = await addQuestion(owner, 'Chair');

        const { body } = await requestSubmit(employee, [createAnswer(question, 'red')]);

        expect(body).toEqual({ code: 'answers_incomplete', message: expect.stringContaining(unansweredQuestion.id) });
        expect((await employee.callApi(apiRoutes.listAssessments)).items).toEqual([]);
    });

    it('requires at least one answer', async () => {
        const { owner } = await server.createOrganisation();
        await addQuestion(owner, 'Optional', { required: false });

        expect((await requestSubmit(owner, [])).body.code).toBe('answers_incomplete');
    });

    it('needs no answer to an optional question', async () => {
        const { owner, employee, question } = await createOrganisationWithQuestion(server);
        await addQuestion(owner, 'Optional', { required: false });

        expect((await requestSubmit(employee, [createAnswer(question, 'green')])).status).toBe(201);
    });

    it('drops the answer to a retired question', async () => {
        const { owner, employee, question } = await createOrganisationWithQuestion(server);
        const retired = await addQuestion(owner, 'Retired');
        await owner.callApi(apiRoutes.setQuestionRetired, { params: retired, body: { retired: true } });

        const assessment = await submitAnswers(employee, [
            createAnswer(question, 'green'),
            createAnswer(retired, 'red'),
        ]);

        expect(assessment).toMatchObject({ overallLevel: 'green', answers: [{ questionId: question.id }] });
    });

    it('rejects a deleted option of an optional question', async () => {
        const { owner, employee, question } = await createOrganisationWithQuestion(server);
        const edited = await addQuestion(owner, 'Optional', { required: false });
        const options = edited.options.filter(option => option.riskColour !== 'red');
        await owner.callApi(apiRoutes.updateQuestion, { params: edited, body: { ...edited, options } });

        const response = await requestSubmit(employee, [createAnswer(question, 'green'), createAnswer(edited, 'red')]);

        expect(response.body.code).toBe('invalid_answer');
    });

    it('stores one assessment for five simultaneous requests with one localId', async () => {
        const { employee, question } = await createOrganisationWithQuestion(server);
        const answers = [createAnswer(question, 'red')];

        const responses = await Promise.all([1, 2, 3, 4, 5].map(() => requestSubmit(employee, answers)));

        expect(responses.map(response => response.status).sort()).toEqual([200, 200, 200, 200, 201]);
        expect(new Set(responses.map(response => response.text)).size).toBe(1);
        expect(await listAllPages(employee, apiRoutes.listAssessments)).toHaveLength(1);
    });

    it('leaves one current assessment after simultaneous requests with different localIds', async () => {
        const { employee, question } = await createOrganisationWithQuestion(server);

        await Promise.all([1, 2, 3].map(() => submitAnswers(employee, [createAnswer(question, 'red')])));

        const history = await listAllPages(employee, apiRoutes.listAssessments);
        expect(history.map(assessment => assessment.status)).toEqual(['submitted', 'superseded', 'superseded']);
        expect((await employee.callApi(apiRoutes.listRiskItems)).items).toMatchObject([
            { assessmentId: history[0].id },
        ]);
    });

    it('does not resubmit a superseded localId', async () => {
        const { employee, question, assessment } = await createOrganisationWithRisk(server);
        await submitAnswers(employee, [createAnswer(question, 'green')]);

        const response = await requestSubmit(employee, [createAnswer(question, 'red')], assessment.localId);

        expect(response).toMatchObject({ status: 200, body: { id: assessment.id, status: 'superseded' } });
    });

    it('lets two users use the same localId', async () => {
        const { owner, employee, question } = await createOrganisationWithQuestion(server);
        await requestSubmit(owner, [createAnswer(question, 'red')]);

        const response = await requestSubmit(employee, [createAnswer(question, 'green')]);

        expect(response).toMatchObject({ status: 201, body: { userId: employee.user.id } });
    });

    it('shows what improved since the previous assessment', async () => {
        const { employee, question, assessment } = await createOrganisationWithRisk(server);

        const { comparison } = await submitAnswers(employee, [createAnswer(question, 'amber')]);

        expect(comparison).toEqual({
            previousSubmittedAt: assessment.submittedAt,
            previousScore: 4,
            improvements: [
                {
                    questionId: question.id,
                    title: 'Desk red',
                    previousColour: 'red',
                    previousSeverity: 4,
                    colour: 'amber',
                    severity: 2,
                },
            ],
            regressions: [],
        });
    });

    it('shows what got worse since the previous assessment', async () => {
        const { employee, question } = await createOrganisationWithQuestion(server);
        await submitAnswers(employee, [createAnswer(question, 'green')]);

        const { comparison } = await submitAnswers(employee, [createAnswer(question, 'red')]);

        expect(comparison.regressions).toMatchObject([{ title: 'Desk red', previousColour: 'green', colour: 'red' }]);
    });
});

describe('GET /assessments/:id', () => {
    it('shows the old text and rating after the question is edited', async () => {
        const { owner, employee, question, assessment } = await createOrganisationWithRisk(server);
        const options = question.options.map(option => ({ ...option, label: 'New', riskTitle: 'New', severity: 5 }));
        await owner.callApi(apiRoutes.updateQuestion, {
            params: question,
            body: { ...question, text: 'New?', options },
        });

        expect(await employee.callApi(apiRoutes.getAssessment, { params: assessment })).toEqual(assessment);
    });

    it('keeps the risk items of a superseded assessment', async () => {
        const { employee, question, assessment, riskItem } = await createOrganisationWithRisk(server);
        await submitAnswers(employee, [createAnswer(question, 'green')]);

        const pastAssessment = await employee.callApi(apiRoutes.getAssessment, { params: assessment });

        expect(pastAssessment).toMatchObject({ status: 'superseded', riskItems: [riskItem] });
    });

    it('returns 404 to another employee', async () => {
        const { addEmployee, assessment } = await createOrganisationWithRisk(server);

        expect((await (await addEmployee()).requestRoute(apiRoutes.getAssessment, { params: assessment })).status).toBe(
            404
        );
    });

    it("records an administrator's access, and not the person's own", async () => {
        const { owner, employee, assessment } = await createOrganisationWithRisk(server);

        for (const client of [employee, owner]) await client.callApi(apiRoutes.getAssessment, { params: assessment });

        expect((await employee.callApi(apiRoutes.listAccessEvents)).items).toMatchObject([
            { administratorName: 'Owner', recordType: 'assessment', accessType: 'opened' },
        ]);
    });
});

it("lists a person's assessments for an administrator, without the answers", async () => {
    const { owner, employee } = await createOrganisationWithRisk(server);

    const { items } = await owner.callApi(apiRoutes.listPersonAssessments, { params: employee.user });

    expect(items).toMatchObject([
        { overallLevel: 'red', redCount: 1, amberCount: 0, person: { id: employee.user.id } },
    ]);
    expect(items[0]).not.toHaveProperty('answers');
});
