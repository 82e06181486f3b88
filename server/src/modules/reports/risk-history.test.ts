import { apiRoutes } from '@nookwell/contract';
import { extractText } from 'unpdf';
import { beforeEach, describe, expect, it } from 'vitest';
import { createOrganisationWithRisk, resolveRisk } from '../../../test/assessment-fixtures.ts';
import { downloadRows } from '../../../test/evidence-fixtures.ts';
import { startTestServer } from '../../../test/test-server.ts';

const server = await startTestServer();

beforeEach(() => server.clock.setTime('2027-01-13T10:00:00Z'));

async function getPdfText(client, route, request) {
    const { bytes } = await client.requestRoute(route, request);
    return (await extractText(new Uint8Array(bytes), { mergePages: true })).text.replace(/\s+/g, ' ');
}

function getJanuarySummary(owner) {
    return getPdfText(owner, apiRoutes.exportComplianceSummary, { query: { from: '2027-01-01', to: '2027-01-31' } });
}

async function addCompletedAction({ owner, employee, riskItem }, instruction) {
    const body = { instruction, assigneeId: employee.user.id, dueDate: '2027-01-20' };
    const { action } = await owner.callApi(apiRoutes.assignAction, { params: riskItem, body });
    server.clock.advance({ minutes: 1 });
    const completion = { version: action.version, completionNote: `${instruction} done` };
    return employee.callApi(apiRoutes.completeAction, { params: action, body: completion });
}

const reopenRisk = ({ owner }, { id, resolvedAt }) =>
    owner.callApi(apiRoutes.reopenRisk, { params: { id }, body: { resolvedAt, comment: 'Upstairs too' } });
const undoResolution = ({ employee }, { id }) =>
    employee.callApi(apiRoutes.updateRiskItem, { params: { id }, body: { status: 'open' } });

describe.each([
    ['a reopening', reopenRisk],
    ['an undo', undoResolution],
])('a risk found on 13 January and resolved a week later, after %s on 3 February', (_description, revoke) => {
    async function createRevokedResolution() {
        const fixture = await createOrganisationWithRisk(server);
        server.clock.advance({ days: 7 });
        const riskItem = await resolveRisk(fixture.employee, fixture.riskItem, 'Fitted');
        server.clock.advance({ days: 14 });
        await revoke(fixture, riskItem);
        return fixture;
    }

    it('stays closed in the weeks between, in Insights', async () => {
        const { owner, employee, riskItem } = await createRevokedResolution();
        server.clock.advance({ days: 7 });
        await resolveRisk(employee, riskItem, 'Fitted again');

        const { weeks } = await owner.callApi(apiRoutes.getInsights);

        expect(weeks.slice(-5).map(week => week.openRiskCount)).toEqual([1, 0, 0, 1, 0]);
    });

    it("stays closed in January's summary", async () => {
        const { owner } = await createRevokedResolution();

        expect(await getJanuarySummary(owner)).toContain('Risks closed 1 Median days to close 7');
    });
});

it('does not count a risk as closed in a period in which it was also reopened', async () => {
    const fixture = await createOrganisationWithRisk(server);
    await reopenRisk(fixture, await resolveRisk(fixture.employee, fixture.riskItem, 'Fitted'));

    expect(await getJanuarySummary(fixture.owner)).toContain('Risks closed 0');
});

it("keeps a completion in January's summary when its action is reopened in February", async () => {
    const fixture = await createOrganisationWithRisk(server);
    const { id, version } = await addCompletedAction(fixture, 'Fit');
    server.clock.advance({ days: 21 });

    const body = { assigneeId: null, dueDate: null, isCompleted: false, version };
    await fixture.owner.callApi(apiRoutes.updateAction, { params: { id }, body });

    expect(await getJanuarySummary(fixture.owner)).toContain('Actions completed 1');
});

describe('a risk with two completed actions', () => {
    async function createTwoActions() {
        const fixture = await createOrganisationWithRisk(server);
        await addCompletedAction(fixture, 'Fit');
        await addCompletedAction(fixture, 'Test');
        return fixture;
    }

    it('counts once, with both actions, in the summary', async () => {
        const { owner } = await createTwoActions();

        expect(await getJanuarySummary(owner)).toMatch(/Risks found 1 .*Actions completed 2/);
    });

    it('has a row for each in the risks export, of which one counts the risk', async () => {
        const { owner, employee } = await createTwoActions();

        expect(await downloadRows(owner, apiRoutes.exportRisks)).toMatchObject([
            { Count: '1', Outcome: 'Test done', 'Completed by': employee.user.displayName },
            { Count: '0', Outcome: 'Fit done', 'Completed by': employee.user.displayName },
        ]);
    });

    it('counts once in the risks export if it is confidential', async () => {
        const { owner, riskItem } = await createTwoActions();
        await server.database
            .updateTable('riskItems')
            .set({ isConfidential: true })
            .where('id', '=', riskItem.id)
            .execute();

        expect(await downloadRows(owner, apiRoutes.exportRisks)).toMatchObject([{ Count: '1' }]);
    });

    it("has both in the assessment's PDF", async () => {
        const { owner, assessment } = await createTwoActions();

        const text = await getPdfText(owner, apiRoutes.downloadAssessmentReport, { params: assessment });

        expect(text).toMatch(/Fit done .*Test done/);
    });
});
