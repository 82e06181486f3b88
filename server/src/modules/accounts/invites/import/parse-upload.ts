import type { ErrorBody } from '@nookwell/contract';
import { Piscina } from 'piscina';
import { ApiError } from '../../../../http/errors.ts';
import type { ImportEntry } from './entries.ts';
import { parseInviteFile } from './parse-invite-file.ts';

// Holds 10,000 addresses with their roles. Up to this size, starting a thread costs more than parsing.
const MAX_MAIN_THREAD_BYTES = 1024 * 1024;
// A file stays queued after its client has disconnected, when the upload limit no longer counts it.
const MAX_QUEUED_FILE_COUNT = 2;
const RETRY_AFTER_SECONDS = 5;

// The garbage of a large file would grow the main heap by 200 MB; a thread's heap has a limit and is freed when idle.
const workerPool = new Piscina<Uint8Array, ImportEntry[] | ErrorBody>({
    filename: new URL('parse-worker.ts', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 5000,
    resourceLimits: { maxOldGenerationSizeMb: 48, maxYoungGenerationSizeMb: 3 },
});

/** May transfer the memory of `body` to another thread, which leaves `body` empty. */
export async function parseUpload(body: Buffer): Promise<ImportEntry[]> {
    if (body.length <= MAX_MAIN_THREAD_BYTES) return parseInviteFile(body);
    if (workerPool.queueSize >= MAX_QUEUED_FILE_COUNT) {
        throw new ApiError('rate_limited', `${MAX_QUEUED_FILE_COUNT} large files are already queued`, {
            retryAfterSeconds: RETRY_AFTER_SECONDS,
        });
    }
    const result = await workerPool.run(body, { transferList: [body.buffer as ArrayBuffer] });
    if ('code' in result) throw new ApiError(result.code, result.message);
    return result;
}
