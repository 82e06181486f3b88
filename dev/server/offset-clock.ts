import type { Duration } from 'date-fns';
import { milliseconds } from 'date-fns/milliseconds';
import type { Clock } from '../../server/src/clock.ts';

/** Returns the system time, with an offset only during `runInPast`. */
export class OffsetClock implements Clock {
    #offsetMs = 0;

    now(): Date {
        return new Date(Date.now() + this.#offsetMs);
    }

    /** Runs `action` with the clock set back by `duration`. Nested calls add up. */
    async runInPast<Result>(duration: Duration, action: () => Promise<Result>): Promise<Result> {
        const previousOffsetMs = this.#offsetMs;
        this.#offsetMs -= milliseconds(duration);
        try {
            return await action();
        } finally {
            this.#offsetMs = previousOffsetMs;
        }
    }
}
