import { apiRoutes } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { findTablesContaining } from '../../../test/find-tables.ts';
import { createPersonalRecords } from '../../../test/personal-records.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { enqueueMails } from '../../mail/outbox.ts';
import { alertMail } from '../wellbeing/alerts/delivery.ts';

const server = await startTestServer();

/** An employee with a record of every kind, which the owner has opened, signed off and exported. */
async function createEmployeeWithRecords() {
    const { owner, addEmployee } = await server.createOrganisation();
    const employee = await addEmployee();
    const text = `text of ${employee.user.displayName}.`;
    const records = await createPersonalRecords(employee, owner, text);
    await enqueuePendingAlert({ ...employee.user, ...records.supportRequest, userId: employee.user.id }, owner);
    const { assessment, riskItem } = records;
    await employee.callApi(apiRoutes.updateRiskItem, {
        params: { id: riskItem.id },
        body: { status: 'resolved', resolvedNote: text },
    });
    await owner.callApi(apiRoutes.getAssessment, { params: { id: assessment.id } });
    await owner.callApi(apiRoutes.signOffAssessment, { params: { id: assessment.id }, body: { comment: text } });
    await owner.callApi(apiRoutes.downloadAssessmentReport, { params: { id: assessment.id } });
    await owner.callApi(apiRoutes.requestReassessment, { params: { id: employee.user.id } });
    await server.waitForJobs();
    server.clock.advance({ minutes: 1 });
    return { owner, employee, addEmployee, text, records };
}

const findTables = (text: string) => findTablesContaining(server.database, text);

/** A sent mail leaves no row, so this one is delayed. */
function enqueuePendingAlert({ id: requestId, orgId, userId, urgency }, recipient) {
    const alert = { requestId, orgId, userId, urgency, recipientId: recipient.user.id, isReminder: false };
    return enqueueMails(server.database, alertMail, [alert], { priority: 'normal', delaySeconds: 3600 });
}

describe('GET /me/data', () => {
    it('holds every kind of record', async () => {
        const { employee, text } = await createEmployeeWithRecords();

        expect(await employee.callApi(apiRoutes.downloadMyData)).toMatchObject({
            user: { email: employee.email },
            checkIns: [{ mood: 2, note: text }],
            supportRequests: [{ message: text }],
            assessments: expect.arrayContaining([
                expect.objectContaining({ status: 'submitted', signOffComment: text }),
                expect.objectContaining({ status: 'draft' }),
            ]),
            riskItems: [{ title: 'No desk', resolvedNote: text }],
            actions: [{ note: text }],
            trainingCompletions: [{ title: 'Guide' }],
            pendingReassessments: [{ reason: 'administrator_request', requestedAt: expect.any(String) }],
            accessHistory: expect.arrayContaining([expect.objectContaining({ accessType: 'exported' })]),
        });
    });
});

describe('DELETE /me/data', () => {
    it("leaves none of the user's content or record ids in any table", async () => {
        const { employee, text, records } = await createEmployeeWithRecords();
        const { assessment, draft, riskItem, action, checkIn, supportRequest } = records;
        expect(await findTables(supportRequest.id)).toContain('outbox_mails');

        await employee.callApi(apiRoutes.deleteMyData);

        expect(await findTables(text)).toEqual([]);
        for (const { id } of [assessment, draft, riskItem, action, checkIn, supportRequest]) {
            expect(await findTables(id)).toEqual([]);
        }
    });

    it("leaves the user's id only in their account and session", async () => {
        const { employee } = await createEmployeeWithRecords();

        await employee.callApi(apiRoutes.deleteMyData);

        expect(await findTables(employee.user.id)).toEqual(['sessions', 'users']);
    });

    it('clears what the People list showed', async () => {
        const { owner, employee } = await createEmployeeWithRecords();

        await employee.callApi(apiRoutes.deleteMyData);

        expect(await owner.callApi(apiRoutes.getPerson, { params: { id: employee.user.id } })).toMatchObject({
            lastAssessmentAt: null,
            overallLevel: null,
            lastCheckInAt: null,
        });
    });

    it("increases the organisation's count", async () => {
        const { owner, employee } = await createEmployeeWithRecords();

        await employee.callApi(apiRoutes.deleteMyData);

        expect((await owner.callApi(apiRoutes.getMe)).organisation.dataDeletionCount).toBe(1);
    });

    it("keeps other people's records, the user's notes on them and their pending alerts", async () => {
        const { owner, employee, records } = await createEmployeeWithRecords();
        const dataBefore = await employee.callApi(apiRoutes.downloadMyData);

        await owner.callApi(apiRoutes.deleteMyData);

        expect(await employee.callApi(apiRoutes.downloadMyData)).toEqual(dataBefore);
        expect(await findTables(records.supportRequest.id)).toEqual([
            'admin_notes',
            'outbox_mails',
            'support_requests',
        ]);
    });

    function createQueuedItems({ answers, guide }, text: string) {
        const stamp = { localId: 'queued', createdAt: new Date(server.clock.now() - 1000).toISOString() };
        return [
            [apiRoutes.createCheckIn, { body: { ...stamp, mood: 1, source: 'manual', note: text } }],
            [
                apiRoutes.createSupportRequest,
                { body: { ...stamp, category: 'other', urgency: 'urgent', message: text } },
            ],
            [apiRoutes.saveDraft, { body: { ...stamp, answers } }],
            [apiRoutes.setTrainingCompletion, { params: { id: guide.id }, body: { ...stamp, isCompleted: true } }],
            [apiRoutes.reportWorkspaceChange, { body: stamp }],
        ];
    }

    it('rejects the items that were queued before it', async () => {
        const { employee, text, records } = await createEmployeeWithRecords();
        const queuedItems = createQueuedItems(records, text);

        await employee.callApi(apiRoutes.deleteMyData);
        const responses = await Promise.all(
            queuedItems.map(([route, request]) => employee.requestRoute(route, request))
        );

        expect(responses.map(response => response.body.code)).toEqual(queuedItems.map(() => 'data_deleted'));
    });

    it.each([0, 1, 2, 3, 4, 5])('leaves nothing when it races with queued items, sent at index %i', async index => {
        const { employee, text, records } = await createEmployeeWithRecords();
        const requests = createQueuedItems(records, text).toSpliced(index, 0, [apiRoutes.deleteMyData]);

        const responses = await Promise.all(requests.map(([route, request]) => employee.requestRoute(route, request)));
        await server.waitForJobs();

        expect(responses.filter(response => response.status >= 500)).toEqual([]);
        expect(await findTables(employee.user.id)).toEqual(['sessions', 'users']);
    });

    it('accepts a support request made after it', async () => {
        const { employee } = await createEmployeeWithRecords();
        await employee.callApi(apiRoutes.deleteMyData);
        server.clock.advance({ seconds: 1 });
        const body = {
            localId: 'later',
            category: 'other',
            urgency: 'urgent',
            createdAt: server.clock.now().toISOString(),
        };

        expect((await employee.requestRoute(apiRoutes.createSupportRequest, { body })).status).toBe(201);
    });

    it("accepts a support request after the server's clock, ahead at the deletion, was corrected", async () => {
        const { employee } = await createEmployeeWithRecords();
        server.clock.advance({ days: 1 });
        await employee.callApi(apiRoutes.deleteMyData);
        server.clock.advance({ days: -1 });
        const createdAt = server.clock.now().toISOString();
        const body = { localId: 'later', category: 'other', urgency: 'urgent', createdAt };

        expect((await employee.requestRoute(apiRoutes.createSupportRequest, { body })).status).toBe(201);
    });
});

