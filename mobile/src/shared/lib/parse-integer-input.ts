import { normalisePastedText } from '@nookwell/contract';

/** Returns null for blank text and NaN for anything but digits: `Number` would read the German "1.000" as 1. */
export function parseIntegerInput(text: string): number | null {
    const digits = normalisePastedText(text);
    if (digits === '') return null;
    return /^\d+$/.test(digits) ? Number(digits) : NaN;
}
