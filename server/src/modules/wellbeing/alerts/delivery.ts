import { SUPPORT_LINK_PREFIX, type Language, type SupportAlert } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { Mail } from '../../../mail/mailer.ts';
import { renderMail } from '../../../mail/render-mail.ts';
import { SESSION_IDLE_TIMEOUT_MS } from '../../accounts/sign-in/sessions.ts';
import { getMessages } from './messages.ts';
import { selectRecipients } from './notify-admins.ts';
import type { AlertJob, PushAlertJob } from './queues.ts';

/** Selects nothing when the recipient is no longer an administrator, or the request no longer needs the alert. */
function selectRecipient(database: Database, { requestId, recipientId, isReminder }: AlertJob) {
    return selectRecipients(database, requestId)
        .select('users.language')
        .where('users.id', '=', recipientId)
        .where('supportRequests.status', 'in', isReminder ? ['open'] : ['open', 'acknowledged']);
}

/** States the urgency only: lock screens and inboxes are not confidential. */
function getAlertText({ urgency, isReminder }: SupportAlert, language: Language) {
    const t = getMessages(language);
    const alertType = isReminder ? 'reminder' : urgency;
    return { title: t(`${alertType}Title`), body: t(`${alertType}Body`) };
}

function renderAlertMail(alert: SupportAlert, { email, language }: { email: string; language: Language }): Mail {
    const t = getMessages(language);
    const { title, body } = getAlertText(alert, language);
    return renderMail({
        to: email,
        language,
        subject: title,
        heading: title,
        paragraphs: [body],
        action: { label: t('action'), url: SUPPORT_LINK_PREFIX + alert.requestId },
        footer: t('footer'),
    });
}

/** A retry after a lost SMTP acceptance sends the alert again, so each attempt has `jobId` as its message id. */
export async function sendMailAlert(
    { database, mailer }: ServerDependencies,
    job: AlertJob,
    jobId: string
): Promise<void> {
    const { requestId, recipientId } = job;
    const recipient = await selectRecipient(database, job).select('users.email').executeTakeFirst();
    try {
        if (recipient) await mailer.send({ ...renderAlertMail(job, recipient), id: jobId });
    } catch (error) {
        await database
            .insertInto('undeliveredAlerts')
            .values({ requestId, recipientId })
            .onConflict(conflict => conflict.doNothing())
            .execute();
        throw error;
    }
    await database
        .deleteFrom('undeliveredAlerts')
        .where('requestId', '=', requestId)
        .where('recipientId', '=', recipientId)
        .execute();
}

export async function sendPushAlert(
    { database, pushSender, clock }: ServerDependencies,
    job: PushAlertJob
): Promise<void> {
    const device = await selectRecipient(database, job)
        .innerJoin('sessions', 'sessions.userId', 'users.id')
        .select('sessions.pushToken')
        .where('sessions.id', '=', job.sessionId)
        .where('sessions.lastUsedAt', '>=', new Date(clock.now().getTime() - SESSION_IDLE_TIMEOUT_MS).toISOString())
        .executeTakeFirst();
    if (!device?.pushToken) return;

    const data = { requestId: job.requestId, urgency: job.urgency, isReminder: job.isReminder };
    await pushSender?.send({ token: device.pushToken, ...getAlertText(data, device.language), data });
}
