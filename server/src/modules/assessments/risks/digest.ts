import { followUpCountsSchema, getCalendarDate } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import { scheduleJob } from '../../../jobs/job-queue.ts';
import { enqueueMails, type MailType } from '../../../mail/outbox.ts';
import { renderNotificationMail } from '../../../mail/render-mail.ts';
import { findAdministratorRecipient, listAdministratorRecipients } from '../../accounts/members/mail-recipients.ts';
import { claimDigestDate, getDueDigestDate } from '../../accounts/organisations/daily-digest.ts';
import { countFollowUps } from './follow-up-counts.ts';
import { getMessages } from './messages.ts';

const HOURLY_CRON = '20 * * * *';

/** Counts when it is sent, and sends nothing if nothing is left in the recipient's scope. */
export const followUpDigestMail: MailType<{ orgId: string; recipientId: string }> = {
    name: 'follow-up-digest-mail',
    async send({ database, mailer, clock, settings }, payload) {
        const recipient = await findAdministratorRecipient(database, payload, 'any');
        if (!recipient) return;
        const counts = await countFollowUps(database, recipient, getCalendarDate(clock.now(), recipient.timezone));
        const countNames = followUpCountsSchema.keyof().options.filter(name => counts[name] > 0);
        if (countNames.length === 0) return;

        const t = getMessages(recipient.language);
        await mailer.send(
            renderNotificationMail(recipient, settings.publicUrl, {
                subject: t('digestSubject'),
                paragraphs: [...countNames.map(name => t(name, { total: counts[name] })), t('digestInstruction')],
                actionLabel: t('action'),
                footer: t('digestFooter'),
            })
        );
    },
};

async function enqueueOrganisationDigests(transaction: Database, orgId: string, today: string): Promise<void> {
    if (!(await claimDigestDate(transaction, 'followUpDigests', orgId, today))) return;

    const payloads = [];
    for (const recipient of await listAdministratorRecipients(transaction, orgId, 'any')) {
        const counts = await countFollowUps(transaction, recipient, today);
        if (Object.values(counts).some(count => count > 0)) payloads.push({ orgId, recipientId: recipient.userId });
    }
    await enqueueMails(transaction, followUpDigestMail, payloads, {
        priority: 'bulk',
        getDeduplicationKey: payload => payload.recipientId,
    });
}

/** Handles each organisation once a day, in the first run in which its digest is due. */
export async function enqueueFollowUpDigests({ database, clock }: ServerDependencies): Promise<void> {
    const now = clock.now();
    const organisations = await database
        .selectFrom('organisations')
        .leftJoin('followUpDigests', 'followUpDigests.orgId', 'organisations.id')
        .select(['id', 'timezone', 'sentDate'])
        .where('deletedAt', 'is', null)
        .execute();
    for (const { id, timezone, sentDate } of organisations) {
        const today = getDueDigestDate(now, timezone);
        if (!today || sentDate === today) continue;
        await database.transaction().execute(transaction => enqueueOrganisationDigests(transaction, id, today));
    }
}

export async function startFollowUpWorkers(dependencies: ServerDependencies): Promise<void> {
    await scheduleJob(dependencies, 'follow-up-digests', HOURLY_CRON, () => enqueueFollowUpDigests(dependencies));
}
