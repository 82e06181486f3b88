import pLimit, { type LimitFunction } from 'p-limit';
import { ApiError } from './errors.ts';

const RETRY_AFTER_SECONDS = 5;

interface FairQueueOptions {
    /** The number of tasks that a process runs at a time. */
    concurrency: number;
    /** The number of one key's tasks that may be running or waiting. Another is rejected with 429. */
    maxTaskCount?: number;
}

export type FairQueue = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;

/**
 * Returns a function that runs expensive tasks in round-robin order of their keys, such as an `orgId`. A key has one
 * task in the shared queue at a time, so its first task waits for at most one of each other key.
 */
export function createFairQueue({ concurrency, maxTaskCount = Infinity }: FairQueueOptions): FairQueue {
    const sharedLimit = pLimit(concurrency);
    const queuesByKey = new Map<string, { limit: LimitFunction; taskCount: number }>();

    return async (key, task) => {
        const queue = queuesByKey.get(key) ?? { limit: pLimit(1), taskCount: 0 };
        if (queue.taskCount >= maxTaskCount) {
            throw new ApiError('rate_limited', `${maxTaskCount} such requests are already in progress`, {
                retryAfterSeconds: RETRY_AFTER_SECONDS,
            });
        }
        queuesByKey.set(key, queue);
        queue.taskCount++;
        try {
            return await queue.limit(() => sharedLimit(task));
        } finally {
            queue.taskCount--;
            if (queue.taskCount === 0) queuesByKey.delete(key);
        }
    };
}
