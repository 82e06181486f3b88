import { Piscina } from 'piscina';

interface WorkerPoolOptions {
    filename: string;
    /** The exported function to run; by default the default export. */
    name?: string;
    idleTimeout: number;
}

/** One thread, which keeps a task from delaying other requests, and frees its memory after `idleTimeout` ms. */
export function createWorkerPool<Task, Result>(options: WorkerPoolOptions): Piscina<Task, Result> {
    const pool = new Piscina<Task, Result>({ ...options, minThreads: 0, maxThreads: 1 });
    // An 'error' event without a listener ends the process. It concerns no pending task, which rejects instead: Piscina
    // emits it for the late result of an aborted task, or the failure of an idle thread.
    return pool.on('error', () => undefined);
}
