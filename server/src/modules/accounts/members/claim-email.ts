import { sql } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import { ApiError } from '../../../http/errors.ts';
import { isOrganisationDeleted } from '../organisations/is-deleted.ts';
import { findActiveUser } from './queries.ts';

/** Frees `email` for an active user, or throws `already_member`. Requires `lockEmail`. */
export async function claimEmail(transaction: Database, email: string): Promise<void> {
    if (await findActiveUser(transaction, email)) {
        throw new ApiError('already_member', 'the address already belongs to an organisation');
    }
    // A user of a deleted organisation holds the address's unique index entry until the deletion job reaches them.
    await transaction
        .updateTable('users')
        .set({ email: sql`id::text` })
        .where('email', '=', email)
        .where('removedAt', 'is', null)
        .where(isOrganisationDeleted)
        .execute();
}

/** Deletes the sessions of `email` that have no organisation. They may belong to an earlier holder of the address. */
export async function deleteUnlinkedSessions(transaction: Database, email: string, keptSessionId?: string) {
    let query = transaction.deleteFrom('sessions').where('email', '=', email).where('userId', 'is', null);
    if (keptSessionId) query = query.where('id', '<>', keptSessionId);
    await query.execute();
}
