import { apiRoutes } from '@nookwell/contract';
import { getDocumentProxy } from 'unpdf';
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
} from '../../../../test/assessment-fixtures.ts';
import { getReportText } from '../../../../test/evidence-fixtures.ts';
import { startTestServer } from '../../../../test/test-server.ts';
import { PAGE } from './pdf/theme.ts';

const server = await startTestServer();

async function downloadReport(client, { id }) {
    const { bytes } = await client.requestRoute(apiRoutes.downloadAssessmentReport, { params: { id } });
    return getDocumentProxy(new Uint8Array(bytes));
}

async function completeAction({ employee, owner }, { id }, note, completionNote) {
    const action = await employee.callApi(apiRoutes.requestAction, {
        params: { id },
        body: { kind: 'advice', note },
    });
    const body = { assigneeId: owner.user.id, dueDate: '2027-02-01', isCompleted: true, completionNote, version: 1 };
    await owner.callApi(apiRoutes.updateAction, { params: action, body });
}

describe('GET /assessments/:id/report.pdf', () => {
    it('names the file after its assessment', async () => {
        const { owner, assessment } = await createOrganisationWithRisk(server);

        const { headers } = await owner.requestRoute(apiRoutes.downloadAssessmentReport, { params: assessment });

        expect(headers.get('content-disposition')).toBe(`attachment; filename="risk-assessment-${assessment.id}.pdf"`);
    });

    it('lists what has become worse', async () => {
        const { owner, employee, question } = await createOrganisationWithQuestion(server);
        await submitAnswers(employee, [createAnswer(question, 'amber')]);

        const assessment = await submitAnswers(employee, [createAnswer(question, 'red')]);

        expect(await getReportText(owner, assessment)).toContain('Worse, was: Amber');
    });

    it('holds the answers, risks, resolutions, actions, training and sign-off', async () => {
        const { owner, addEmployee } = await server.createOrganisation();
        const employee = await addEmployee({ displayName: 'Employee A' });
        const guide = await addGuide(owner, 'Desk guide');
        const question = await addQuestion(owner, 'Desk', { trainingIds: [guide.id] });
        const assessment = await submitAnswers(employee, [createAnswer(question, 'red')]);
        await resolveRisk(employee, assessment.riskItems[0], 'Moved to the table');
        await completeAction({ employee, owner }, assessment.riskItems[0], 'A lamp please', 'Lamp delivered');
        await employee.callApi(apiRoutes.setTrainingCompletion, { params: guide, body: { isCompleted: true } });
        await owner.callApi(apiRoutes.signOffAssessment, { params: assessment, body: { comment: 'All in order' } });

        const text = await getReportText(owner, assessment);

        const expectedTexts = [
            'Employee A',
            'High risk',
            'Valid until 13 January 2028',
            'Signed off by Owner',
            'All in order',
            'Desk red',
            'Moved to the table',
            'A lamp please',
            'Help due 1 February 2027',
            'Lamp delivered',
            'Desk guide Completed on 13 January 2027',
            'Desk? Unsafe Red',
        ];
        for (const expectedText of expectedTexts) expect(text).toContain(expectedText);
    });

    it('says that a sole administrator signed off their own assessment', async () => {
        const { owner, question } = await createOrganisationWithQuestion(server);
        const assessment = await submitAnswers(owner, [createAnswer(question, 'green')]);
        await owner.callApi(apiRoutes.signOffAssessment, { params: assessment, body: {} });

        expect(await getReportText(owner, assessment)).toContain('signed off as the only reviewer');
    });

    it("writes in the caller's language", async () => {
        const { addAdministrator, assessment } = await createOrganisationWithRisk(server);

        const text = await getReportText(await addAdministrator({ language: 'de' }), assessment);

        expect(text).toContain('Eingereicht 13. Januar 2027');
    });

    it("records an administrator's export, and not the person's own", async () => {
        const { owner, employee, assessment } = await createOrganisationWithRisk(server);

        for (const client of [employee, owner]) await downloadReport(client, assessment);

        expect((await employee.callApi(apiRoutes.listAccessEvents)).items).toMatchObject([{ accessType: 'exported' }]);
        expect((await listAuditEvents(owner)).slice(1)).toMatchObject([{ type: 'assessment_exported' }]);
    });
});

