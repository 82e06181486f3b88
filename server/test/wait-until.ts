import { vi } from 'vitest';

const TIMEOUT_MS = 30_000;

/** Polls until `getValue` returns a truthy value, and returns that value. */
export function waitUntil<Value>(getValue: () => Value | Promise<Value>, timeoutMs = TIMEOUT_MS) {
    return vi.waitUntil(getValue, { timeout: timeoutMs, interval: 20 });
}
