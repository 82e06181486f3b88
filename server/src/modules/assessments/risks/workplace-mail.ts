import type { Database } from '../../../database/connection.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { enqueueMails, type MailType } from '../../../mail/outbox.ts';
import { renderNotificationMail } from '../../../mail/render-mail.ts';
import { findMemberRecipient } from '../../accounts/members/mail-recipients.ts';
import { getMessages } from './messages.ts';

/** Says only that there is news. Sends nothing if the person has been removed. */
export const workplaceMail: MailType<{ orgId: string; userId: string }> = {
    name: 'workplace-mail',
    async send({ database, mailer, settings }, payload) {
        const recipient = await findMemberRecipient(database, payload);
        if (!recipient) return;

        const t = getMessages(recipient.language);
        await mailer.send(
            renderNotificationMail(recipient, settings.publicUrl, {
                subject: t('workplaceSubject'),
                paragraphs: [t('workplaceIntroduction')],
                actionLabel: t('action'),
                footer: t('workplaceFooter'),
            })
        );
    },
};

/** Announces a sign-off, a new action or a reopened risk. The caller is not told of their own change. */
export function enqueueWorkplaceMails(transaction: Database, caller: MemberCaller, userIds: string[]): Promise<void> {
    const payloads = userIds
        .filter(userId => userId !== caller.userId)
        .map(userId => ({ orgId: caller.orgId, userId }));
    return enqueueMails(transaction, workplaceMail, payloads, {
        priority: 'bulk',
        getDeduplicationKey: payload => payload.userId,
    });
}
