import { apiRoutes } from '@nookwell/contract';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createOrganisationWithRisk } from '../../../test/assessment-fixtures.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { waitUntil } from '../../../test/wait-until.ts';
import { createSupportRequest } from '../../../test/wellbeing-requests.ts';

const server = await startTestServer();

async function startTransaction() {
    const transaction = await server.database.startTransaction().execute();
    onTestFinished(async () => {
        if (!transaction.isCommitted) await transaction.rollback().execute();
    });
    return transaction;
}

async function countBlockedQueries() {
    const { rows } = await sql`
        select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
    `.execute(server.database);
    return rows.length;
}

it("renders a PDF before another organisation's queue has drained", async () => {
    const [busy, other] = [await createOrganisationWithRisk(server), await createOrganisationWithRisk(server)];
    const completedFixtures = [];
    async function downloadReport(fixture) {
        await fixture.owner.callApi(apiRoutes.downloadAssessmentReport, { params: fixture.assessment });
        completedFixtures.push(fixture);
    }
    const downloads = Array.from({ length: 20 }, () => downloadReport(busy));
    await Promise.race(downloads);

    await Promise.all([downloadReport(other), ...downloads]);

    expect(completedFixtures.at(-1)).toBe(busy);
});

describe('while the Insights calls of one organisation are slow', () => {
    /** The rejection of the last call shows that the others are queued. */
    async function startBlockedCalls() {
        const { owner } = await server.createOrganisation();
        const transaction = await startTransaction();
        await sql`lock table check_in_weeks`.execute(transaction);
        const calls = Array.from({ length: 21 }, () => owner.requestRoute(apiRoutes.getInsights));
        await Promise.race(calls);
        await waitUntil(countBlockedQueries);
        return async function finishCalls() {
            await transaction.commit().execute();
            return (await Promise.all(calls)).map(response => response.status);
        };
    }

    it('they occupy one connection', async () => {
        const finishCalls = await startBlockedCalls();

        expect(await countBlockedQueries()).toBe(1);
        expect((await finishCalls()).sort()).toEqual([...Array(20).fill(200), 429]);
    });

    it("another organisation's support request reaches its dashboard", async () => {
        const { owner, addEmployee } = await server.createOrganisation();
        const finishCalls = await startBlockedCalls();

        await createSupportRequest(await addEmployee());

        expect(await owner.callApi(apiRoutes.getDashboard)).toMatchObject({ openRequestCount: 1 });
        await finishCalls();
    });
});

it('completes a CSV export during the deletion of a listed account', async () => {
    const { owner, addEmployee } = await server.createOrganisation();
    const [deletedEmployee, otherEmployee] = [await addEmployee(), await addEmployee()];
    const transaction = await startTransaction();
    await transaction.deleteFrom('users').where('id', '=', deletedEmployee.user.id).execute();
    const download = owner.requestRoute(apiRoutes.exportPeople);
    await waitUntil(countBlockedQueries);

    await transaction.commit().execute();

    expect((await download).text).toContain(otherEmployee.email);
});

it("completes a CSV export during the deletion of the exporter's account", async () => {
    const { addAdministrator, addEmployee } = await server.createOrganisation();
    const [administrator, employee] = [await addAdministrator(), await addEmployee()];
    // The table lock pauses the export after its audit event, at the first access event.
    const transaction = await startTransaction();
    await sql`lock table access_events`.execute(transaction);
    const download = administrator.requestRoute(apiRoutes.exportPeople);
    await waitUntil(countBlockedQueries);

    await transaction.deleteFrom('users').where('id', '=', administrator.user.id).execute();
    await transaction.commit().execute();

    expect((await download).text).toContain(employee.email);
});
