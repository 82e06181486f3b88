/** Returns a function that runs the tasks of one `key` one at a time, in the order of the calls, within this process. */
export function createKeyedMutex() {
    const lastTasks = new Map<string, Promise<unknown>>();

    return async function runExclusively<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
        const result = Promise.allSettled([lastTasks.get(key)]).then(task);
        lastTasks.set(key, result);
        try {
            return await result;
        } finally {
            if (lastTasks.get(key) === result) lastTasks.delete(key);
        }
    };
}
