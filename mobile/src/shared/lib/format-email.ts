const ZERO_WIDTH_SPACE = '\u200B';
/** A longer local part or domain may not fit on one line. */
const MAX_UNBROKEN_LENGTH = 20;

function addBreaksBeforeDots(part: string): string {
    return part.length > MAX_UNBROKEN_LENGTH ? part.replaceAll('.', `${ZERO_WIDTH_SPACE}.`) : part;
}

/**
 * Lets `email` wrap before its at sign, and before the dots of a long part, instead of mid-word.
 * The result is for display only: it is not a valid address.
 */
export function formatEmail(email: string): string {
    return email.split('@').map(addBreaksBeforeDots).join(`${ZERO_WIDTH_SPACE}@`);
}
