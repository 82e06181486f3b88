import { apiRoutes } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { createIncident } from '../../../test/incident-requests.ts';
import { createPersonalRecords } from '../../../test/personal-records.ts';
import { createComplaint, getRequest, sendReply } from '../../../test/support-conversations.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { createCheckIn, createRatedQuestion, removePerson, submitColours } from '../../../test/wellbeing-requests.ts';

const server = await startTestServer();

const exportPerson = (administrator, member) =>
    administrator.callApi(apiRoutes.exportPersonData, { params: { id: member.user.id } });

async function createEmployeeWithRecords() {
    const organisation = await server.createOrganisation();
    const employee = await organisation.addEmployee();
    const records = await createPersonalRecords(employee, organisation.owner, 'Text');
    return { ...organisation, employee, records };
}

/** Returns the export of an employee with one red answer in each scope, whose action's note is its section. */
async function exportWithScope(adminScope) {
    const { owner, addAdministrator, addEmployee } = await server.createOrganisation();
    const employee = await addEmployee();
    const questions = [await createRatedQuestion(owner, 'desk', 2), await createRatedQuestion(owner, 'wellbeing', 5)];
    const { riskItems } = await submitColours(employee, ...questions.map(question => [question, 'red']));
    for (const { id, section } of riskItems) {
        await employee.callApi(apiRoutes.requestAction, { params: { id }, body: { kind: 'advice', note: section } });
    }
    await createCheckIn(employee);
    return exportPerson(await addAdministrator({ adminScope }), employee);
}

it('holds every kind of record for scope all', async () => {
    const { owner, employee, records } = await createEmployeeWithRecords();
    await sendReply(owner, records.supportRequest, { text: 'Reply' });
    await owner.callApi(apiRoutes.recordContact, {
        params: { id: employee.user.id },
        body: { localId: 'contact', note: 'Called', lastSignalId: 1_000_000 },
    });

    expect(await exportPerson(owner, employee)).toMatchObject({
        memberships: [{ email: employee.email }],
        assessments: [{ answers: [{ optionLabel: 'On the sofa' }] }],
        riskItems: [{ title: 'No desk' }],
        riskEvents: [{ type: 'help_requested', note: 'Text' }],
        actions: [{ note: 'Text' }],
        trainingCompletions: [{ title: 'Guide' }],
        checkIns: [{ note: 'Text' }],
        signals: [{ kind: 'not_safe' }],
        signalContacts: [{ note: 'Called' }],
        supportRequests: [
            { message: 'Text', replies: [{ text: 'Reply' }], adminNotes: [{ text: 'Private note on Text' }] },
        ],
    });
});

it('holds the review date', async () => {
    const { owner, employee } = await createEmployeeWithRecords();
    const reviewDueAt = '2027-06-01T00:00:00.000Z';
    await server.database.updateTable('users').set({ reviewDueAt }).where('id', '=', employee.user.id).execute();

    expect((await exportPerson(owner, employee)).reviewDates).toEqual([{ reviewDueAt }]);
});

it('omits the draft', async () => {
    const { owner, employee, records } = await createEmployeeWithRecords();

    expect((await exportPerson(owner, employee)).assessments.map(({ id }) => id)).toEqual([records.assessment.id]);
});

it('gives scope workstation no confidential answer and no check-in', async () => {
    const personData = await exportWithScope('workstation');

    expect(personData.assessments).toMatchObject([{ score: 2, answers: [{ section: 'desk' }] }]);
    expect(JSON.stringify(personData)).not.toMatch(/wellbeing|mood|supportRequests|signals/);
});

it('gives scope wellbeing no workstation record', async () => {
    const personData = await exportWithScope('wellbeing');

    expect(personData).toMatchObject({ assessments: [{ score: 5 }], checkIns: [{ mood: 4 }] });
    expect(JSON.stringify(personData)).not.toMatch(/desk|trainingCompletions|incidents/);
});

it('holds a request only for its readers', async () => {
    const { owner, reader, author, request } = await createComplaint(server);
    await getRequest(reader, request);

    expect((await exportPerson(reader, author)).supportRequests).toMatchObject([{ id: request.id }]);
    expect(JSON.stringify(await exportPerson(owner, author))).not.toMatch(new RegExp(`${request.id}|Reader`));
});

it('exports a removed person', async () => {
    const { owner, employee } = await createEmployeeWithRecords();
    await removePerson(owner, employee);

    expect(await exportPerson(owner, employee)).toMatchObject({ checkIns: [{}], assessments: [{}], riskItems: [{}] });
});

it('exports the same memberships through the earlier and the current user', async () => {
    const { owner, employee, addEmployee } = await createEmployeeWithRecords();
    await removePerson(owner, employee);
    const rejoinedEmployee = await addEmployee({ email: employee.email });
    await createCheckIn(rejoinedEmployee);

    const personData = await exportPerson(owner, rejoinedEmployee);

    expect(personData).toMatchObject({ memberships: [{}, {}], checkIns: [{}, {}] });
    expect(await exportPerson(owner, employee)).toEqual(personData);
});

it("returns 403 for the caller's own earlier membership", async () => {
    const { owner, employee, addAdministrator } = await createEmployeeWithRecords();
    await removePerson(owner, employee);
    const administrator = await addAdministrator({ email: employee.email });

    const response = await administrator.requestRoute(apiRoutes.exportPersonData, { params: { id: employee.user.id } });

    expect(response.status).toBe(403);
});

it('is recorded in the audit log and the access history', async () => {
    const { owner, employee } = await createEmployeeWithRecords();

    await exportPerson(owner, employee);

    const [auditEvent] = (await owner.callApi(apiRoutes.listAuditEvents)).items;
    const [accessEvent] = (await employee.callApi(apiRoutes.listAccessEvents)).items;
    expect(auditEvent).toMatchObject({ type: 'person_exported', subjectName: employee.user.displayName });
    expect(accessEvent).toMatchObject({ recordType: 'personal_data', accessType: 'exported' });
});

it("shares an accident record with the person's download, also after they have deleted their data", async () => {
    const { owner, employee } = await createEmployeeWithRecords();
    await createIncident(employee);
    await employee.callApi(apiRoutes.deleteMyData);

    const { incidents } = await employee.callApi(apiRoutes.downloadMyData);

    expect(incidents).toMatchObject([{ description: 'Tripped' }]);
    expect(await exportPerson(owner, employee)).toMatchObject({ incidents });
});
