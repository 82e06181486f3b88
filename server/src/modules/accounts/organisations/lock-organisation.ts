import type { RequiredScope, Role } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import { assertAccess } from '../../../http/assert-access.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { createOrganisationDeletedError } from './is-deleted.ts';

/**
 * Serialises changes to one organisation's membership, and returns the caller's current role.
 * The role and scope are checked again, since the transaction that held the lock may have changed them.
 */
export async function lockOrganisation(
    transaction: Database,
    caller: MemberCaller,
    requiredRole: Role,
    requiredScope?: RequiredScope
): Promise<Role> {
    await transaction
        .selectFrom('organisations')
        .select('id')
        .where('id', '=', caller.orgId)
        .where('deletedAt', 'is', null)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow(createOrganisationDeletedError);
    const user = await transaction
        .selectFrom('users')
        .select(['role', 'adminScope'])
        .where('id', '=', caller.userId)
        .where('removedAt', 'is', null)
        .executeTakeFirst();
    if (!user) throw new ApiError('user_removed', 'the user has been removed');
    assertAccess(user, requiredRole, requiredScope);
    return user.role;
}
