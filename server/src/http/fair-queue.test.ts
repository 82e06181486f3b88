import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { createFairQueue } from './fair-queue.ts';

it('runs the tasks of different keys in round-robin order', async () => {
    const runTask = createFairQueue({ concurrency: 1, maxTaskCount: 3 });
    const startedKeys = [];

    await Promise.all(
        ['a', 'a', 'a', 'b', 'b', 'c'].map(key =>
            runTask(key, () => {
                startedKeys.push(key);
                return setImmediate();
            })
        )
    );

    expect(startedKeys).toEqual(['a', 'b', 'c', 'a', 'b', 'a']);
});

it("rejects only that key's tasks past maxTaskCount", async () => {
    const runTask = createFairQueue({ concurrency: 1, maxTaskCount: 2 });

    const results = await Promise.allSettled(['a', 'a', 'a', 'b'].map(key => runTask(key, async () => key)));

    expect(results.map(result => result.value ?? result.reason.code)).toEqual(['a', 'a', 'rate_limited', 'b']);
});

it('accepts a task after a failed one', async () => {
    const runTask = createFairQueue({ concurrency: 1, maxTaskCount: 1 });
    await expect(runTask('a', () => Promise.reject(new Error('Task failed')))).rejects.toThrow('Task failed');

    expect(await runTask('a', async () => 'result')).toBe('result');
});
