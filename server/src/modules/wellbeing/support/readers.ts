import type { PersonReference } from '@nookwell/contract';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import { isAdministratorWithScope } from '../../accounts/members/scope-condition.ts';

/** Whether the author of the row of `requestsTable` chose the row of `users`, or made no choice. */
export function isChosenReader(requestsTable: string) {
    const readerIds = sql.ref(`${requestsTable}.readerIds`);
    return sql<boolean>`(${readerIds} is null or users.id = any(${readerIds}))`;
}

/**
 * Joins each request to its readers as `users`: the chosen administrators who handle wellbeing, except its author,
 * also under a later membership.
 * Every read, update and alert of another person's request starts from this query.
 */
export function selectRequestReaders(database: Database) {
    return database
        .selectFrom('supportRequests')
        .innerJoin('users', 'users.orgId', 'supportRequests.orgId')
        .where(isAdministratorWithScope('wellbeing'))
        .where(isChosenReader('supportRequests'))
        .where('users.personId', '<>', eb =>
            eb
                .selectFrom('users as requestAuthor')
                .select('requestAuthor.personId')
                .whereRef('requestAuthor.id', '=', 'supportRequests.userId')
        );
}

export function selectReaders(database: Database, requestId: string) {
    return selectRequestReaders(database).where('supportRequests.id', '=', requestId);
}

export async function hasReader(database: Database, requestId: string): Promise<boolean> {
    return (await selectReaders(database, requestId).select('users.id').limit(1).executeTakeFirst()) !== undefined;
}

export function listReaders(
    database: Database,
    requestIds: string[]
): Promise<(PersonReference & { requestId: string })[]> {
    return selectRequestReaders(database)
        .select(['supportRequests.id as requestId', 'users.id', 'users.displayName'])
        .where('supportRequests.id', '=', eb => eb.fn.any(eb.val(requestIds)))
        .orderBy('users.displayName')
        .orderBy('users.id')
        .execute();
}

/** Returns the sorted ids in `readerIds` that can read a request now. A phone's cached list may name others. */
export async function filterReaderIds(
    database: Database,
    author: { orgId: string; userId: string },
    readerIds: string[]
): Promise<string[]> {
    const readers = await database
        .selectFrom('users')
        .select('id')
        .where('orgId', '=', author.orgId)
        .where('id', 'in', readerIds)
        .where('id', '<>', author.userId)
        .where(isAdministratorWithScope('wellbeing'))
        .orderBy('id')
        .execute();
    return readers.map(reader => reader.id);
}
