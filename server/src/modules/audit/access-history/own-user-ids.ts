import type { Database } from '../../../database/connection.ts';
import type { MemberCaller } from '../../../http/caller.ts';

/** Every membership of the person of `userId`, oldest first. A removed person who joins again is a new user. */
export function listMemberships(database: Database, orgId: string, userId: string) {
    return database
        .selectFrom('users')
        .select(['id', 'removedAt'])
        .where('orgId', '=', orgId)
        .where('personId', '=', database.selectFrom('users').select('personId').where('id', '=', userId))
        .orderBy('createdAt')
        .orderBy('removedAt')
        .execute();
}

/** The access history, the download and the deletion all cover these ids. */
export async function listOwnUserIds(database: Database, { orgId, userId }: MemberCaller): Promise<string[]> {
    const earlierUsers = (await listMemberships(database, orgId, userId)).filter(user => user.id !== userId);
    return [userId, ...earlierUsers.map(user => user.id)];
}
