import { apiRoutes } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { startTestServer } from '../../../../test/test-server.ts';
import { recordExport, recordView } from './record-access.ts';

const server = await startTestServer();

function recordAccessBy(administrator, subject, accessType = 'opened') {
    const recordAccess = accessType === 'opened' ? recordView : recordExport;
    return recordAccess(server, { ...administrator.user, userId: administrator.user.id }, 'assessment', [
        subject.user.id,
    ]);
}

const listEvents = async member => (await member.callApi(apiRoutes.listAccessEvents)).items;

it('shows the subject alone who accessed what, and when', async () => {
    const { owner, addEmployee } = await server.createOrganisation();
    const [employee, otherEmployee] = [await addEmployee(), await addEmployee()];

    await recordAccessBy(owner, employee);

    expect(await listEvents(employee)).toMatchObject([
        {
            administratorName: 'Owner',
            recordType: 'assessment',
            accessType: 'opened',
            createdAt: server.clock.now().toISOString(),
        },
    ]);
    expect(await listEvents(otherEmployee)).toEqual([]);
});

it.each([
    ['opened', 9, 1],
    ['opened', 10, 2],
    ['exported', 0, 2],
])('lists a record %s twice, %i minutes apart, %i time(s)', async (accessType, minutes, expectedCount) => {
    const { owner, addEmployee } = await server.createOrganisation();
    const employee = await addEmployee();

    await recordAccessBy(owner, employee, accessType);
    server.clock.advance({ minutes });
    await recordAccessBy(owner, employee, accessType);

    expect(await listEvents(employee)).toHaveLength(expectedCount);
});

it("omits an administrator's access to their own records", async () => {
    const { owner } = await server.createOrganisation();

    await recordAccessBy(owner, owner);

    expect(await listEvents(owner)).toEqual([]);
});
