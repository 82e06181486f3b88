import { apiRoutes } from '@nookwell/contract';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { waitUntil } from '../wait-until.ts';
import { createCheckInBody, createSupportBody, createSupportRequest } from '../wellbeing-requests.ts';
import { createDeployment, RECOVERY_TIMEOUT_MS } from './support/deployment.ts';

const ITEM_COUNT = 1000;
const EMPLOYEE_COUNT = 20;
const RESPONSE_COUNT_BEFORE_KILL = 100;

it('stores each of 1,000 retried items once when one of two replicas is killed', async () => {
    const { database, smtpProxy, startReplica } = await createDeployment(onTestFinished);
    // Without SMTP every alert stays in the outbox, where it can be counted.
    smtpProxy.resetConnections();
    const [killedReplica, survivingReplica] = await Promise.all([startReplica(), startReplica()]);
    const { addEmployee } = await killedReplica.createOrganisation();
    const employees = [];
    while (employees.length < EMPLOYEE_COUNT) employees.push(await addEmployee());
    const items = Array.from({ length: ITEM_COUNT }, (_, index) => ({
        employee: employees[index % EMPLOYEE_COUNT],
        ...(index % 3 === 0
            ? { route: apiRoutes.createSupportRequest, body: createSupportBody() }
            : { route: apiRoutes.createCheckIn, body: createCheckInBody() }),
    }));

    let responseCount = 0;
    async function sendToKilledReplica({ employee, route, body }) {
        const response = await employee.requestRoute(route, { body }).catch(() => undefined);
        if (response && ++responseCount === RESPONSE_COUNT_BEFORE_KILL) await killedReplica.stop('SIGKILL');
        return response?.body.id;
    }
    async function retryOnSurvivingReplica({ employee, route, body }) {
        const client = survivingReplica.connectClient(employee);
        const sendItem = () => client.requestRoute(route, { body }).catch(() => undefined);
        return waitUntil(async () => (await sendItem())?.body.id, RECOVERY_TIMEOUT_MS);
    }
    // Every item is retried, as if each response had been lost, and the retries overlap the first attempts.
    const [firstIds, retryIds] = await Promise.all([
        Promise.all(items.map(sendToKilledReplica)),
        Promise.all(items.map(retryOnSurvivingReplica)),
    ]);

    const { rows: records } = await sql`
        select id from check_ins union all select id from support_requests
    `.execute(database);
    const nonExcessRequests = await database
        .selectFrom('supportRequests')
        .select('id')
        .where('isExcess', '=', false)
        .execute();
    const pendingMails = await database.selectFrom('outboxMails').select('payload').execute();
    const alertedIds = pendingMails.flatMap(({ payload }) => payload.requestId ?? []);
    expect(firstIds).toContain(undefined);
    expect(firstIds.filter((id, index) => id !== undefined && id !== retryIds[index])).toEqual([]);
    expect(new Set(retryIds).size).toBe(ITEM_COUNT);
    expect(records.map(({ id }) => id).sort()).toEqual(retryIds.toSorted());
    expect(alertedIds.sort()).toEqual(nonExcessRequests.map(({ id }) => id).sort());
});

it('alerts every administrator after the replica that is sending their mails is killed', async () => {
    const { database, mailServer, startReplica } = await createDeployment(onTestFinished);
    const replica = await startReplica();
    const { owner, addAdministrator, addEmployee } = await replica.createOrganisation();
    const administrators = [owner, await addAdministrator(), await addAdministrator()];
    const heldRecipients = new Set();
    mailServer.hooks.onRecipient = recipient => new Promise(() => heldRecipients.add(recipient));
    await createSupportRequest(await addEmployee());
    await waitUntil(() => heldRecipients.size === administrators.length);

    await replica.stop('SIGKILL');
    mailServer.hooks.onRecipient = undefined;
    // Moving the expiry back by 15 s replaces waiting for that time.
    await sql`update smtp_connections set expires_at = expires_at - interval '15 seconds'`.execute(database);
    await startReplica();

    for (const { email } of administrators) await mailServer.waitForMailTo(email);
    expect(mailServer.mails).toHaveLength(administrators.length);
});
