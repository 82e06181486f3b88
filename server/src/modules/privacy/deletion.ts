import type { AuditEventType } from '@nookwell/contract';
import type { Database } from '../../database/connection.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import type { MemberCaller } from '../../http/caller.ts';
import { ApiError } from '../../http/errors.ts';
import { deleteJobs } from '../../jobs/job-queue.ts';
import { recordAuditEvent } from '../audit/audit-log/record-audit-event.ts';
import { endSessions } from '../accounts/sign-in/sessions.ts';
import { getUser } from '../accounts/members/queries.ts';
import { assertNotOwner, revokeAdministratorGrants } from '../accounts/members/service.ts';
import { lockOrganisation } from '../accounts/organisations/lock-organisation.ts';

/** Risk items, actions, administrator notes and undelivered alerts cascade from these tables. */
const RECORD_TABLES = ['checkIns', 'supportRequests', 'assessments', 'trainingCompletions'] as const;

/** These events show that their subject had an assessment. */
const ASSESSMENT_EVENT_TYPES: AuditEventType[] = [
    'assessment_signed_off',
    'assessment_exported',
    'reassessment_requested',
];

/** A removed person who joins again is a new user, and the records of the earlier users are theirs too. */
async function listOwnUserIds(transaction: Database, { orgId, email }: MemberCaller): Promise<string[]> {
    const users = await transaction
        .selectFrom('users')
        .select('id')
        .where('orgId', '=', orgId)
        .where('email', '=', email)
        .execute();
    return users.map(user => user.id);
}

/** Deletes the records of one person's `userIds`. Requires `lockOrganisation`. */
async function deleteRecords(transaction: Database, orgId: string, userIds: string[], now: string): Promise<void> {
    // This update comes first: an insert in progress holds the row's lock, and a later one sees dataDeletedAt.
    await transaction
        .updateTable('users')
        .set({ dataDeletedAt: now, reassessmentReason: null, reassessmentRequestedAt: null })
        .where('id', 'in', userIds)
        .execute();
    for (const table of RECORD_TABLES) await transaction.deleteFrom(table).where('userId', 'in', userIds).execute();
    await transaction.deleteFrom('accessEvents').where('subjectId', 'in', userIds).execute();
    await transaction
        .updateTable('auditEvents')
        .set({ subjectId: null })
        .where('subjectId', 'in', userIds)
        .where('type', 'in', ASSESSMENT_EVENT_TYPES)
        .execute();
    for (const userId of userIds) await deleteJobs(transaction, { userId });
    await transaction
        .updateTable('organisations')
        .set(builder => ({ dataDeletionCount: builder('dataDeletionCount', '+', 1) }))
        .where('id', '=', orgId)
        .execute();
}

/** Writes no audit event: the organisation keeps only a count. */
export function deleteOwnData({ database, clock }: ServerDependencies, caller: MemberCaller): Promise<void> {
    return database.transaction().execute(async transaction => {
        await lockOrganisation(transaction, caller, 'employee');
        const userIds = await listOwnUserIds(transaction, caller);
        await deleteRecords(transaction, caller.orgId, userIds, clock.now().toISOString());
    });
}

export function deleteRemovedPersonData(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    userId: string
): Promise<void> {
    return database.transaction().execute(async transaction => {
        await lockOrganisation(transaction, caller, 'admin');
        const { removedAt } = await getUser(transaction, caller, userId);
        if (!removedAt) throw new ApiError('user_not_removed', `user ${userId} is active, and controls their own data`);

        const createdAt = clock.now().toISOString();
        await deleteRecords(transaction, caller.orgId, [userId], createdAt);
        await recordAuditEvent(transaction, { caller, type: 'person_data_deleted', subjectId: userId, createdAt });
    });
}

export function deleteAccount({ database, clock }: ServerDependencies, caller: MemberCaller): Promise<void> {
    const { orgId, userId, email } = caller;
    return database.transaction().execute(async transaction => {
        assertNotOwner({ role: await lockOrganisation(transaction, caller, 'employee') });
        const now = clock.now().toISOString();
        const userIds = await listOwnUserIds(transaction, caller);
        await deleteRecords(transaction, orgId, userIds, now);
        await revokeAdministratorGrants(transaction, userId, now);
        await endSessions(transaction, { userId });
        await transaction.deleteFrom('invites').where('orgId', '=', orgId).where('email', '=', email).execute();
        await transaction.deleteFrom('users').where('id', 'in', userIds).execute();
    });
}
