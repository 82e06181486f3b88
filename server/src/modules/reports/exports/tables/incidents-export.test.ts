import { apiRoutes } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { createIncidentRow, downloadRows, insertIncident } from '../../../../../test/evidence-fixtures.ts';
import { startTestServer } from '../../../../../test/test-server.ts';

const server = await startTestServer();

async function createOrganisationWithIncidents(incidentCount) {
    const { owner, addEmployee } = await server.createOrganisation();
    const employee = await addEmployee();
    const rows = Array.from({ length: incidentCount }, () => createIncidentRow(employee));
    await server.database.insertInto('incidents').values(rows).execute();
    return { owner, employee };
}

it('gives the time where it happened, the days off and the report', async () => {
    const { owner } = await server.createOrganisation();
    await insertIncident(server, owner, {
        firstDayOff: '2027-01-12',
        lastDayOff: '2027-01-20',
        reportStatus: 'reported',
        reportedOn: '2027-01-13',
        reportReference: 'F2508-1',
    });

    expect(await downloadRows(owner, apiRoutes.exportIncidents)).toMatchObject([
        {
            Type: 'Injury',
            'Date and time': '2027-01-12 09:30:00',
            'Time zone': 'Europe/Madrid',
            'What happened': 'Tripped over a cable',
            'Days off': '8',
            'Official report': 'Reported',
            Reference: 'F2508-1',
        },
    ]);
});

it('keeps the record and name of a deleted account', async () => {
    const { owner, employee } = await createOrganisationWithIncidents(1);
    await server.database.deleteFrom('users').where('id', '=', employee.user.id).execute();

    const rows = await downloadRows(owner, apiRoutes.exportIncidents);

    expect(rows).toMatchObject([{ Name: employee.user.displayName, 'E-mail': '' }]);
});

it("includes a leaver's record without includeLeavers", async () => {
    const { owner, employee } = await createOrganisationWithIncidents(1);
    await owner.callApi(apiRoutes.removePerson, { params: employee.user });

    expect(await downloadRows(owner, apiRoutes.exportIncidents)).toMatchObject([{ 'Left on': '2027-01-13' }]);
});

it('lists every incident of one instant across batches', async () => {
    const { owner } = await createOrganisationWithIncidents(101);

    expect(await downloadRows(owner, apiRoutes.exportIncidents)).toHaveLength(101);
});

it('writes one entry in the access history of a person whose incidents span batches', async () => {
    const { owner, employee } = await createOrganisationWithIncidents(101);

    await downloadRows(owner, apiRoutes.exportIncidents);

    expect((await employee.callApi(apiRoutes.listAccessEvents)).items).toMatchObject([
        { recordType: 'incidents', accessType: 'exported' },
    ]);
});
