import type { apiRoutes, Invite, Membership, ParsedRouteRequest, RouteResponse } from '@nookwell/contract';
import { addSeconds } from 'date-fns/addSeconds';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { MemberCaller, VerifiedCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { getBulkMailForecast } from '../../../mail/outbox.ts';
import { lockEmail } from '../sign-in/lock-email.ts';
import { deleteUnlinkedSessions } from '../members/claim-email.ts';
import { listRemovedUsers } from '../members/leavers.ts';
import { findActiveUser } from '../members/queries.ts';
import { lockOrganisation } from '../organisations/lock-organisation.ts';
import { getOrganisation } from '../organisations/queries.ts';
import { auditAdministratorInvites, getInviteExpiry, issueInvites, type Recipient } from './issue-invites.ts';
import { enqueueInviteMails } from './mail.ts';
import type { InviteSender } from './mail-limits.ts';
import { countInvitesByMailStatus, INVITE_COLUMNS, isUnused } from './queries.ts';
import { redeemInvite } from './redeem-invite.ts';

function createNotFoundError(inviteId: string): ApiError {
    return new ApiError('not_found', `invite ${inviteId} does not exist, or is used or revoked`);
}

/** Validates `returningUserId`, and signs out the other removed people, who could otherwise accept the invite. */
async function applyReturningUser(transaction: Database, orgId: string, { email, returningUserId }: Recipient) {
    if (returningUserId === undefined) return;
    const removedUsers = await listRemovedUsers(transaction, orgId, email);
    const returningUser = removedUsers.find(user => user.id === returningUserId);
    if (returningUserId && !returningUser) {
        throw new ApiError('invalid_request', `returningUserId ${returningUserId} is no removed user with that email`);
    }
    if (removedUsers.some(user => user.personId !== returningUser?.personId)) {
        await deleteUnlinkedSessions(transaction, email);
    }
}

/** Membership of another organisation is not revealed: that address is invited like any other. */
export function createInvite(
    dependencies: ServerDependencies,
    caller: MemberCaller & InviteSender,
    recipient: Recipient
): Promise<Invite> {
    return dependencies.database.transaction().execute(async transaction => {
        await lockOrganisation(transaction, caller, recipient.adminScope ? 'owner' : 'admin');
        if (recipient.adminScope && recipient.role !== 'admin') {
            throw new ApiError('invalid_request', 'adminScope requires role admin');
        }
        const inviteIds = await issueInvites(transaction, caller, [recipient], dependencies.clock.now());
        // Checked after `issueInvites`, which waits for a concurrent redemption of the invite that it replaces.
        if ((await findActiveUser(transaction, recipient.email))?.orgId === caller.orgId) {
            throw new ApiError('already_member', 'the address belongs to a member of the organisation');
        }
        await applyReturningUser(transaction, caller.orgId, recipient);
        await enqueueInviteMails(dependencies, transaction, caller, inviteIds);
        return transaction
            .selectFrom('invites')
            .select(INVITE_COLUMNS)
            .where('id', 'in', inviteIds)
            .executeTakeFirstOrThrow();
    });
}

/** Marks the unused ones of `inviteIds` for another mail. Each keeps its code, which may already have been shared. */
export function renewInvites(transaction: Database, orgId: string, inviteIds: string[], now: Date) {
    return transaction
        .updateTable('invites')
        .set({ expiresAt: getInviteExpiry(now), mailStatus: 'pending' })
        .where('id', '=', sql<string>`any(${inviteIds}::uuid[])`)
        .where('orgId', '=', orgId)
        .where(isUnused);
}

/**
 * Makes the expired ones of `inviteIds` name no returning person, since the address may have passed to someone else.
 * Like an imported invite, each then links by name only.
 */
export async function clearExpiredReturningUsers(transaction: Database, inviteIds: string[], now: Date): Promise<void> {
    await transaction
        .updateTable('invites')
        .set({ isReturning: null, returningUserId: null })
        .where('id', '=', sql<string>`any(${inviteIds}::uuid[])`)
        .where('isReturning', '=', true)
        .where('expiresAt', '<=', now.toISOString())
        .execute();
}

export function resendInvite(
    dependencies: ServerDependencies,
    caller: MemberCaller & InviteSender,
    inviteId: string
): Promise<Invite> {
    return dependencies.database.transaction().execute(async transaction => {
        await lockOrganisation(transaction, caller, 'admin');
        const invite = await renewInvites(transaction, caller.orgId, [inviteId], dependencies.clock.now())
            .returning(INVITE_COLUMNS)
            .executeTakeFirstOrThrow(() => createNotFoundError(inviteId));
        await enqueueInviteMails(dependencies, transaction, caller, [inviteId]);
        await auditAdministratorInvites(transaction, caller, [invite], dependencies.clock.now());
        return invite;
    });
}

export async function revokeInvite(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    inviteId: string
): Promise<void> {
    await database
        .updateTable('invites')
        .set({ revokedAt: clock.now().toISOString() })
        .where('id', '=', inviteId)
        .where('orgId', '=', caller.orgId)
        .where(isUnused)
        .returning('id')
        .executeTakeFirstOrThrow(() => createNotFoundError(inviteId));
}

export async function getInviteDelivery(
    { database, mailer, clock }: ServerDependencies,
    orgId: string
): Promise<RouteResponse<typeof apiRoutes.getInviteDelivery>> {
    const counts = await countInvitesByMailStatus(database, orgId);
    if (counts.pendingCount === 0) return { ...counts, estimatedCompletionAt: null, isDelayed: false };
    const { remainingSeconds, isDelayed } = await getBulkMailForecast(database, mailer.limits, orgId);
    return { ...counts, estimatedCompletionAt: addSeconds(clock.now(), remainingSeconds).toISOString(), isDelayed };
}

export function acceptInvite(
    { database, clock }: ServerDependencies,
    { email, sessionId }: VerifiedCaller,
    acceptance: ParsedRouteRequest<typeof apiRoutes.acceptInvite>['body']
): Promise<Membership> {
    return database.transaction().execute(async transaction => {
        await lockEmail(transaction, email);
        const user = await redeemInvite(transaction, { email, sessionId, ...acceptance }, clock.now());
        return { organisation: await getOrganisation(transaction, user.orgId), user };
    });
}
