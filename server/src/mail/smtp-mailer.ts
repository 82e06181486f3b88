import ipaddr from 'ipaddr.js';
import { createTransport } from 'nodemailer';
import { MICROSOFT_365_LIMITS, type Mailer } from './mailer.ts';

// Below the app's 15 s request timeout, so that a sign-in reports an unreachable SMTP server.
const CONNECT_TIMEOUT_MS = 10_000;
// Until the message is transmitted, an abort cannot cause a duplicate.
const TRANSMISSION_TIMEOUT_MS = 20_000;
// The wait for the final reply, from RFC 5321 section 4.5.3.2.6. The server may have delivered the message by then.
const FINAL_REPLY_TIMEOUT_MS = 600_000;

function isLoopback(hostname: string): boolean {
    const host = hostname.replace(/^\[|\]$/g, '').toLowerCase();
    return host === 'localhost' || (ipaddr.isValid(host) && ipaddr.process(host).range() === 'loopback');
}

/** TLS is required unless the host is loopback or the URL sets `ignoreTLS=true`. */
export function isTlsRequired(smtpUrl: string): boolean {
    const { hostname, searchParams } = new URL(smtpUrl);
    return !isLoopback(hostname) && searchParams.get('ignoreTLS') !== 'true';
}

/** Each message uses a connection of its own. */
export function createSmtpMailer(smtpUrl: string, from: string, limits = MICROSOFT_365_LIMITS): Mailer {
    const options = {
        url: smtpUrl,
        requireTLS: isTlsRequired(smtpUrl),
        dnsTimeout: CONNECT_TIMEOUT_MS,
        connectionTimeout: CONNECT_TIMEOUT_MS,
        greetingTimeout: CONNECT_TIMEOUT_MS,
        socketTimeout: FINAL_REPLY_TIMEOUT_MS,
    };
    const senderDomain = /@([\w.-]+)[^@]*$/.exec(from)?.[1] ?? 'localhost';

    return {
        limits,
        async send({ to, id, ...content }, onTransmitted) {
            const controller = new AbortController();
            const timeout = setTimeout(() => controller.abort(), TRANSMISSION_TIMEOUT_MS);
            function handleTransmitted(): void {
                clearTimeout(timeout);
                onTransmitted?.();
            }

            const transport = createTransport(options, { from, headers: { 'Auto-Submitted': 'auto-generated' } });
            // Nodemailer reads the message's stream only after the server has accepted the DATA command.
            transport.use('stream', ({ message }, done) => {
                message.processFunc(stream => stream.once('end', handleTransmitted));
                done();
            });
            try {
                const messageId = id && `<${id}@${senderDomain}>`;
                const { signal } = controller;
                await transport.sendMail({ ...content, messageId, to: { name: '', address: to }, signal });
            } finally {
                clearTimeout(timeout);
                transport.close();
            }
        },
    };
}
