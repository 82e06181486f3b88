import type { Language } from '@nookwell/contract';
import type { ServerDependencies } from '../../../dependencies.ts';
import { isRecipientRejected, type Mail } from '../../../mail/mailer.ts';
import { renderMail } from '../../../mail/render-mail.ts';
import { getMessages } from './messages.ts';
import { CODE_LIFETIME_MINUTES } from './sign-in-codes.ts';

function renderCodeMail(email: string, language: Language, code: string): Mail {
    const t = getMessages(language);
    return renderMail({
        to: email,
        language,
        subject: t('subject'),
        heading: t('heading'),
        paragraphs: [t('instruction', { minutes: CODE_LIFETIME_MINUTES })],
        code,
        footer: t('footer'),
    });
}

export type CodeMailer = ReturnType<typeof createCodeMailer>;

export function createCodeMailer({ mailer, clock }: ServerDependencies) {
    let lastSend: { durationMs: number; serverError?: unknown } = { durationMs: 0 };

    async function sendCode(email: string, language: Language, code: string): Promise<void> {
        const startTime = clock.now().getTime();
        let serverError: unknown;
        try {
            await mailer.send(renderCodeMail(email, language, code));
        } catch (error) {
            if (!isRecipientRejected(error)) serverError = error;
            throw error;
        } finally {
            lastSend = { durationMs: Math.max(0, clock.now().getTime() - startTime), serverError };
        }
    }

    /** Takes as long as the last `sendCode`, and fails if that met a server fault, so a caller cannot tell them apart. */
    async function simulateSend(): Promise<void> {
        const { durationMs, serverError } = lastSend;
        await new Promise(resolve => setTimeout(resolve, durationMs));
        if (serverError) throw serverError;
    }

    return { sendCode, simulateSend };
}
