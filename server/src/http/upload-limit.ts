import { once } from 'node:events';
import type { onRequestHookHandler } from 'fastify';
import type { MemberCaller } from './caller.ts';
import { createFairQueue } from './fair-queue.ts';

/**
 * Returns a hook that bounds the memory of request bodies, for a route of members. A body that may be larger than
 * `thresholdBytes` stays unread until its turn, which lasts until the response closes.
 */
export function createUploadLimit(thresholdBytes: number): onRequestHookHandler {
    const runTask = createFairQueue({ concurrency: 2, maxTaskCount: 2 });
    return (request, reply, done) => {
        if (Number(request.headers['content-length']) <= thresholdBytes) return done();
        runTask((request.caller as MemberCaller).orgId, async () => {
            // The client may have disconnected while it waited, and 'close' is emitted only once.
            if (reply.raw.closed) return;
            const responseClosed = once(reply.raw, 'close');
            done();
            await responseClosed;
        }).catch(error => reply.send(error));
    };
}
