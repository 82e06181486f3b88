import type { MailType } from '../../../mail/outbox.ts';
import { renderNotificationMail } from '../../../mail/render-mail.ts';
import { findAdministratorRecipient } from '../../accounts/members/mail-recipients.ts';
import { getMessages } from './messages.ts';
import { listSignals } from './queries.ts';

/** Sends nothing if the recipient no longer handles wellbeing, or their list has been emptied since. */
export const signalDigestMail: MailType<{ orgId: string; recipientId: string }> = {
    name: 'signal-digest-mail',
    async send({ database, mailer, settings }, payload) {
        const recipient = await findAdministratorRecipient(database, payload, 'wellbeing');
        if (!recipient) return;
        const { items } = await listSignals(database, recipient, { limit: 1 });
        if (items.length === 0) return;

        const t = getMessages(recipient.language);
        await mailer.send(
            renderNotificationMail(recipient, settings.publicUrl, {
                subject: t('subject'),
                paragraphs: [t('introduction'), t('instruction')],
                actionLabel: t('action'),
                footer: t('footer'),
            })
        );
    },
};
