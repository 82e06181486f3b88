import { apiRoutes } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { createIncident, INCIDENT_INPUT } from '../../../../test/incident-requests.ts';
import { listAllPages } from '../../../../test/list-all-pages.ts';
import { startTestServer } from '../../../../test/test-server.ts';

const server = await startTestServer();

const listIncidents = async (member, query = {}) => (await member.callApi(apiRoutes.listIncidents, { query })).items;
const countMails = member =>
    server.mailer.getMailsTo(member.email).filter(mail => /accident/.test(mail.subject)).length;
const requestUpdate = (member, { id, version }, fields) =>
    member.requestRoute(apiRoutes.updateIncident, { params: { id }, body: { version, ...fields } });

async function createFixture() {
    const organisation = await server.createOrganisation();
    const employee = await organisation.addEmployee({ displayName: 'Injured Person' });
    return { ...organisation, employee };
}

describe('reporting', () => {
    it('stores simultaneous repeats of a localId once, with one alert', async () => {
        const { owner, employee } = await createFixture();
        const request = { body: { ...INCIDENT_INPUT, localId: 'repeated' } };

        const responses = await Promise.all(
            [1, 2, 3].map(() => employee.requestRoute(apiRoutes.createIncident, request))
        );
        await server.waitForJobs();

        expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
        expect(await listIncidents(owner)).toHaveLength(1);
        expect(countMails(owner)).toBe(1);
    });

    it("dates an incident in the phone's time zone", async () => {
        const { employee } = await createFixture();

        const incident = await createIncident(employee, { occurredAt: '2026-12-01T20:00:00Z', timezone: 'Asia/Tokyo' });

        expect(incident.calendarDate).toBe('2026-12-02');
    });

    it('caps occurredAt at the time of receipt', async () => {
        const { employee } = await createFixture();

        const incident = await createIncident(employee, { occurredAt: '2999-01-01T00:00:00Z' });

        expect(incident.occurredAt).toBe(incident.receivedAt);
    });

    it('alerts those who handle workstations, without content', async () => {
        const { employee, addAdministrator } = await createFixture();
        const workstationAdministrator = await addAdministrator({ adminScope: 'workstation' });
        const wellbeingAdministrator = await addAdministrator({ adminScope: 'wellbeing' });

        await createIncident(employee);
        await server.waitForJobs();

        expect([workstationAdministrator, wellbeingAdministrator, employee].map(countMails)).toEqual([1, 0, 0]);
        expect(JSON.stringify(server.mailer.getMailsTo(workstationAdministrator.email))).not.toMatch(/Injured|Tripped/);
    });

    it("stores all of a person's reports, and alerts for five an hour", async () => {
        const { owner, employee } = await createFixture();

        for (let index = 0; index < 7; index += 1) await createIncident(employee);
        await server.waitForJobs();

        expect(await listIncidents(owner)).toHaveLength(7);
        expect(countMails(owner)).toBe(5);
    });
});

describe('recording for someone', () => {
    it("adds the record to that person's list, and to the audit log", async () => {
        const { owner, employee } = await createFixture();

        await createIncident(owner, { userId: employee.user.id });

        expect(await listIncidents(employee)).toMatchObject([
            { personName: 'Injured Person', recorderName: owner.user.displayName, isSelfReported: false },
        ]);
        expect(await listIncidents(owner, { scope: 'own' })).toEqual([]);
        const [auditEvent] = await listAllPages(owner, apiRoutes.listAuditEvents);
        expect(auditEvent).toMatchObject({ type: 'incident_recorded', subjectName: 'Injured Person' });
    });

    it('accepts a removed person', async () => {
        const { owner, employee } = await createFixture();
        await owner.callApi(apiRoutes.removePerson, { params: employee.user });

        expect(await createIncident(owner, { userId: employee.user.id })).toMatchObject({
            personName: 'Injured Person',
        });
    });

    it('requires the workstation scope in the same organisation', async () => {
        const { employee, addEmployee, addAdministrator } = await createFixture();
        const callers = [
            await addEmployee(),
            await addAdministrator({ adminScope: 'wellbeing' }),
            (await server.createOrganisation()).owner,
        ];
        const request = { body: { ...INCIDENT_INPUT, localId: 'other', userId: employee.user.id } };

        const responses = await Promise.all(
            callers.map(caller => caller.requestRoute(apiRoutes.createIncident, request))
        );

        expect(responses.map(({ status }) => status)).toEqual([403, 403, 404]);
    });
});

describe('listing', () => {
    it('shows nothing to a colleague or a wellbeing administrator', async () => {
        const { employee, addEmployee, addAdministrator } = await createFixture();
        await createIncident(employee);

        expect(await listIncidents(await addEmployee())).toEqual([]);
        expect(await listIncidents(await addAdministrator({ adminScope: 'wellbeing' }))).toEqual([]);
    });

    it('filters the list and the count by team', async () => {
        const { owner, employee } = await createFixture();
        const { id: teamId } = await owner.callApi(apiRoutes.createTeam, { body: { name: 'Sales' } });
        await owner.callApi(apiRoutes.setPersonTeam, {
            params: { id: employee.user.id },
            body: { teamId, previousTeamId: null },
        });
        const { id } = await createIncident(employee);
        await createIncident(owner);

        expect(await listIncidents(owner, { teamId })).toMatchObject([{ id }]);
        expect(await owner.callApi(apiRoutes.countIncidents, { query: { teamId } })).toEqual({ newCount: 1 });
    });

    it("adds an administrator's view to the access history", async () => {
        const { owner, employee } = await createFixture();
        await createIncident(employee);

        await listIncidents(owner);

        expect(await listAllPages(employee, apiRoutes.listAccessEvents)).toMatchObject([{ recordType: 'incidents' }]);
    });
});

