export interface Mail {
    to: string;
    subject: string;
    text: string;
    html: string;
    /** A UUID for the Message-ID header. A mailbox can discard a repeat that has the same one. */
    id?: string;
}

/** What the SMTP account allows, for all replicas together. */
export interface MailLimits {
    connections: number;
    perMinute: number;
    perDay: number;
}

export const MICROSOFT_365_LIMITS: MailLimits = { connections: 3, perMinute: 30, perDay: 10_000 };

export interface Mailer {
    limits: MailLimits;
    /** Rejects unless the SMTP server has accepted the message. `onTransmitted` runs when only its reply is pending. */
    send(mail: Mail, onTransmitted?: () => void): Promise<void>;
}

interface SmtpError extends Error {
    command?: string;
    responseCode?: number;
}

// RFC 3463 and RFC 7505: an unknown, malformed, moved or disabled mailbox, or a domain that takes no mail.
const RECIPIENT_STATUS_CODES = ['5.1.1', '5.1.2', '5.1.3', '5.1.6', '5.1.10', '5.2.1'];
const ENHANCED_STATUS_PATTERN = /\b5\d\d[ -]#?(5\.\d+\.\d+)/;
const MISSING_MAILBOX_PATTERN = /no such|unknown|not found|not exist|unrouteable|mailbox unavailable/i;
const SERVER_POLICY_PATTERN = /sender|relay|auth/i;

/**
 * Whether the SMTP server rejected the recipient's own address, so that a retry cannot succeed. A server also answers
 * RCPT TO with 5xx when it rejects relaying or the sender; those are faults of the server's configuration.
 */
export function isRecipientRejected(error: unknown): boolean {
    const { command, responseCode = 0, message } = error as SmtpError;
    if (command !== 'RCPT TO' || responseCode < 500) return false;
    const enhancedStatus = ENHANCED_STATUS_PATTERN.exec(message)?.[1];
    if (enhancedStatus) return RECIPIENT_STATUS_CODES.includes(enhancedStatus);
    return MISSING_MAILBOX_PATTERN.test(message) && !SERVER_POLICY_PATTERN.test(message);
}

/** Whether the SMTP server answered with a 4xx code, as it does past its connection or rate limit. */
export function isDeferred(error: unknown): boolean {
    const { responseCode = 0 } = error as SmtpError;
    return responseCode >= 400 && responseCode < 500;
}
