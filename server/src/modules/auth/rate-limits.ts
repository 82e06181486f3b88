import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import ipaddr from 'ipaddr.js';
import { acquireAdvisoryLock } from '../../database/advisory-lock.ts';
import type { Database } from '../../database/connection.ts';
import { ApiError } from '../../http/errors.ts';
import { hashSecret } from './secrets.ts';

/** The maximum number of events within a sliding window. */
interface RateLimit {
    name: string;
    windowMs: number;
    perEmailAndNetwork: number;
    perEmail: number;
    /** Leaves room for 1,000 colleagues behind one VPN. */
    perNetwork: number;
}

export const CODE_REQUEST_LIMIT: RateLimit = {
    name: 'code requests',
    windowMs: 15 * millisecondsInMinute,
    perEmailAndNetwork: 5,
    perEmail: 25,
    perNetwork: 5_000,
};

export const WRONG_ATTEMPT_LIMIT: RateLimit = {
    name: 'wrong attempts',
    windowMs: millisecondsInDay,
    perEmailAndNetwork: 20,
    perEmail: 100,
    perNetwork: 20_000,
};

export interface SignInClient {
    email: string;
    ipAddress: string;
}

/** An IPv6 subscriber holds a whole /64, so its addresses count as one. */
function getNetwork(ipAddress: string): string {
    if (!ipaddr.isValid(ipAddress)) return ipAddress;
    const address = ipaddr.process(ipAddress);
    return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

function getCounters(limit: RateLimit, { email, ipAddress }: SignInClient) {
    const network = getNetwork(ipAddress);
    return [
        { keyHash: hashSecret(`${limit.name} ${email} ${network}`), maximum: limit.perEmailAndNetwork },
        { keyHash: hashSecret(`${limit.name} ${email}`), maximum: limit.perEmail },
        { keyHash: hashSecret(`${limit.name} ${network}`), maximum: limit.perNetwork },
    ];
}

/** Serialises everything that signs an address in or links it to a user. */
export async function lockEmail(transaction: Database, email: string): Promise<void> {
    await acquireAdvisoryLock(transaction, `email ${email}`);
}

/** Call before `assertWithinLimit`, so that concurrent requests cannot all pass the same check. */
export async function lockCounters(transaction: Database, client: SignInClient): Promise<void> {
    await lockEmail(transaction, client.email);
    await acquireAdvisoryLock(transaction, `network ${getNetwork(client.ipAddress)}`);
}

export async function assertWithinLimit(
    transaction: Database,
    limit: RateLimit,
    client: SignInClient,
    now: Date
): Promise<void> {
    let retryAfterMs = 0;
    for (const { keyHash, maximum } of getCounters(limit, client)) {
        // The counter drops below its maximum when the maximum-th newest event expires.
        const blockingEvent = await transaction
            .selectFrom('rateLimitEvents')
            .select('expiresAt')
            .where('keyHash', '=', keyHash)
            .where('expiresAt', '>', now.toISOString())
            .orderBy('expiresAt', 'desc')
            .offset(maximum - 1)
            .limit(1)
            .executeTakeFirst();
        if (blockingEvent) retryAfterMs = Math.max(retryAfterMs, Date.parse(blockingEvent.expiresAt) - now.getTime());
    }
    if (retryAfterMs > 0) {
        const retryAfterSeconds = Math.ceil(retryAfterMs / 1000);
        throw new ApiError('rate_limited', `too many ${limit.name}; retry in ${retryAfterSeconds} s`, {
            retryAfterSeconds,
        });
    }
}

/** Returns the ids of the new events, for `deleteRateLimitEvents`. */
export async function countRateLimitEvent(
    transaction: Database,
    limit: RateLimit,
    client: SignInClient,
    now: Date
): Promise<number[]> {
    const expiresAt = new Date(now.getTime() + limit.windowMs).toISOString();
    const events = await transaction
        .insertInto('rateLimitEvents')
        .values(getCounters(limit, client).map(({ keyHash }) => ({ keyHash, expiresAt })))
        .returning('id')
        .execute();
    return events.map(event => event.id);
}

export async function deleteRateLimitEvents(database: Database, eventIds: number[]): Promise<void> {
    await database.deleteFrom('rateLimitEvents').where('id', 'in', eventIds).execute();
}
