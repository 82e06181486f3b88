import type { Database } from '../../../database/connection.ts';
import { enqueueMails } from '../../../mail/outbox.ts';
import { inviteMail } from '../../accounts/invites/mail.ts';
import { renewInvites } from '../../accounts/invites/service.ts';
import { assessmentMail } from '../reassessment/mail.ts';

// The organisation's row must stay locked from the selection of the recipients to the commit. A concurrent caller then
// finds their mails pending, and excludes them.

export async function enqueueMemberReminders(transaction: Database, orgId: string, userIds: string[]): Promise<void> {
    const payloads = userIds.map(userId => ({ orgId, userId, type: 'reminder' as const }));
    await enqueueMails(transaction, assessmentMail, payloads, { priority: 'bulk' });
}

export async function enqueueInviteReminders(
    transaction: Database,
    orgId: string,
    inviteIds: string[],
    now: Date
): Promise<void> {
    const invites = await renewInvites(transaction, orgId, inviteIds, now).returning('id').execute();
    const payloads = invites.map(({ id }) => ({ orgId, inviteId: id }));
    await enqueueMails(transaction, inviteMail, payloads, { priority: 'bulk' });
}
