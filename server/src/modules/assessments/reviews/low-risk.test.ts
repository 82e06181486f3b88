import { apiRoutes } from '@nookwell/contract';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { createScopedOrganisation } from '../../../../test/scope-fixtures.ts';
import { startTestServer } from '../../../../test/test-server.ts';
import { waitUntil } from '../../../../test/wait-until.ts';
import { createRatedQuestion, removePerson, submitColours } from '../../../../test/wellbeing-requests.ts';

const server = await startTestServer();

async function createOrganisation() {
    const { owner, addEmployee } = await server.createOrganisation();
    const question = await createRatedQuestion(owner);
    const submit = async (member, colour) => (await submitColours(member, [question, colour])).id;
    return { owner, addEmployee, submit };
}

async function listLowRiskIds(administrator, query = {}) {
    return (await administrator.callApi(apiRoutes.listLowRiskReviews, { query })).assessmentIds;
}

function signOffLowRisk(administrator, assessmentIds) {
    return administrator.callApi(apiRoutes.signOffLowRisk, { body: { assessmentIds } });
}

it("lists other people's green assessments only", async () => {
    const { owner, addEmployee, submit } = await createOrganisation();
    const greenId = await submit(await addEmployee(), 'green');
    await submit(await addEmployee(), 'amber');
    await submit(owner, 'green');

    expect(await listLowRiskIds(owner)).toEqual([greenId]);
});

it('lists no assessment with a note', async () => {
    const { owner, addEmployee, submit } = await createOrganisation();
    const id = await submit(await addEmployee(), 'green');
    await server.database.updateTable('assessments').set({ note: 'My wrist hurts' }).where('id', '=', id).execute();

    expect(await listLowRiskIds(owner)).toEqual([]);
});

it('lists no assessment outside the team', async () => {
    const { owner, addEmployee, submit } = await createOrganisation();
    const { id: teamId } = await owner.callApi(apiRoutes.createTeam, { body: { name: 'Sales' } });
    await submit(await addEmployee(), 'green');

    expect(await listLowRiskIds(owner, { teamId })).toEqual([]);
});

it.each([
    ['workstation', 1],
    ['owner', 0],
])('treats a confidential red answer as the %s administrator sees it', async (name, expectedCount) => {
    const organisation = await createScopedOrganisation(server);
    const { id } = await organisation.submitAssessment({ workstation: 'green', wellbeing: 'red' });

    expect(await listLowRiskIds(organisation[name])).toHaveLength(expectedCount);
    expect(await signOffLowRisk(organisation[name], [id])).toEqual({ signedCount: expectedCount });
});

it('signs off no amber workstation answer for scope workstation', async () => {
    const { workstation, submitAssessment } = await createScopedOrganisation(server);
    const { id } = await submitAssessment({ workstation: 'amber', wellbeing: 'green' });

    expect(await signOffLowRisk(workstation, [id])).toEqual({ signedCount: 0 });
});

it('records that an assessment was signed off in bulk', async () => {
    const { owner, addEmployee, submit } = await createOrganisation();
    const employee = await addEmployee();
    const id = await submit(employee, 'green');

    await signOffLowRisk(owner, [id]);

    expect((await employee.callApi(apiRoutes.getAssessment, { params: { id } })).signOff).toMatchObject({
        administratorName: owner.user.displayName,
        isBulk: true,
    });
});

it.each([
    ['in bulk', (owner, id) => signOffLowRisk(owner, [id])],
    ['on its own', (owner, id) => owner.callApi(apiRoutes.signOffAssessment, { params: { id }, body: {} })],
])('e-mails the employee once about a sign-off %s', async (_description, signOff) => {
    const { owner, addEmployee, submit } = await createOrganisation();
    const employee = await addEmployee();

    await signOff(owner, await submit(employee, 'green'));
    await server.waitForJobs();

    expect(server.mailer.getMailsTo(employee.email)).toHaveLength(1);
});

it('leaves an assessment that was submitted after the count', async () => {
    const { owner, addEmployee, submit } = await createOrganisation();
    const employee = await addEmployee();
    const countedId = await submit(employee, 'green');
    const laterId = await submit(employee, 'green');

    expect(await signOffLowRisk(owner, [countedId])).toEqual({ signedCount: 0 });
    expect(await listLowRiskIds(owner)).toEqual([laterId]);
});

it("ignores the ids of an amber, the caller's own, a leaver's and another organisation's assessment", async () => {
    const { owner, addEmployee, submit } = await createOrganisation();
    const other = await createOrganisation();
    const leaver = await addEmployee();
    const assessmentIds = [
        await submit(await addEmployee(), 'amber'),
        await submit(owner, 'green'),
        await submit(leaver, 'green'),
        await other.submit(await other.addEmployee(), 'green'),
    ];
    await removePerson(owner, leaver);

    expect(await signOffLowRisk(owner, assessmentIds)).toEqual({ signedCount: 0 });
});

it('answers a repeated request with the same count, and logs it once', async () => {
    const { owner, addEmployee, submit } = await createOrganisation();
    const assessmentIds = [await submit(await addEmployee(), 'green'), await submit(await addEmployee(), 'green')];

    const responses = await Promise.all([1, 2].map(() => signOffLowRisk(owner, assessmentIds)));

    const { items: events } = await owner.callApi(apiRoutes.listAuditEvents);
    expect(responses).toEqual([{ signedCount: 2 }, { signedCount: 2 }]);
    expect(events.filter(({ type }) => type === 'low_risk_signed_off')).toMatchObject([{ detail: '2' }]);
});

it('does not deadlock with a transaction that locks the same users in another order', async () => {
    const { owner, addEmployee, submit } = await createOrganisation();
    const employees = [await addEmployee(), await addEmployee()];
    const assessmentIds = await Promise.all(employees.map(employee => submit(employee, 'green')));
    const [firstUserId, lastUserId] = employees.map(employee => employee.user.id).sort();
    const blockedQueries = sql`
        select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
    `;

    // These are the locks of a merge of teams.
    const { signOff } = await server.database.transaction().execute(async transaction => {
        const lockRow = (table, id) => transaction.selectFrom(table).where('id', '=', id).forNoKeyUpdate().execute();
        await lockRow('organisations', owner.user.orgId);
        await lockRow('users', lastUserId);
        const signOff = signOffLowRisk(owner, assessmentIds);
        await waitUntil(async () => (await blockedQueries.execute(server.database)).rows.length);
        await lockRow('users', firstUserId);
        return { signOff };
    });

    expect(await signOff).toEqual({ signedCount: 2 });
});
