import { getAssessmentExpiry } from '@nookwell/contract';
import type { ServerDependencies } from '../../../dependencies.ts';
import { defineQueue, enqueueJobs, scheduleJob, startWorker } from '../../../jobs/job-queue.ts';
import { formatLongDate } from '../../../i18n/format-date.ts';
import { renderMail } from '../../../mail/render-mail.ts';
import { getMessages } from './messages.ts';
import { claimReminders, findRecipient, type ReminderType } from './queries.ts';

const CLAIM_BATCH_SIZE = 500;
const HOURLY_CRON = '5 * * * *';

type AssessmentMail = { orgId: string; userId: string } & (
    { type: ReminderType; assessmentId: string } | { type: 'requested' }
);

export const assessmentMailQueue = defineQueue<AssessmentMail>('assessment-mail');

/** The mark on an assessment commits with its job, so each reminder is enqueued once across replicas. */
export async function enqueueReminders({ database, jobQueue, clock }: ServerDependencies): Promise<void> {
    for (const type of ['expiring', 'overdue'] as const) {
        let claimedCount;
        do {
            claimedCount = await database.transaction().execute(async transaction => {
                const reminders = await claimReminders(transaction, type, clock.now(), CLAIM_BATCH_SIZE);
                const jobs = reminders.map(reminder => ({ data: { ...reminder, type } }));
                await enqueueJobs<AssessmentMail>(jobQueue, transaction, assessmentMailQueue, jobs);
                return reminders.length;
            });
        } while (claimedCount === CLAIM_BATCH_SIZE);
    }
}

/** Sends nothing if the person has been removed, or has submitted since the job was enqueued. */
async function sendAssessmentMail({ database, mailer }: ServerDependencies, payload: AssessmentMail): Promise<void> {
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
            action: { label: t('action'), url: 'nookwell://' },
            footer: t('footer', values),
        })
    );
}

export async function startReassessmentWorkers(dependencies: ServerDependencies): Promise<void> {
    await startWorker(dependencies, assessmentMailQueue, payload => sendAssessmentMail(dependencies, payload));
    await scheduleJob(dependencies, 'assessment-reminders', HOURLY_CRON, () => enqueueReminders(dependencies));
}
