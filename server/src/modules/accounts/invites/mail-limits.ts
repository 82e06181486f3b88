import { millisecondsInDay } from 'date-fns/constants';
import { acquireAdvisoryLock } from '../../../database/advisory-lock.ts';
import type { Database } from '../../../database/connection.ts';
import { assertWithinLimits, recordEvents, getRetryAfterMs, type Counter } from '../rate-limits/counters.ts';
import { getNetwork } from '../rate-limits/network.ts';

/**
 * Invite e-mails in 24 hours. Anyone can create an organisation, so without these anyone could send unlimited mail.
 * An organisation has room to invite 10,000 people twice, and a network for two such organisations.
 */
export const DAILY_INVITE_MAIL_LIMITS = { recipient: 10, organisation: 25_000, network: 50_000 };

export interface InviteSender {
    orgId: string;
    ipAddress: string;
}

function createCounter(scope: keyof typeof DAILY_INVITE_MAIL_LIMITS, subject: string): Counter {
    const maximum = DAILY_INVITE_MAIL_LIMITS[scope];
    return { name: `invite e-mails (${maximum} a day per ${scope})`, subject, maximum, windowMs: millisecondsInDay };
}

/** Throws `rate_limited` unless all of `mailCount` fit. Requires `lockOrganisation`. */
export async function reserveSenderQuota(
    transaction: Database,
    { orgId, ipAddress }: InviteSender,
    mailCount: number,
    now: Date
): Promise<void> {
    const network = getNetwork(ipAddress);
    const counters = [createCounter('organisation', orgId), createCounter('network', network)];
    await acquireAdvisoryLock(transaction, `invite network ${network}`);
    await assertWithinLimits(transaction, counters, now, mailCount);
    await recordEvents(transaction, counters, now, mailCount);
}

/**
 * Returns the ids of the counted events, or null if the recipient is at the limit. This limit withholds the e-mail and
 * not the invite, so that another organisation's invites cannot keep a person from joining their employer.
 */
export function reserveRecipientQuota(database: Database, email: string, now: Date): Promise<number[] | null> {
    const counter = createCounter('recipient', email);
    return database.transaction().execute(async transaction => {
        await acquireAdvisoryLock(transaction, `invite recipient ${email}`);
        if ((await getRetryAfterMs(transaction, counter, now)) > 0) return null;
        return recordEvents(transaction, [counter], now);
    });
}
