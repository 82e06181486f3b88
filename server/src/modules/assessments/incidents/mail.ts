import { subHours } from 'date-fns/subHours';
import type { Database } from '../../../database/connection.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { enqueueMails, type MailType } from '../../../mail/outbox.ts';
import { renderNotificationMail } from '../../../mail/render-mail.ts';
import { findAdministratorRecipient, listAdministratorRecipients } from '../../accounts/members/mail-recipients.ts';
import { getMessages } from './messages.ts';

/** Keeps one person from using up the mail account's limits. Their further reports are stored and counted. */
const MAX_ALERTS_PER_HOUR = 5;

/** The payload has no `userId`, because deleting a user's data deletes the pending mail that names them. */
export const incidentMail: MailType<{ orgId: string; recipientId: string }> = {
    name: 'incident-mail',
    async send({ database, mailer, settings }, payload) {
        const recipient = await findAdministratorRecipient(database, payload, 'workstation');
        if (!recipient) return;

        const t = getMessages(recipient.language);
        await mailer.send(
            renderNotificationMail(recipient, settings.publicUrl, {
                subject: t('subject'),
                paragraphs: [t('instruction')],
                actionLabel: t('action'),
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

    const recipients = await listAdministratorRecipients(transaction, orgId, 'workstation');
    const payloads = recipients
        .filter(recipient => recipient.userId !== userId)
        .map(recipient => ({ orgId, recipientId: recipient.userId }));
    await enqueueMails(transaction, incidentMail, payloads, { priority: 'normal' });
}
