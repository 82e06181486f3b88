import type { Generated, GeneratedAlways } from 'kysely';
import type { MailPriority, OutboxPriority } from '../mail/capacity.ts';

// The times in these tables come from the database's clock, which every replica shares.

/** A row exists until its mail is sent, is obsolete or has failed permanently. */
interface OutboxMailsTable {
    id: string;
    sequenceNumber: GeneratedAlways<number>;
    type: string;
    priority: OutboxPriority;
    orgId: string;
    userId: string | null;
    payload: object;
    /** The number of mails that were enqueued together. */
    batchSize: number;
    /** Mails with the same key are sent one at a time. */
    concurrencyKey: string;
    deduplicationKey: string | null;
    failureCount: Generated<number>;
    nextAttemptAt: string;
}

/** A lease on one of the SMTP account's connections. Its replica renews it, so that of a killed replica expires. */
interface SmtpConnectionsTable {
    concurrencyKey: string;
    expiresAt: string;
}

/** One row per message that the SMTP server accepted in the past day. */
interface SentMailsTable {
    sequenceNumber: GeneratedAlways<number>;
    priority: MailPriority;
    sentAt: Generated<string>;
}

export interface MailTables {
    outboxMails: OutboxMailsTable;
    smtpConnections: SmtpConnectionsTable;
    sentMails: SentMailsTable;
}
