import type { Database } from '../../../database/connection.ts';
import type { MemberCaller } from '../../../http/caller.ts';

/**
 * A removed person who joins again is a new user, and the records of the earlier users are theirs too. The access
 * history, the download and the deletion all cover these ids.
 */
export async function listOwnUserIds(database: Database, { orgId, userId, email }: MemberCaller): Promise<string[]> {
    const earlierUsers = await database
        .selectFrom('users')
        .select('id')
        .where('orgId', '=', orgId)
        .where('email', '=', email)
        .where('removedAt', 'is not', null)
        .execute();
    return [userId, ...earlierUsers.map(user => user.id)];
}
