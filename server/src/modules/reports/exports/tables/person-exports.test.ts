import { apiRoutes } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import {
    addGuide,
    addQuestion,
    createAnswer,
    createOrganisationWithQuestion,
    createOrganisationWithRisk,
    listAuditEvents,
    resolveRisk,
    submitAnswers,
} from '../../../../../test/assessment-fixtures.ts';
import { downloadRows } from '../../../../../test/evidence-fixtures.ts';
import { startTestServer } from '../../../../../test/test-server.ts';

const server = await startTestServer();

async function createOrganisationWithPeople(personCount) {
    const { owner, organisation } = await server.createOrganisation();
    const rows = Array.from({ length: personCount }, (_, index) => ({
        orgId: organisation.id,
        email: `${index}.${owner.email}`,
        displayName: 'Employee',
        role: 'employee',
        createdAt: organisation.createdAt,
    }));
    await server.database.insertInto('users').values(rows).execute();
    return owner;
}

describe.each([
    [apiRoutes.exportPeople, 'people_exported', 'people_list'],
    [apiRoutes.exportRisks, 'risks_exported', 'risks'],
    [apiRoutes.exportTraining, 'training_exported', 'training'],
])('GET $0.path', (route, expectedAuditType, expectedRecordType) => {
    async function createOrganisationWithRecords() {
        const fixture = await createOrganisationWithRisk(server);
        const guide = await addGuide(fixture.owner);
        await fixture.employee.callApi(apiRoutes.setTrainingCompletion, { params: guide, body: { isCompleted: true } });
        return fixture;
    }

    it("starts with a byte order mark and a header in the caller's language", async () => {
        const administrator = await (await server.createOrganisation()).addAdministrator({ language: 'es' });

        const { text, headers } = await administrator.requestRoute(route);

        expect(text).toMatch(/^\uFEFF"Nombre";"Correo";/);
        expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
    });

    it('writes an audit event', async () => {
        const { owner } = await createOrganisationWithRecords();

        await owner.requestRoute(route);

        expect((await listAuditEvents(owner)).at(-1)).toMatchObject({ type: expectedAuditType });
    });

    it('writes an entry in the access history', async () => {
        const { owner, employee } = await createOrganisationWithRecords();

        await owner.requestRoute(route);

        expect((await employee.callApi(apiRoutes.listAccessEvents)).items).toMatchObject([
            { recordType: expectedRecordType, accessType: 'exported' },
        ]);
    });

    it('omits removed people and other organisations', async () => {
        const { owner, employee } = await createOrganisationWithRecords();
        await createOrganisationWithRecords();
        await owner.callApi(apiRoutes.removePerson, { params: employee.user });

        const rows = await downloadRows(owner, route);

        expect(rows.filter(row => row['E-mail'] !== owner.email)).toEqual([]);
    });

    it('holds no check-in note or support message', async () => {
        const { owner, employee } = await createOrganisationWithRecords();
        await employee.callApi(apiRoutes.createCheckIn, {
            body: { localId: '1', mood: 1, source: 'manual', note: 'Private' },
        });
        await employee.callApi(apiRoutes.createSupportRequest, {
            body: { localId: '2', category: 'other', urgency: 'normal', message: 'Private' },
        });

        const { text } = await owner.requestRoute(route);

        expect(text).toContain(employee.email);
        expect(text).not.toContain('Private');
    });
});

describe('people.csv', () => {
    it("gives each person's assessment status", async () => {
        const { owner, assessment } = await createOrganisationWithRisk(server);
        await owner.callApi(apiRoutes.signOffAssessment, { params: assessment, body: {} });

        expect(await downloadRows(owner, apiRoutes.exportPeople)).toMatchObject([
            {
                Assessment: 'Current',
                Submitted: '2027-01-13',
                'Valid until': '2028-01-13',
                'Overall level': 'Red',
                'Open red risks': '1',
                'Open amber risks': '0',
                'Signed off by': 'Owner',
            },
            { Name: 'Owner', Assessment: 'Due', Submitted: '', 'Open red risks': '' },
        ]);
    });

    it('lists each person once across batches', async () => {
        const owner = await createOrganisationWithPeople(299);

        const emails = (await downloadRows(owner, apiRoutes.exportPeople)).map(row => row['E-mail']);

        expect([emails.length, new Set(emails).size]).toEqual([300, 300]);
    });

    it('keeps answering after more clients have disconnected than the pool has connections', async () => {
        const owner = await createOrganisationWithPeople(2000);

        for (let attemptCount = 0; attemptCount < 15; attemptCount++) {
            const headers = { authorization: `Bearer ${owner.token}` };
            const response = await fetch(server.url + apiRoutes.exportPeople.path, { headers });
            await response.body.cancel();
        }

        expect(await downloadRows(owner, apiRoutes.exportPeople)).toHaveLength(2001);
    });
});

