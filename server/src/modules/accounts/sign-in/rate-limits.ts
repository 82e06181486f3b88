import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { acquireAdvisoryLock } from '../../../database/advisory-lock.ts';
import type { Database } from '../../../database/connection.ts';
import { assertWithinLimits, getRetryAfterMs, recordEvents, type Counter } from '../rate-limits/counters.ts';

export interface SignInClient {
    email: string;
    /** From `getNetwork`. */
    network: string;
}

const CODE_REQUESTS = { name: 'code requests', windowMs: 15 * millisecondsInMinute };
const WRONG_ATTEMPTS = { name: 'wrong attempts', windowMs: millisecondsInDay };

const UNKNOWN_ADDRESS_BUDGET: Counter[] = [
    { name: 'codes to unknown addresses', subject: 'burst', windowMs: 15 * millisecondsInMinute, maximum: 10 },
    { name: 'codes to unknown addresses', subject: 'day', windowMs: millisecondsInDay, maximum: 200 },
];

function getCodeRequestCounters({ email, network }: SignInClient): Counter[] {
    return [
        { ...CODE_REQUESTS, subject: `${email} ${network}`, maximum: 5 },
        { ...CODE_REQUESTS, subject: email, maximum: 25 },
    ];
}

function getWrongAttemptCounters({ email, network }: SignInClient, maximumPerNetwork = 20): Counter[] {
    return [
        { ...WRONG_ATTEMPTS, subject: `${email} ${network}`, maximum: maximumPerNetwork },
        { ...WRONG_ATTEMPTS, subject: email, maximum: 100 },
    ];
}

/** Counts a request for a code and returns the ids of its events, or throws `rate_limited`. Requires `lockEmail`. */
export async function recordCodeRequest(
    transaction: Database,
    client: SignInClient,
    now: Date,
    extraCounters: Counter[] = []
): Promise<number[]> {
    const counters = [...getCodeRequestCounters(client), ...extraCounters];
    await assertWithinLimits(transaction, [...getWrongAttemptCounters(client), ...counters], now);
    return recordEvents(transaction, counters, now);
}

/**
 * Returns the counters that a verification must be within, and those that a wrong attempt adds to. A network past its
 * own limit is guessing across addresses. It may hold colleagues too, so it gets fewer attempts and is never blocked.
 */
export async function getVerificationCounters(database: Database, client: SignInClient, now: Date) {
    const networkCounter = { ...WRONG_ATTEMPTS, subject: client.network, maximum: 20_000 };
    const isNetworkOverLimit = (await getRetryAfterMs(database, networkCounter, now)) > 0;
    const enforced = getWrongAttemptCounters(client, isNetworkOverLimit ? 3 : undefined);
    return { enforced, recorded: isNetworkOverLimit ? enforced : [...enforced, networkCounter] };
}

/** Returns the ids of the recorded events, or undefined if the budget is used up. */
export async function reserveUnknownAddressMail(transaction: Database, now: Date): Promise<number[] | undefined> {
    await acquireAdvisoryLock(transaction, 'unknown addresses');
    for (const counter of UNKNOWN_ADDRESS_BUDGET) {
        if ((await getRetryAfterMs(transaction, counter, now)) > 0) return undefined;
    }
    return recordEvents(transaction, UNKNOWN_ADDRESS_BUDGET, now);
}
