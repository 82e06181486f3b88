import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { finished } from 'node:stream/promises';
import { apiRoutes } from '@nookwell/contract';
import { afterEach, expect, it, vi } from 'vitest';
import { startTestServer } from '../../../../../test/test-server.ts';
import { trainingExport } from './training-export.ts';

const server = await startTestServer();

afterEach(() => vi.restoreAllMocks());

/** Returns the function that fails the training export after its first batch. */
function suspendSecondBatch() {
    const { promise, reject } = Promise.withResolvers();
    vi.spyOn(trainingExport, 'generateBatches').mockImplementation(async function* () {
        // Random text fills the compressor's buffer, so that the response starts.
        yield Array.from({ length: 5000 }, () => ({ 'field.name': randomUUID() }));
        await promise;
    });
    promise.catch(() => undefined);
    return () => reject(new Error('The database connection was lost'));
}

it.each([
    [apiRoutes.exportTraining.path, 'identity'],
    [apiRoutes.exportTraining.path, 'gzip'],
    [apiRoutes.exportTrainingWorkbook.path, 'identity'],
])('aborts %s in the %s encoding when a later batch fails', async (path, encoding) => {
    const { owner } = await server.createOrganisation();
    const failBatch = suspendSecondBatch();
    const headers = { authorization: `Bearer ${owner.token}`, 'accept-encoding': encoding };
    const response = await fetch(`${server.url}${path}`, { headers });

    failBatch();

    await expect(response.bytes()).rejects.toThrow('terminated');
});

it('resets an HTTP/1.0 connection when a later batch fails', async () => {
    const { owner } = await server.createOrganisation();
    const failBatch = suspendSecondBatch();
    const { hostname, port } = new URL(server.url);
    const socket = connect(Number(port), hostname);
    socket.write(`GET ${apiRoutes.exportTraining.path} HTTP/1.0\r\nAuthorization: Bearer ${owner.token}\r\n\r\n`);
    await once(socket, 'data');

    failBatch();

    await expect(finished(socket)).rejects.toThrow('ECONNRESET');
});
