import type { User } from '@nookwell/contract';
import { millisecondsInDay } from 'date-fns/constants';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { enqueueMails } from '../../../mail/outbox.ts';
import { listOwnUserIds } from '../../audit/access-history/own-user-ids.ts';
import { recordReplayableChange } from '../../audit/replay-log/replayable-change.ts';
import { claimEmail } from '../members/claim-email.ts';
import { getUser } from '../members/queries.ts';
import { lockOrganisation } from '../organisations/lock-organisation.ts';
import type { Counter } from '../rate-limits/counters.ts';
import { lockEmail } from '../sign-in/lock-email.ts';
import { recordCodeRequest, type SignInClient } from '../sign-in/rate-limits.ts';
import { discardUnsentCode } from '../sign-in/request-code.ts';
import { createSignInCode, deleteEarlierCodes, getEmailChangeKey } from '../sign-in/sign-in-codes.ts';
import { attemptCode } from '../sign-in/verify-code.ts';
import { emailChangeMail, renderChangeCodeMail } from './mail.ts';
import { moveEmail } from './queries.ts';

const CHANGE_REQUESTS = { name: 'requests to change an address', windowMs: millisecondsInDay };

/** These bound the mail that members can send to addresses of their choice. */
function getChangeCounters({ userId, orgId }: MemberCaller): Counter[] {
    return [
        { ...CHANGE_REQUESTS, subject: userId, maximum: 10 },
        { ...CHANGE_REQUESTS, subject: orgId, maximum: 1000 },
    ];
}

/** Does not look the address up: only whoever reads its mail can learn that it belongs to a member. */
export async function requestEmailChange(
    dependencies: ServerDependencies,
    caller: MemberCaller,
    client: SignInClient
): Promise<void> {
    const { database, clock, mailer } = dependencies;
    const { email } = client;
    if (email === caller.email) throw new ApiError('invalid_request', "email is already the caller's address");

    const codeKey = getEmailChangeKey(caller.userId, email);
    const now = clock.now();
    const { language } = await getUser(database, caller, caller.userId);
    const issuedCode = await database.transaction().execute(async transaction => {
        await lockEmail(transaction, email);
        await lockOrganisation(transaction, caller, 'employee');
        const eventIds = await recordCodeRequest(transaction, client, now, getChangeCounters(caller));
        return { ...(await createSignInCode(transaction, codeKey, now)), eventIds };
    });

    try {
        await mailer.send(renderChangeCodeMail(email, language, issuedCode.code));
    } catch (error) {
        throw await discardUnsentCode(dependencies, issuedCode, error);
    }
    await deleteEarlierCodes(database, codeKey, issuedCode.codeId);
}

/** Repeating a change that has been made returns the user, so that a lost response is harmless. */
export async function changeEmail(
    { database, clock, logger }: ServerDependencies,
    caller: MemberCaller,
    client: SignInClient,
    code: string
): Promise<User> {
    const { orgId, userId } = caller;
    const { email } = client;
    const now = clock.now();
    const createdAt = now.toISOString();
    const result = await database.transaction().execute(async transaction => {
        for (const lockedEmail of [caller.email, email].sort()) await lockEmail(transaction, lockedEmail);
        await lockOrganisation(transaction, caller, 'employee');
        const user = await getUser(transaction, caller, userId);
        if (user.email === email) return user;

        const rejection = await attemptCode(
            transaction,
            client,
            { email: getEmailChangeKey(caller.userId, email), code },
            now
        );
        if (rejection) return rejection;
        await claimEmail(transaction, email);

        const previousEmail = user.email;
        const userIds = await listOwnUserIds(transaction, caller);
        await moveEmail(transaction, { orgId, userIds, previousEmail, email, createdAt });
        const { id: emailChangeId } = await transaction
            .insertInto('emailChanges')
            .values({ userId, previousEmail, createdAt })
            .returning('id')
            .executeTakeFirstOrThrow();
        await enqueueMails(transaction, emailChangeMail, [{ orgId, emailChangeId }], { priority: 'normal' });
        await recordReplayableChange(transaction, logger, { type: 'email_changed', orgId, userIds, createdAt });
        return { ...user, email };
    });
    if (result instanceof ApiError) throw result;
    return result;
}
