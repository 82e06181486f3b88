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

/** The `personId` of the removed user who had `email` last. Whoever joins with that address is the same person. */
export async function findPersonId(database: Database, orgId: string, email: string): Promise<string | undefined> {
    const user = await database
        .selectFrom('users')
        .select('personId')
        .where('orgId', '=', orgId)
        .where('email', '=', email)
        .where('removedAt', 'is not', null)
        .orderBy('removedAt', 'desc')
        .executeTakeFirst();
    return user?.personId;
}
