import { apiRoutes } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { listAllPages } from '../../../../test/list-all-pages.ts';
import { startTestServer } from '../../../../test/test-server.ts';
import {
    createRatedQuestion,
    removePerson,
    setRiskStatus,
    submitColours,
} from '../../../../test/wellbeing-requests.ts';

const server = await startTestServer();

async function createOrganisationWithRisks() {
    const { owner, addEmployee } = await server.createOrganisation();
    const employee = await addEmployee();
    const desk = await createRatedQuestion(owner, 'desk', 2);
    const chair = await createRatedQuestion(owner, 'chair', 5);
    const fire = await createRatedQuestion(owner, 'fire', 4);
    const { riskItems } = await submitColours(employee, [desk, 'red'], [chair, 'amber'], [fire, 'red']);
    return { owner, employee, desk, riskItems };
}

async function listTitles(administrator, query = {}) {
    return (await listAllPages(administrator, apiRoutes.listOpenRisks, { query })).map(risk => risk.title);
}

it.each([
    [{}, ['fire red', 'desk red', 'chair amber']],
    [{ colour: 'red' }, ['fire red', 'desk red']],
    [{ section: 'chair' }, ['chair amber']],
    [{ colour: 'red', section: 'chair' }, []],
])('lists red first, then the highest severity, for filter %j', async (query, expectedTitles) => {
    const { owner } = await createOrganisationWithRisks();
    expect(await listTitles(owner, query)).toEqual(expectedTitles);
});

it('omits a resolved item', async () => {
    const { owner, employee, riskItems } = await createOrganisationWithRisks();
    await setRiskStatus(
        employee,
        riskItems.find(risk => risk.section === 'fire'),
        'resolved'
    );
    expect(await listTitles(owner)).toEqual(['desk red', 'chair amber']);
});

it('omits the items of a superseded assessment', async () => {
    const { owner, employee, desk } = await createOrganisationWithRisks();
    await submitColours(employee, [desk, 'amber']);
    expect(await listTitles(owner)).toEqual(['desk amber']);
});

it('omits the items of a removed user', async () => {
    const { owner, employee } = await createOrganisationWithRisks();
    await removePerson(owner, employee);
    expect(await listTitles(owner)).toEqual([]);
});

it("appears in the person's access history", async () => {
    const { owner, employee } = await createOrganisationWithRisks();
    await owner.callApi(apiRoutes.listOpenRisks);
    expect(await listAllPages(employee, apiRoutes.listAccessEvents)).toMatchObject([
        { recordType: 'risks', accessType: 'opened' },
    ]);
});
