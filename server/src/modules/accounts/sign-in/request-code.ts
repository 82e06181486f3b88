import type { Language } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import { ApiError } from '../../../http/errors.ts';
import type { FairQueue } from '../../../http/fair-queue.ts';
import { isRecipientRejected } from '../../../mail/mailer.ts';
import { isUnused } from '../invites/queries.ts';
import { findActiveUser } from '../members/queries.ts';
import { deleteEvents } from '../rate-limits/counters.ts';
import type { CodeMailer } from './code-mailer.ts';
import { lockEmail } from './lock-email.ts';
import { isOrganisationCreator } from './organisation-creators.ts';
import { recordCodeRequest, reserveUnknownAddressMail, type SignInClient } from './rate-limits.ts';
import { createSignInCode, deleteCode, deleteEarlierCodes } from './sign-in-codes.ts';

/** An expired invite counts, so that its recipient can sign in and read that they need a new one. */
async function isMemberOrInvited(database: Database, email: string): Promise<boolean> {
    const user = await findActiveUser(database, email);
    const invite = await database
        .selectFrom('invites')
        .select('id')
        .where('email', '=', email)
        .where(isUnused)
        .executeTakeFirst();
    return user !== undefined || invite !== undefined;
}

/** Stores a code even if it is not to be sent, so that verification answers the same for every address. */
function issueCode({ database, clock, settings }: ServerDependencies, client: SignInClient) {
    const { email } = client;
    const now = clock.now();
    return database.transaction().execute(async transaction => {
        await lockEmail(transaction, email);
        const eventIds = await recordCodeRequest(transaction, client, now);
        const isKnown = isOrganisationCreator(settings, email) || (await isMemberOrInvited(transaction, email));
        const budgetEventIds = isKnown ? [] : await reserveUnknownAddressMail(transaction, now);
        return {
            ...(await createSignInCode(transaction, email, now)),
            eventIds: [...eventIds, ...(budgetEventIds ?? [])],
            isOverBudget: budgetEventIds === undefined,
        };
    });
}

/** Deletes a code whose mail failed with `error`, and returns the error to respond with. */
export async function discardUnsentCode(
    { database, logger }: ServerDependencies,
    { codeId, eventIds }: { codeId: number; eventIds: number[] },
    error: unknown
): Promise<ApiError> {
    await deleteCode(database, codeId);
    if (isRecipientRejected(error)) {
        logger.warn({ error }, 'SMTP server rejected the recipient of a sign-in code');
        return new ApiError('email_rejected', 'the mail server does not accept mail for this address');
    }
    // Retries during an outage must not lock the person out after it.
    await deleteEvents(database, eventIds);
    return new ApiError('mail_unavailable', 'the code could not be sent', { cause: error });
}

/** Sends the mail within the request, because a job would have to store the code. */
export async function requestSignInCode(
    dependencies: ServerDependencies & { codeMailer: CodeMailer; runTask: FairQueue },
    client: SignInClient,
    language: Language
): Promise<void> {
    const { database, logger, codeMailer, runTask } = dependencies;
    const { email, network } = client;
    const { code, codeId, eventIds, isOverBudget } = await runTask(network, () => issueCode(dependencies, client));

    // The remaining queries are keyed by the address, so that they do not queue behind the network's backlog again.
    try {
        await (isOverBudget ? codeMailer.simulateSend() : codeMailer.sendCode(email, language, code));
    } catch (error) {
        throw await runTask(email, () => discardUnsentCode(dependencies, { codeId, eventIds }, error));
    }

    if (isOverBudget) logger.warn('Sign-in code not sent: the budget for unknown addresses is used up');
    else await runTask(email, () => deleteEarlierCodes(database, email, codeId));
}
