import { timingSafeEqual } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@nookwell/contract';
import { addMinutes } from 'date-fns/addMinutes';
import type { Database } from '../../../database/connection.ts';
import { generateCode, hashSecret } from './secrets.ts';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_WRONG_ATTEMPT_COUNT = 5;

export interface CodeAttempt {
    /** What the code is stored under: the address, or for a change of address the user's id and the new address. */
    email: string;
    code: string;
    localId?: string;
}

/** No address has this form, so the code signs nobody in, voids no sign-in code, and works for no other user. */
export function getEmailChangeKey(userId: string, email: string): string {
    return `${userId} ${email}`;
}

function hashCode(email: string, code: string): Buffer {
    return hashSecret(`${email} ${code}`);
}

/** Leaves the address's earlier code valid. Call `deleteEarlierCodes` once this one is sent, or `deleteCode`. */
export async function createSignInCode(transaction: Database, email: string, now: Date) {
    const code = generateCode('0123456789', SIGN_IN_CODE_LENGTH);
    const expiresAt = addMinutes(now, CODE_LIFETIME_MINUTES).toISOString();
    const { id } = await transaction
        .insertInto('signInCodes')
        .values({ email, codeHash: hashCode(email, code), wrongAttemptCount: 0, expiresAt })
        .returning('id')
        .executeTakeFirstOrThrow();
    return { codeId: id, code };
}

export async function deleteEarlierCodes(database: Database, email: string, codeId: number): Promise<void> {
    await database.deleteFrom('signInCodes').where('email', '=', email).where('id', '<', codeId).execute();
}

export async function deleteCode(database: Database, codeId: number): Promise<void> {
    await database.deleteFrom('signInCodes').where('id', '=', codeId).execute();
}

/** Deletes the codes for the user's address, and those for the changes of address that they requested. */
export async function deleteUserCodes(transaction: Database, userId: string): Promise<void> {
    const email = transaction.selectFrom('users').select('email').where('id', '=', userId);
    await transaction
        .deleteFrom('signInCodes')
        .where(eb => eb('email', '=', email).or('email', 'like', getEmailChangeKey(userId, '%')))
        .execute();
}

/**
 * Returns the oldest code, which is the last one sent, and the newest, which may be on its way. Those between are
 * omitted, so that concurrent code requests do not improve the odds of a guess.
 */
async function listValidCodes(transaction: Database, email: string, localIdHash: Buffer | null, now: Date) {
    const codes = await transaction
        .selectFrom('signInCodes')
        .select(['id', 'codeHash', 'wrongAttemptCount'])
        .where('email', '=', email)
        .where('expiresAt', '>', now.toISOString())
        .where('wrongAttemptCount', '<', MAX_WRONG_ATTEMPT_COUNT)
        .where(builder => builder('localIdHash', 'is', null).or('localIdHash', '=', localIdHash))
        .orderBy('id')
        .execute();
    return codes.filter((_code, index) => index === 0 || index === codes.length - 1);
}

/**
 * Uses up the code, or counts a wrong attempt and returns the error code. A used code stays valid for the same
 * `localId`, so that a request whose response was lost can be repeated. Requires `lockEmail`.
 */
export async function consumeSignInCode(
    transaction: Database,
    { email, code, localId }: CodeAttempt,
    now: Date
): Promise<'accepted' | 'invalid_code' | 'code_expired'> {
    const localIdHash = localId ? hashSecret(localId) : null;
    const validCodes = await listValidCodes(transaction, email, localIdHash, now);
    const matchingCode = validCodes.find(({ codeHash }) => timingSafeEqual(codeHash, hashCode(email, code)));

    if (!matchingCode) {
        await transaction
            .updateTable('signInCodes')
            .set(builder => ({ wrongAttemptCount: builder('wrongAttemptCount', '+', 1) }))
            .where('email', '=', email)
            .execute();
        const hasAttemptsLeft = validCodes.some(row => row.wrongAttemptCount + 1 < MAX_WRONG_ATTEMPT_COUNT);
        return hasAttemptsLeft ? 'invalid_code' : 'code_expired';
    }

    await transaction.deleteFrom('signInCodes').where('email', '=', email).where('id', '<>', matchingCode.id).execute();
    if (localIdHash) {
        await transaction.updateTable('signInCodes').set({ localIdHash }).where('id', '=', matchingCode.id).execute();
    } else {
        await deleteCode(transaction, matchingCode.id);
    }
    return 'accepted';
}
