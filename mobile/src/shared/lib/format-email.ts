const ZERO_WIDTH_SPACE = '\u200B';

/** Lets `email` wrap before its at sign instead of mid-word. The result is for display only: it is not a valid address. */
export function formatEmail(email: string): string {
    return email.replace('@', `${ZERO_WIDTH_SPACE}@`);
}
