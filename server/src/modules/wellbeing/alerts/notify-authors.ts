import { getLinkPageUrl } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import { enqueueMails, type MailType } from '../../../mail/outbox.ts';
import { renderMail } from '../../../mail/render-mail.ts';
import { isOrganisationDeleted } from '../../accounts/organisations/is-deleted.ts';
import { getMessages } from './messages.ts';

/** Neither its text nor its link mentions a request: others may read the author's inbox. */
export const updateMail: MailType<{ orgId: string; userId: string }> = {
    name: 'support-update-mail',
    async send({ database, mailer, settings }, { userId }) {
        const author = await database
            .selectFrom('users')
            .select(['email', 'language'])
            .where('id', '=', userId)
            .where('removedAt', 'is', null)
            .where(({ not }) => not(isOrganisationDeleted))
            .executeTakeFirst();
        if (!author) return;

        const { email, language } = author;
        const t = getMessages(language);
        await mailer.send(
            renderMail({
                to: email,
                language,
                subject: t('updateTitle'),
                heading: t('updateTitle'),
                paragraphs: [t('updateBody')],
                action: { label: t('updateAction'), url: getLinkPageUrl(settings.publicUrl, language) },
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
