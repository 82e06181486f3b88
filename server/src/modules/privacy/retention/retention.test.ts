import { addCalendarDays, apiRoutes, getCalendarDate, getIsoWeekday } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { findTablesContaining } from '../../../../test/find-tables.ts';
import { createIncident } from '../../../../test/incident-requests.ts';
import { createPersonalRecords } from '../../../../test/personal-records.ts';
import { createComplaint, getRequestStatus } from '../../../../test/support-conversations.ts';
import { startTestServer } from '../../../../test/test-server.ts';
import {
    createCheckIn,
    createSupportRequest,
    removePerson,
    updateSupportRequest,
} from '../../../../test/wellbeing-requests.ts';
import { readChangeEntries } from '../../audit/replay-log/read-change-entries.ts';
import { replayChanges } from '../replay.ts';
import { BATCH_SIZE, enqueueRetentionJobs } from './jobs.ts';

const server = await startTestServer();

const NO_PERIODS = { checkInMonths: null, closedRequestMonths: null, leaverMonths: null };

async function setPeriods(owner, periods) {
    const { version } = await owner.callApi(apiRoutes.getRetentionPolicy);
    return owner.callApi(apiRoutes.updateRetentionPolicy, { body: { ...NO_PERIODS, ...periods, version } });
}

async function runRetention() {
    await enqueueRetentionJobs(server.dependencies);
    await server.waitForJobs();
}

/** Returns a new session of `member`, since the earlier one has expired. */
async function advanceDays(days, member) {
    await server.waitForJobs();
    server.clock.advance({ days });
    return server.signInAs(member.user);
}

const exportPerson = (owner, member) => owner.callApi(apiRoutes.exportPersonData, { params: { id: member.user.id } });

/** The records are 200 days old, and the employee was removed then if `isRemoved`. */
async function createOldRecords({ isRemoved = false } = {}) {
    const organisation = await server.createOrganisation();
    const employee = await organisation.addEmployee();
    const text = `Text of ${employee.email}`;
    const records = await createPersonalRecords(employee, organisation.owner, text);
    await organisation.owner.callApi(apiRoutes.recordContact, {
        params: { id: employee.user.id },
        body: { localId: 'contact', note: text, lastSignalId: 1_000_000 },
    });
    await createIncident(employee);
    if (isRemoved) await removePerson(organisation.owner, employee);
    return { ...organisation, owner: await advanceDays(200, organisation.owner), employee, records, text };
}

describe('the periods', () => {
    it('delete nothing until they are set', async () => {
        const { owner, employee } = await createOldRecords({ isRemoved: true });
        const expectedData = await exportPerson(owner, employee);
        await setPeriods(owner, NO_PERIODS);

        await runRetention();

        expect(await exportPerson(owner, employee)).toEqual(expectedData);
    });

    it('reject a save of an older version', async () => {
        const { owner } = await server.createOrganisation();
        await setPeriods(owner, { checkInMonths: 12 });

        const body = { ...NO_PERIODS, version: 1 };

        expect((await owner.requestRoute(apiRoutes.updateRetentionPolicy, { body })).status).toBe(409);
    });

    it('are restored by a replay', async () => {
        const { owner } = await server.createOrganisation();
        await setPeriods(owner, { checkInMonths: 12 });
        const entries = (await readChangeEntries(server.logLines)).filter(
            ({ change }) => change.orgId === owner.user.orgId
        );
        await server.database.deleteFrom('retentionPolicies').where('orgId', '=', owner.user.orgId).execute();
        await server.database.deleteFrom('appliedChanges').where('id', '=', entries[0].changeId).execute();

        await replayChanges(server.dependencies, entries);

        expect(await owner.callApi(apiRoutes.getRetentionPolicy)).toMatchObject({ checkInMonths: 12 });
    });

    it('are previewed without deleting anything', async () => {
        const { owner, employee } = await createOldRecords({ isRemoved: true });

        const query = { checkInMonths: 6, closedRequestMonths: 6, leaverMonths: 6 };

        expect(await owner.callApi(apiRoutes.previewRetention, { query })).toMatchObject({
            checkIns: { count: 1 },
            closedRequests: { count: 0 },
            leavers: { count: 1 },
        });
        expect((await exportPerson(owner, employee)).checkIns).toHaveLength(1);
    });
});

