import { TEXT_LIMITS, type Language, type User } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import { ApiError } from '../../../http/errors.ts';
import { deleteUnlinkedSessions } from '../members/claim-email.ts';
import { createMember } from '../members/create-member.ts';
import { findReturningPersonId, listRemovedUsers } from '../members/leavers.ts';
import { isUnused } from './queries.ts';

interface InviteRedemption {
    /** The verified address. */
    email: string;
    inviteCode: string;
    /** Defaults to the local part of `email`, which does not identify a returning person. */
    displayName?: string;
    language?: Language;
    /** The session that accepts the invite, if it exists already. */
    sessionId?: string;
}

/** Creates the invited user. Every invalid invite gets the same answer, so codes cannot be probed. Requires `lockEmail`. */
export async function redeemInvite(transaction: Database, redemption: InviteRedemption, now: Date): Promise<User> {
    const { email, inviteCode, displayName, sessionId } = redemption;
    const createdAt = now.toISOString();
    const { id, language, isReturning, returningUserId, ...grant } = await transaction
        .selectFrom('invites')
        .select(['id', 'orgId', 'role', 'adminScope', 'teamId', 'language', 'isReturning', 'returningUserId'])
        .where('code', '=', inviteCode)
        .where('email', '=', email)
        .where(isUnused)
        .where('expiresAt', '>', createdAt)
        .forUpdate()
        .executeTakeFirstOrThrow(() => new ApiError('invite_invalid', 'Invite no longer valid'));

    const removedUsers = await listRemovedUsers(transaction, grant.orgId, email);
    const personId = findReturningPersonId(removedUsers, { isReturning, returningUserId }, displayName);
    if (removedUsers.some(user => user.personId !== personId)) {
        await deleteUnlinkedSessions(transaction, email, sessionId);
    }
    const user = await createMember(transaction, {
        ...grant,
        email,
        personId,
        displayName: displayName ?? email.slice(0, Math.min(email.indexOf('@'), TEXT_LIMITS.name)),
        language: redemption.language ?? language,
        createdAt,
    });
    await transaction.updateTable('invites').set({ usedBy: user.id, usedAt: createdAt }).where('id', '=', id).execute();
    return user;
}

export async function hasRedeemedInvite(database: Database, userId: string, inviteCode: string): Promise<boolean> {
    const invite = await database
        .selectFrom('invites')
        .select('id')
        .where('code', '=', inviteCode)
        .where('usedBy', '=', userId)
        .executeTakeFirst();
    return invite !== undefined;
}
