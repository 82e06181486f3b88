import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import type { ServerDependencies } from '../dependencies.ts';
import { releaseConnection, reserveConnections } from './connections.ts';
import { isDeferred, type Mail } from './mailer.ts';

// Both are below the app's 15 s request timeout.
const START_TIMEOUT_MS = 11_000;
const RESPONSE_TIMEOUT_MS = 13_000;
const DEFERRAL_DELAY_MS = 500;

interface SignInMail {
    mail: Mail;
    concurrencyKey: string;
    /** Aborts when it is too late to start an attempt. */
    startSignal: AbortSignal;
    isTransmitted: boolean;
    result: PromiseWithResolvers<void>;
}

function createTimeoutError(code: string, message: string): Error {
    return Object.assign(new Error(message), { code });
}

/** The sign-in codes that wait for a connection. They stay in this process's memory, so that no code is stored. */
export function createSignInQueue({ database, mailer }: ServerDependencies) {
    const waitingMails = new Set<SignInMail>();

    /** Resolves when the SMTP server has accepted `mail`, or has received it and is slow to reply. */
    function enqueueMail(mail: Mail): Promise<void> {
        const result = Promise.withResolvers<void>();
        const startSignal = AbortSignal.timeout(START_TIMEOUT_MS);
        const entry = { mail, concurrencyKey: randomUUID(), startSignal, isTransmitted: false, result };
        waitingMails.add(entry);
        startSignal.onabort = () => {
            if (!waitingMails.delete(entry)) return;
            result.reject(createTimeoutError('MAIL_LIMIT_REACHED', 'the SMTP account had no capacity in time'));
        };
        const timeout = setTimeout(() => {
            if (entry.isTransmitted) result.resolve();
            else result.reject(createTimeoutError('ETIMEDOUT', 'the SMTP server did not take the message in time'));
        }, RESPONSE_TIMEOUT_MS);
        return result.promise.finally(() => clearTimeout(timeout));
    }

    /** Leases connections for the mails that have waited longest. */
    async function reserveMails(): Promise<SignInMail[]> {
        if (waitingMails.size === 0) return [];
        const entries = await reserveConnections(database, mailer.limits, 'signIn', slotCount =>
            [...waitingMails].slice(0, slotCount)
        );
        for (const entry of entries) waitingMails.delete(entry);
        return entries;
    }

    async function sendWithRetries(entry: SignInMail): Promise<void> {
        try {
            await mailer.send(entry.mail, () => (entry.isTransmitted = true));
        } catch (error) {
            if (!isDeferred(error) || entry.startSignal.aborted) throw error;
            entry.isTransmitted = false;
            await delay(DEFERRAL_DELAY_MS);
            await sendWithRetries(entry);
        }
    }

    async function deliverMail(entry: SignInMail): Promise<void> {
        const delivery = sendWithRetries(entry);
        delivery.then(entry.result.resolve, entry.result.reject);
        const [{ status }] = await Promise.allSettled([delivery]);
        await releaseConnection(database, entry.concurrencyKey, status === 'fulfilled' ? 'signIn' : undefined);
    }

    return { enqueueMail, reserveMails, deliverMail };
}
