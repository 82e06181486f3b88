import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { apiRoutes } from '@nookwell/contract';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { createTestEmail } from '../test-accounts.ts';
import { createDeployment } from './support/deployment.ts';
import { MALFORMED_IMPORTS } from './support/malformed-imports.ts';

// V8 collects garbage lazily, so a process that retains nothing can still grow by half of this.
const MAX_GROWTH_MEGABYTES = 120;

const { startReplica } = await createDeployment(afterAll);
const replica = await startReplica();
const { owner } = await replica.createOrganisation();

/** Sends the headers and `firstBytes`, and never the rest of the body. */
function startUpload(route, headers: object, firstBytes = Buffer.alloc(0)) {
    const upload = createHttpRequest(replica.url + route.path, {
        method: route.method,
        agent: false,
        headers: {
            authorization: `Bearer ${owner.token}`,
            'content-type': route.bodyType ?? 'application/json',
            connection: 'keep-alive',
            ...headers,
        },
    });
    upload.on('error', () => undefined);
    upload.flushHeaders();
    upload.write(firstBytes);
    onTestFinished(() => void upload.destroy());
    return upload;
}

async function readResponse(upload) {
    const [response] = await once(upload, 'response');
    return { status: response.statusCode, code: (await json(response)).code };
}

async function measureMemoryGrowth<Result>(task: () => Promise<Result>) {
    const initialMegabytes = await replica.getResidentMegabytes();
    const { result, peakMegabytes } = await replica.measureMemory(task);
    return { result, growthMegabytes: peakMegabytes - initialMegabytes };
}

describe('an oversized body', () => {
    it.each(['createSupportRequest', 'importInvites'])('is rejected by %s from its headers alone', async routeName => {
        const upload = startUpload(apiRoutes[routeName], { 'content-length': 2 ** 30 });

        expect(await readResponse(upload)).toEqual({ status: 413, code: 'payload_too_large' });
    });

    it('is rejected at the first byte past the limit when it has no Content-Length', async () => {
        const upload = startUpload(apiRoutes.createSupportRequest, {}, Buffer.alloc(256 * 1024 + 1));

        expect(await readResponse(upload)).toEqual({ status: 413, code: 'payload_too_large' });
    });
});

describe('memory stays bounded', () => {
    const email = createTestEmail();

    it.each([
        ['deep nesting', `{"email":${'['.repeat(100_000)}${']'.repeat(100_000)}}`, 400],
        ['too many values', JSON.stringify({ email: Array(50_000).fill({}) }), 413],
        [
            'an address of unordered combining marks',
            JSON.stringify({ email: '\u0301'.repeat(60_000) + '\u0316'.repeat(60_000) }),
            400,
        ],
        ['code requests past the rate limit', JSON.stringify({ email, padding: 'a'.repeat(200_000) }), 429],
    ])('over 100 requests with %s', async (_description, bytes, expectedStatus) => {
        const { result: statuses, growthMegabytes } = await measureMemoryGrowth(async () => {
            const responses = [];
            while (responses.length < 100)
                responses.push(await replica.anonymous.requestRoute(apiRoutes.requestCode, { bytes }));
            return responses.map(response => response.status);
        });

        expect(statuses.slice(5)).toEqual(Array(95).fill(expectedStatus));
        expect(growthMegabytes).toBeLessThan(MAX_GROWTH_MEGABYTES);
    });

    it.each(MALFORMED_IMPORTS)('for a 5 MiB import of %s', async (_description, expectedOutcome, createBytes) => {
        const { result: response, growthMegabytes } = await measureMemoryGrowth(() =>
            owner.requestRoute(apiRoutes.importInvites, { bytes: createBytes(), query: { dryRun: true } })
        );

        expect(response.status === 200 ? 'preview' : response.body.code).toBe(expectedOutcome);
        expect(growthMegabytes).toBeLessThan(MAX_GROWTH_MEGABYTES);
    });
});

describe('while an organisation has two large imports in progress', () => {
    const previewImport = (bytes, client = owner) =>
        client.requestRoute(apiRoutes.importInvites, { bytes, query: { dryRun: true } });
    const previewLargeImport = client => previewImport('one@example.com'.padEnd(300_000), client);

    /** Returns three simultaneous uploads, of which two are admitted, and the rejection of the third. */
    async function startThreeUploads() {
        const uploads = Array.from({ length: 3 }, () =>
            startUpload(apiRoutes.importInvites, { 'content-length': 2 ** 20 })
        );
        return { uploads, rejection: await Promise.race(uploads.map(readResponse)) };
    }

    it('a third is rejected before its body is read', async () => {
        const { rejection } = await startThreeUploads();

        expect(rejection).toEqual({ status: 429, code: 'rate_limited' });
    });

    it('another is accepted once they end', async () => {
        const { uploads } = await startThreeUploads();

        for (const upload of uploads) upload.destroy();

        await expect.poll(async () => (await previewLargeImport()).status, { timeout: 30_000 }).toBe(200);
    });

    it("another organisation's large import succeeds", async () => {
        const { owner: otherOwner } = await replica.createOrganisation();
        await startThreeUploads();

        expect((await previewLargeImport(otherOwner)).status).toBe(200);
    });

    it('a small import succeeds', async () => {
        await startThreeUploads();

        expect((await previewImport('one@example.com')).status).toBe(200);
    });
});
