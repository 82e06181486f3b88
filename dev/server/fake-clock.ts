import type { Duration } from 'date-fns';
import { milliseconds } from 'date-fns/milliseconds';
import type { Clock } from '../../server/src/clock.ts';

/** Returns a constant time until it is set or advanced. pg-boss still uses the real time. */
export class FakeClock implements Clock {
    #time: Date;

    constructor(time: Date | string) {
        this.#time = new Date(time);
    }

    now(): Date {
        return new Date(this.#time);
    }

    setTime(time: Date | string): void {
        this.#time = new Date(time);
    }

    advance(duration: Duration): void {
        this.#time = new Date(this.#time.getTime() + milliseconds(duration));
    }
}
