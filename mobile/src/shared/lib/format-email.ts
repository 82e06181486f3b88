const ZERO_WIDTH_SPACE = '\u200B';
/** A longer local part or domain may not fit on one line. */
const MAX_SEGMENT_LENGTH = 20;

function insertBreaksBeforeDots(part: string): string {
    return part.length > MAX_SEGMENT_LENGTH ? part.replaceAll('.', `${ZERO_WIDTH_SPACE}.`) : part;
}

/**
 * Lets `email` wrap before its at sign, and before the dots of a long part, instead of mid-word.
 * The result is for display only: it is not a valid address.
 */
export function formatEmail(email: string): string {
    return email.split('@').map(insertBreaksBeforeDots).join(`${ZERO_WIDTH_SPACE}@`);
}
