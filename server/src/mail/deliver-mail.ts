import type { ServerDependencies } from '../dependencies.ts';
import { releaseConnection } from './connections.ts';
import { isRecipientRejected, type Mail } from './mailer.ts';
import { deleteMail, scheduleRetry, type MailPayload, type MailType, type OutboxMail } from './outbox.ts';

// The retries span about a day.
const RETRY_LIMIT = 300;
const MAX_RETRY_DELAY_SECONDS = 300;

/** `dropped` is a mail that is obsolete or whose recipient was rejected. `failed` is a fault of a server. */
export type DeliveryOutcome = 'sent' | 'dropped' | 'failed';

/** Makes one attempt on the connection that is leased for `mail`, records its outcome and releases the connection. */
export async function deliverMail(
    dependencies: ServerDependencies,
    mailTypes: MailType[],
    mail: OutboxMail
): Promise<DeliveryOutcome> {
    const { database, mailer, logger } = dependencies;
    const isLastAttempt = mail.failureCount >= RETRY_LIMIT;
    let outcome = 'dropped' as DeliveryOutcome;

    /** A retry after a lost SMTP reply sends the mail again, so every attempt has the same message id. */
    async function sendMessage(message: Mail): Promise<void> {
        await mailer.send({ ...message, id: mail.id });
        outcome = 'sent';
    }

    try {
        const type = mailTypes.find(({ name }) => name === mail.type);
        if (!type) throw new TypeError(`mail type ${mail.type} is not listed in modules/mail-types.ts`);
        const attemptDependencies = { ...dependencies, mailer: { limits: mailer.limits, send: sendMessage } };
        await type.send(attemptDependencies, mail.payload as MailPayload, { isLastAttempt });
    } catch (error) {
        const details = { error, mailType: mail.type, mailId: mail.id, failureCount: mail.failureCount + 1 };
        if (isRecipientRejected(error)) {
            logger.warn(details, 'Mail recipient rejected');
        } else {
            logger.error(details, 'Mail failed');
            if (outcome !== 'sent') outcome = 'failed';
        }
    }

    if (outcome === 'failed' && !isLastAttempt) {
        await scheduleRetry(database, mail, Math.min(2 ** mail.failureCount, MAX_RETRY_DELAY_SECONDS));
    } else {
        await deleteMail(database, mail.id);
    }
    // This comes last: another replica may take the mail as soon as the lease has ended.
    await releaseConnection(database, mail.concurrencyKey, outcome === 'sent' ? mail.priority : undefined);
    return outcome;
}
