import { apiRoutes, COUNT_LIMITS } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import {
    addGuide,
    addQuestion,
    createQuestionInput,
    insertQuestions,
    listAuditEvents,
} from '../../../../test/assessment-fixtures.ts';
import { startTestServer } from '../../../../test/test-server.ts';

const server = await startTestServer();

async function listTexts(client, query?) {
    return (await client.callApi(apiRoutes.listQuestions, { query })).items.map(question => question.text);
}

function setRetired(client, { id }, retired) {
    return client.requestRoute(apiRoutes.setQuestionRetired, { params: { id }, body: { retired } });
}

describe('POST /questions', () => {
    it('adds each question last', async () => {
        const { owner, addEmployee } = await server.createOrganisation();

        for (const topic of ['First', 'Second', 'Third']) await addQuestion(owner, topic);

        expect(await listTexts(await addEmployee())).toEqual(['First?', 'Second?', 'Third?']);
    });

    it("stores an option's link to a guide", async () => {
        const { owner } = await server.createOrganisation();
        const guide = await addGuide(owner);

        await addQuestion(owner, 'Desk', { trainingIds: [guide.id] });

        const { items } = await owner.callApi(apiRoutes.listQuestions);
        expect(items[0].options[2]).toMatchObject({ riskColour: 'red', trainingIds: [guide.id] });
    });

    it("rejects a link to another organisation's training", async () => {
        const { owner } = await server.createOrganisation();
        const foreignGuide = await addGuide((await server.createOrganisation()).owner);

        const body = createQuestionInput('Desk', { trainingIds: [foreignGuide.id] });
        const response = await owner.requestRoute(apiRoutes.createQuestion, { body });

        expect(response.body.code).toBe('invalid_training_link');
        expect(await listTexts(owner)).toEqual([]);
    });

    it.each([
        ['one option', [{ label: 'Yes', riskColour: 'green', severity: 1 }]],
        ['a red option without riskTitle', ['Yes', 'No'].map(label => ({ label, riskColour: 'red', severity: 4 }))],
    ])('returns 400 for %s', async (_name, options) => {
        const { owner } = await server.createOrganisation();

        const response = await owner.requestRoute(apiRoutes.createQuestion, {
            body: createQuestionInput('Desk', { options }),
        });

        expect(response.status).toBe(400);
    });
});

describe('the limit of active questions', () => {
    async function createOrganisationBelowLimit() {
        const { owner } = await server.createOrganisation();
        await insertQuestions(server, owner.user.orgId, COUNT_LIMITS.activeQuestions - 1);
        return owner;
    }

    it('holds when requests are simultaneous', async () => {
        const owner = await createOrganisationBelowLimit();

        const body = createQuestionInput('Last');
        const responses = await Promise.all(
            [1, 2, 3].map(() => owner.requestRoute(apiRoutes.createQuestion, { body }))
        );

        expect(responses.map(response => response.status).sort()).toEqual([201, 409, 409]);
    });

    it('holds when a question is restored', async () => {
        const owner = await createOrganisationBelowLimit();
        const question = await addQuestion(owner, 'Retired');
        await setRetired(owner, question, true);
        await addQuestion(owner, 'Replacement');

        expect((await setRetired(owner, question, false)).body.code).toBe('limit_reached');
    });
});

describe('PUT /questions/:id', () => {
    it('keeps the ids of existing options', async () => {
        const { owner } = await server.createOrganisation();
        const question = await addQuestion(owner, 'Desk');
        const options = question.options.toReversed();

        await owner.callApi(apiRoutes.updateQuestion, {
            params: question,
            body: { ...question, text: 'Table?', options },
        });

        expect((await owner.callApi(apiRoutes.listQuestions)).items).toEqual([
            { ...question, text: 'Table?', options, version: 2 },
        ]);
    });

    it('gives a new id to a repeated option and to an option of another question', async () => {
        const { owner } = await server.createOrganisation();
        const question = await addQuestion(owner, 'Desk');
        const [foreignOption] = (await addQuestion(owner, 'Chair')).options;
        const options = [question.options[0], question.options[0], foreignOption];

        const updated = await owner.callApi(apiRoutes.updateQuestion, {
            params: question,
            body: { ...question, options },
        });

        expect(new Set([foreignOption, ...updated.options].map(option => option.id)).size).toBe(4);
    });
});

describe('GET /questions', () => {
    it('lists a retired question only with includeRetired', async () => {
        const { owner } = await server.createOrganisation();
        await setRetired(owner, await addQuestion(owner, 'Desk'), true);

        expect(await listTexts(owner)).toEqual([]);
        expect(await listTexts(owner, { includeRetired: 'true' })).toEqual(['Desk?']);
    });

    it('returns 403 when an employee sets includeRetired', async () => {
        const employee = await (await server.createOrganisation()).addEmployee();

        const response = await employee.requestRoute(apiRoutes.listQuestions, { query: { includeRetired: 'true' } });

        expect(response.status).toBe(403);
    });
});

describe('PUT /questions/order', () => {
    it('reorders the active questions around the position of a retired one', async () => {
        const { owner } = await server.createOrganisation();
        const first = await addQuestion(owner, 'First');
        const second = await addQuestion(owner, 'Second');
        const third = await addQuestion(owner, 'Third');
        await setRetired(owner, second, true);

        await owner.callApi(apiRoutes.reorderQuestions, { body: { ids: [third.id, first.id], version: 1 } });

        await setRetired(owner, second, false);
        expect(await listTexts(owner)).toEqual(['Third?', 'Second?', 'First?']);
    });

    it.each([
        ['omits a question', (_first, second) => [second]],
        ['repeats a question', (_first, second) => [second, second]],
        ['has an unknown id', (first, second) => [second, first, crypto.randomUUID()]],
    ])('returns order_outdated when ids %s', async (_name, createIds) => {
        const { owner } = await server.createOrganisation();
        const ids = createIds((await addQuestion(owner, 'First')).id, (await addQuestion(owner, 'Second')).id);

        const response = await owner.requestRoute(apiRoutes.reorderQuestions, { body: { ids, version: 1 } });

        expect(response.body.code).toBe('order_outdated');
    });
});

it('writes one audit event for each change to the questions', async () => {
    const { owner } = await server.createOrganisation();
    const question = await addQuestion(owner, 'Desk');
    await owner.callApi(apiRoutes.updateQuestion, { params: question, body: { ...question, text: 'Table?' } });
    for (const retired of [true, true, false]) await setRetired(owner, question, retired);
    await owner.callApi(apiRoutes.reorderQuestions, { body: { ids: [question.id], version: 1 } });

    expect(await listAuditEvents(owner)).toMatchObject([
        { type: 'question_created', actorName: 'Owner', detail: 'Desk?' },
        { type: 'question_edited', detail: 'Table?' },
        { type: 'question_retired' },
        { type: 'question_restored' },
        { type: 'questions_reordered' },
    ]);
});
