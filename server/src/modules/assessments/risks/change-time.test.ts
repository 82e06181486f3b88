import { apiRoutes } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { createOrganisationWithRisk } from '../../../../test/assessment-fixtures.ts';
import { startTestServer } from '../../../../test/test-server.ts';

const server = await startTestServer();

/** The risk was found on 13 January, and it is now 17 January. */
async function createEarlierRisk() {
    server.clock.setTime('2027-01-13T10:00:00Z');
    const fixture = await createOrganisationWithRisk(server);
    server.clock.setTime('2027-01-17T10:00:00Z');
    return fixture;
}

it.each([
    ['the tap', '2027-01-14T09:00:00+01:00', '2027-01-14T08:00:00.000Z'],
    ["its receipt when the phone's clock is ahead", '2028-01-01T00:00:00Z', '2027-01-17T10:00:00.000Z'],
    ["the submission when the phone's clock is behind", '2020-01-01T00:00:00Z', '2027-01-13T10:00:00.000Z'],
    ['its receipt without createdAt', undefined, '2027-01-17T10:00:00.000Z'],
])('dates a resolution at %s', async (_description, createdAt, expectedTime) => {
    const { employee, riskItem } = await createEarlierRisk();

    await employee.callApi(apiRoutes.updateRiskItem, { params: riskItem, body: { status: 'resolved', createdAt } });

    expect((await employee.callApi(apiRoutes.listRiskItems)).items[0].resolvedAt).toBe(expectedTime);
});

it('dates a resolution from a second phone no earlier than the latest undo', async () => {
    const { employee, riskItem } = await createEarlierRisk();
    const updateRiskItem = body => employee.callApi(apiRoutes.updateRiskItem, { params: riskItem, body });
    await updateRiskItem({ status: 'resolved', createdAt: '2027-01-14T00:00:00Z' });
    await updateRiskItem({ status: 'open' });

    const { resolvedAt } = await updateRiskItem({ status: 'resolved', createdAt: '2027-01-15T00:00:00Z' });

    expect(resolvedAt).toBe('2027-01-17T10:00:00.000Z');
});

it('dates a request for help at the tap', async () => {
    const { employee, riskItem } = await createEarlierRisk();
    const body = { kind: 'advice', createdAt: '2027-01-14T08:00:00.000Z' };

    expect(await employee.callApi(apiRoutes.requestAction, { params: riskItem, body })).toMatchObject(body);
});