describe('risks.csv', () => {
    it.each([
        ['=2+3', "'=2+3"],
        ['- cable moved', "'- cable moved"],
        ['@SUM(A1)', "'@SUM(A1)"],
        ['Łucja', 'Łucja'],
        ['Desk, "new"\nand lamp', 'Desk, "new"\nand lamp'],
    ])('exports the note %j as %j', async (note, expectedCell) => {
        const { owner, employee, riskItem } = await createOrganisationWithRisk(server);
        await resolveRisk(employee, riskItem, note);

        expect(await downloadRows(owner, apiRoutes.exportRisks)).toMatchObject([{ 'What was done': expectedCell }]);
    });

    it('lists only the risks of the latest assessment, with their actions', async () => {
        const { owner, employee, question } = await createOrganisationWithRisk(server);
        const { riskItems } = await submitAnswers(employee, [createAnswer(question, 'amber')]);
        await employee.callApi(apiRoutes.requestAction, { params: riskItems[0], body: { kind: 'eye_test' } });

        expect(await downloadRows(owner, apiRoutes.exportRisks)).toMatchObject([
            { Risk: 'Desk amber', Colour: 'Amber', Severity: '2', Status: 'Open', 'Help requested': 'Eye test' },
        ]);
    });

    it.each([
        ['amber', { Risk: 'Desk amber', Status: 'Open' }],
        ['green', { Risk: 'Desk red', Status: 'Replaced by a newer assessment' }],
    ])('holds an open action once after a reassessment in %s', async (colour, expectedCells) => {
        const { owner, employee, question, riskItem } = await createOrganisationWithRisk(server);
        await employee.callApi(apiRoutes.requestAction, { params: riskItem, body: { kind: 'equipment' } });

        await submitAnswers(employee, [createAnswer(question, colour)]);

        const rows = await downloadRows(owner, apiRoutes.exportRisks);
        expect(rows).toMatchObject([{ ...expectedCells, 'Help requested': 'Equipment' }]);
    });

    it('gives the wellbeing section as counts only', async () => {
        const { owner, employee, question } = await createOrganisationWithQuestion(server);
        const answers = [createAnswer(question, 'green')];
        for (const colour of ['red', 'amber', 'amber']) {
            answers.push(createAnswer(await addQuestion(owner, 'Private', { section: 'Wellbeing' }), colour));
        }
        const [riskItem] = (await submitAnswers(employee, answers)).riskItems;
        await resolveRisk(employee, riskItem, 'Private note');
        await employee.callApi(apiRoutes.requestAction, {
            params: riskItem,
            body: { kind: 'advice', note: 'Private' },
        });

        const rows = await downloadRows(owner, apiRoutes.exportRisks);

        expect(rows).toMatchObject([
            { Section: 'Wellbeing', Colour: 'Red', Count: '1', Severity: '', 'Help requested': '' },
            { Section: 'Wellbeing', Colour: 'Amber', Count: '2' },
        ]);
        expect(JSON.stringify(rows)).not.toContain('Private');
    });
});

it("dates a completion in training.csv in the organisation's time zone", async () => {
    const { owner } = await server.createOrganisation({ timezone: 'Pacific/Auckland' });
    const body = { isCompleted: true, createdAt: '2027-01-12T20:00:00Z' };
    await owner.callApi(apiRoutes.setTrainingCompletion, { params: await addGuide(owner, 'Desk guide'), body });

    expect(await downloadRows(owner, apiRoutes.exportTraining)).toMatchObject([
        { Name: 'Owner', Training: 'Desk guide', Type: 'Guide', Completed: '2027-01-13' },
    ]);
});
