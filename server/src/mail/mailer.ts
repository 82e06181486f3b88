import { createTransport, type NodemailerError } from 'nodemailer';

// Below the app's 15 s request timeout, so that a sign-in reports an unreachable SMTP server.
const SMTP_TIMEOUT_MS = 10_000;

export interface Mail {
    to: string;
    subject: string;
    text: string;
    html: string;
    /** A UUID for the Message-ID header. A mailbox can discard a repeat that has the same one. */
    id?: string;
}

export interface Mailer {
    /** Rejects unless the SMTP server has accepted the message. */
    send(mail: Mail): Promise<void>;
}

/** Each message uses its own connection unless `smtpUrl` sets `pool=true`, so a slow recipient delays no other. */
export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
    const transport = createTransport(
        {
            url: smtpUrl,
            dnsTimeout: SMTP_TIMEOUT_MS,
            connectionTimeout: SMTP_TIMEOUT_MS,
            greetingTimeout: SMTP_TIMEOUT_MS,
            socketTimeout: SMTP_TIMEOUT_MS,
        },
        { from, headers: { 'Auto-Submitted': 'auto-generated' } }
    );
    const senderDomain = /@([\w.-]+)[^@]*$/.exec(from)?.[1] ?? 'localhost';
    return {
        async send({ to, id, ...content }) {
            const messageId = id && `<${id}@${senderDomain}>`;
            await transport.sendMail({ ...content, messageId, to: { name: '', address: to } });
        },
    };
}

/** Whether the SMTP server rejected the recipient permanently, so that a retry cannot succeed. */
export function isRecipientRejected(error: unknown): boolean {
    const { command, responseCode = 0 } = error as NodemailerError;
    return command === 'RCPT TO' && responseCode >= 500;
}
