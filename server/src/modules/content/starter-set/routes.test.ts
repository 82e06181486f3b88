import { apiRoutes, COUNT_LIMITS } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { addQuestion, insertQuestions, listAuditEvents, submitAnswers } from '../../../../test/assessment-fixtures.ts';
import { startTestServer } from '../../../../test/test-server.ts';

const server = await startTestServer();

describe('POST /orgs/current/starter-set', () => {
    it('adds the questions after the existing ones', async () => {
        const { owner } = await server.createOrganisation();
        await addQuestion(owner, 'Own');

        const { questionCount } = await owner.callApi(apiRoutes.importStarterSet);

        const { items } = await owner.callApi(apiRoutes.listQuestions);
        expect(items).toHaveLength(questionCount + 1);
        expect(items.slice(0, 2).map(item => item.text)).toEqual(['Own?', 'Where do you do most of your work?']);
    });

    it('links a risk to a guide that the employee can open', async () => {
        const { owner, addEmployee } = await server.createOrganisation();
        await owner.callApi(apiRoutes.importStarterSet);
        const employee = await addEmployee();
        const { items } = await employee.callApi(apiRoutes.listQuestions);
        const firstOptions = items.map(({ id, options }) => ({ questionId: id, optionId: options[0].id }));

        const { riskItems } = await submitAnswers(employee, firstOptions);

        const [id] = riskItems.find(item => item.title === 'Working from a sofa or bed').trainingIds;
        const guide = await employee.callApi(apiRoutes.getTrainingItem, { params: { id } });
        expect(guide.markdown).toContain('## Choose the surface');
    });

    it.each([
        ['de', 'Wo arbeitest du die meiste Zeit?'],
        ['es', '¿Dónde trabajas la mayor parte del tiempo?'],
    ])('imports the questions in the language of the caller: %s', async (language, expectedText) => {
        const { owner, addAdministrator } = await server.createOrganisation();
        const administrator = await addAdministrator({ language });

        await administrator.callApi(apiRoutes.importStarterSet);

        expect((await owner.callApi(apiRoutes.listQuestions)).items[0].text).toBe(expectedText);
    });

    it.each([
        ['de', 'Schreibtisch, Tastatur und Maus einrichten', '## Wähle die Arbeitsfläche'],
        ['es', 'Prepara la mesa, el teclado y el ratón', '## Elige la superficie'],
    ])('links guides in the language of the caller: %s', async (language, expectedTitle, expectedHeading) => {
        const { owner } = await server.createOrganisation();
        await owner.callApi(apiRoutes.updateMe, { body: { language } });

        await owner.callApi(apiRoutes.importStarterSet);

        const { items } = await owner.callApi(apiRoutes.listQuestions);
        const [id] = items[0].options[0].trainingIds;
        expect(await owner.callApi(apiRoutes.getTrainingItem, { params: { id } })).toMatchObject({
            title: expectedTitle,
            markdown: expect.stringContaining(expectedHeading),
        });
    });

    it('imports once when requests are simultaneous', async () => {
        const { owner } = await server.createOrganisation();

        const responses = await Promise.all([1, 2, 3].map(() => owner.requestRoute(apiRoutes.importStarterSet)));

        expect(responses.map(response => response.status).sort()).toEqual([201, 409, 409]);
        const { trainingCount } = responses.find(response => response.status === 201).body;
        expect((await owner.callApi(apiRoutes.listTraining)).items).toHaveLength(trainingCount);
        expect(await listAuditEvents(owner)).toMatchObject([{ type: 'starter_set_imported' }]);
    });

    it('stores nothing when the questions would exceed the limit', async () => {
        const { owner } = await server.createOrganisation();
        await insertQuestions(server, owner.user.orgId, COUNT_LIMITS.activeQuestions - 1);

        const response = await owner.requestRoute(apiRoutes.importStarterSet);

        expect(response.body.code).toBe('limit_reached');
        expect((await owner.callApi(apiRoutes.listTraining)).items).toEqual([]);
        expect((await owner.callApi(apiRoutes.getMe)).organisation.isStarterSetImported).toBe(false);
    });
});
