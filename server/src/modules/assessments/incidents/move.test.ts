import { apiRoutes } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { createIncident } from '../../../../test/incident-requests.ts';
import { startTestServer } from '../../../../test/test-server.ts';

const server = await startTestServer();

const listOwnIncidents = async member =>
    (await member.callApi(apiRoutes.listIncidents, { query: { scope: 'own' } })).items;
const requestMove = (administrator, { id, version }, person) =>
    administrator.requestRoute(apiRoutes.moveIncident, { params: { id }, body: { version, userId: person.user.id } });

/** The owner has recorded `incident` for `colleague` instead of `injuredPerson`. */
async function createFixture() {
    const organisation = await server.createOrganisation();
    const colleague = await organisation.addEmployee({ displayName: 'Colleague' });
    const injuredPerson = await organisation.addEmployee({ displayName: 'Injured Person' });
    const incident = await createIncident(organisation.owner, { userId: colleague.user.id });
    return { ...organisation, colleague, injuredPerson, incident };
}

it('gives the record to the new person alone', async () => {
    const { addAdministrator, colleague, injuredPerson, incident } = await createFixture();

    await requestMove(await addAdministrator({ adminScope: 'workstation' }), incident, injuredPerson);

    expect(await listOwnIncidents(colleague)).toEqual([]);
    expect(await listOwnIncidents(injuredPerson)).toMatchObject([{ id: incident.id, personName: 'Injured Person' }]);
});

it('audits a repeated move once for each person', async () => {
    const { owner, injuredPerson, incident } = await createFixture();
    await requestMove(owner, incident, injuredPerson);

    const { status } = await requestMove(owner, incident, injuredPerson);

    expect(status).toBe(200);
    const { items } = await owner.callApi(apiRoutes.listAuditEvents);
    expect(items.filter(({ type }) => type === 'incident_updated')).toMatchObject([
        { subjectName: 'Injured Person', detail: 'moved_to' },
        { subjectName: 'Colleague', detail: 'moved_from' },
    ]);
});

it("labels a move in the audit log's export", async () => {
    const { owner, injuredPerson, incident } = await createFixture();
    await requestMove(owner, incident, injuredPerson);

    const { text } = await owner.requestRoute(apiRoutes.exportAuditLog);

    expect(text).toContain('"Injured Person","Moved to this person"');
});

it('moves a record that the administrator entered for themselves', async () => {
    const { owner, injuredPerson } = await createFixture();

    await requestMove(owner, await createIncident(owner), injuredPerson);

    expect(await listOwnIncidents(injuredPerson)).toMatchObject([{ isSelfReported: false }]);
});

it("returns 403 for another person's own report", async () => {
    const { owner, colleague, injuredPerson } = await createFixture();

    const { status } = await requestMove(owner, await createIncident(injuredPerson), colleague);

    expect(status).toBe(403);
});

it('returns 409 for a move that is based on an older version', async () => {
    const { owner, injuredPerson, incident } = await createFixture();
    await requestMove(owner, incident, injuredPerson);

    const { status } = await requestMove(owner, incident, owner);

    expect(status).toBe(409);
});

it('returns 404 for a person of another organisation', async () => {
    const { owner, incident } = await createFixture();

    const { status } = await requestMove(owner, incident, (await server.createOrganisation()).owner);

    expect(status).toBe(404);
});
