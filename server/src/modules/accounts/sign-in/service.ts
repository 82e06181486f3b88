import { TEXT_LIMITS, type apiRoutes, type Language, type ParsedRouteRequest, type User } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import { ApiError } from '../../../http/errors.ts';
import { isRecipientRejected, type Mail } from '../../../mail/mailer.ts';
import { renderMail } from '../../../mail/render-mail.ts';
import { redeemInvite } from '../invites/redeem-invite.ts';
import { findActiveUser } from '../members/queries.ts';
import { assertWithinLimits, recordEvents, deleteEvents } from '../rate-limits/counters.ts';
import { getMessages } from './messages.ts';
import {
    CODE_REQUEST_LIMIT,
    getCounters,
    lockCounters,
    WRONG_ATTEMPT_LIMIT,
    type SignInClient,
} from './rate-limits.ts';
import { createSession } from './sessions.ts';
import { CODE_LIFETIME_MINUTES, consumeSignInCode, createSignInCode } from './sign-in-codes.ts';

type Verification = ParsedRouteRequest<typeof apiRoutes.verifyCode>['body'];

function renderCodeMail(email: string, language: Language, code: string): Mail {
    const t = getMessages(language);
    return renderMail({
        to: email,
        language,
        subject: t('subject'),
        heading: t('heading'),
        paragraphs: [t('instruction', { minutes: CODE_LIFETIME_MINUTES })],
        code,
        footer: t('footer'),
    });
}

/** Sends the mail within the request, because a job would have to store the code. */
export async function sendSignInCode(
    { database, mailer, clock, logger }: ServerDependencies,
    client: SignInClient,
    language: Language
): Promise<void> {
    const now = clock.now();
    const counters = getCounters(CODE_REQUEST_LIMIT, client);
    const { code, eventIds } = await database.transaction().execute(async transaction => {
        await lockCounters(transaction, client);
        await assertWithinLimits(transaction, [...getCounters(WRONG_ATTEMPT_LIMIT, client), ...counters], now);
        return {
            eventIds: await recordEvents(transaction, counters, now),
            code: await createSignInCode(transaction, client.email, now),
        };
    });

    try {
        await mailer.send(renderCodeMail(client.email, language, code));
    } catch (error) {
        if (isRecipientRejected(error)) {
            logger.warn({ error }, 'SMTP server rejected the recipient of a sign-in code');
            throw new ApiError('email_rejected', 'the mail server does not accept mail for this address');
        }
        // Retries during an outage must not lock the person out after it.
        await deleteEvents(database, eventIds);
        throw new ApiError('mail_unavailable', 'the sign-in code could not be sent', { cause: error });
    }
}

async function resolveUser(transaction: Database, verification: Verification, now: Date): Promise<User | null> {
    const { email, inviteCode, language } = verification;
    if (!inviteCode) return (await findActiveUser(transaction, email)) ?? null;

    const displayName = verification.displayName ?? email.slice(0, Math.min(email.indexOf('@'), TEXT_LIMITS.name));
    return redeemInvite(transaction, { email, inviteCode, displayName, language }, now);
}

/** A rejected invite rolls the transaction back, so it does not consume the sign-in code. */
export async function verifySignInCode(
    { database, clock }: ServerDependencies,
    verification: Verification,
    ipAddress: string
): Promise<{ token: string; user: User | null }> {
    const { email, code } = verification;
    const client = { email, ipAddress };
    const counters = getCounters(WRONG_ATTEMPT_LIMIT, client);
    const now = clock.now();
    const session = await database.transaction().execute(async transaction => {
        await lockCounters(transaction, client);
        await assertWithinLimits(transaction, counters, now);
        if (!(await consumeSignInCode(transaction, email, code, now))) {
            // Throwing here would roll the count back.
            await recordEvents(transaction, counters, now);
            return undefined;
        }
        const user = await resolveUser(transaction, verification, now);
        const token = await createSession(transaction, {
            email,
            userId: user?.id ?? null,
            createdAt: now.toISOString(),
        });
        return { token, user };
    });
    if (!session) throw new ApiError('invalid_code', 'code is wrong, expired or already used');
    return session;
}
