import type { apiRoutes, ParsedRouteRequest, User } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import { ApiError } from '../../../http/errors.ts';
import { hasRedeemedInvite, redeemInvite } from '../invites/redeem-invite.ts';
import { findActiveUser } from '../members/queries.ts';
import { assertWithinLimits, recordEvents } from '../rate-limits/counters.ts';
import { lockEmail } from './lock-email.ts';
import { getVerificationCounters, type SignInClient } from './rate-limits.ts';
import { createSession } from './sessions.ts';
import { consumeSignInCode, type CodeAttempt } from './sign-in-codes.ts';

type Verification = ParsedRouteRequest<typeof apiRoutes.verifyCode>['body'];

const REJECTION_MESSAGES = {
    invalid_code: 'code is wrong',
    code_expired: 'the address has no valid code: it is expired, used or voided by wrong attempts; request a new one',
};

/**
 * Uses up the code, or counts a wrong attempt and returns its error. Throw that after the commit, or the count is rolled
 * back. Requires `lockEmail`.
 */
export async function attemptCode(
    transaction: Database,
    client: SignInClient,
    attempt: CodeAttempt,
    now: Date
): Promise<ApiError | undefined> {
    const counters = await getVerificationCounters(transaction, client, now);
    await assertWithinLimits(transaction, counters.enforced, now);
    const outcome = await consumeSignInCode(transaction, attempt, now);
    if (outcome === 'accepted') return undefined;
    await recordEvents(transaction, counters.recorded, now);
    return new ApiError(outcome, REJECTION_MESSAGES[outcome]);
}

/** A member who repeats the invite that they joined with, after a lost response or on a second phone, signs in. */
async function resolveUser(transaction: Database, verification: Verification, now: Date): Promise<User | null> {
    const { email, inviteCode, displayName, language } = verification;
    const user = (await findActiveUser(transaction, email)) ?? null;
    if (!inviteCode || (user && (await hasRedeemedInvite(transaction, user.id, inviteCode)))) return user;

    return redeemInvite(transaction, { email, inviteCode, displayName, language }, now);
}

/** A rejected invite rolls the transaction back, so it does not consume the sign-in code. */
export async function verifySignInCode(
    { database, clock }: ServerDependencies,
    verification: Verification,
    network: string
): Promise<{ token: string; user: User | null }> {
    const { email } = verification;
    const now = clock.now();
    const result = await database.transaction().execute(async transaction => {
        await lockEmail(transaction, email);
        const rejection = await attemptCode(transaction, { email, network }, verification, now);
        if (rejection) return rejection;
        const user = await resolveUser(transaction, verification, now);
        const token = await createSession(transaction, {
            email,
            userId: user?.id ?? null,
            createdAt: now.toISOString(),
        });
        return { token, user };
    });
    if (result instanceof ApiError) throw result;
    return result;
}
