import { getAssessmentExpiry, getLinkPageUrl } from '@nookwell/contract';
import { formatLongDate } from '../../../i18n/format-date.ts';
import type { MailType } from '../../../mail/outbox.ts';
import { renderMail } from '../../../mail/render-mail.ts';
import { getMessages } from './messages.ts';
import { findRecipient, type ReminderType } from './queries.ts';

type AssessmentMailPayload = { orgId: string; userId: string } & (
    { type: ReminderType; assessmentId: string } | { type: 'requested' }
);

/** Sends nothing if the person has been removed, or has submitted since the mail was enqueued. */
export const assessmentMail: MailType<AssessmentMailPayload> = {
    name: 'assessment-mail',
    async send({ database, mailer, settings }, payload) {
        const recipient = await findRecipient(database, payload.userId);
        if (!recipient) return;
        const isPending =
            payload.type === 'requested'
                ? recipient.reassessmentReason === 'administrator_request'
                : recipient.assessmentId === payload.assessmentId;
        if (!isPending) return;

        const { email, language, submittedAt, assessmentValidityDays, timezone } = recipient;
        const t = getMessages(language);
        const expiry = submittedAt && getAssessmentExpiry(submittedAt, assessmentValidityDays);
        const values = {
            organisation: recipient.organisationName,
            expiryDate: expiry ? formatLongDate(expiry, language, timezone) : '',
        };
        const subject = t(`${payload.type}Subject`);
        await mailer.send(
            renderMail({
                to: email,
                language,
                subject,
                heading: subject,
                paragraphs: [t(`${payload.type}Introduction`, values), t('instruction')],
                action: { label: t('action'), url: getLinkPageUrl(settings.publicUrl, language) },
                footer: t('footer', values),
            })
        );
    },
};
