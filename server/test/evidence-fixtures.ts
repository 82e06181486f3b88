import { randomUUID } from 'node:crypto';
import { apiRoutes } from '@nookwell/contract';
import Papa from 'papaparse';
import { extractText } from 'unpdf';
import { addGuide, createAnswer, submitAnswers } from './assessment-fixtures.ts';
import { createRollout } from './rollout-fixtures.ts';

export async function downloadRows(client, route, query = {}) {
    const { text } = await client.requestRoute(route, { query });
    return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

/** The text of all pages, on one line. */
export async function extractPdfText({ bytes }) {
    const { text } = await extractText(new Uint8Array(bytes), { mergePages: true });
    return text.replace(/\s+/g, ' ');
}

export async function getReportText(client, { id }) {
    return extractPdfText(await client.requestRoute(apiRoutes.downloadAssessmentReport, { params: { id } }));
}

/** An injury at 09:30 on 12 January 2027 in Madrid, unless `fields` says otherwise. */
export function createIncidentRow({ user }, fields = {}) {
    return {
        orgId: user.orgId,
        userId: user.id,
        personName: user.displayName,
        recorderId: user.id,
        recorderName: user.displayName,
        isSelfReported: true,
        localId: randomUUID(),
        kind: 'injury',
        occurredAt: '2027-01-12T08:30:00Z',
        timezone: 'Europe/Madrid',
        calendarDate: '2027-01-12',
        description: 'Tripped over a cable',
        receivedAt: '2027-01-12T09:00:00Z',
        ...fields,
    };
}

export function insertIncident(server, member, fields?: object) {
    return server.database.insertInto('incidents').values(createIncidentRow(member, fields)).execute();
}

/** The teams Sales and Finance, each with one employee who has a row in every export. */
export async function createTeamsWithRecords(server) {
    const rollout = await createRollout(server);
    const { owner, question, createTeam } = rollout;
    const guide = await addGuide(owner);

    async function addEmployeeWithRecords(team) {
        const employee = await rollout.addEmployee({ teamId: team.id, displayName: `${team.name} employee` });
        await owner.callApi(apiRoutes.requestReassessment, { params: employee.user });
        const assessment = await submitAnswers(employee, [createAnswer(question, 'red')]);
        await employee.callApi(apiRoutes.setTrainingCompletion, { params: guide, body: { isCompleted: true } });
        await insertIncident(server, employee);
        return { ...employee, riskItem: assessment.riskItems[0] };
    }

    const [sales, finance] = [await createTeam('Sales'), await createTeam('Finance')];
    const salesEmployee = await addEmployeeWithRecords(sales);
    const financeEmployee = await addEmployeeWithRecords(finance);
    return { ...rollout, sales, finance, salesEmployee, financeEmployee };
}