describe('check-ins', () => {
    it('expire with their signals and contact notes, and newer ones stay', async () => {
        const { owner, employee } = await createOldRecords();
        const { id } = await createCheckIn(await server.signInAs(employee.user));
        await setPeriods(owner, { checkInMonths: 6 });

        await runRetention();

        expect(await exportPerson(owner, employee)).toMatchObject({
            checkIns: [{ id }],
            signals: [],
            signalContacts: [],
            assessments: [{}],
            supportRequests: [{}],
        });
    });

    it("stay in an organisation without a period while another's expire", async () => {
        const { owner, employee } = await createOldRecords();
        await setPeriods((await server.createOrganisation()).owner, { checkInMonths: 1 });

        await runRetention();

        expect((await exportPerson(owner, employee)).checkIns).toHaveLength(1);
    });

    it('expire for more people than one batch holds', async () => {
        const organisation = await server.createOrganisation();
        for (let index = 0; index <= BATCH_SIZE; index++) await createCheckIn(await organisation.addEmployee());
        const owner = await advanceDays(45, organisation.owner);
        await setPeriods(owner, { checkInMonths: 1 });

        await runRetention();

        const { checkIns } = await owner.callApi(apiRoutes.previewRetention, { query: { checkInMonths: 1 } });
        expect(checkIns.count).toBe(0);
    });

    it('leave the past weeks of Insights unchanged, for the organisation and for a team', async () => {
        // The first employee is away for the whole week, which starts today.
        server.clock.advance({ days: 8 - getIsoWeekday(getCalendarDate(server.clock.now(), 'UTC')) });
        const organisation = await server.createOrganisation();
        const team = await organisation.owner.callApi(apiRoutes.createTeam, { body: { name: 'Team' } });
        for (const [index, mood] of [1, 2, 4, 4, 5, 5, 3].entries()) {
            const employee = await organisation.addEmployee(index < 6 ? { teamId: team.id } : {});
            const awayUntil = addCalendarDays(getCalendarDate(server.clock.now(), 'UTC'), 30);
            if (index === 0) await employee.callApi(apiRoutes.updateWorkingDays, { body: { awayUntil } });
            await createCheckIn(employee, { mood });
            await createCheckIn(employee, { mood: 3 });
        }
        await organisation.addEmployee({ teamId: team.id });
        await createCheckIn(organisation.owner, { mood: 1 });
        const owner = await advanceDays(45, organisation.owner);
        const listInsights = () =>
            Promise.all([{}, { teamId: team.id }].map(query => owner.callApi(apiRoutes.getInsights, { query })));
        const expectedInsights = await listInsights();
        await setPeriods(owner, { checkInMonths: 1 });

        await runRetention();

        expect((await owner.callApi(apiRoutes.getRetentionPolicy)).checkInsDeletedBefore).not.toBeNull();
        expect(expectedInsights[0].weeks).toContainEqual(
            expect.objectContaining({ averageMood: 3.21, checkInRate: 6 / 7 })
        );
        expect(await listInsights()).toEqual(expectedInsights);
    });

    it('keep their totals when the team is merged into another', async () => {
        const organisation = await server.createOrganisation();
        const createTeam = name => organisation.owner.callApi(apiRoutes.createTeam, { body: { name } });
        const [source, target] = [await createTeam('Source'), await createTeam('Target')];
        for (const { id } of [source, source, source, target, target]) {
            await createCheckIn(await organisation.addEmployee({ teamId: id }));
        }
        const owner = await advanceDays(45, organisation.owner);
        await setPeriods(owner, { checkInMonths: 1 });
        await runRetention();

        await owner.callApi(apiRoutes.mergeTeam, {
            params: { id: source.id },
            body: { version: source.version, targetId: target.id, targetVersion: target.version },
        });

        const { weeks } = await owner.callApi(apiRoutes.getInsights, { query: { teamId: target.id } });
        expect(weeks).toContainEqual(expect.objectContaining({ checkInRate: 1, averageMood: 4 }));
    });
});

