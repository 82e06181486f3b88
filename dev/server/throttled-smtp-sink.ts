import { setTimeout } from 'node:timers/promises';
import { millisecondsInMinute } from 'date-fns/constants';
import { MICROSOFT_365_LIMITS } from '../../server/src/mail/mailer.ts';
import { startSmtpSink } from './smtp-sink.ts';

/** An SMTP sink with the connection and rate limits of Microsoft 365, which takes `replyDelayMs` for each message. */
export async function startThrottledSmtpSink(replyDelayMs: number) {
    const mails: { recipient: string; receivedTime: number }[] = [];
    const rejections: string[] = [];
    let connectionCount = 0;

    function createRejection(responseCode: number, message: string): Error {
        rejections.push(message);
        return Object.assign(new Error(message), { responseCode });
    }

    const sink = await startSmtpSink({
        async onConnect() {
            if (++connectionCount > MICROSOFT_365_LIMITS.connections) {
                throw createRejection(432, '4.3.2 Concurrent connections limit exceeded');
            }
        },
        onClose: () => void connectionCount--,
        async onMail(recipient) {
            const receivedTime = performance.now();
            const recentMails = mails.filter(mail => mail.receivedTime > receivedTime - millisecondsInMinute);
            if (recentMails.length >= MICROSOFT_365_LIMITS.perMinute) {
                throw createRejection(451, '4.4.2 Message submission rate limit exceeded');
            }
            mails.push({ recipient, receivedTime });
            await setTimeout(replyDelayMs);
        },
    });
    return { ...sink, mails, rejections };
}
