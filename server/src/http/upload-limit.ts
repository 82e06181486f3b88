import type { onRequestAsyncHookHandler } from 'fastify';
import { ApiError } from './errors.ts';

const MAX_UPLOAD_COUNT = 2;
const RETRY_AFTER_SECONDS = 5;

/**
 * Returns a hook that bounds the memory of request bodies: a process handles `MAX_UPLOAD_COUNT` that may be larger
 * than `thresholdBytes` at a time, and rejects another before reading it.
 */
export function createUploadLimit(thresholdBytes: number): onRequestAsyncHookHandler {
    let uploadCount = 0;
    return async (request, reply) => {
        // A closed response emits no further 'close', so it would never be subtracted.
        if (Number(request.headers['content-length']) <= thresholdBytes || reply.raw.closed) return;
        if (uploadCount >= MAX_UPLOAD_COUNT) {
            throw new ApiError('rate_limited', `${MAX_UPLOAD_COUNT} large uploads are already in progress`, {
                retryAfterSeconds: RETRY_AFTER_SECONDS,
            });
        }
        uploadCount++;
        reply.raw.once('close', () => uploadCount--);
    };
}
