import { setTimeout as delay } from 'node:timers/promises';
import type { ServerDependencies } from '../dependencies.ts';
import { MAIL_PRIORITIES, type OutboxPriority } from './capacity.ts';
import { LEASE_SECONDS, renewConnections, reserveConnections } from './connections.ts';
import { deliverMail } from './deliver-mail.ts';
import type { Mail, Mailer } from './mailer.ts';
import { listDuePriorities, listNextMails, type MailType, type OutboxMail } from './outbox.ts';
import { createSignInQueue } from './sign-in-queue.ts';

const POLL_INTERVAL_MS = 200;
const DATABASE_RETRY_DELAY_MS = 1000;
const LEASE_RENEWAL_INTERVAL_MS = (LEASE_SECONDS * 1000) / 3;
const MAX_BULK_PAUSE_MS = 30_000;

/**
 * Sends all of a replica's mail through `dependencies.mailer`, highest priority first, within the limits that the
 * replicas share. The returned `mailer` sends within a request, at the priority of a sign-in code.
 */
export function startMailDispatcher(dependencies: ServerDependencies, mailTypes: MailType[]) {
    const { database, logger } = dependencies;
    const { limits } = dependencies.mailer;
    const signInQueue = createSignInQueue(dependencies);
    const deliveriesByKey = new Map<string, Promise<void>>();
    const previousOrgIds = new Map<OutboxPriority, string>();
    const bulkBackoff = { failureCount: 0, resumeTime: 0 };
    let wakeUp = Promise.withResolvers<void>();
    let isStopped = false;

    const logError = (error: unknown) => logger.error({ error }, 'Mail dispatch failed');

    function trackDelivery(concurrencyKey: string, delivery: Promise<void>): void {
        const trackedDelivery = delivery.catch(logError).finally(() => {
            // The key's next mail can start between the release of the connection and this callback.
            if (deliveriesByKey.get(concurrencyKey) === trackedDelivery) deliveriesByKey.delete(concurrencyKey);
            wakeUp.resolve();
        });
        deliveriesByKey.set(concurrencyKey, trackedDelivery);
    }

    /** Bulk mail pauses after a failure. Otherwise an outage would cause one attempt per pending mail at full speed. */
    async function deliverOutboxMail(mail: OutboxMail): Promise<void> {
        const outcome = await deliverMail(dependencies, mailTypes, mail);
        if (outcome === 'sent') bulkBackoff.failureCount = 0;
        if (outcome === 'failed' && mail.priority === 'bulk') {
            const pauseMs = Math.min(1000 * 2 ** bulkBackoff.failureCount++, MAX_BULK_PAUSE_MS);
            bulkBackoff.resumeTime = performance.now() + pauseMs;
        }
    }

    async function dispatchOutboxMails(priority: OutboxPriority): Promise<void> {
        if (priority === 'bulk' && performance.now() < bulkBackoff.resumeTime) return;
        const mails = await reserveConnections(database, limits, priority, (slotCount, transaction) =>
            listNextMails(transaction, priority, previousOrgIds.get(priority), slotCount)
        );
        for (const mail of mails) {
            previousOrgIds.set(priority, mail.orgId);
            trackDelivery(mail.concurrencyKey, deliverOutboxMail(mail));
        }
        if (mails.length > 0) wakeUp.resolve();
    }

    async function dispatchSignInMails(): Promise<void> {
        for (const mail of await signInQueue.reserveMails()) {
            trackDelivery(mail.concurrencyKey, signInQueue.deliverMail(mail));
        }
    }

    async function runDispatchLoop(): Promise<void> {
        while (!isStopped) {
            wakeUp = Promise.withResolvers();
            try {
                const duePriorities = await listDuePriorities(database);
                for (const priority of MAIL_PRIORITIES) {
                    if (priority === 'signIn') await dispatchSignInMails();
                    else if (duePriorities.includes(priority)) await dispatchOutboxMails(priority);
                }
            } catch (error) {
                logError(error);
                await delay(DATABASE_RETRY_DELAY_MS);
            }
            await Promise.race([wakeUp.promise, delay(POLL_INTERVAL_MS)]);
        }
    }

    const dispatchLoop = runDispatchLoop();
    const leaseRenewal = setInterval(
        () => renewConnections(database, [...deliveriesByKey.keys()]).catch(logError),
        LEASE_RENEWAL_INTERVAL_MS
    );

    function sendSignInMail(mail: Mail): Promise<void> {
        wakeUp.resolve();
        return signInQueue.enqueueMail(mail);
    }

    /** Waits up to `timeoutMs` for the mails in progress. Another replica repeats any whose lease then expires. */
    async function stopDispatcher(timeoutMs: number): Promise<void> {
        isStopped = true;
        wakeUp.resolve();
        const deliveries = dispatchLoop.then(() => Promise.all(deliveriesByKey.values()));
        await Promise.race([deliveries, delay(timeoutMs, undefined, { ref: false })]);
        clearInterval(leaseRenewal);
    }

    return { mailer: { limits, send: sendSignInMail } satisfies Mailer, stop: stopDispatcher };
}
