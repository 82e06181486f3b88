import { apiRoutes } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { startTestServer } from '../test/test-server.ts';
import { createApp } from './app.ts';

const server = await startTestServer();
const serverBehindProxy = await startTestServer({ trustedProxies: ['127.0.0.2'] });
const { owner } = await server.createOrganisation();

describe('bad input', () => {
    const createNestedArray = (depth: number) => '['.repeat(depth) + ']'.repeat(depth);

    it.each([
        ['malformed JSON', '{"displayName":', 400, 'invalid_request'],
        ['an empty body', '', 400, 'invalid_request'],
        ['a __proto__ key', '{"__proto__":{"role":"owner"}}', 400, 'invalid_request'],
        ['deep nesting', `{"other":${createNestedArray(100_000)}}`, 400, 'invalid_request'],
        ['too many values', JSON.stringify({ other: Array(20_000).fill(0) }), 413, 'payload_too_large'],
        ['too many bytes', JSON.stringify({ displayName: 'a'.repeat(300_000) }), 413, 'payload_too_large'],
    ])('rejects %s', async (_description, bytes, status, code) => {
        expect(await owner.requestRoute(apiRoutes.updateMe, { bytes })).toMatchObject({ status, body: { code } });
    });

    it('names the invalid field', async () => {
        const response = await owner.requestRoute(apiRoutes.updateMe, { body: { displayName: 'a'.repeat(101) } });

        expect(response.body).toEqual({
            code: 'invalid_request',
            message: expect.stringMatching(/^body\.displayName: .*100/),
        });
    });

    it('names the expected media type', async () => {
        const response = await owner.requestRoute(apiRoutes.updateMe, {
            bytes: 'a',
            headers: { 'content-type': 'text/csv' },
        });

        expect(response).toMatchObject({ status: 415, body: { message: 'Content-Type must be application/json' } });
    });

    it.each([
        ['a malformed id', '/users/1', 400, 'invalid_request'],
        ['an overlong id', `/users/${'a'.repeat(500)}`, 400, 'invalid_request'],
        ['malformed percent-encoding', '/users/%zz', 400, 'invalid_request'],
        ['an oversized URL', `/users?search=${'a'.repeat(20_000)}`, 400, 'invalid_request'],
        ['a malformed cursor', '/invites?cursor=abc', 400, 'invalid_request'],
        [
            'a cursor with NUL',
            `/invites?cursor=${Buffer.from('["\\u0000"]').toString('base64url')}`,
            400,
            'invalid_request',
        ],
        ['an unknown path', '/unknown', 404, 'not_found'],
    ])('rejects %s', async (_description, path, status, code) => {
        expect(await owner.sendRequest('GET', path)).toMatchObject({ status, body: { code } });
    });
});

it('forbids caching and content sniffing', async () => {
    const { headers } = await owner.requestRoute(apiRoutes.getMe);

    expect(Object.fromEntries(headers)).toMatchObject({
        'cache-control': 'no-store',
        'x-content-type-options': 'nosniff',
    });
});

it('ignores X-Forwarded-For from a peer that is not a trusted proxy', async () => {
    const statuses = [];
    for (let index = 0; index < 6; index++) {
        const request = {
            body: { email: 'forwarded@example.com' },
            headers: { 'x-forwarded-for': `192.0.2.${index}` },
        };
        statuses.push((await serverBehindProxy.anonymous.requestRoute(apiRoutes.requestCode, request)).status);
    }

    expect(statuses.at(-1)).toBe(429);
});

it('fails at startup for a route with no required role', async () => {
    const app = await createApp(server.dependencies, {});

    expect(() => app.get('/unprotected', () => 'text')).toThrow('route GET /unprotected declares no requiredRole');
});

it('serves and describes in OpenAPI exactly the routes of the contract', async () => {
    const { body } = await server.anonymous.sendRequest('GET', '/openapi.json');

    const operationIds = Object.values(body.paths).flatMap(path =>
        Object.values(path).map(({ operationId }) => operationId)
    );

    expect(operationIds.sort()).toEqual(Object.keys(apiRoutes).sort());
});