describe('requests', () => {
    it('expire with their notes once closed for the period', async () => {
        const { owner: firstSession, records, text } = await createOldRecords();
        await updateSupportRequest(firstSession, records.supportRequest, { status: 'closed' });
        await setPeriods(await advanceDays(35, firstSession), { closedRequestMonths: 1 });

        await runRetention();

        expect(await findTablesContaining(server.database, `Private note on ${text}`)).toEqual([]);
        expect(await findTablesContaining(server.database, records.supportRequest.id)).toEqual([]);
    });

    it('stay while open or recently closed, whatever their age', async () => {
        const { owner, employee, records } = await createOldRecords();
        await createSupportRequest(await server.signInAs(employee.user));
        const laterOwner = await advanceDays(200, owner);
        await updateSupportRequest(laterOwner, records.supportRequest, { status: 'closed' });
        await setPeriods(laterOwner, { closedRequestMonths: 1 });

        await runRetention();

        expect((await exportPerson(laterOwner, employee)).supportRequests).toHaveLength(2);
    });

    it('that exclude the owner expire without being counted in the preview', async () => {
        const complaint = await createComplaint(server);
        await updateSupportRequest(complaint.reader, complaint.request, { status: 'closed' });
        const owner = await advanceDays(35, complaint.owner);

        const preview = await owner.callApi(apiRoutes.previewRetention, { query: { closedRequestMonths: 1 } });
        await setPeriods(owner, { closedRequestMonths: 1 });
        await runRetention();

        expect(preview.closedRequests.count).toBe(0);
        expect(await getRequestStatus(await server.signInAs(complaint.reader.user), complaint.request)).toBe(404);
    });
});

describe("a leaver's records", () => {
    it('expire, except an open request and an accident record', async () => {
        const { owner, employee } = await createOldRecords({ isRemoved: true });
        await setPeriods(owner, { leaverMonths: 6 });

        await runRetention();

        expect(await exportPerson(owner, employee)).toMatchObject({
            checkIns: [],
            assessments: [],
            riskItems: [],
            trainingCompletions: [],
            signalContacts: [],
            supportRequests: [{ status: 'open' }],
            incidents: [{ description: 'Tripped' }],
        });
    });

    it('are deleted once', async () => {
        const { owner } = await createOldRecords({ isRemoved: true });
        await setPeriods(owner, { leaverMonths: 6 });

        await runRetention();
        await runRetention();

        expect((await owner.callApi(apiRoutes.getMe)).organisation.dataDeletionCount).toBe(1);
    });

    it('stay within the period', async () => {
        const { owner, employee } = await createOldRecords({ isRemoved: true });
        await setPeriods(owner, { leaverMonths: 7 });

        await runRetention();

        expect((await exportPerson(owner, employee)).assessments).toHaveLength(1);
    });

    it('stay when the person has joined again', async () => {
        const { owner, employee, addEmployee } = await createOldRecords({ isRemoved: true });
        await addEmployee({ email: employee.email });
        await setPeriods(owner, { leaverMonths: 6 });

        await runRetention();

        expect((await exportPerson(owner, employee)).assessments).toHaveLength(1);
    });
});

describe("a leaver's unclosed request", () => {
    /** The author of a request that only `reader` can read was removed 200 days ago. */
    async function createOldComplaint() {
        const complaint = await createComplaint(server);
        await removePerson(complaint.owner, complaint.author);
        const owner = await advanceDays(200, complaint.owner);
        return { ...complaint, owner };
    }

    const findRequest = ({ id }) => findTablesContaining(server.database, id);

    it('stays while it has a reader', async () => {
        const { owner, reader, request } = await createOldComplaint();
        await setPeriods(owner, { leaverMonths: 6 });

        await runRetention();

        expect(await getRequestStatus(await server.signInAs(reader.user), request)).toBe(200);
    });

    it('expires without a reader', async () => {
        const { owner, reader, request } = await createOldComplaint();
        await removePerson(owner, reader);
        await setPeriods(owner, { leaverMonths: 6 });

        await runRetention();

        expect(await findRequest(request)).toEqual([]);
    });

    it("expires when its last reader leaves after the leaver's other records have expired", async () => {
        const { owner, reader, request } = await createOldComplaint();
        await setPeriods(owner, { leaverMonths: 6 });
        await runRetention();
        await removePerson(owner, reader);

        await runRetention();

        expect(await findRequest(request)).toEqual([]);
    });

    it('stays without a reader within the period', async () => {
        const { owner, reader, request } = await createOldComplaint();
        await removePerson(owner, reader);
        await setPeriods(owner, { leaverMonths: 7 });

        await runRetention();

        expect(await findRequest(request)).toContain('support_requests');
    });
});

it("dates a cutoff in the organisation's zone", async () => {
    server.clock.setTime('2031-07-15T12:00:00Z');
    const previewCutoff = async timezone => {
        const { owner } = await server.createOrganisation({ timezone });
        return (await owner.callApi(apiRoutes.previewRetention, { query: { leaverMonths: 6 } })).leavers.cutoffDate;
    };

    // The next run is on 16 July at 02:00 UTC.
    expect([await previewCutoff('America/Los_Angeles'), await previewCutoff('Australia/Sydney')]).toEqual([
        '2031-01-15',
        '2031-01-16',
    ]);
});
