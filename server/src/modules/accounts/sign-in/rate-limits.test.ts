import { apiRoutes } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { createTestClient } from '../../../../test/test-client.ts';
import { createTestEmail, startTestServer } from '../../../../test/test-server.ts';

const server = await startTestServer({ trustedProxies: ['127.0.0.1'] });
const clients = [server.anonymous, createTestClient((await server.startReplica()).url)];

/** Sends `count` concurrent requests, alternating between the replicas, and counts the responses by status. */
async function countStatuses(count: number, route, getBody, getIpAddress = (_index: number) => '192.0.2.1') {
    const responses = await Promise.all(
        Array.from({ length: count }, (_, index) =>
            clients[index % 2].requestRoute(route, {
                body: getBody(),
                headers: { 'x-forwarded-for': getIpAddress(index) },
            })
        )
    );
    const responsesByStatus = Object.groupBy(responses, response => response.status);
    return Object.fromEntries(Object.entries(responsesByStatus).map(([status, group]) => [status, group.length]));
}

describe('code requests', () => {
    it('allows 5 per address and IP', async () => {
        const email = createTestEmail();

        expect(await countStatuses(12, apiRoutes.requestCode, () => ({ email }))).toEqual({ 204: 5, 429: 7 });
    });

    it('allows 25 per address over all IPs', async () => {
        const email = createTestEmail();

        const statusCounts = await countStatuses(
            30,
            apiRoutes.requestCode,
            () => ({ email }),
            index => `192.0.2.${index}`
        );

        expect(statusCounts).toEqual({ 204: 25, 429: 5 });
    });

    it('counts the addresses of one IPv6 /64 as one IP', async () => {
        const email = createTestEmail();

        const statusCounts = await countStatuses(
            6,
            apiRoutes.requestCode,
            () => ({ email }),
            index => `2001:db8::${index}`
        );

        expect(statusCounts).toEqual({ 204: 5, 429: 1 });
    });

    it('allows many colleagues behind one IP', async () => {
        expect(await countStatuses(60, apiRoutes.requestCode, () => ({ email: createTestEmail() }))).toEqual({
            204: 60,
        });
    });

    it('succeeds again after the time in Retry-After', async () => {
        const request = { body: { email: createTestEmail() }, headers: { 'x-forwarded-for': '192.0.2.1' } };
        await countStatuses(5, apiRoutes.requestCode, () => request.body);
        server.clock.advance({ minutes: 5 });

        const rejection = await server.anonymous.requestRoute(apiRoutes.requestCode, request);
        server.clock.advance({ seconds: 600 });

        expect(rejection.headers.get('retry-after')).toBe('600');
        expect((await server.anonymous.requestRoute(apiRoutes.requestCode, request)).status).toBe(204);
    });

    it('does not count requests during an SMTP outage', async () => {
        const email = createTestEmail();
        server.mailer.onSend = () => Promise.reject(new Error('Connection reset'));
        await countStatuses(5, apiRoutes.requestCode, () => ({ email }));
        server.mailer.onSend = undefined;

        expect(await countStatuses(1, apiRoutes.requestCode, () => ({ email }))).toEqual({ 204: 1 });
    });
});

describe('wrong attempts', () => {
    it('allows 20 per address and IP', async () => {
        const body = { email: createTestEmail(), code: '000000' };

        expect(await countStatuses(25, apiRoutes.verifyCode, () => body)).toEqual({ 400: 20, 429: 5 });
    });

    it('allows 100 per address over all IPs', async () => {
        const body = { email: createTestEmail(), code: '000000' };
        const getIpAddress = (index: number) => `192.0.2.${index}`;
        await countStatuses(50, apiRoutes.verifyCode, () => body, getIpAddress);

        expect(await countStatuses(55, apiRoutes.verifyCode, () => body, getIpAddress)).toEqual({ 400: 50, 429: 5 });
    });

    it('sends no code that the limit would make unusable', async () => {
        const email = createTestEmail();
        await countStatuses(20, apiRoutes.verifyCode, () => ({ email, code: '000000' }));

        expect(await countStatuses(1, apiRoutes.requestCode, () => ({ email }))).toEqual({ 429: 1 });
    });

    it('leaves existing sessions working', async () => {
        const { owner } = await server.createOrganisation();
        await countStatuses(21, apiRoutes.verifyCode, () => ({ email: owner.email, code: '000000' }));

        const response = await owner.requestRoute(apiRoutes.getMe, { headers: { 'x-forwarded-for': '192.0.2.1' } });

        expect(response.status).toBe(200);
    });
});
