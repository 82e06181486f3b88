import type { Database } from '../../../database/connection.ts';
import { replaceAuditedAddress, selectOwnInviteIds } from '../invites/invited-address.ts';
import { isUnused } from '../invites/queries.ts';
import { deleteUnlinkedSessions } from '../members/claim-email.ts';

interface EmailMove {
    orgId: string;
    /** The active user and their earlier ones. */
    userIds: string[];
    previousEmail: string;
    email: string;
    createdAt: string;
}

/**
 * Moves everything that is found by the person's address, so that the next holder of `previousEmail` reaches none of it
 * and the account's deletion still finds all of it. Requires `claimEmail` and `lockOrganisation`.
 */
export async function moveEmail(transaction: Database, move: EmailMove): Promise<void> {
    const { orgId, userIds, previousEmail, email, createdAt } = move;
    await transaction.updateTable('users').set({ email }).where('id', 'in', userIds).execute();
    await deleteUnlinkedSessions(transaction, email);
    await transaction.updateTable('sessions').set({ email }).where('userId', 'in', userIds).execute();

    const invites = transaction.updateTable('invites').where('orgId', '=', orgId);
    await invites.set({ revokedAt: createdAt }).where('email', 'in', [email, previousEmail]).where(isUnused).execute();
    const holder = { orgId, userIds, email: previousEmail };
    await invites.set({ email }).where('id', 'in', selectOwnInviteIds(transaction, holder)).execute();
    await replaceAuditedAddress(transaction, holder, email);
}

export function listEmailChanges(database: Database, userIds: string[]) {
    return database
        .selectFrom('emailChanges')
        .select(['previousEmail', 'createdAt'])
        .where('userId', 'in', userIds)
        .orderBy('id')
        .execute();
}
