import type { Database } from '../../../database/connection.ts';
import { isUnused } from '../invites/queries.ts';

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
    // A session without an organisation may belong to an earlier holder of the new address.
    await transaction.deleteFrom('sessions').where('email', '=', email).where('userId', 'is', null).execute();
    await transaction.updateTable('sessions').set({ email }).where('userId', 'in', userIds).execute();

    const invites = transaction.updateTable('invites').where('orgId', '=', orgId);
    await invites.set({ revokedAt: createdAt }).where('email', 'in', [email, previousEmail]).where(isUnused).execute();
    await invites.set({ email }).where('email', '=', previousEmail).execute();
    await transaction
        .updateTable('auditEvents')
        .set({ detail: email })
        .where('orgId', '=', orgId)
        .where('type', '=', 'administrator_invited')
        .where('detail', '=', previousEmail)
        .execute();
}

export function listEmailChanges(database: Database, userIds: string[]) {
    return database
        .selectFrom('emailChanges')
        .select(['previousEmail', 'createdAt'])
        .where('userId', 'in', userIds)
        .orderBy('id')
        .execute();
}
