import { getLinkPageUrl } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import type { MailType } from '../../../mail/outbox.ts';
import { renderMail } from '../../../mail/render-mail.ts';
import { isAdministratorWithScope } from '../../accounts/members/scope-condition.ts';
import { getMessages } from './messages.ts';
import { listSignals } from './queries.ts';

export function selectDigestRecipients(database: Database, orgId: string) {
    return database
        .selectFrom('users')
        .innerJoin('organisations', 'organisations.id', 'users.orgId')
        .select(['users.id', 'email', 'users.language'])
        .where('orgId', '=', orgId)
        .where('deletedAt', 'is', null)
        .where(isAdministratorWithScope('wellbeing'));
}

/** Sends nothing if the recipient no longer handles wellbeing, or their list has been emptied since. */
export const signalDigestMail: MailType<{ orgId: string; recipientId: string }> = {
    name: 'signal-digest-mail',
    async send({ database, mailer, settings }, { orgId, recipientId }) {
        const recipient = await selectDigestRecipients(database, orgId)
            .where('users.id', '=', recipientId)
            .executeTakeFirst();
        const { items } = await listSignals(database, { orgId, userId: recipientId }, { limit: 1 });
        if (!recipient || items.length === 0) return;

        const { email, language } = recipient;
        const t = getMessages(language);
        await mailer.send(
            renderMail({
                to: email,
                language,
                subject: t('subject'),
                heading: t('subject'),
                paragraphs: [t('introduction'), t('instruction')],
                action: { label: t('action'), url: getLinkPageUrl(settings.publicUrl, language) },
                footer: t('footer'),
            })
        );
    },
};
