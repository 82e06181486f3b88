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

it('counts an absence without an end up to the date where it happened', async () => {
    const { owner } = await server.createOrganisation();
    // At 10:00 UTC on 13 January, it is 14 January on Kiritimati.
    await insertIncident(server, owner, { timezone: 'Pacific/Kiritimati', firstDayOff: '2027-01-13' });

    expect(await downloadRows(owner, apiRoutes.exportIncidents)).toMatchObject([{ 'Days off': '2' }]);
});

it('gives the reported type and time of a corrected record', async () => {
    const { owner } = await server.createOrganisation();
    await insertIncident(server, owner, { originalKind: 'near_miss', originalOccurredAt: '2027-01-11T08:30:00Z' });

    expect(await downloadRows(owner, apiRoutes.exportIncidents)).toMatchObject([
        { 'Type before correction': 'Near miss', 'Time before correction': '2027-01-11 09:30:00' },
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
