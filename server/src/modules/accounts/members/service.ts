import type { apiRoutes, Membership, ParsedRouteRequest, User } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { recordAuditEvent } from '../../audit/audit-log/record-audit-event.ts';
import { recordReplayableChange } from '../../audit/replay-log/replayable-change.ts';
import { lockOrganisation } from '../organisations/lock-organisation.ts';
import { getOrganisation } from '../organisations/queries.ts';
import { applyOwnershipTransfer, applyRemoval, applyRole, applyScope } from './membership-changes.ts';
import { getUser } from './queries.ts';

export function assertNotOwner({ role }: Pick<User, 'role'>): void {
    if (role === 'owner') throw new ApiError('owner_must_transfer', 'the owner must transfer ownership first');
}

async function getActiveUser(transaction: Database, caller: MemberCaller, userId: string): Promise<User> {
    const user = await getUser(transaction, caller, userId);
    if (user.removedAt) throw new ApiError('not_found', `user ${userId} has been removed`);
    return user;
}

/** Only the owner changes a scope. A promotion without `adminScope` keeps the person's stored one. */
export function changeRole(
    { database, clock, logger }: ServerDependencies,
    caller: MemberCaller,
    userId: string,
    input: ParsedRouteRequest<typeof apiRoutes.changeRole>['body']
): Promise<User> {
    const createdAt = clock.now().toISOString();
    const change = { orgId: caller.orgId, userId, createdAt };
    const auditEvent = { caller, subjectId: userId, createdAt };
    return database.transaction().execute(async transaction => {
        await lockOrganisation(transaction, caller, input.adminScope ? 'owner' : 'admin');
        const user = await getActiveUser(transaction, caller, userId);
        assertNotOwner(user);
        const { role = user.role, adminScope = user.adminScope } = input;
        if (input.adminScope && role !== 'admin')
            throw new ApiError('invalid_request', 'adminScope requires role admin');

        if (role !== user.role) {
            await applyRole(transaction, change, role);
            await recordAuditEvent(transaction, { ...auditEvent, type: 'role_changed', detail: role });
        }
        if (adminScope !== user.adminScope) {
            await applyScope(transaction, change, adminScope);
            await recordAuditEvent(transaction, { ...auditEvent, type: 'scope_changed', detail: adminScope });
            await recordReplayableChange(transaction, logger, { type: 'scope_changed', adminScope, ...change });
        }
        if (role === 'employee' && user.role === 'admin') {
            await recordReplayableChange(transaction, logger, { type: 'person_demoted', ...change });
        }
        return { ...user, role, adminScope };
    });
}

/** Keeps the person's records. Removing them again changes nothing. */
export function removePerson(
    { database, clock, logger }: ServerDependencies,
    caller: MemberCaller,
    userId: string
): Promise<void> {
    const createdAt = clock.now().toISOString();
    const change = { orgId: caller.orgId, userId, createdAt };
    return database.transaction().execute(async transaction => {
        await lockOrganisation(transaction, caller, 'admin');
        const user = await getUser(transaction, caller, userId);
        assertNotOwner(user);
        if (user.removedAt) return;

        await applyRemoval(transaction, change);
        await recordAuditEvent(transaction, { caller, type: 'person_removed', subjectId: userId, createdAt });
        await recordReplayableChange(transaction, logger, { type: 'person_removed', ...change });
    });
}

export function transferOwnership(
    { database, clock, logger }: ServerDependencies,
    caller: MemberCaller,
    userId: string
): Promise<Membership> {
    if (userId === caller.userId) throw new ApiError('invalid_request', 'userId is already the owner');
    const createdAt = clock.now().toISOString();
    const change = { orgId: caller.orgId, userId, createdAt };
    return database.transaction().execute(async transaction => {
        await lockOrganisation(transaction, caller, 'owner');
        await getActiveUser(transaction, caller, userId);

        await applyOwnershipTransfer(transaction, change);
        await recordAuditEvent(transaction, { caller, type: 'ownership_transferred', subjectId: userId, createdAt });
        const organisation = await getOrganisation(transaction, caller.orgId);
        const user = await getUser(transaction, caller, caller.userId);
        await recordReplayableChange(transaction, logger, { type: 'ownership_transferred', ...change });
        return { organisation, user };
    });
}
