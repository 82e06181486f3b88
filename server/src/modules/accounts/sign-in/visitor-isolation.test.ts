import { apiRoutes } from '@nookwell/contract';
import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createTestEmail, startTestServer } from '../../../../test/test-server.ts';
import { waitUntil } from '../../../../test/wait-until.ts';
import { recordEvents } from '../rate-limits/counters.ts';

const server = await startTestServer();
const { addEmployee } = await server.createOrganisation();

const sendFrom = (ipAddress: string, route, body) =>
    server.anonymous.requestRoute(route, { body, headers: { 'x-forwarded-for': ipAddress } });

async function signInFrom(ipAddress: string, email: string) {
    await sendFrom(ipAddress, apiRoutes.requestCode, { email });
    return sendFrom(ipAddress, apiRoutes.verifyCode, { email, code: server.mailer.getLatestSignInCode(email) });
}

async function sendWrongCodes(count: number, ipAddress: string, email: string) {
    const responses = await Promise.all(
        Array.from({ length: count }, () => sendFrom(ipAddress, apiRoutes.verifyCode, { email, code: '000000' }))
    );
    return responses.map(response => response.status).sort();
}

it('tells the clients of a loopback proxy apart by default', async () => {
    const { email } = await addEmployee();

    await sendWrongCodes(20, '192.0.2.1', email);

    expect((await signInFrom('192.0.2.2', email)).status).toBe(200);
});

describe('after 20,000 wrong codes from one network', async () => {
    const ipAddress = '192.0.2.3';
    const counter = { name: 'wrong attempts', subject: ipAddress, maximum: 20_000, windowMs: millisecondsInDay };
    await recordEvents(server.database, [counter], server.clock.now(), 19_999);
    await sendWrongCodes(1, ipAddress, createTestEmail());

    it('signs a member in from that network, after a typing error too', async () => {
        const { email } = await addEmployee();
        await sendWrongCodes(1, ipAddress, email);

        expect((await signInFrom(ipAddress, email)).status).toBe(200);
    });

    it('allows that network three wrong codes per address', async () => {
        expect(await sendWrongCodes(4, ipAddress, createTestEmail())).toEqual([400, 400, 400, 429]);
    });
});

describe('during 1,000 simultaneous code requests', { timeout: 120_000 }, () => {
    async function countWaitingConnections() {
        const { rows } = await sql`
            select count(*) from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
        `.execute(server.database);
        return rows[0].count;
    }

    /** A table lock stops each request at its first write, so every connection that they can get stays in use. */
    async function startBlockedRequests(getIpAddress: (index: number) => string) {
        const transaction = await server.database.startTransaction().execute();
        await sql`lock table rate_limit_events in exclusive mode`.execute(transaction);
        const responses = Array.from({ length: 1000 }, (_, index) =>
            sendFrom(getIpAddress(index), apiRoutes.requestCode, { email: createTestEmail() })
        );
        onTestFinished(() => Promise.all(responses), 120_000);
        await waitUntil(countWaitingConnections);
        // A later request is answered only once the server has read the earlier ones.
        await server.anonymous.requestRoute(apiRoutes.requestCode, { body: {} });
        return { responses, unblock: () => transaction.rollback().execute() };
    }

    it('uses two database connections, and answers every request', async () => {
        const { responses, unblock } = await startBlockedRequests(index => `2001:db8:${index}::1`);

        const connectionCount = await countWaitingConnections();
        await unblock();

        expect(connectionCount).toBe(2);
        expect(new Set((await Promise.all(responses)).map(response => response.status))).toEqual(new Set([204]));
    });

    it('signs a member in from another network while they wait', async () => {
        const { email } = await addEmployee();
        const { unblock } = await startBlockedRequests(() => '192.0.2.4');
        const earlierMailCount = server.mailer.mails.length;
        await unblock();

        const response = await signInFrom('192.0.2.5', email);

        expect(response.status).toBe(200);
        expect(server.mailer.mails.length - earlierMailCount).toBeLessThan(500);
    });
});
