import { getLinkPageUrl } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { enqueueMails, type MailType } from '../../../mail/outbox.ts';
import { renderMail } from '../../../mail/render-mail.ts';
import { getMessages } from './messages.ts';

/** Says only that there is news. Sends nothing if the person has been removed. */
export const workplaceMail: MailType<{ orgId: string; userId: string }> = {
    name: 'workplace-mail',
    async send({ database, mailer, settings }, { userId }) {
        const recipient = await database
            .selectFrom('users')
            .innerJoin('organisations', 'organisations.id', 'users.orgId')
            .select(['email', 'users.language'])
            .where('users.id', '=', userId)
            .where('removedAt', 'is', null)
            .where('deletedAt', 'is', null)
            .executeTakeFirst();
        if (!recipient) return;

        const { email, language } = recipient;
        const t = getMessages(language);
        await mailer.send(
            renderMail({
                to: email,
                language,
                subject: t('workplaceSubject'),
                heading: t('workplaceSubject'),
                paragraphs: [t('workplaceIntroduction')],
                action: { label: t('action'), url: getLinkPageUrl(settings.publicUrl, language) },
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
