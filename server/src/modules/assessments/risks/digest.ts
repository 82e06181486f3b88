import { followUpCountsSchema, getCalendarDate, getLinkPageUrl, getZonedInstant } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import { scheduleJob } from '../../../jobs/job-queue.ts';
import { enqueueMails, type MailType } from '../../../mail/outbox.ts';
import { renderMail } from '../../../mail/render-mail.ts';
import { isAdministratorWithScope } from '../../accounts/members/scope-condition.ts';
import { countFollowUps } from './follow-up-counts.ts';
import { getMessages } from './messages.ts';

const HOURLY_CRON = '20 * * * *';
/** In the organisation's time zone. */
const EARLIEST_DIGEST_TIME = '08:00';

function selectRecipients(database: Database, orgId: string) {
    return database
        .selectFrom('users')
        .innerJoin('organisations', 'organisations.id', 'users.orgId')
        .select(['users.id as userId', 'orgId', 'adminScope', 'email', 'users.language', 'organisations.timezone'])
        .where('orgId', '=', orgId)
        .where('deletedAt', 'is', null)
        .where(isAdministratorWithScope('any'));
}

/** Counts when it is sent, and sends nothing if nothing is left in the recipient's scope. */
export const followUpDigestMail: MailType<{ orgId: string; recipientId: string }> = {
    name: 'follow-up-digest-mail',
    async send({ database, mailer, clock, settings }, { orgId, recipientId }) {
        const recipient = await selectRecipients(database, orgId)
            .where('users.id', '=', recipientId)
            .executeTakeFirst();
        if (!recipient) return;
        const { email, language, timezone } = recipient;
        const counts = await countFollowUps(database, recipient, getCalendarDate(clock.now(), timezone));
        const countNames = followUpCountsSchema.keyof().options.filter(name => counts[name] > 0);
        if (countNames.length === 0) return;

        const t = getMessages(language);
        await mailer.send(
            renderMail({
                to: email,
                language,
                subject: t('digestSubject'),
                heading: t('digestSubject'),
                paragraphs: [...countNames.map(name => t(name, { total: counts[name] })), t('digestInstruction')],
                action: { label: t('action'), url: getLinkPageUrl(settings.publicUrl, language) },
                footer: t('digestFooter'),
            })
        );
    },
};

async function enqueueOrganisationDigests(transaction: Database, orgId: string, today: string): Promise<void> {
    // The row's lock serialises the replicas, and only the first of a day gets it back.
    const claim = await transaction
        .insertInto('followUpDigests')
        .values({ orgId, sentDate: today })
        .onConflict(conflict =>
            conflict.column('orgId').doUpdateSet({ sentDate: today }).where('followUpDigests.sentDate', '<', today)
        )
        .returning('orgId')
        .executeTakeFirst();
    if (!claim) return;

    const payloads = [];
    for (const recipient of await selectRecipients(transaction, orgId).execute()) {
        const counts = await countFollowUps(transaction, recipient, today);
        if (Object.values(counts).some(count => count > 0)) payloads.push({ orgId, recipientId: recipient.userId });
    }
    await enqueueMails(transaction, followUpDigestMail, payloads, {
        priority: 'bulk',
        getDeduplicationKey: payload => payload.recipientId,
    });
}

/** Handles each organisation once a day, in the first run after `EARLIEST_DIGEST_TIME`. */
export async function enqueueFollowUpDigests({ database, clock }: ServerDependencies): Promise<void> {
    const now = clock.now();
    const organisations = await database
        .selectFrom('organisations')
        .leftJoin('followUpDigests', 'followUpDigests.orgId', 'organisations.id')
        .select(['id', 'timezone', 'sentDate'])
        .where('deletedAt', 'is', null)
        .execute();
    for (const { id, timezone, sentDate } of organisations) {
        const today = getCalendarDate(now, timezone);
        if (sentDate === today || now < getZonedInstant(today, EARLIEST_DIGEST_TIME, timezone)) continue;
        await database.transaction().execute(transaction => enqueueOrganisationDigests(transaction, id, today));
    }
}

export async function startFollowUpWorkers(dependencies: ServerDependencies): Promise<void> {
    await scheduleJob(dependencies, 'follow-up-digests', HOURLY_CRON, () => enqueueFollowUpDigests(dependencies));
}
