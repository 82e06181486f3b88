import type { Database } from '../../../database/connection.ts';
import { isAdministratorWithScope } from '../../accounts/members/scope-condition.ts';

/**
 * Joins each request to its readers as `users`: the organisation's active administrators, except the request's author.
 * Every read, update and alert of another person's request starts from this query.
 */
export function selectRequestReaders(database: Database) {
    return database
        .selectFrom('supportRequests')
        .innerJoin('users', 'users.orgId', 'supportRequests.orgId')
        .where(isAdministratorWithScope('wellbeing'))
        .whereRef('users.id', '<>', 'supportRequests.userId');
}

export function selectReaders(database: Database, requestId: string) {
    return selectRequestReaders(database).where('supportRequests.id', '=', requestId);
}
