import type { RequiredScope } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import { isAdministratorWithScope } from './scope-condition.ts';

/** The organisation's active users, or nobody once it is deleted. */
function selectRecipients(database: Database, orgId: string) {
    return database
        .selectFrom('users')
        .innerJoin('organisations', 'organisations.id', 'users.orgId')
        .select(['users.id as userId', 'orgId', 'adminScope', 'email', 'users.language', 'organisations.timezone'])
        .where('orgId', '=', orgId)
        .where('removedAt', 'is', null)
        .where('deletedAt', 'is', null);
}

export function findMemberRecipient(database: Database, { orgId, userId }: { orgId: string; userId: string }) {
    return selectRecipients(database, orgId).where('users.id', '=', userId).executeTakeFirst();
}

export function listAdministratorRecipients(database: Database, orgId: string, requiredScope: RequiredScope) {
    return selectRecipients(database, orgId).where(isAdministratorWithScope(requiredScope)).execute();
}

/** Returns undefined if `recipientId` has lost the role or the scope since the mail was enqueued. */
export function findAdministratorRecipient(
    database: Database,
    { orgId, recipientId }: { orgId: string; recipientId: string },
    requiredScope: RequiredScope
) {
    return selectRecipients(database, orgId)
        .where('users.id', '=', recipientId)
        .where(isAdministratorWithScope(requiredScope))
        .executeTakeFirst();
}
