import type { PgBoss } from 'pg-boss';
import type { Database } from '../../database/connection.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { replaceRestoredAddress } from '../accounts/email-change/lost-address.ts';
import { isUnused } from '../accounts/invites/queries.ts';
import { applyOwnershipTransfer, applyRemoval, applyRole, applyScope } from '../accounts/members/membership-changes.ts';
import { applyOrganisationDeletion } from '../accounts/organisations/deletion.ts';
import { deleteSession } from '../accounts/sign-in/sessions.ts';
import { markChangeApplied, type ChangeEntry, type ReplayableChange } from '../audit/replay-log/replayable-change.ts';
import { eraseRetainedRequests } from '../wellbeing/support/retention.ts';
import { eraseAccount, eraseRecords } from './erasure.ts';
import { applyRetentionPeriods } from './retention/policy.ts';

export interface ReplayResult {
    replayedCount: number;
    /** The changes that the database already contained. */
    skippedCount: number;
    /** Why each remaining change could not be applied. A later replay attempts it again. */
    failures: string[];
}

/** The restored user is the owner when their successor joined after the backup. */
class OwnerConflictError extends Error {}

async function assertNoOwner(transaction: Database, userIds: string[]): Promise<void> {
    const owner = await transaction
        .selectFrom('users')
        .select('id')
        .where('id', 'in', userIds)
        .where('role', '=', 'owner')
        .executeTakeFirst();
    if (owner) throw new OwnerConflictError(`user ${owner.id} is the owner in this database`);
}

async function isActiveUser(transaction: Database, userId: string): Promise<boolean> {
    const query = transaction.selectFrom('users').select('id').where('id', '=', userId).where('removedAt', 'is', null);
    return (await query.executeTakeFirst()) !== undefined;
}

async function hasOrganisation(transaction: Database, orgId: string): Promise<boolean> {
    const query = transaction.selectFrom('organisations').select('id').where('id', '=', orgId);
    return (await query.executeTakeFirst()) !== undefined;
}

/** A change to a user or an organisation that was created after the backup has nothing to apply. */
async function applyChange(jobQueue: PgBoss, transaction: Database, change: ReplayableChange): Promise<void> {
    if ('userId' in change && !(await isActiveUser(transaction, change.userId))) return;

    switch (change.type) {
        case 'data_deleted':
            return eraseRecords(transaction, change);
        case 'requests_deleted':
            return eraseRetainedRequests(transaction, change.requestIds);
        case 'account_deleted':
            await assertNoOwner(transaction, change.userIds);
            return eraseAccount(transaction, change);
        case 'email_changed':
            return replaceRestoredAddress(transaction, change);
        case 'person_removed':
            await assertNoOwner(transaction, [change.userId]);
            return applyRemoval(transaction, change);
        case 'person_demoted':
            await assertNoOwner(transaction, [change.userId]);
            return applyRole(transaction, change, 'employee');
        case 'scope_changed':
            await assertNoOwner(transaction, [change.userId]);
            return applyScope(transaction, change, change.adminScope);
        case 'ownership_transferred':
            return applyOwnershipTransfer(transaction, change);
        case 'retention_changed':
            if (await hasOrganisation(transaction, change.orgId)) {
                await applyRetentionPeriods(transaction, change.orgId, change.periods);
            }
            return;
        case 'signed_out':
            return deleteSession(transaction, change.sessionId);
        case 'organisation_deleted':
            return applyOrganisationDeletion(jobQueue, transaction, change);
    }
}

/** Applies each entry that a restored database does not contain, in the given order. Repeating it changes nothing. */
export async function replayChanges(
    { database, jobQueue }: Pick<ServerDependencies, 'database' | 'jobQueue'>,
    entries: ChangeEntry[]
): Promise<ReplayResult> {
    const result: ReplayResult = { replayedCount: 0, skippedCount: 0, failures: [] };
    for (const { changeId, change } of entries) {
        try {
            const isNew = await database.transaction().execute(async transaction => {
                if (!(await markChangeApplied(transaction, changeId))) return false;
                await applyChange(jobQueue, transaction, change);
                return true;
            });
            result[isNew ? 'replayedCount' : 'skippedCount'] += 1;
        } catch (error) {
            if (!(error instanceof OwnerConflictError && 'orgId' in change)) throw error;
            result.failures.push(`${change.type} in organisation ${change.orgId}: ${error.message}`);
        }
    }
    return result;
}

/**
 * Revokes the invites that give access to stored records. One may have been revoked after the backup, or used by
 * someone who has since been removed.
 */
export async function revokeRestoredInvites(database: Database, now: Date): Promise<number> {
    const { numUpdatedRows } = await database
        .updateTable('invites')
        .set({ revokedAt: now.toISOString() })
        .where(eb => eb('role', '=', 'admin').or('isReturning', '=', true))
        .where(isUnused)
        .executeTakeFirst();
    return Number(numUpdatedRows);
}
