import type { AdminScope, Role } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import { endSessions } from '../sign-in/sessions.ts';
import { updateUser } from './queries.ts';
import { recordRoleChange } from './role-history.ts';
import { riskItemScope } from './visibility.ts';

// The writes of each change, without its checks or audit event. A request and a replay after a restore share them.

interface MembershipChange {
    orgId: string;
    userId: string;
    createdAt: string;
}

/** Otherwise the user could regain the role or scope through an invite of their own. */
async function revokeAdministratorInvites(transaction: Database, userId: string, now: string): Promise<void> {
    await transaction
        .updateTable('invites')
        .set({ revokedAt: now })
        .where('invitedBy', '=', userId)
        .where('role', '=', 'admin')
        .where('usedAt', 'is', null)
        .execute();
}

/** An action that is assigned to the person whose risk it is needs no role, so it stays. */
function unassignOpenActions(transaction: Database) {
    return transaction
        .updateTable('actions')
        .set(builder => ({ assigneeId: null, version: builder('actions.version', '+', 1) }))
        .where('completedAt', 'is', null)
        .whereRef('assigneeId', '<>', 'actions.userId');
}

/** Revokes the user's unused invites for administrators, and unassigns their open actions. */
export async function revokeAdministratorGrants(transaction: Database, userId: string, now: string): Promise<void> {
    await revokeAdministratorInvites(transaction, userId, now);
    await unassignOpenActions(transaction).where('assigneeId', '=', userId).execute();
}

/** Call it when a scope or a question's confidentiality has changed. */
export async function unassignActionsOutsideScope(transaction: Database, orgId: string): Promise<void> {
    await unassignOpenActions(transaction)
        .from(['users', 'riskItems'])
        .where('actions.orgId', '=', orgId)
        .whereRef('users.id', '=', 'assigneeId')
        .whereRef('riskItems.id', '=', 'riskItemId')
        .where('users.adminScope', '<>', 'all')
        .where('users.adminScope', '<>', riskItemScope)
        .execute();
}

export async function applyScope(
    transaction: Database,
    { orgId, userId, createdAt }: MembershipChange,
    adminScope: AdminScope
): Promise<void> {
    await updateUser(transaction, userId, { adminScope });
    if (adminScope === 'all') return;
    await revokeAdministratorInvites(transaction, userId, createdAt);
    await unassignActionsOutsideScope(transaction, orgId);
}

export async function applyRole(
    transaction: Database,
    { userId, createdAt }: MembershipChange,
    role: Role
): Promise<void> {
    const user = await transaction
        .selectFrom('users')
        .select(['id', 'role'])
        .where('id', '=', userId)
        .executeTakeFirstOrThrow();
    await recordRoleChange(transaction, user, createdAt);
    await updateUser(transaction, userId, role === 'owner' ? { role, adminScope: 'all' } : { role });
    if (role === 'employee') await revokeAdministratorGrants(transaction, userId, createdAt);
}

export async function applyRemoval(transaction: Database, { userId, createdAt }: MembershipChange): Promise<void> {
    await updateUser(transaction, userId, { removedAt: createdAt });
    await endSessions(transaction, [userId]);
    await revokeAdministratorGrants(transaction, userId, createdAt);
}

export async function applyOwnershipTransfer(transaction: Database, change: MembershipChange): Promise<void> {
    const owner = await transaction
        .selectFrom('users')
        .select('id')
        .where('orgId', '=', change.orgId)
        .where('role', '=', 'owner')
        .executeTakeFirstOrThrow();
    // A unique index allows one owner, so the demotion comes first.
    await applyRole(transaction, { ...change, userId: owner.id }, 'admin');
    await applyRole(transaction, change, 'owner');
}
