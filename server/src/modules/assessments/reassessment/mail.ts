import { getAssessmentExpiry, getLinkPageUrl } from '@nookwell/contract';
import { formatLongDate } from '../../../i18n/format-date.ts';
import { isRecipientRejected, type Mail } from '../../../mail/mailer.ts';
import type { MailType } from '../../../mail/outbox.ts';
import { renderMail } from '../../../mail/render-mail.ts';
import { getMessages } from './messages.ts';
import { findRecipient, type ReminderType } from './queries.ts';

type AssessmentMailPayload = { orgId: string; userId: string } & (
    { type: ReminderType; assessmentId: string } | { type: 'requested' } | { type: 'reminder' }
);

type Recipient = NonNullable<Awaited<ReturnType<typeof findRecipient>>>;

/** A `reminder` that is dropped on a day off stays due, so the schedule enqueues it again on a working day. */
function isStillRelevant(payload: AssessmentMailPayload, recipient: Recipient): boolean {
    if (payload.type === 'reminder') return recipient.isRemindable;
    if (payload.type === 'requested') return recipient.reassessmentReason === 'administrator_request';
    return recipient.assessmentId === payload.assessmentId;
}

function renderAssessmentMail(type: AssessmentMailPayload['type'], recipient: Recipient, publicUrl: string): Mail {
    const { email, language, submittedAt, assessmentValidityDays, timezone } = recipient;
    const t = getMessages(language);
    const expiry = submittedAt && getAssessmentExpiry(submittedAt, assessmentValidityDays, recipient.reviewDueAt);
    const values = {
        organisation: recipient.organisationName,
        expiryDate: expiry ? formatLongDate(expiry, language, timezone) : '',
    };
    const subject = t(`${type}Subject`);
    return renderMail({
        to: email,
        language,
        subject,
        heading: subject,
        paragraphs: [t(`${type}Introduction`, values), t('instruction')],
        action: { label: t('action'), url: getLinkPageUrl(publicUrl, language) },
        footer: t('footer', values),
    });
}

/** Sends nothing if the person has been removed, or has submitted since the mail was enqueued. */
export const assessmentMail: MailType<AssessmentMailPayload> = {
    name: 'assessment-mail',
    async send({ database, mailer, clock, settings }, payload) {
        const recipient = await findRecipient(database, payload.userId, clock.now());
        if (!recipient || !isStillRelevant(payload, recipient)) return;
        const userUpdate = database
            .updateTable('users')
            .set({ remindedAt: clock.now().toISOString() })
            .where('id', '=', payload.userId);
        try {
            await mailer.send(renderAssessmentMail(payload.type, recipient, settings.publicUrl));
        } catch (error) {
            // Otherwise the schedule would try a rejected address every hour.
            if (isRecipientRejected(error)) await userUpdate.execute();
            throw error;
        }
        await userUpdate.execute();
    },
};
