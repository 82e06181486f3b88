import { getLinkPageUrl } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import { formatLongDate } from '../../../i18n/format-date.ts';
import { isRecipientRejected, type Mail } from '../../../mail/mailer.ts';
import { enqueueMails, type MailType } from '../../../mail/outbox.ts';
import { renderMail } from '../../../mail/render-mail.ts';
import { deleteEvents } from '../rate-limits/counters.ts';
import { getInviteExpiry } from './issue-invites.ts';
import { reserveRecipientQuota, reserveSenderQuota, type InviteSender } from './mail-limits.ts';
import { getMessages } from './messages.ts';
import { isUnused, selectInviterEmail } from './queries.ts';

function findUnsentInvite(database: Database, inviteId: string) {
    return database
        .selectFrom('invites')
        .where('invites.id', '=', inviteId)
        .where(isUnused)
        .where('mailStatus', '<>', 'sent')
        .innerJoin('organisations', 'organisations.id', 'invites.orgId')
        .select(['email', 'code', 'role', 'language', 'lastSentAt', 'timezone', 'name as organisation'])
        .select(selectInviterEmail())
        .executeTakeFirst();
}

function renderInviteMail(
    invite: NonNullable<Awaited<ReturnType<typeof findUnsentInvite>>>,
    expiresAt: string,
    publicUrl: string
): Mail {
    const { email, code, role, language, timezone, organisation, inviterEmail } = invite;
    const t = getMessages(language);
    const expiry = formatLongDate(expiresAt, language, timezone);
    return renderMail({
        to: email,
        language,
        subject: t(invite.lastSentAt ? 'reminderSubject' : 'subject', { organisation }),
        heading: t('heading'),
        paragraphs: [t(`${role}Introduction`, { organisation }), t('inviter', { inviterEmail }), t('instruction')],
        code,
        action: { label: t('action'), url: getLinkPageUrl(publicUrl, language, `join/${code}`) },
        footer: t('footer', { expiry }),
    });
}

/** The invite's lifetime restarts when its mail is sent, however long the mail has waited. */
export const inviteMail: MailType<{ orgId: string; inviteId: string }> = {
    name: 'invite-mail',
    async send({ database, mailer, clock, settings }, { inviteId }, { isLastAttempt }) {
        const invite = await findUnsentInvite(database, inviteId);
        if (!invite) return;
        const inviteUpdate = database.updateTable('invites').where('id', '=', inviteId);

        const eventIds = await reserveRecipientQuota(database, invite.email, clock.now());
        if (!eventIds) {
            await inviteUpdate.set({ mailStatus: 'failed' }).execute();
            return;
        }
        const expiresAt = getInviteExpiry(clock.now());
        try {
            await mailer.send(renderInviteMail(invite, expiresAt, settings.publicUrl));
        } catch (error) {
            await deleteEvents(database, eventIds);
            if (isLastAttempt || isRecipientRejected(error)) await inviteUpdate.set({ mailStatus: 'failed' }).execute();
            throw error;
        }
        const sentAt = clock.now().toISOString();
        const firstSentAt = invite.lastSentAt ? undefined : sentAt;
        await inviteUpdate.set({ mailStatus: 'sent', expiresAt, firstSentAt, lastSentAt: sentAt }).execute();
    },
};

/** Throws `rate_limited` past the sender's limits. Requires `lockOrganisation`. */
export async function enqueueInviteMails(
    { clock }: ServerDependencies,
    transaction: Database,
    sender: InviteSender,
    inviteIds: string[]
): Promise<void> {
    await reserveSenderQuota(transaction, sender, inviteIds.length, clock.now());
    const payloads = inviteIds.map(inviteId => ({ orgId: sender.orgId, inviteId }));
    await enqueueMails(transaction, inviteMail, payloads, { priority: 'bulk' });
}