describe('a removed person who has joined again', () => {
    async function createRejoinedEmployee() {
        const { owner, employee, addEmployee, text, records } = await createEmployeeWithRecords();
        const earlierData = await employee.callApi(apiRoutes.downloadMyData);
        await owner.callApi(apiRoutes.removePerson, { params: { id: employee.user.id } });
        return { owner, employee: await addEmployee({ email: employee.email }), text, records, earlierData };
    }

    it('sees in the access history that their earlier records were opened', async () => {
        const { owner, employee, records } = await createRejoinedEmployee();

        await owner.callApi(apiRoutes.listPersonCheckIns, { params: { id: records.user.id } });

        expect((await employee.callApi(apiRoutes.listAccessEvents)).items[0]).toMatchObject({
            recordType: 'check_ins',
            createdAt: server.clock.now().toISOString(),
        });
    });

    it('downloads the records of their earlier membership', async () => {
        const { employee, earlierData } = await createRejoinedEmployee();

        expect(await employee.callApi(apiRoutes.downloadMyData)).toMatchObject({
            ...earlierData,
            user: employee.user,
            earlierMemberships: [{ id: earlierData.user.id }],
        });
    });

    it('downloads nothing of that membership in another organisation', async () => {
        const { owner, employee } = await createEmployeeWithRecords();
        await owner.callApi(apiRoutes.removePerson, { params: { id: employee.user.id } });

        const member = await (await server.createOrganisation()).addEmployee({ email: employee.email });

        expect(await member.callApi(apiRoutes.downloadMyData)).toMatchObject({ checkIns: [], accessHistory: [] });
    });

    it('deletes the records of their earlier membership with their data', async () => {
        const { employee, text } = await createRejoinedEmployee();

        await employee.callApi(apiRoutes.deleteMyData);

        expect(await findTables(text)).toEqual([]);
    });

    it('deletes their earlier user with their account', async () => {
        const { employee } = await createRejoinedEmployee();

        await employee.callApi(apiRoutes.deleteAccount);

        expect(await findTables(employee.email)).not.toContain('users');
    });
});

describe('DELETE /users/:id/data', () => {
    it('rejects an active person', async () => {
        const { owner, employee } = await createEmployeeWithRecords();

        const response = await owner.requestRoute(apiRoutes.deletePersonData, { params: { id: employee.user.id } });

        expect(response).toMatchObject({ status: 409, body: { code: 'user_not_removed' } });
    });

    it("deletes a removed person's content", async () => {
        const { owner, employee, text } = await createEmployeeWithRecords();
        await owner.callApi(apiRoutes.removePerson, { params: { id: employee.user.id } });

        await owner.callApi(apiRoutes.deletePersonData, { params: { id: employee.user.id } });

        expect(await findTables(text)).toEqual([]);
    });
});

describe('DELETE /me', () => {
    it('leaves neither content, address nor id in any table', async () => {
        const { employee, text } = await createEmployeeWithRecords();

        await employee.callApi(apiRoutes.deleteAccount);

        for (const value of [text, employee.email, employee.user.id]) expect(await findTables(value)).toEqual([]);
    });

    it("tells the user's other devices to erase their data", async () => {
        const { employee } = await createEmployeeWithRecords();
        const secondDevice = await server.signInAs(employee.user);

        await employee.callApi(apiRoutes.deleteAccount);

        expect(await secondDevice.requestRoute(apiRoutes.getMe)).toMatchObject({
            status: 401,
            body: { code: 'user_removed' },
        });
    });
});
