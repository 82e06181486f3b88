import type { Language, Role, User } from '@nookwell/contract';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import { ApiError } from '../../../http/errors.ts';
import { isOrganisationDeleted } from '../organisations/is-deleted.ts';
import { findActiveUser, USER_COLUMNS } from './queries.ts';

interface NewMember {
    orgId: string;
    email: string;
    displayName: string;
    role: Role;
    language?: Language;
    teamId?: string | null;
    createdAt: string;
}

/** Creates the user, and links every session of the address to it. Requires `lockEmail`. */
export async function createMember(transaction: Database, member: NewMember): Promise<User> {
    if (await findActiveUser(transaction, member.email)) {
        throw new ApiError('already_member', 'the address already belongs to an organisation');
    }
    // A user of a deleted organisation holds the address's unique index entry until the deletion job reaches them.
    await transaction
        .updateTable('users')
        .set({ email: sql`id::text` })
        .where('email', '=', member.email)
        .where('removedAt', 'is', null)
        .where(isOrganisationDeleted)
        .execute();
    const user = await transaction.insertInto('users').values(member).returning(USER_COLUMNS).executeTakeFirstOrThrow();
    await transaction
        .updateTable('sessions')
        .set({ userId: user.id })
        .where('email', '=', member.email)
        .where('userId', 'is', null)
        .execute();
    return user;
}
