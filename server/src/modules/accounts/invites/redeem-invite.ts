import type { Language, User } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import { ApiError } from '../../../http/errors.ts';
import { createMember } from '../members/create-member.ts';
import { isUnused } from './queries.ts';

interface InviteRedemption {
    /** The verified address. */
    email: string;
    inviteCode: string;
    displayName: string;
    language?: Language;
}

/** Creates the invited user. Every invalid invite gets the same answer, so codes cannot be probed. Requires `lockEmail`. */
export async function redeemInvite(transaction: Database, redemption: InviteRedemption, now: Date): Promise<User> {
    const { email, inviteCode, displayName } = redemption;
    const createdAt = now.toISOString();
    const { id, language, ...grant } = await transaction
        .selectFrom('invites')
        .select(['id', 'orgId', 'role', 'adminScope', 'teamId', 'language'])
        .where('code', '=', inviteCode)
        .where('email', '=', email)
        .where(isUnused)
        .where('expiresAt', '>', createdAt)
        .forUpdate()
        .executeTakeFirstOrThrow(() => new ApiError('invite_invalid', 'Invite no longer valid'));

    const member = { ...grant, email, displayName, language: redemption.language ?? language, createdAt };
    const user = await createMember(transaction, member);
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
