import { apiRoutes } from '@nookwell/contract';
import { subDays } from 'date-fns/subDays';
import { expect, it } from 'vitest';
import {
    addQuestion,
    createAnswer,
    listAuditEvents,
    resolveRisk,
    submitAnswers,
} from '../../../../../test/assessment-fixtures.ts';
import {
    createTeamsWithRecords,
    downloadRows,
    extractPdfText,
    insertIncident,
} from '../../../../../test/evidence-fixtures.ts';
import { startTestServer } from '../../../../../test/test-server.ts';

const server = await startTestServer();

const PERIOD = { from: '2027-01-01', to: '2027-01-31' };

function requestSummary(client, query = {}) {
    return client.requestRoute(apiRoutes.exportComplianceSummary, { query: { ...PERIOD, ...query } });
}

async function getSummaryText(client, query) {
    return extractPdfText(await requestSummary(client, query));
}

function updateRisk({ id }, fields) {
    return server.database.updateTable('riskItems').set(fields).where('id', '=', id).execute();
}

async function addAction(employee, riskItem, fields) {
    const { id } = await employee.callApi(apiRoutes.requestAction, { params: riskItem, body: { kind: 'advice' } });
    await server.database.updateTable('actions').set(fields).where('id', '=', id).execute();
}

/**
 * Adds to Sales an invite, an unassessed employee, five with risks, actions and incidents in various states, and a
 * reopened risk with two actions.
 */
async function createBusyOrganisation() {
    const fixture = await createTeamsWithRecords(server);
    const { owner, question, sales, salesEmployee, addEmployee, createInvite } = fixture;
    await createInvite({ teamId: sales.id });
    await addEmployee({ teamId: sales.id });
    for (const [index, openDayCount] of [1, 2, 10, null, null].entries()) {
        const employee = await addEmployee({ teamId: sales.id });
        const assessment = await submitAnswers(employee, [createAnswer(question, index % 2 ? 'red' : 'amber')]);
        const [riskItem] = assessment.riskItems;
        await addAction(employee, riskItem, { dueDate: `2027-01-${11 + index}` });
        await insertIncident(server, employee, index < 2 ? { kind: 'near_miss' } : { firstDayOff: '2027-01-13' });
        if (openDayCount === null) continue;
        await resolveRisk(employee, riskItem, 'Done');
        await updateRisk(riskItem, { createdAt: subDays(server.clock.now(), openDayCount).toISOString() });
        await owner.callApi(apiRoutes.signOffAssessment, { params: assessment, body: {} });
    }
    const { riskItem: params } = salesEmployee;
    await addAction(salesEmployee, params, { completedAt: server.clock.now().toISOString() });
    const { resolvedAt } = await resolveRisk(salesEmployee, params, 'Done');
    await owner.callApi(apiRoutes.reopenRisk, { params, body: { resolvedAt, comment: 'Not yet' } });
    const body = { instruction: 'Fit an alarm', assigneeId: owner.user.id, dueDate: '2027-01-20' };
    await owner.callApi(apiRoutes.assignAction, { params, body });
    return fixture;
}

