import type { Database } from '../../../database/connection.ts';
import { moveEmail } from './queries.ts';

// The top-level domain is reserved, so no sign-in code can reach such an address.
const PLACEHOLDER_SUFFIX = '@address-lost.invalid';

/**
 * Replays a change of address. The log does not hold the new address, and the restored one may have passed to someone
 * else, so the person gets a placeholder. Their restored sessions stay, and can change the address again.
 */
export async function replaceRestoredAddress(
    transaction: Database,
    change: { orgId: string; userIds: string[]; createdAt: string }
): Promise<void> {
    const user = await transaction
        .selectFrom('users')
        .select(['email', 'personId'])
        .where('id', 'in', change.userIds)
        .executeTakeFirst();
    if (!user) return;
    await moveEmail(transaction, { ...change, previousEmail: user.email, email: user.personId + PLACEHOLDER_SUFFIX });
}

export function listMembersWithLostAddress(database: Database) {
    return database
        .selectFrom('users')
        .select(['id', 'email'])
        .where('email', 'like', `%${PLACEHOLDER_SUFFIX}`)
        .where('removedAt', 'is', null)
        .execute();
}
