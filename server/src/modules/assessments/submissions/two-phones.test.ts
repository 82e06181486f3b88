import { apiRoutes } from '@nookwell/contract';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addQuestion, createAnswer, createOrganisationWithQuestion } from '../../../../test/assessment-fixtures.ts';
import { startTestServer } from '../../../../test/test-server.ts';

const server = await startTestServer();

/** Advances the server's clock, and returns the new time. */
function advanceTime() {
    server.clock.advance({ seconds: 1 });
    return server.clock.now().toISOString();
}

function chooseOption(question, colour) {
    return { ...createAnswer(question, colour), answeredAt: advanceTime() };
}

function sendAnswers(client, route, localId, answers, fields = {}) {
    return client.requestRoute(route, { body: { localId, answers, createdAt: advanceTime(), ...fields } });
}

const saveDraft = (client, ...request) => sendAnswers(client, apiRoutes.saveDraft, ...request);
const submitDraft = (client, ...request) => sendAnswers(client, apiRoutes.submitAssessment, ...request);
const getState = client => client.callApi(apiRoutes.getAssessmentState);
const getColours = ({ answers }) => Object.fromEntries(answers.map(answer => [answer.questionText, answer.colour]));

async function createOrganisationWithTwoQuestions() {
    const { owner, employee, question: desk } = await createOrganisationWithQuestion(server);
    return { employee, desk, chair: await addQuestion(owner, 'Chair', { required: false }) };
}

describe('a draft on two phones', () => {
    it('keeps the answers of both', async () => {
        const { employee, desk, chair } = await createOrganisationWithTwoQuestions();
        await employee.callApi(apiRoutes.saveDraft, { body: { localId: 'a', answers: [createAnswer(desk, 'green')] } });

        await employee.callApi(apiRoutes.saveDraft, { body: { localId: 'b', answers: [createAnswer(chair, 'red')] } });

        expect(getColours((await getState(employee)).draft)).toEqual({ 'Desk?': 'green', 'Chair?': 'red' });
    });

    it('keeps the newer answer when the older one arrives last', async () => {
        const { employee, desk } = await createOrganisationWithTwoQuestions();
        const offlineAnswer = chooseOption(desk, 'green');
        await saveDraft(employee, 'a', [chooseOption(desk, 'red')]);

        await saveDraft(employee, 'b', [offlineAnswer]);

        expect(getColours((await getState(employee)).draft)).toEqual({ 'Desk?': 'red' });
    });

    it('does not restore a cleared answer from an older save', async () => {
        const { employee, chair } = await createOrganisationWithTwoQuestions();
        const offlineAnswer = chooseOption(chair, 'green');
        await saveDraft(employee, 'a', [{ questionId: chair.id, optionId: null }]);

        await saveDraft(employee, 'b', [offlineAnswer]);

        expect((await getState(employee)).draft.answers).toEqual([]);
    });

    it('keeps an answer to a question that the other phone skipped later', async () => {
        const { employee, chair } = await createOrganisationWithTwoQuestions();
        await saveDraft(employee, 'a', [chooseOption(chair, 'red')]);

        await saveDraft(employee, 'b', [], { skippedQuestionIds: [chair.id] });

        expect(getColours((await getState(employee)).draft)).toEqual({ 'Chair?': 'red' });
    });

    it('lets a later answer win over one from a phone whose clock is ahead', async () => {
        const { employee, desk } = await createOrganisationWithTwoQuestions();
        const futureTime = '2030-01-01T00:00:00.000Z';
        await saveDraft(employee, 'a', [{ ...createAnswer(desk, 'green'), answeredAt: futureTime }], {
            createdAt: futureTime,
        });

        await saveDraft(employee, 'b', [chooseOption(desk, 'red')]);

        expect(getColours((await getState(employee)).draft)).toEqual({ 'Desk?': 'red' });
    });

    it('rejects a submission that lacks a newer answer from the other phone', async () => {
        const { employee, desk } = await createOrganisationWithTwoQuestions();
        const reviewedAnswer = chooseOption(desk, 'green');
        await saveDraft(employee, 'b', [chooseOption(desk, 'red')]);

        const response = await submitDraft(employee, 'a', [reviewedAnswer]);

        expect(response).toMatchObject({ status: 409, body: { code: 'edit_conflict' } });
    });

    it('keeps an offline answer that the submission of the other phone lacks, in a new draft', async () => {
        const { employee, desk, chair } = await createOrganisationWithTwoQuestions();
        const offlineAnswer = chooseOption(chair, 'red');
        await submitDraft(employee, 'a', [chooseOption(desk, 'green')]);

        await saveDraft(employee, 'b', [offlineAnswer]);

        expect(getColours((await getState(employee)).draft)).toEqual({ 'Desk?': 'green', 'Chair?': 'red' });
    });

    it('holds the last answer to each question, for any order of edits, saves and repeated saves', async () => {
        const { owner, addEmployee } = await server.createOrganisation();
        const questions = await Promise.all(['Desk', 'Chair', 'Screen'].map(topic => addQuestion(owner, topic)));
        const stepArbitrary = fc.record({
            localId: fc.constantFrom('a', 'b'),
            question: fc.constantFrom(...questions),
            colour: fc.constantFrom('green', 'amber', 'red'),
            connection: fc.constantFrom('online', 'offline', 'responseLost'),
        });

        const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 1, maxLength: 12 }), async steps => {
            const employee = await addEmployee();
            const unsentAnswers = { a: new Map(), b: new Map() };
            const sendUnsent = localId => saveDraft(employee, localId, [...unsentAnswers[localId].values()]);
            const expectedColours = {};

            for (const { localId, question, colour, connection } of steps) {
                unsentAnswers[localId].set(question.id, chooseOption(question, colour));
                expectedColours[question.text] = colour;
                if (connection !== 'offline') await sendUnsent(localId);
                if (connection === 'online') unsentAnswers[localId].clear();
            }
            await Promise.all([sendUnsent('a'), sendUnsent('b')]);

            expect(getColours((await getState(employee)).draft)).toEqual(expectedColours);
        });
        await fc.assert(property, { seed: 20270110, numRuns: 25 });
    }, 60_000);
});

