import type { ServerDependencies } from '../../dependencies.ts';
import type { MemberCaller } from '../../http/caller.ts';
import { ApiError } from '../../http/errors.ts';
import { getUser } from '../accounts/members/queries.ts';
import { assertNotOwner } from '../accounts/members/service.ts';
import { lockUser } from '../accounts/members/user-state.ts';
import { lockOrganisation } from '../accounts/organisations/lock-organisation.ts';
import { listMemberships, listOwnUserIds } from '../audit/access-history/own-user-ids.ts';
import { recordAuditEvent } from '../audit/audit-log/record-audit-event.ts';
import { recordReplayableChange } from '../audit/replay-log/replayable-change.ts';
import { listRetainedRequestIds } from '../wellbeing/support/retention.ts';
import { eraseAccount, eraseRecords } from './erasure.ts';

/** Writes no audit event: the organisation keeps only a count. */
export function deleteOwnData({ database, clock, logger }: ServerDependencies, caller: MemberCaller): Promise<void> {
    return database.transaction().execute(async transaction => {
        await lockOrganisation(transaction, caller, 'employee');
        const userIds = await listOwnUserIds(transaction, caller);
        const erasure = { orgId: caller.orgId, userIds, createdAt: clock.now().toISOString() };
        await eraseRecords(transaction, erasure);
        await recordReplayableChange(transaction, logger, { type: 'data_deleted', ...erasure });
    });
}

/** Covers every ended membership of the person of `userId`. */
export function deleteRemovedPersonData(
    { database, clock, logger }: ServerDependencies,
    caller: MemberCaller,
    userId: string
): Promise<void> {
    return database.transaction().execute(async transaction => {
        await lockOrganisation(transaction, caller, 'admin');
        const { removedAt } = await getUser(transaction, caller, userId);
        if (!removedAt) throw new ApiError('user_not_removed', `user ${userId} is active, and controls their own data`);

        const createdAt = clock.now().toISOString();
        const memberships = await listMemberships(transaction, caller.orgId, userId);
        const userIds = memberships.filter(user => user.removedAt).map(user => user.id);
        const retainedRequestIds = [];
        for (const removedUserId of userIds) {
            await lockUser(transaction, caller.orgId, removedUserId);
            retainedRequestIds.push(...(await listRetainedRequestIds(transaction, caller, removedUserId)));
        }
        const erasure = { orgId: caller.orgId, userIds, retainedRequestIds, createdAt };
        await eraseRecords(transaction, erasure);
        await recordAuditEvent(transaction, { caller, type: 'person_data_deleted', subjectId: userId, createdAt });
        await recordReplayableChange(transaction, logger, { type: 'data_deleted', ...erasure });
    });
}

export function deleteAccount({ database, clock, logger }: ServerDependencies, caller: MemberCaller): Promise<void> {
    return database.transaction().execute(async transaction => {
        assertNotOwner({ role: await lockOrganisation(transaction, caller, 'employee') });
        const userIds = await listOwnUserIds(transaction, caller);
        const erasure = { orgId: caller.orgId, userIds, createdAt: clock.now().toISOString() };
        await eraseRecords(transaction, erasure);
        await eraseAccount(transaction, erasure);
        // Two entries, so that a replay deletes the records even where the restored user is still the owner.
        await recordReplayableChange(transaction, logger, { type: 'data_deleted', ...erasure });
        await recordReplayableChange(transaction, logger, { type: 'account_deleted', ...erasure });
    });
}
