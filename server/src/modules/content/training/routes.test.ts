import { apiRoutes, COUNT_LIMITS } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { addGuide, addQuestion, createAnswer, submitAnswers } from '../../../../test/assessment-fixtures.ts';
import { startTestServer } from '../../../../test/test-server.ts';

const server = await startTestServer();

async function createOrganisationWithGuide() {
    const { owner, addEmployee } = await server.createOrganisation();
    return { owner, employee: await addEmployee(), guide: await addGuide(owner) };
}

function setCompletion(client, { id }, body) {
    return client.requestRoute(apiRoutes.setTrainingCompletion, { params: { id }, body });
}

async function getCompletedAt(client) {
    return (await client.callApi(apiRoutes.listTraining)).items[0].completedAt;
}

describe('training editor', () => {
    it('lists the library by title', async () => {
        const { owner } = await server.createOrganisation();
        for (const title of ['Zoom calls', 'adjusting', 'Écran']) await addGuide(owner, title);

        const { items } = await owner.callApi(apiRoutes.listTraining);

        expect(items.map(item => item.title)).toEqual(['adjusting', 'Écran', 'Zoom calls']);
    });

    it('clears markdown when a guide becomes a video', async () => {
        const { owner, guide } = await createOrganisationWithGuide();
        const body = { type: 'video', title: 'Video', videoUrl: 'https://example.com/chair.mp4' };

        await owner.callApi(apiRoutes.updateTrainingItem, { params: guide, body: { ...body, version: 1 } });

        expect(await owner.callApi(apiRoutes.getTrainingItem, { params: guide })).toMatchObject({
            ...body,
            markdown: null,
        });
    });

    it('returns 400 for a videoUrl that is not https', async () => {
        const { owner } = await server.createOrganisation();
        const body = { type: 'video', title: 'Video', videoUrl: 'http://example.com/chair.mp4' };

        expect((await owner.requestRoute(apiRoutes.createTrainingItem, { body })).status).toBe(400);
    });

    it('returns limit_reached for one item too many', async () => {
        const { owner, organisation } = await server.createOrganisation();
        const body = { type: 'guide', title: 'Guide', markdown: 'Text' };
        const rows = Array(COUNT_LIMITS.trainingItems).fill({ ...body, orgId: organisation.id });
        await server.database.insertInto('trainingItems').values(rows).execute();

        expect((await owner.requestRoute(apiRoutes.createTrainingItem, { body })).body.code).toBe('limit_reached');
    });

    it('removes only the deleted item from the links of questions and past risks', async () => {
        const { owner, employee, guide } = await createOrganisationWithGuide();
        const keptGuide = await addGuide(owner, 'Kept');
        const question = await addQuestion(owner, 'Desk', { trainingIds: [guide.id, keptGuide.id] });
        await submitAnswers(employee, [createAnswer(question, 'red')]);

        await owner.callApi(apiRoutes.deleteTrainingItem, { params: guide });

        const [greenOption, amberOption, redOption] = question.options;
        const expectedOptions = [greenOption, amberOption, { ...redOption, trainingIds: [keptGuide.id] }];
        expect((await owner.callApi(apiRoutes.listQuestions)).items[0].options).toEqual(expectedOptions);
        expect((await employee.callApi(apiRoutes.listRiskItems)).items).toMatchObject([
            { trainingIds: [keptGuide.id] },
        ]);
    });
});

describe('PUT /training/:id/completion', () => {
    it('completes the item for the caller only', async () => {
        const { owner, employee, guide } = await createOrganisationWithGuide();

        await setCompletion(employee, guide, { isCompleted: true });

        expect(await getCompletedAt(employee)).toBe(server.clock.now().toISOString());
        expect(await getCompletedAt(owner)).toBeNull();
    });

    it('keeps the first completedAt on a repeat', async () => {
        const { employee, guide } = await createOrganisationWithGuide();
        await setCompletion(employee, guide, { isCompleted: true, createdAt: '2027-01-01T09:00:00+01:00' });

        const { body } = await setCompletion(employee, guide, { isCompleted: true });

        expect(body.completedAt).toBe('2027-01-01T08:00:00.000Z');
    });

    it('undoes a completion', async () => {
        const { employee, guide } = await createOrganisationWithGuide();
        await setCompletion(employee, guide, { isCompleted: true });

        await setCompletion(employee, guide, { isCompleted: false });

        expect(await getCompletedAt(employee)).toBeNull();
    });

    it('returns data_deleted for a completion that was queued before the deletion', async () => {
        const { employee, guide } = await createOrganisationWithGuide();
        await employee.callApi(apiRoutes.deleteMyData);

        const response = await setCompletion(employee, guide, { isCompleted: true, createdAt: '2027-01-01T09:00:00Z' });

        expect(response.body.code).toBe('data_deleted');
        expect(await getCompletedAt(employee)).toBeNull();
    });
});

it("shows an administrator a person's completions", async () => {
    const { owner, employee, guide } = await createOrganisationWithGuide();
    await setCompletion(employee, guide, { isCompleted: true });

    const { items } = await owner.callApi(apiRoutes.listPersonTraining, { params: employee.user });

    expect(items).toMatchObject([{ id: guide.id, completedAt: expect.any(String) }]);
});

it("records an administrator's access to a person's completions", async () => {
    const { owner, employee } = await createOrganisationWithGuide();

    await owner.callApi(apiRoutes.listPersonTraining, { params: employee.user });

    expect((await employee.callApi(apiRoutes.listAccessEvents)).items).toMatchObject([{ recordType: 'training' }]);
});
