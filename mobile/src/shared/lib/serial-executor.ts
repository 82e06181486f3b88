/** Returns a function that runs asynchronous tasks one at a time, in call order. A failure affects only its caller. */
export function createSerialExecutor() {
    let previousTask: Promise<unknown> = Promise.resolve();

    return function runSerially<Result>(task: () => Promise<Result>): Promise<Result> {
        const result = previousTask.then(task);
        previousTask = result.catch(() => undefined);
        return result;
    };
}
