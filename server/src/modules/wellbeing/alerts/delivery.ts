import { getLinkPageUrl, type Language } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { MailType } from '../../../mail/outbox.ts';
import { renderMail } from '../../../mail/render-mail.ts';
import { isOrganisationDeleted } from '../../accounts/organisations/is-deleted.ts';
import { SESSION_IDLE_TIMEOUT_MS } from '../../accounts/sign-in/sessions.ts';
import { selectRequestReaders } from '../support/readers.ts';
import { getMessages } from './messages.ts';
import type { Alert, PushAlertJob } from './queues.ts';

/** Selects the requests that `alert` covers, that still need it and that its recipient can still read. */
function selectAlertedRequests(database: Database, alert: Alert) {
    const query = selectRequestReaders(database)
        .where('users.id', '=', alert.recipientId)
        .where(({ not }) => not(isOrganisationDeleted))
        .where('supportRequests.orgId', '=', alert.orgId)
        .where('supportRequests.urgency', '=', alert.urgency)
        .where('supportRequests.status', 'in', alert.isReminder ? ['open'] : ['open', 'acknowledged']);
    if (alert.isReminder) return query;
    if (alert.isReply) {
        return query
            .where('supportRequests.userId', '=', alert.userId)
            .where('supportRequests.authorRepliedAt', 'is not', null);
    }
    return alert.isCombined
        ? query.where('supportRequests.userId', '=', alert.userId).where('supportRequests.isExcess', '=', true)
        : query.where('supportRequests.id', '=', alert.requestId);
}

/** States the urgency only: lock screens and inboxes are not confidential. */
function getAlertText(alert: Alert, hasMultipleRequests: boolean, language: Language) {
    const t = getMessages(language);
    if (alert.isReply) {
        return { title: t(alert.urgency === 'urgent' ? 'replyUrgentTitle' : 'replyNormalTitle'), body: t('replyBody') };
    }
    if (alert.isCombined) {
        const title = t(alert.urgency === 'urgent' ? 'combinedUrgentTitle' : 'combinedNormalTitle');
        return { title, body: t('combinedBody') };
    }
    const reminderType = hasMultipleRequests ? 'multipleReminder' : 'reminder';
    const alertType = alert.isReminder ? reminderType : alert.urgency;
    return { title: t(`${alertType}Title`), body: t(`${alertType}Body`) };
}

/** Returns undefined for an obsolete alert. `requestId` is the first covered request in the order of the queue. */
async function composeAlert(database: Database, alert: Alert) {
    const [firstRequest, secondRequest] = await selectAlertedRequests(database, alert)
        .select(['supportRequests.id as requestId', 'users.email', 'users.language'])
        .orderBy('supportRequests.queueRank')
        .orderBy('supportRequests.queuePosition')
        .limit(2)
        .execute();
    return firstRequest && { ...firstRequest, ...getAlertText(alert, Boolean(secondRequest), firstRequest.language) };
}

export const alertMail: MailType<Alert> = {
    name: 'support-alert-mail',
    async send({ database, mailer, settings }, alert) {
        const { recipientId } = alert;
        const undeliveredDeletion = database.deleteFrom('undeliveredAlerts').where('recipientId', '=', recipientId);
        const content = await composeAlert(database, alert);
        if (!content) {
            if ('requestId' in alert) await undeliveredDeletion.where('requestId', '=', alert.requestId).execute();
            return;
        }

        const { requestId, email, language, title, body } = content;
        const t = getMessages(language);
        try {
            await mailer.send(
                renderMail({
                    to: email,
                    language,
                    subject: title,
                    heading: title,
                    paragraphs: [body],
                    action: {
                        label: t('action'),
                        url: getLinkPageUrl(settings.publicUrl, language, `support/${requestId}`),
                    },
                    footer: t('footer'),
                })
            );
        } catch (error) {
            await database
                .insertInto('undeliveredAlerts')
                .values({ requestId, recipientId })
                .onConflict(conflict => conflict.doNothing())
                .execute();
            throw error;
        }
        const requestIds = selectAlertedRequests(database, alert).select('supportRequests.id');
        await undeliveredDeletion
            .where(builder => builder('requestId', '=', requestId).or('requestId', 'in', requestIds))
            .execute();
    },
};

export async function sendPushAlert(
    { database, pushSender, clock }: ServerDependencies,
    job: PushAlertJob
): Promise<void> {
    const device = await database
        .selectFrom('sessions')
        .select('pushToken')
        .where('id', '=', job.sessionId)
        .where('userId', '=', job.recipientId)
        .where('lastUsedAt', '>=', new Date(clock.now().getTime() - SESSION_IDLE_TIMEOUT_MS).toISOString())
        .executeTakeFirst();
    const content = await composeAlert(database, job);
    if (!device?.pushToken || !content) return;

    const { requestId, title, body } = content;
    const data = { requestId, urgency: job.urgency, isReminder: job.isReminder };
    await pushSender?.send({ token: device.pushToken, title, body, data });
}
