import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { acquireAdvisoryLock } from '../../../database/advisory-lock.ts';
import type { Database } from '../../../database/connection.ts';
import type { Counter } from '../rate-limits/counters.ts';
import { getNetwork } from '../rate-limits/network.ts';
import { lockEmail } from './lock-email.ts';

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

export function getCounters(limit: RateLimit, { email, ipAddress }: SignInClient): Counter[] {
    const { name, windowMs } = limit;
    const network = getNetwork(ipAddress);
    return [
        { name, windowMs, subject: `${email} ${network}`, maximum: limit.perEmailAndNetwork },
        { name, windowMs, subject: email, maximum: limit.perEmail },
        { name, windowMs, subject: network, maximum: limit.perNetwork },
    ];
}

/** Call before `assertWithinLimits`, so that concurrent requests cannot all pass the same check. */
export async function lockCounters(transaction: Database, client: SignInClient): Promise<void> {
    await lockEmail(transaction, client.email);
    await acquireAdvisoryLock(transaction, `network ${getNetwork(client.ipAddress)}`);
}
