import { apiRoutes } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { addGuide, createQuestionInput } from '../../../../test/assessment-fixtures.ts';
import { startTestServer } from '../../../../test/test-server.ts';

const server = await startTestServer();

function completeItem(client, { id }) {
    return client.callApi(apiRoutes.setTrainingCompletion, { params: { id }, body: { isCompleted: true } });
}

async function listPersonTraining(administrator, { user }) {
    return (await administrator.callApi(apiRoutes.listPersonTraining, { params: user })).items;
}

/** An organisation whose employee has completed the guide "Fire safety" before its deletion. */
async function createFixture() {
    const { owner, addEmployee } = await server.createOrganisation();
    const employee = await addEmployee();
    const guide = await addGuide(owner, 'Fire safety');
    const { completedAt } = await completeItem(employee, guide);
    await owner.callApi(apiRoutes.deleteTrainingItem, { params: guide });
    return { owner, employee, guide, completedAt };
}

it("keeps the completion in the person's record", async () => {
    const { owner, employee, completedAt } = await createFixture();

    expect(await listPersonTraining(owner, employee)).toMatchObject([
        { title: 'Fire safety', completedAt, isDeleted: true },
    ]);
});

it('keeps the completion in the training export', async () => {
    const { owner } = await createFixture();

    expect((await owner.sendRequest('GET', '/exports/training.csv')).text).toContain('Fire safety');
});

it("keeps the completion in the person's download", async () => {
    const { employee, completedAt } = await createFixture();

    const { body } = await employee.sendRequest('GET', '/me/data');

    expect(body.trainingCompletions).toMatchObject([{ title: 'Fire safety', completedAt }]);
});

it('omits the guide from the record of a person who has not completed it', async () => {
    const { owner } = await createFixture();

    expect(await listPersonTraining(owner, owner)).toEqual([]);
});

it('omits the guide from the library', async () => {
    const { employee } = await createFixture();

    expect((await employee.callApi(apiRoutes.listTraining)).items).toEqual([]);
});

it.each(['getTrainingItem', 'updateTrainingItem'])('returns 404 for %s', async routeName => {
    const { owner, guide } = await createFixture();
    const route = apiRoutes[routeName];

    expect((await owner.requestRoute(route, { params: guide, body: route.body && guide })).status).toBe(404);
});

it('rejects a new link to the guide', async () => {
    const { owner, guide } = await createFixture();
    const body = createQuestionInput('Desk', { trainingIds: [guide.id] });

    expect((await owner.requestRoute(apiRoutes.createQuestion, { body })).body.code).toBe('invalid_training_link');
});

it('records a completion that arrives after the deletion', async () => {
    const { owner, guide } = await createFixture();

    await completeItem(owner, guide);

    expect(await listPersonTraining(owner, owner)).toMatchObject([{ title: 'Fire safety' }]);
});
