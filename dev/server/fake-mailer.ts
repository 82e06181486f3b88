import type { Mail, Mailer, MailLimits } from '../../server/src/mail/mailer.ts';

/** Returns the sign-in or invite code, which `renderMail` puts on a separate line. */
export function getMailCode(mail: Mail): string | undefined {
    return /^(\d{6}|[A-Z\d]{8})$/m.exec(mail.text)?.[1];
}

/** The limits of an SMTP account that never makes mail wait for its rate or its quota. */
export const HIGH_MAIL_LIMITS: MailLimits = { connections: 15, perMinute: 1_000_000, perDay: 100_000_000 };

export class FakeMailer implements Mailer {
    readonly limits = { ...HIGH_MAIL_LIMITS };
    readonly mails: Mail[] = [];
    /** Runs before a message is captured; throw in it to simulate an SMTP failure. */
    onSend?: (mail: Mail) => void | Promise<void>;

    async send(mail: Mail): Promise<void> {
        await this.onSend?.(mail);
        this.mails.push(mail);
    }

    getMailsTo(email: string): Mail[] {
        return this.mails.filter(mail => mail.to === email);
    }

    getLatestSignInCode(email: string): string | undefined {
        return this.getMailsTo(email)
            .map(getMailCode)
            .findLast(code => code?.length === 6);
    }
}
