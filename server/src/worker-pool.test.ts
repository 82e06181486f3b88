import { expect, it } from 'vitest';
import { createWorkerPool } from './worker-pool.ts';

it('does not throw for an error that concerns no task', () => {
    const pool = createWorkerPool({ filename: import.meta.url, idleTimeout: 0 });

    expect(() => pool.emit('error', new Error('Unexpected message from Worker'))).not.toThrow();
});