describe('follow-up', () => {
    it('stores the fields, and ends the new state', async () => {
        const { owner, employee } = await createFixture();
        const followUp = { firstDayOff: '2026-12-02', reportStatus: 'reported', reportedOn: '2026-12-10' };

        await requestUpdate(owner, await createIncident(employee), followUp);

        expect(await listIncidents(employee)).toMatchObject([{ ...followUp, version: 2 }]);
        expect(await listIncidents(owner, { filter: 'new' })).toEqual([]);
    });

    it('returns 409 for a save that is based on an older version', async () => {
        const { owner, employee, addAdministrator } = await createFixture();
        const incident = await createIncident(employee);
        await requestUpdate(owner, incident, { cause: 'First' });

        const { status } = await requestUpdate(await addAdministrator(), incident, { cause: 'Second' });

        expect(status).toBe(409);
        expect(await listIncidents(owner)).toMatchObject([{ cause: 'First' }]);
    });

    it('returns 400 for an absence that starts before the incident', async () => {
        const { owner, employee } = await createFixture();

        const { status } = await requestUpdate(owner, await createIncident(employee), { firstDayOff: '2026-11-30' });

        expect(status).toBe(400);
    });
});

describe('correction', () => {
    const CORRECTION = { kind: 'near_miss', calendarDate: '2026-11-29', time: '08:00' };
    const ORIGINAL_FIELDS = { originalKind: 'injury', originalOccurredAt: INCIDENT_INPUT.occurredAt };

    it("reads the date and time in the incident's time zone", async () => {
        const { owner, employee } = await createFixture();

        await requestUpdate(owner, await createIncident(employee, { timezone: 'Asia/Tokyo' }), CORRECTION);

        expect(await listIncidents(employee)).toMatchObject([
            { kind: 'near_miss', calendarDate: '2026-11-29', occurredAt: '2026-11-28T23:00:00.000Z' },
        ]);
    });

    it('keeps the reported values through a second correction', async () => {
        const { owner, employee } = await createFixture();
        const { id } = await createIncident(employee);
        await requestUpdate(owner, { id, version: 1 }, CORRECTION);

        await requestUpdate(owner, { id, version: 2 }, { calendarDate: '2026-11-28', description: 'Replaced' });

        expect(await listIncidents(employee)).toMatchObject([
            { ...ORIGINAL_FIELDS, calendarDate: '2026-11-28', description: 'Tripped' },
        ]);
    });

    it('survives a follow-up that omits its fields', async () => {
        const { owner, employee } = await createFixture();
        const { id } = await createIncident(employee);
        await requestUpdate(owner, { id, version: 1 }, CORRECTION);

        await requestUpdate(owner, { id, version: 2 }, { cause: 'A cable' });

        expect(await listIncidents(employee)).toMatchObject([
            { ...ORIGINAL_FIELDS, kind: 'near_miss', calendarDate: '2026-11-29', cause: 'A cable' },
        ]);
    });

    it('is not recorded for the reported kind, date and minute', async () => {
        const { owner, employee } = await createFixture();
        const occurredAt = '2026-12-01T00:05:42.000Z';
        const incident = await createIncident(employee, { occurredAt });

        await requestUpdate(owner, incident, { kind: 'injury', calendarDate: '2026-12-01', time: '00:05' });

        expect(await listIncidents(employee)).toMatchObject([{ occurredAt, originalKind: null, version: 2 }]);
    });

    it('writes an audit event', async () => {
        const { owner, employee } = await createFixture();

        await requestUpdate(owner, await createIncident(employee), CORRECTION);

        const [auditEvent] = await listAllPages(owner, apiRoutes.listAuditEvents);
        expect(auditEvent).toMatchObject({ type: 'incident_updated', subjectName: 'Injured Person' });
    });
});

describe('deletion', () => {
    it.each([
        ['deleting my data', ({ employee }) => employee.callApi(apiRoutes.deleteMyData)],
        ['deleting the account', ({ employee }) => employee.callApi(apiRoutes.deleteAccount)],
        [
            "deleting a removed person's data",
            async ({ owner, employee }) => {
                const request = { params: { id: employee.user.id } };
                await owner.callApi(apiRoutes.removePerson, request);
                await owner.callApi(apiRoutes.deletePersonData, request);
            },
        ],
    ])('keeps the record, its name and its alert after %s', async (_title, deleteRecords) => {
        const fixture = await createFixture();
        await createIncident(fixture.employee);

        await deleteRecords(fixture);
        await server.waitForJobs();

        expect(await listIncidents(fixture.owner)).toMatchObject([{ personName: 'Injured Person', ...INCIDENT_INPUT }]);
        expect(countMails(fixture.owner)).toBe(1);
    });

    it('accepts a report that predates the deletion of the data', async () => {
        const { employee } = await createFixture();
        await employee.callApi(apiRoutes.deleteMyData);

        expect(await createIncident(employee)).toMatchObject(INCIDENT_INPUT);
    });

    it('deletes the record with the organisation', async () => {
        const { owner, employee } = await createFixture();
        const { id } = await createIncident(employee);
        const { organisation } = await owner.callApi(apiRoutes.getMe);

        await owner.callApi(apiRoutes.deleteOrganisation, { body: { name: organisation.name } });
        await server.waitForJobs();

        const query = server.dependencies.database.selectFrom('incidents').select('id').where('id', '=', id);
        expect(await query.execute()).toEqual([]);
    });
});
