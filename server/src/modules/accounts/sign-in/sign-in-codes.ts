import { timingSafeEqual } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@nookwell/contract';
import { addMinutes } from 'date-fns/addMinutes';
import type { Database } from '../../../database/connection.ts';
import { generateCode, hashSecret } from './secrets.ts';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_WRONG_ATTEMPT_COUNT = 5;

function hashCode(email: string, code: string): Buffer {
    return hashSecret(`${email} ${code}`);
}

/** Replaces the address's earlier code, and returns the new one. */
export async function createSignInCode(transaction: Database, email: string, now: Date): Promise<string> {
    const code = generateCode('0123456789', SIGN_IN_CODE_LENGTH);
    const values = {
        codeHash: hashCode(email, code),
        wrongAttemptCount: 0,
        expiresAt: addMinutes(now, CODE_LIFETIME_MINUTES).toISOString(),
    };
    await transaction
        .insertInto('signInCodes')
        .values({ email, ...values })
        .onConflict(conflict => conflict.column('email').doUpdateSet(values))
        .execute();
    return code;
}

/** Deletes the stored code if `code` matches it, and otherwise counts a wrong attempt. Requires `lockEmail`. */
export async function consumeSignInCode(
    transaction: Database,
    email: string,
    code: string,
    now: Date
): Promise<boolean> {
    const storedCode = await transaction
        .selectFrom('signInCodes')
        .select(['codeHash', 'wrongAttemptCount'])
        .where('email', '=', email)
        .where('expiresAt', '>', now.toISOString())
        .executeTakeFirst();
    if (!storedCode) return false;

    const isMatch = timingSafeEqual(storedCode.codeHash, hashCode(email, code));
    const wrongAttemptCount = storedCode.wrongAttemptCount + 1;
    if (isMatch || wrongAttemptCount >= MAX_WRONG_ATTEMPT_COUNT) {
        await transaction.deleteFrom('signInCodes').where('email', '=', email).execute();
    } else {
        await transaction.updateTable('signInCodes').set({ wrongAttemptCount }).where('email', '=', email).execute();
    }
    return isMatch;
}
