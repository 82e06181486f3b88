import { normalisePastedText, SIGN_IN_CODE_LENGTH } from '@nookwell/contract';

const CODE_PATTERN = /(?:^|\D)(\d{3})[\s.\u2010-\u2015-]?(\d{3})(?!\d)/;

/** Finds a complete sign-in code in `text`, which may be a whole sentence from the e-mail. */
export function findSignInCode(text: string): string | undefined {
    return CODE_PATTERN.exec(normalisePastedText(text))?.slice(1).join('');
}

/** Returns the digits of the code field after an edit. A pasted code replaces the digits typed before it. */
export function parseCodeInput(text: string, previousCode: string): string {
    const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
    return findSignInCode(insertedText) ?? normalisePastedText(text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
