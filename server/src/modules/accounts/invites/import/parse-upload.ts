import { errorBodySchema } from '@nookwell/contract';
import { ApiError } from '../../../../http/errors.ts';
import { createFairQueue } from '../../../../http/fair-queue.ts';
import { createWorkerPool } from '../../../../worker-pool.ts';
import type { parseFile, Upload } from './parse-file.ts';

const PARSE_TIMEOUT_MS = 30_000;

const workerPool = createWorkerPool<Upload, Awaited<ReturnType<typeof parseFile>>>({
    filename: new URL('parse-file.ts', import.meta.url).href,
    name: 'parseFile',
    idleTimeout: 60_000,
});
const runTask = createFairQueue({ concurrency: 1, maxTaskCount: 4 });

/** An error without the `cause` of `rejectFile` is the workbook or ZIP reader's. */
function convertError({ name, cause, message }: Error): never {
    if (name === 'AbortError') throw new ApiError('import_too_large', `parsing took over ${PARSE_TIMEOUT_MS} ms`);
    const { code = 'import_unreadable', rowNumber } = errorBodySchema.safeParse(cause).data ?? {};
    throw new ApiError(code, message, { rowNumber });
}

export function parseUpload(orgId: string, upload: Upload) {
    return runTask(orgId, () =>
        workerPool.run(upload, { signal: AbortSignal.timeout(PARSE_TIMEOUT_MS) }).catch(convertError)
    );
}