describe('starting again', () => {
    it('discards the answers and dates the draft at the restart', async () => {
        const { employee, desk, chair } = await createOrganisationWithTwoQuestions();
        await saveDraft(employee, 'a', [chooseOption(desk, 'red')], { skippedQuestionIds: [chair.id] });
        const restartedAt = advanceTime();

        await saveDraft(employee, 'a', [], { restartedAt });

        expect((await getState(employee)).draft).toMatchObject({
            startedAt: restartedAt,
            answers: [],
            draftContent: { answers: [], skippedQuestionIds: [] },
        });
    });

    it("keeps only the other phone's answers from after the restart", async () => {
        const { employee, desk, chair } = await createOrganisationWithTwoQuestions();
        const earlierAnswer = chooseOption(desk, 'red');
        await saveDraft(employee, 'a', [], { restartedAt: advanceTime() });

        await saveDraft(employee, 'b', [earlierAnswer, chooseOption(chair, 'amber')]);

        expect(getColours((await getState(employee)).draft)).toEqual({ 'Chair?': 'amber' });
    });
});

describe("after a submission's response was lost", () => {
    it.each([
        ['saved', saveDraft],
        ['submitted', submitDraft],
    ])('keeps the submission, and a change that is %s as a new draft', async (_verb, sendChange) => {
        const { employee, desk, chair } = await createOrganisationWithTwoQuestions();
        await submitDraft(employee, 'a', [chooseOption(desk, 'green'), chooseOption(chair, 'green')]);

        const response = await sendChange(employee, 'a', [chooseOption(desk, 'red')]);

        const { draft, latest } = await getState(employee);
        expect(response).toMatchObject({ status: 200, body: { id: latest.id, overallLevel: 'green' } });
        expect(getColours(draft)).toEqual({ 'Desk?': 'red', 'Chair?': 'green' });
    });

    it('starts no draft for a delayed save of an earlier answer', async () => {
        const { employee, desk } = await createOrganisationWithTwoQuestions();
        const earlierAnswer = chooseOption(desk, 'red');
        await submitDraft(employee, 'a', [chooseOption(desk, 'green')]);

        await saveDraft(employee, 'a', [earlierAnswer]);

        expect((await getState(employee)).draft).toBeNull();
    });

    it('starts no draft when the submission is repeated', async () => {
        const { employee, desk } = await createOrganisationWithTwoQuestions();
        const answers = [chooseOption(desk, 'green')];
        await submitDraft(employee, 'a', answers);

        await submitDraft(employee, 'a', answers);

        expect((await getState(employee)).draft).toBeNull();
    });
});
