import type { GrantableRole, Membership, User } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { recordAuditEvent } from '../../audit/audit-log/record-audit-event.ts';
import { endSessions } from '../sign-in/sessions.ts';
import { lockOrganisation } from '../organisations/lock-organisation.ts';
import { getOrganisation } from '../organisations/queries.ts';
import { getUser, updateUser } from './queries.ts';
import { recordRoleChange } from './role-history.ts';

export function assertNotOwner({ role }: Pick<User, 'role'>): void {
    if (role === 'owner') throw new ApiError('owner_must_transfer', 'the owner must transfer ownership first');
}

async function getActiveUser(transaction: Database, caller: MemberCaller, userId: string): Promise<User> {
    const user = await getUser(transaction, caller, userId);
    if (user.removedAt) throw new ApiError('not_found', `user ${userId} has been removed`);
    return user;
}

/** Otherwise a former administrator could regain the role through an invite of their own. */
async function revokeAdministratorInvites(transaction: Database, inviterId: string, now: string): Promise<void> {
    await transaction
        .updateTable('invites')
        .set({ revokedAt: now })
        .where('invitedBy', '=', inviterId)
        .where('role', '=', 'admin')
        .where('usedAt', 'is', null)
        .execute();
}

/** Revokes the user's unused invites for administrators, and unassigns their open actions. */
export async function revokeAdministratorGrants(transaction: Database, userId: string, now: string): Promise<void> {
    await revokeAdministratorInvites(transaction, userId, now);
    await transaction
        .updateTable('actions')
        .set(eb => ({ assigneeId: null, version: eb('version', '+', 1) }))
        .where('assigneeId', '=', userId)
        .where('completedAt', 'is', null)
        .execute();
}

export function changeRole(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    userId: string,
    role: GrantableRole
): Promise<User> {
    const createdAt = clock.now().toISOString();
    return database.transaction().execute(async transaction => {
        await lockOrganisation(transaction, caller, 'admin');
        const user = await getActiveUser(transaction, caller, userId);
        assertNotOwner(user);
        if (user.role === role) return user;

        const changedUser = await updateUser(transaction, userId, { role });
        await recordRoleChange(transaction, user, createdAt);
        if (role === 'employee') await revokeAdministratorGrants(transaction, userId, createdAt);
        await recordAuditEvent(transaction, {
            caller,
            type: 'role_changed',
            subjectId: userId,
            detail: role,
            createdAt,
        });
        return changedUser;
    });
}

/** Keeps the person's records. Removing them again changes nothing. */
export function removePerson(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    userId: string
): Promise<void> {
    const createdAt = clock.now().toISOString();
    return database.transaction().execute(async transaction => {
        await lockOrganisation(transaction, caller, 'admin');
        const user = await getUser(transaction, caller, userId);
        assertNotOwner(user);
        if (user.removedAt) return;

        await updateUser(transaction, userId, { removedAt: createdAt });
        await endSessions(transaction, { userId });
        await revokeAdministratorGrants(transaction, userId, createdAt);
        await recordAuditEvent(transaction, { caller, type: 'person_removed', subjectId: userId, createdAt });
    });
}

export function transferOwnership(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    userId: string
): Promise<Membership> {
    if (userId === caller.userId) throw new ApiError('invalid_request', 'userId is already the owner');
    const createdAt = clock.now().toISOString();
    return database.transaction().execute(async transaction => {
        await lockOrganisation(transaction, caller, 'owner');
        await recordRoleChange(transaction, await getActiveUser(transaction, caller, userId), createdAt);
        await recordRoleChange(transaction, { id: caller.userId, role: 'owner' }, createdAt);

        // A unique index allows one owner, so the demotion comes first.
        const user = await updateUser(transaction, caller.userId, { role: 'admin' });
        await updateUser(transaction, userId, { role: 'owner' });
        await recordAuditEvent(transaction, { caller, type: 'ownership_transferred', subjectId: userId, createdAt });
        return { organisation: await getOrganisation(transaction, caller.orgId), user };
    });
}
