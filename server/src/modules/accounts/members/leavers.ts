import type { Leaver } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import { isSameName } from './is-same-name.ts';

// Employers reuse addresses, so an address alone never identifies a person.

type RemovedUser = Leaver & { personId: string };

/** Last removed first. A person who was removed several times has one user for each membership. */
export function listRemovedUsers(database: Database, orgId: string, email: string): Promise<RemovedUser[]> {
    return database
        .selectFrom('users')
        .select(['id', 'personId', 'displayName', 'removedAt'])
        .where('orgId', '=', orgId)
        .where('email', '=', email)
        .where('removedAt', 'is not', null)
        .$narrowType<{ removedAt: string }>()
        .orderBy('removedAt', 'desc')
        .execute();
}

/** Keeps the first user of each person. */
export function getDistinctPeople(users: RemovedUser[]): RemovedUser[] {
    return users.filter(user => users.find(({ personId }) => personId === user.personId) === user);
}

/** The person whom the invite names or, if it does not say, the only one who had `displayName`. */
export function findReturningPersonId(
    removedUsers: RemovedUser[],
    { isReturning, returningUserId }: { isReturning: boolean | null; returningUserId: string | null },
    displayName: string | undefined
): string | undefined {
    if (isReturning !== null) return removedUsers.find(user => user.id === returningUserId)?.personId;
    if (!displayName) return undefined;
    const namesakes = getDistinctPeople(removedUsers.filter(user => isSameName(user.displayName, displayName)));
    return namesakes.length === 1 ? namesakes[0]?.personId : undefined;
}
