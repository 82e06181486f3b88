import { EventEmitter, on } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const MAIL_TIMEOUT_MS = 60_000;

interface SmtpSinkHooks {
    /** If the promise rejects, the greeting is the error's `responseCode`. */
    onConnect?: () => Promise<void>;
    onClose?: () => void;
    /** The reply to RCPT TO waits for the result; if the promise rejects, the reply is the error's `responseCode`. */
    onRecipient?: (recipient: string) => Promise<void>;
    /** Receives each message; the reply to it waits for the result. */
    onMail?: (recipient: string, message: string) => void | Promise<void>;
}

/** An SMTP server on loopback that accepts every message, unless a hook delays or rejects it. */
export async function startSmtpSink(hooks: SmtpSinkHooks = {}) {
    const { onConnect = async () => undefined, onClose, onRecipient = async () => undefined, onMail } = hooks;
    const emitter = new EventEmitter();
    const server = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 1,
        onConnect: (_session, callback) => onConnect().then(() => callback(), callback),
        onClose: () => onClose?.(),
        onRcptTo: ({ address }, _session, callback) => onRecipient(address).then(() => callback(), callback),
        onData(stream, { envelope }, callback) {
            const recipient = envelope.rcptTo[0]?.address ?? '';
            text(stream)
                .then(message => {
                    emitter.emit('mail', recipient, message);
                    return onMail?.(recipient, message);
                })
                .then(() => callback(), callback);
        },
    });
    // An API process that stops resets the connections that it has open.
    server.on('error', () => undefined);
    await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));

    /** Resolves, with the last message, once each of `recipients` has received one after this call. */
    async function waitForMails(recipients: string[]): Promise<string> {
        const pendingRecipients = new Set(recipients);
        for await (const [recipient, message] of on(emitter, 'mail', {
            signal: AbortSignal.timeout(MAIL_TIMEOUT_MS),
        })) {
            pendingRecipients.delete(recipient);
            if (pendingRecipients.size === 0) return message;
        }
        throw new Error('the SMTP sink stopped before every recipient had a message');
    }

    return {
        url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
        waitForMails,
        stop: () => new Promise<void>(resolve => server.close(resolve)),
    };
}

export type SmtpSink = Awaited<ReturnType<typeof startSmtpSink>>;
