import type { ErrorBody } from '@nookwell/contract';
import { Piscina } from 'piscina';
import { ApiError } from '../../../../http/errors.ts';
import { createFairQueue } from '../../../../http/fair-queue.ts';
import type { ImportEntry } from './entries.ts';
import { parseInviteFile } from './parse-invite-file.ts';

// Holds 10,000 addresses with their roles. Up to this size, starting a thread costs more than parsing.
const MAX_MAIN_THREAD_BYTES = 1024 * 1024;

// The garbage of a large file would grow the main heap by 200 MB; a thread's heap has a limit and is freed when idle.
const workerPool = new Piscina<Uint8Array, ImportEntry[] | ErrorBody>({
    filename: new URL('parse-worker.ts', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 5000,
    resourceLimits: { maxOldGenerationSizeMb: 48, maxYoungGenerationSizeMb: 3 },
});
// A file stays queued after its client has disconnected, when the upload limit no longer counts it.
const runTask = createFairQueue({ concurrency: 1, maxTaskCount: 2 });

/** May transfer the memory of `body` to another thread, which leaves `body` empty. */
export async function parseUpload(orgId: string, body: Buffer): Promise<ImportEntry[]> {
    if (body.length <= MAX_MAIN_THREAD_BYTES) return parseInviteFile(body);
    const result = await runTask(orgId, () => workerPool.run(body, { transferList: [body.buffer as ArrayBuffer] }));
    if ('code' in result) throw new ApiError(result.code, result.message);
    return result;
}