it.each(['organisation', 'team'])("the %s's figures equal a recount of its spreadsheets", async selection => {
    const { owner, sales } = await createBusyOrganisation();
    const query = { teamId: selection === 'team' ? sales.id : undefined };
    const people = (await downloadRows(owner, apiRoutes.exportPeople, query)).filter(row => row.Role === 'Employee');
    const actions = await downloadRows(owner, apiRoutes.exportRisks, query);
    const risks = actions.filter(row => row.Count === '1');
    const training = await downloadRows(owner, apiRoutes.exportTraining, query);
    const incidents = await downloadRows(owner, apiRoutes.exportIncidents, query);
    const countRows = (rows, column, value) => rows.filter(row => (value ? row[column] === value : row[column])).length;
    const closedRisks = risks.filter(row => row.Resolved);
    const dayCounts = closedRisks.map(row => (Date.parse(row.Resolved) - Date.parse(row.Submitted)) / 86_400_000);
    const redRisks = risks.filter(row => row.Colour === 'Red');

    const text = await getSummaryText(owner, query);

    for (const expectedFigure of [
        `Invited ${people.length} 100%`,
        `Joined ${countRows(people, 'Joined')}`,
        `Assessed ${countRows(people, 'Assessment', 'Current')}`,
        `Signed off ${countRows(people, 'Signed off')}`,
        `Risks found ${risks.length}`,
        `Risks closed ${closedRisks.length}`,
        `Median days to close ${dayCounts.toSorted((first, second) => first - second)[1]}`,
        `Red ${redRisks.length} ${countRows(redRisks, 'Resolved')} ${countRows(redRisks, 'Status', 'Open')}`,
        `Desk ${risks.length} ${closedRisks.length} ${countRows(risks, 'Status', 'Open')}`,
        `Actions completed ${countRows(actions, 'Help completed')}`,
        `Actions open today ${countRows(actions, 'Help requested') - countRows(actions, 'Help completed')}`,
        `Overdue today ${actions.filter(row => row['Help due'] && row['Help due'] < '2027-01-13' && !row['Help completed']).length}`,
        `Completions ${training.length}`,
        `Injuries ${countRows(incidents, 'Type', 'Injury')}`,
        `Near misses ${countRows(incidents, 'Type', 'Near miss')}`,
        `Days off ${incidents.reduce((sum, row) => sum + Number(row['Days off']), 0)}`,
    ]) {
        expect(text).toContain(`${expectedFigure} `);
    }
});

it('is the same with and without a confidential risk and its action', async () => {
    const { owner, question, addEmployee } = await createTeamsWithRecords(server);
    const confidentialQuestion = await addQuestion(owner, 'Private', { section: 'Wellbeing' });
    const employee = await addEmployee();
    const submit = colour =>
        submitAnswers(employee, [createAnswer(question, 'green'), createAnswer(confidentialQuestion, colour)]);
    await submit('green');
    const expectedText = await getSummaryText(owner);

    const [riskItem] = (await submit('red')).riskItems;
    await addAction(employee, riskItem, { dueDate: '2027-01-01' });
    await resolveRisk(employee, riskItem, 'Private');

    expect(await getSummaryText(owner)).toBe(expectedText);
});

it.each([
    ['2026-06-30T22:59:59Z', 0],
    ['2026-06-30T23:00:00Z', 1],
    ['2026-07-31T22:59:59Z', 1],
    ['2026-07-31T23:00:00Z', 0],
])('counts a risk of %s %i times in July in London', async (createdAt, expectedCount) => {
    const { owner, salesEmployee } = await createTeamsWithRecords(server);
    await updateRisk(salesEmployee.riskItem, { createdAt });

    const text = await getSummaryText(owner, { from: '2026-07-01', to: '2026-07-31' });

    expect(text).toContain(`Risks found ${expectedCount} `);
});

it("counts a leaver's risk as found, but not as open", async () => {
    const { owner, salesEmployee } = await createTeamsWithRecords(server);
    await owner.callApi(apiRoutes.removePerson, { params: salesEmployee.user });

    expect(await getSummaryText(owner)).toContain('Red 2 0 1 ');
});

it('has no median without a closed risk', async () => {
    const { owner } = await server.createOrganisation();

    expect(await getSummaryText(owner)).toContain('Median days to close – ');
});

it.each([
    ['de', 'Zeitraum 1. Januar 2027 – 31. Januar 2027'],
    ['es', 'Periodo 1 de enero de 2027 – 31 de enero de 2027'],
])('states the period in %s', async (language, expectedText) => {
    const administrator = await (await server.createOrganisation()).addAdministrator({ language });

    expect(await getSummaryText(administrator)).toContain(expectedText);
});

it('writes an audit event with the team and period', async () => {
    const { owner, sales } = await createTeamsWithRecords(server);

    await requestSummary(owner, { teamId: sales.id });

    expect((await listAuditEvents(owner)).at(-1)).toMatchObject({
        type: 'summary_exported',
        detail: 'Sales · 2027-01-01 – 2027-01-31',
    });
});

it("returns 404 for another organisation's team", async () => {
    const { sales } = await createTeamsWithRecords(server);
    const { owner } = await server.createOrganisation();

    expect((await requestSummary(owner, { teamId: sales.id })).status).toBe(404);
});

it('returns 400 for a reversed period', async () => {
    const { owner } = await server.createOrganisation();

    expect((await requestSummary(owner, { from: '2027-02-01' })).status).toBe(400);
});
