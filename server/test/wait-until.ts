import { vi } from 'vitest';

const TIMEOUT_MS = 30_000;

/** Polls until `getValue` returns a truthy value, and returns that value. */
export function waitUntil<Value>(getValue: () => Value | Promise<Value>) {
    return vi.waitUntil(getValue, { timeout: TIMEOUT_MS, interval: 20 });
}
