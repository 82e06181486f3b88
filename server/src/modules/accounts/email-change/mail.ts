import type { Language } from '@nookwell/contract';
import type { Mail } from '../../../mail/mailer.ts';
import type { MailType } from '../../../mail/outbox.ts';
import { renderMail } from '../../../mail/render-mail.ts';
import { CODE_LIFETIME_MINUTES } from '../sign-in/sign-in-codes.ts';
import { getMessages } from './messages.ts';

export function renderChangeCodeMail(email: string, language: Language, code: string): Mail {
    const t = getMessages(language);
    return renderMail({
        to: email,
        language,
        subject: t('codeSubject'),
        heading: t('codeHeading'),
        paragraphs: [t('codeInstruction', { minutes: CODE_LIFETIME_MINUTES })],
        code,
        footer: t('codeFooter'),
    });
}

/**
 * Notifies the previous address, without naming the new one. The payload has no `userId`, so that "Delete my data"
 * does not cancel the mail.
 */
export const emailChangeMail: MailType<{ orgId: string; emailChangeId: number }> = {
    name: 'email-change-mail',
    async send({ database, mailer }, { emailChangeId }) {
        const change = await database
            .selectFrom('emailChanges')
            .innerJoin('users', 'users.id', 'emailChanges.userId')
            .innerJoin('organisations', 'organisations.id', 'users.orgId')
            .select(['previousEmail', 'users.language', 'organisations.name as organisation'])
            .where('emailChanges.id', '=', emailChangeId)
            .executeTakeFirst();
        if (!change) return;

        const { previousEmail, language, organisation } = change;
        const t = getMessages(language);
        const subject = t('noticeSubject');
        await mailer.send(
            renderMail({
                to: previousEmail,
                language,
                subject,
                heading: subject,
                paragraphs: [t('noticeText', { organisation }), t('noticeWarning', { organisation })],
                footer: t('noticeFooter'),
            })
        );
    },
};
