import type { Administrator, RequiredScope, User } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { isOrganisationDeleted } from '../organisations/is-deleted.ts';
import { isAdministratorWithScope } from './scope-condition.ts';

export const USER_COLUMNS = [
    'id',
    'orgId',
    'email',
    'displayName',
    'role',
    'adminScope',
    'language',
    'muteReminder',
    'createdAt',
    'removedAt',
    'dataDeletedAt',
    'reviewDueAt',
] as const;

export function createUserNotFoundError(userId: string): ApiError {
    return new ApiError('not_found', `user ${userId} does not exist`);
}

export function findActiveUser(
    database: Database,
    value: string,
    column: 'email' | 'id' = 'email'
): Promise<User | undefined> {
    return database
        .selectFrom('users')
        .select(USER_COLUMNS)
        .where(column, '=', value)
        .where('removedAt', 'is', null)
        .where(({ not }) => not(isOrganisationDeleted))
        .executeTakeFirst();
}

/** Returns an active or removed user of the caller's organisation. */
export function getUser(database: Database, caller: MemberCaller, userId: string): Promise<User> {
    return database
        .selectFrom('users')
        .select(USER_COLUMNS)
        .where('id', '=', userId)
        .where('orgId', '=', caller.orgId)
        .executeTakeFirstOrThrow(() => createUserNotFoundError(userId));
}

/** The active users with the employee role, whom every rate counts. */
export function selectEmployees(database: Database, orgId: string) {
    return database
        .selectFrom('users')
        .where('users.orgId', '=', orgId)
        .where('role', '=', 'employee')
        .where('removedAt', 'is', null);
}

/** The active administrators whose scope covers `requiredScope`, the owner included, by name. */
export function listAdministrators(
    database: Database,
    orgId: string,
    requiredScope: RequiredScope = 'any'
): Promise<Administrator[]> {
    return database
        .selectFrom('users')
        .select(['id', 'displayName', 'adminScope'])
        .where('orgId', '=', orgId)
        .where(isAdministratorWithScope(requiredScope))
        .orderBy('displayName')
        .orderBy('id')
        .execute();
}

export function updateUser(
    database: Database,
    userId: string,
    changes: Partial<Pick<User, 'displayName' | 'language' | 'muteReminder' | 'role' | 'adminScope' | 'removedAt'>>
): Promise<User> {
    return database
        .updateTable('users')
        .set(changes)
        .where('id', '=', userId)
        .returning(USER_COLUMNS)
        .executeTakeFirstOrThrow(() => createUserNotFoundError(userId));
}
