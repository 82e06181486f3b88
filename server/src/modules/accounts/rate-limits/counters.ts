import { sql } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import { ApiError } from '../../../http/errors.ts';
import { hashSecret } from '../sign-in/secrets.ts';

/** At most `maximum` events for `subject` within a sliding window. The events are rows, so replicas share them. */
export interface Counter {
    /** Names the events in the rejection. */
    name: string;
    /** An address, a network or an id. Only its hash is stored. */
    subject: string;
    maximum: number;
    windowMs: number;
}

function getKeyHash({ name, subject }: Counter): Buffer {
    return hashSecret(`${name} ${subject}`);
}

/** Returns 0 if the counter has room for `eventCount` more events, and otherwise the time until it has. */
export async function getRetryAfterMs(
    database: Database,
    counter: Counter,
    now: Date,
    eventCount = 1
): Promise<number> {
    const { rows } = await sql<{ expiresAt: string }>`
        select expires_at from (
            select expires_at, sum(event_count) over (order by expires_at desc) as running_count
            from rate_limit_events where key_hash = ${getKeyHash(counter)} and expires_at > ${now.toISOString()}
        ) as event
        where running_count > ${counter.maximum - eventCount} order by expires_at desc limit 1
    `.execute(database);
    return rows[0] ? Date.parse(rows[0].expiresAt) - now.getTime() : 0;
}

/** The transaction must hold a lock for each subject, or concurrent requests can all pass the same check. */
export async function assertWithinLimits(
    transaction: Database,
    counters: Counter[],
    now: Date,
    eventCount = 1
): Promise<void> {
    let rejection = { name: '', retryAfterSeconds: 0 };
    for (const counter of counters) {
        const retryAfterSeconds = Math.ceil((await getRetryAfterMs(transaction, counter, now, eventCount)) / 1000);
        if (retryAfterSeconds > rejection.retryAfterSeconds) rejection = { name: counter.name, retryAfterSeconds };
    }
    const { name, retryAfterSeconds } = rejection;
    if (retryAfterSeconds > 0) {
        throw new ApiError('rate_limited', `too many ${name}; retry in ${retryAfterSeconds} s`, { retryAfterSeconds });
    }
}

/** Returns the ids of the new rows, for `deleteEvents`. */
export async function recordEvents(
    transaction: Database,
    counters: Counter[],
    now: Date,
    eventCount = 1
): Promise<number[]> {
    const values = counters.map(counter => ({
        keyHash: getKeyHash(counter),
        eventCount,
        expiresAt: new Date(now.getTime() + counter.windowMs).toISOString(),
    }));
    const events = await transaction.insertInto('rateLimitEvents').values(values).returning('id').execute();
    return events.map(event => event.id);
}

export async function deleteEvents(database: Database, eventIds: number[]): Promise<void> {
    await database.deleteFrom('rateLimitEvents').where('id', 'in', eventIds).execute();
}
