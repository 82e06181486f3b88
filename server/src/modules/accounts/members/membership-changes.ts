import type { Role } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import { endSessions } from '../sign-in/sessions.ts';
import { updateUser } from './queries.ts';
import { recordRoleChange } from './role-history.ts';

// The writes of each change, without its checks or audit event. A request and a replay after a restore share them.

interface MembershipChange {
    orgId: string;
    userId: string;
    createdAt: string;
}

/** Revokes the user's unused invites for administrators, and unassigns their open actions. */
export async function revokeAdministratorGrants(transaction: Database, userId: string, now: string): Promise<void> {
    // Otherwise a former administrator could regain the role through an invite of their own.
    await transaction
        .updateTable('invites')
        .set({ revokedAt: now })
        .where('invitedBy', '=', userId)
        .where('role', '=', 'admin')
        .where('usedAt', 'is', null)
        .execute();
    await transaction
        .updateTable('actions')
        .set(builder => ({ assigneeId: null, version: builder('version', '+', 1) }))
        .where('assigneeId', '=', userId)
        .where('completedAt', 'is', null)
        .execute();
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
