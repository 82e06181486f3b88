import type { Database } from '../../../database/connection.ts';
import type { MemberCaller } from '../../../http/caller.ts';

/**
 * A removed person who joins again is a new user, and the records of the earlier users are theirs too. The access
 * history, the download and the deletion all cover these ids. They are not found by address, which a member can change.
 */
export async function listOwnUserIds(database: Database, { userId }: MemberCaller): Promise<string[]> {
    const earlierUsers = await database
        .selectFrom('users')
        .select('id')
        .where('personId', '=', database.selectFrom('users').select('personId').where('id', '=', userId))
        .where('removedAt', 'is not', null)
        .execute();
    return [userId, ...earlierUsers.map(user => user.id)];
}
