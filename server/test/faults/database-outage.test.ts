import { apiRoutes } from '@nookwell/contract';
import { sql } from 'kysely';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { waitUntil } from '../wait-until.ts';
import { createSupportBody } from '../wellbeing-requests.ts';
import { createDeployment, RECOVERY_TIMEOUT_MS } from './support/deployment.ts';

const UNAVAILABLE_RESPONSE = { status: 503, body: { code: 'service_unavailable' } };

const { database, databaseProxy, mailServer, startReplica } = await createDeployment(afterAll);
const replica = await startReplica();

let owner;
let employee;

beforeEach(async () => {
    databaseProxy.restoreConnections();
    await waitUntil(async () => (await replica.anonymous.requestRoute(apiRoutes.getHealth)).status === 200);
    const organisation = await replica.createOrganisation();
    owner = organisation.owner;
    employee = await organisation.addEmployee();
});

const sendRequest = body => employee.requestRoute(apiRoutes.createSupportRequest, { body });
const retryRequest = body => waitUntil(async () => (await sendRequest(body)).status < 300, RECOVERY_TIMEOUT_MS);

it('answers 503 with Retry-After while the connections are cut', async () => {
    databaseProxy.resetConnections();

    const responses = [
        await replica.anonymous.requestRoute(apiRoutes.getHealth),
        await replica.anonymous.requestRoute(apiRoutes.requestCode, { body: { email: employee.email } }),
        await sendRequest(createSupportBody()),
    ];

    expect(responses).toMatchObject(Array(3).fill(UNAVAILABLE_RESPONSE));
    expect(responses.map(response => response.headers.has('retry-after'))).toEqual([true, true, true]);
});

it('stores and alerts once when a request that was cut inside its transaction is retried', async () => {
    const body = createSupportBody();
    const response = await database.transaction().execute(async transaction => {
        // The request inserts its row, and then waits for this lock to insert its alert.
        await sql`lock table outbox_mails in share mode`.execute(transaction);
        const pendingResponse = sendRequest(body);
        await waitUntil(async () => {
            const { rows } = await sql`
                select from pg_locks join pg_database on pg_database.oid = database and datname = current_database()
                where relation = 'support_requests'::regclass and mode = 'RowExclusiveLock'
            `.execute(transaction);
            return rows.length > 0;
        });
        databaseProxy.resetConnections();
        return pendingResponse;
    });

    databaseProxy.restoreConnections();
    await retryRequest(body);

    await mailServer.waitForMailTo(owner.email);
    expect(response).toMatchObject(UNAVAILABLE_RESPONSE);
    expect((await employee.callApi(apiRoutes.listSupportRequests)).items).toHaveLength(1);
    expect(mailServer.getMailsTo(owner.email)).toHaveLength(1);
});

it('replaces connections that stop answering without being closed', async () => {
    const checkHealth = () => replica.anonymous.requestRoute(apiRoutes.getHealth);
    const checkEveryConnection = () => Promise.all(Array.from({ length: 30 }, checkHealth));
    await checkEveryConnection();
    databaseProxy.stallOpenConnections();

    const stalledResponses = await checkEveryConnection();
    await waitUntil(
        async () => (await checkEveryConnection()).every(response => response.status === 200),
        RECOVERY_TIMEOUT_MS
    );
    await retryRequest(createSupportBody());

    expect(stalledResponses).toContainEqual(expect.objectContaining({ status: 503 }));
    expect(await mailServer.waitForMailTo(owner.email)).toMatchObject({ text: expect.stringContaining('support') });
});
