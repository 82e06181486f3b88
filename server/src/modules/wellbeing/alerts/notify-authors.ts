import type { Database } from '../../../database/connection.ts';
import { enqueueMails, type MailType } from '../../../mail/outbox.ts';
import { renderNotificationMail } from '../../../mail/render-mail.ts';
import { findMemberRecipient } from '../../accounts/members/mail-recipients.ts';
import { getMessages } from './messages.ts';

/** Neither its text nor its link mentions a request: others may read the author's inbox. */
export const updateMail: MailType<{ orgId: string; userId: string }> = {
    name: 'support-update-mail',
    async send({ database, mailer, settings }, payload) {
        const author = await findMemberRecipient(database, payload);
        if (!author) return;

        const t = getMessages(author.language);
        await mailer.send(
            renderNotificationMail(author, settings.publicUrl, {
                subject: t('updateTitle'),
                paragraphs: [t('updateBody')],
                actionLabel: t('updateAction'),
            })
        );
    },
};

/** Enqueues one mail per author, unless they declined it on the form. */
export function notifyAuthors(
    transaction: Database,
    requests: { orgId: string; userId: string; isMailEnabled: boolean | null }[]
): Promise<void> {
    const payloads = requests.filter(request => request.isMailEnabled).map(({ orgId, userId }) => ({ orgId, userId }));
    return enqueueMails(transaction, updateMail, payloads, {
        priority: 'normal',
        getDeduplicationKey: ({ userId }) => userId,
    });
}
