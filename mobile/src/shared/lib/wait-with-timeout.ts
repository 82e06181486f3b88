/** Resolves to the value of `promise`, or to `fallback` if it is still pending after `timeoutMs`. */
export function waitWithTimeout<Value>(promise: Promise<Value>, timeoutMs: number, fallback: Value): Promise<Value> {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(() => resolve(fallback), timeoutMs);
        promise.then(resolve, reject).finally(() => clearTimeout(timer));
    });
}