describe("users' text in the report", () => {
    it.each([
        'Łucja Żółć',
        'Γιώργος',
        'Дмитрий',
        'Nguyễn Thị',
        '王小明',
        '陳嘉欣',
        'さくら',
        '김민준',
        'שרה',
        '(c) a->b',
    ])('draws %s with glyphs of its own', async displayName => {
        const { addEmployee, question } = await createOrganisationWithQuestion(server);
        const employee = await addEmployee({ displayName });
        const assessment = await submitAnswers(employee, [createAnswer(question, 'green')]);

        expect(await getReportText(employee, assessment)).toContain(displayName);
    });

    it('writes the code point of a character that no font has', async () => {
        const { employee, assessment, riskItem } = await createOrganisationWithRisk(server);
        await resolveRisk(employee, riskItem, '\u{13000}');

        expect(await getReportText(employee, assessment)).toContain('[U+13000]');
    });

    it.each([
        ['words', 'QQQQ '.repeat(200)],
        ['one word', 'Q'.repeat(1000)],
        ['lines', 'Q\n'.repeat(500)],
    ])('keeps a 1,000-character note of %s whole and inside the margins', async (_name, note) => {
        const { employee, assessment, riskItem } = await createOrganisationWithRisk(server);
        await resolveRisk(employee, riskItem, note);

        const pdf = await downloadReport(employee, assessment);

        const noteItems = [];
        for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
            const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
            noteItems.push(...items.filter(item => item.str.includes('Q')));
        }
        const clippedItems = noteItems.filter(
            ({ width, transform: [, , , , x, y] }) => x + width > PAGE.width - PAGE.margin || y < PAGE.bottomMargin
        );
        expect(clippedItems).toEqual([]);
        expect(noteItems.flatMap(item => item.str.match(/Q/g))).toHaveLength(note.match(/Q/g).length);
    });
});

describe('the wellbeing section', () => {
    /** Every text of the section starts with "Private". One risk has improved, and one is red with an action. */
    async function createWellbeingAssessment() {
        const fixture = await createOrganisationWithQuestion(server);
        const { owner, employee, question } = fixture;
        const fields = { section: 'wellbeing', trainingIds: [(await addGuide(owner, 'Private guide')).id] };
        const workload = await addQuestion(owner, 'Private workload', fields);
        const sleep = await addQuestion(owner, 'Private sleep', fields);
        const answers = [createAnswer(question, 'amber'), createAnswer(workload, 'red')];
        await submitAnswers(employee, [...answers, createAnswer(sleep, 'red')]);
        const assessment = await submitAnswers(employee, [...answers, createAnswer(sleep, 'green')]);
        await resolveRisk(employee, assessment.riskItems[0], 'Private resolution');
        await completeAction(fixture, assessment.riskItems[0], 'Private request', 'Private outcome');
        return { ...fixture, assessment };
    }

    it("is only counts in an employer's copy", async () => {
        const { owner, assessment } = await createWellbeingAssessment();

        const text = await getReportText(owner, assessment);

        expect(text).toContain('Wellbeing Red 1 Amber 0 Green 1');
        expect(text).not.toContain('Private');
    });

    it("is whole in the person's own copy", async () => {
        const { employee, assessment } = await createWellbeingAssessment();

        const text = await getReportText(employee, assessment);

        for (const topic of ['workload red', 'sleep red', 'sleep?', 'resolution', 'request', 'outcome', 'guide']) {
            expect(text).toContain(`Private ${topic}`);
        }
    });

    it('withholds an improvement whose question has since moved to another section', async () => {
        const { owner, addEmployee } = await server.createOrganisation();
        const employee = await addEmployee();
        const question = await addQuestion(owner, 'Sleep', { section: 'wellbeing' });
        await submitAnswers(employee, [createAnswer(question, 'red')]);
        await owner.callApi(apiRoutes.updateQuestion, { params: question, body: { ...question, section: 'desk' } });

        const assessment = await submitAnswers(employee, [createAnswer(question, 'green')]);

        expect(await getReportText(owner, assessment)).not.toContain('Sleep red');
    });
});
