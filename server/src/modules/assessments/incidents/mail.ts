import { getLinkPageUrl } from '@nookwell/contract';
import { subHours } from 'date-fns/subHours';
import type { Database } from '../../../database/connection.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { enqueueMails, type MailType } from '../../../mail/outbox.ts';
import { renderMail } from '../../../mail/render-mail.ts';
import { isAdministratorWithScope } from '../../accounts/members/scope-condition.ts';
import { getMessages } from './messages.ts';

/** Keeps one person from using up the mail account's limits. Their further reports are stored and counted. */
const MAX_ALERTS_PER_HOUR = 5;

function selectRecipients(database: Database, orgId: string) {
    return database
        .selectFrom('users')
        .innerJoin('organisations', 'organisations.id', 'users.orgId')
        .select(['users.id', 'email', 'users.language'])
        .where('orgId', '=', orgId)
        .where('deletedAt', 'is', null)
        .where(isAdministratorWithScope('workstation'));
}

/** The payload has no `userId`, because deleting a user's data deletes the pending mail that names them. */
export const incidentMail: MailType<{ orgId: string; recipientId: string }> = {
    name: 'incident-mail',
    async send({ database, mailer, settings }, { orgId, recipientId }) {
        const recipient = await selectRecipients(database, orgId)
            .where('users.id', '=', recipientId)
            .executeTakeFirst();
        if (!recipient) return;

        const { email, language } = recipient;
        const t = getMessages(language);
        await mailer.send(
            renderMail({
                to: email,
                language,
                subject: t('subject'),
                heading: t('subject'),
                paragraphs: [t('instruction')],
                action: { label: t('action'), url: getLinkPageUrl(settings.publicUrl, language) },
                footer: t('footer'),
            })
        );
    },
};

/** Alerts the other administrators who handle workstations. Call it after the caller's report is inserted. */
export async function enqueueIncidentAlerts(transaction: Database, caller: MemberCaller, now: Date): Promise<void> {
    const { orgId, userId } = caller;
    const { recentCount } = await transaction
        .selectFrom('incidents')
        .select(eb => eb.fn.countAll<number>().as('recentCount'))
        .where('recorderId', '=', userId)
        .where('receivedAt', '>', subHours(now, 1).toISOString())
        .executeTakeFirstOrThrow();
    if (recentCount > MAX_ALERTS_PER_HOUR) return;

    const recipients = await selectRecipients(transaction, orgId).where('users.id', '<>', userId).execute();
    const payloads = recipients.map(({ id }) => ({ orgId, recipientId: id }));
    await enqueueMails(transaction, incidentMail, payloads, { priority: 'normal' });
}
