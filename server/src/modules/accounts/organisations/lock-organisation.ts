import { hasRole, type Role } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { createOrganisationDeletedError } from './is-deleted.ts';

/**
 * Serialises changes to one organisation's membership, and returns the caller's current role.
 * The role is checked again, since the transaction that held the lock may have changed it.
 */
export async function lockOrganisation(transaction: Database, caller: MemberCaller, requiredRole: Role): Promise<Role> {
    await transaction
        .selectFrom('organisations')
        .select('id')
        .where('id', '=', caller.orgId)
        .where('deletedAt', 'is', null)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow(createOrganisationDeletedError);
    const user = await transaction
        .selectFrom('users')
        .select('role')
        .where('id', '=', caller.userId)
        .where('removedAt', 'is', null)
        .executeTakeFirst();
    if (!user) throw new ApiError('user_removed', 'the user has been removed');
    if (!hasRole(user.role, requiredRole)) throw new ApiError('forbidden', `the route requires role ${requiredRole}`);
    return user.role;
}
