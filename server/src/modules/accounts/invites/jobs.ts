import { INVITE_LINK_PREFIX, type Invite } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import { defineQueue, enqueueJobs, startWorker } from '../../../jobs/job-queue.ts';
import { formatLongDate } from '../../../i18n/format-date.ts';
import { isRecipientRejected, type Mail } from '../../../mail/mailer.ts';
import { renderMail } from '../../../mail/render-mail.ts';
import { deleteEvents } from '../rate-limits/counters.ts';
import { reserveRecipientQuota, reserveSenderQuota, type InviteSender } from './mail-limits.ts';
import { getMessages } from './messages.ts';
import { isUnused, selectInviterEmail } from './queries.ts';

const WORKER_COUNT = 3;
const RETRY_COUNT_SHOWN_AS_FAILED = 3;

// Alerts have their own queue and workers, so an import never delays one.
const inviteMailQueue = defineQueue<{ orgId: string; inviteId: string }>('invite-mail');

/** Throws `rate_limited` past the sender's limits. Requires `lockOrganisation`. */
export async function enqueueInviteMails(
    { jobQueue, clock }: ServerDependencies,
    transaction: Database,
    sender: InviteSender,
    inviteIds: string[]
): Promise<void> {
    await reserveSenderQuota(transaction, sender, inviteIds.length, clock.now());
    // Smaller batches go first, so that a single invite does not wait for an import.
    const priority = -inviteIds.length;
    const jobs = inviteIds.map(inviteId => ({ data: { orgId: sender.orgId, inviteId }, priority }));
    await enqueueJobs(jobQueue, transaction, inviteMailQueue, jobs);
}

function findUnsentInvite(database: Database, inviteId: string, now: Date) {
    return database
        .selectFrom('invites')
        .where('invites.id', '=', inviteId)
        .where(isUnused)
        .where('expiresAt', '>', now.toISOString())
        .where('mailStatus', '<>', 'sent')
        .innerJoin('organisations', 'organisations.id', 'invites.orgId')
        .select(['email', 'code', 'role', 'language', 'expiresAt', 'timezone', 'name as organisation'])
        .select(selectInviterEmail())
        .executeTakeFirst();
}

function renderInviteMail(invite: NonNullable<Awaited<ReturnType<typeof findUnsentInvite>>>): Mail {
    const { email, code, role, language, expiresAt, timezone, organisation, inviterEmail } = invite;
    const t = getMessages(language);
    const expiry = formatLongDate(expiresAt, language, timezone);
    return renderMail({
        to: email,
        language,
        subject: t('subject', { organisation }),
        heading: t('heading'),
        paragraphs: [t(`${role}Introduction`, { organisation }), t('inviter', { inviterEmail }), t('instruction')],
        code,
        action: { label: t('action'), url: INVITE_LINK_PREFIX + code },
        footer: t('footer', { expiry }),
    });
}

async function sendInviteMail(
    { database, mailer, clock }: ServerDependencies,
    inviteId: string,
    retryCount: number
): Promise<void> {
    const invite = await findUnsentInvite(database, inviteId, clock.now());
    if (!invite) return;

    async function setMailStatus(mailStatus: Invite['mailStatus']): Promise<void> {
        await database.updateTable('invites').set({ mailStatus }).where('id', '=', inviteId).execute();
    }

    const eventIds = await reserveRecipientQuota(database, invite.email, clock.now());
    if (!eventIds) return setMailStatus('failed');
    try {
        await mailer.send(renderInviteMail(invite));
    } catch (error) {
        await deleteEvents(database, eventIds);
        const isPermanent = isRecipientRejected(error);
        if (isPermanent || retryCount >= RETRY_COUNT_SHOWN_AS_FAILED) await setMailStatus('failed');
        if (isPermanent) return;
        throw error;
    }
    await setMailStatus('sent');
}

export function startInviteWorkers(dependencies: ServerDependencies): Promise<void> {
    return startWorker(
        dependencies,
        inviteMailQueue,
        ({ inviteId }, job) => sendInviteMail(dependencies, inviteId, job.retryCount),
        { concurrency: WORKER_COUNT }
    );
}
