import { setImmediate } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { createKeyedMutex } from './keyed-mutex.ts';

it('starts a task only when the previous one of its key has ended', async () => {
    const runExclusively = createKeyedMutex();
    const secondTask = Promise.withResolvers();
    const thirdTask = vi.fn();
    const firstResult = runExclusively('key', async () => undefined);
    void runExclusively('key', () => secondTask.promise);
    await firstResult;

    const thirdResult = runExclusively('key', thirdTask);
    await setImmediate();
    expect(thirdTask).not.toHaveBeenCalled();

    secondTask.resolve();
    await thirdResult;
    expect(thirdTask).toHaveBeenCalledOnce();
});

it('runs a task while one of another key is pending', async () => {
    const runExclusively = createKeyedMutex();
    void runExclusively('first', () => Promise.withResolvers().promise);
    expect(await runExclusively('second', async () => 'result')).toBe('result');
});

it('runs the next task after a failure', async () => {
    const runExclusively = createKeyedMutex();
    const results = await Promise.allSettled([
        runExclusively('key', () => Promise.reject(new Error('task failed'))),
        runExclusively('key', async () => 'result'),
    ]);
    expect(results).toMatchObject([{ status: 'rejected' }, { value: 'result' }]);
});
