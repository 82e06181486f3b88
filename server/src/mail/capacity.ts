import { secondsInDay, secondsInMinute } from 'date-fns/constants';
import type { MailLimits } from './mailer.ts';

/** Highest first. */
export const MAIL_PRIORITIES = ['urgent', 'signIn', 'normal', 'bulk'] as const;
export type MailPriority = (typeof MAIL_PRIORITIES)[number];

/** A sign-in code is never stored, so it is not in the outbox. */
export type OutboxPriority = Exclude<MailPriority, 'signIn'>;

/** The account's use by all replicas and priorities. */
export interface MailUsage {
    connectionCount: number;
    minuteCount: number;
    dayCount: number;
    /** Null if no bulk mail was sent in the past day. */
    secondsSinceBulkMail: number | null;
}

/**
 * A mail starts only while the account's use is below these shares of its limits, so each priority leaves room for
 * those above it. An urgent alert is attempted whatever the day's count.
 */
const SHARES: Record<MailPriority, MailLimits> = {
    urgent: { connections: 1, perMinute: 1, perDay: Infinity },
    signIn: { connections: 1, perMinute: 5 / 6, perDay: 0.9 },
    normal: { connections: 2 / 3, perMinute: 0.6, perDay: 0.85 },
    bulk: { connections: 1 / 3, perMinute: 1 / 3, perDay: 0.7 },
};

// Once the first share of the daily limit is used, bulk mail spreads the second evenly over a day. It therefore takes
// at most half of the limit, and does not stop for hours while another organisation waits for its turn.
const BULK_BURST_SHARE = 0.2;
const BULK_PACED_SHARE = 0.3;

function getAllowance(priority: MailPriority, limits: MailLimits, limitName: keyof MailLimits): number {
    return Math.max(1, Math.round(limits[limitName] * SHARES[priority][limitName]));
}

function getBulkBurstCount(limits: MailLimits, usage: MailUsage): number {
    return Math.max(0, Math.round(limits.perDay * BULK_BURST_SHARE) - usage.dayCount);
}

function getBulkIntervalSeconds(limits: MailLimits): number {
    return secondsInDay / (limits.perDay * BULK_PACED_SHARE);
}

/** Returns how many mails of `priority` may start now. A mail in progress counts as sent. */
export function countAvailableSlots(priority: MailPriority, limits: MailLimits, usage: MailUsage): number {
    const slotCounts = [
        getAllowance(priority, limits, 'connections'),
        getAllowance(priority, limits, 'perMinute') - usage.minuteCount,
        getAllowance(priority, limits, 'perDay') - usage.dayCount,
    ];
    if (priority === 'bulk') {
        const hasIntervalElapsed = (usage.secondsSinceBulkMail ?? Infinity) >= getBulkIntervalSeconds(limits);
        slotCounts.push(Math.max(getBulkBurstCount(limits, usage), hasIntervalElapsed ? 1 : 0));
    }
    return Math.max(0, Math.min(...slotCounts) - usage.connectionCount);
}

/** Returns the time that the limits need for `mailCount` bulk mails, if no other mail is sent. */
export function estimateBulkSeconds(mailCount: number, limits: MailLimits, usage: MailUsage): number {
    const burstIntervalSeconds = secondsInMinute / getAllowance('bulk', limits, 'perMinute');
    const pacedIntervalSeconds = Math.max(burstIntervalSeconds, getBulkIntervalSeconds(limits));
    const burstCount = Math.min(mailCount, getBulkBurstCount(limits, usage));
    return burstCount * burstIntervalSeconds + (mailCount - burstCount) * pacedIntervalSeconds;
}
