import { apiRoutes } from '@nookwell/contract';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../../../../test/test-server.ts';
import { waitUntil } from '../../../../test/wait-until.ts';
import { createSupportBody, createSupportRequest } from '../../../../test/wellbeing-requests.ts';
import { DEFAULT_POOL_SIZE } from '../../../database/connection.ts';
import { lockUser } from '../../accounts/members/user-state.ts';

const FLOOD_TIMEOUT_MS = 300_000;

const server = await startTestServer();

/** The transaction holds a connection of the main pool until it is rolled back, at the latest after the test. */
async function startTransaction() {
    const transaction = await server.database.startTransaction().execute();
    onTestFinished(() => transaction.isRolledBack || transaction.rollback().execute());
    return transaction;
}

async function countLockWaits() {
    const { rows } = await sql`
        select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
    `.execute(server.database);
    return rows.length;
}

describe('POST /support', () => {
    it('succeeds while the main pool is exhausted, for a session that was idle', async () => {
        const { addEmployee } = await server.createOrganisation();
        const employee = await addEmployee();
        server.clock.advance({ days: 1 });
        await Promise.all(Array.from({ length: DEFAULT_POOL_SIZE }, startTransaction));

        const body = createSupportBody({ urgency: 'urgent' });

        expect((await employee.requestRoute(apiRoutes.createSupportRequest, { body })).status).toBe(201);
    });

    it("succeeds while 50 requests from one author's 10 sessions are blocked", async () => {
        const { organisation, addEmployee } = await server.createOrganisation();
        const [author, colleague] = [await addEmployee(), await addEmployee()];
        const sessions = await Promise.all(Array.from({ length: 10 }, () => server.signInAs(author.user)));
        const transaction = await startTransaction();
        await lockUser(transaction, organisation.id, author.user.id);
        const blockedRequests = Array.from({ length: 50 }, (_, index) => createSupportRequest(sessions[index % 10]));
        await waitUntil(countLockWaits);

        await createSupportRequest(colleague);

        expect(await countLockWaits()).toBe(1);
        await transaction.rollback().execute();
        await Promise.all(blockedRequests);
    });

    it(
        "stores one author's 3,000 urgent requests, and queues a colleague's sixth",
        { timeout: FLOOD_TIMEOUT_MS },
        async () => {
            const { owner, addEmployee } = await server.createOrganisation();
            const author = await addEmployee();
            for (let batchIndex = 0; batchIndex < 30; batchIndex++) {
                await Promise.all(
                    Array.from({ length: 100 }, () => createSupportRequest(author, { urgency: 'urgent' }))
                );
            }
            server.clock.advance({ minutes: 1 });
            const request = await createSupportRequest(await addEmployee(), { urgency: 'urgent' });

            expect(await owner.callApi(apiRoutes.getDashboard)).toMatchObject({ openUrgentRequestCount: 3001 });
            expect((await owner.callApi(apiRoutes.listSupportRequests)).items[5].id).toBe(request.id);
        }
    );
});
