import { emailSchema, normalisePastedText } from '@nookwell/contract';

// The schema is slow on a million fields, so it sees only those that can pass.
export const parseAddress = (text: string) =>
    text.includes('@') && text.includes('.') ? emailSchema.safeParse(text).data : undefined;
export const hasAddress = (cell: string) => splitFields(cell).some(parseAddress);

/** Also true for a mistyped address such as `name.example.com`, but not for a person's name or a header. */
export const resemblesAddress = (field: string) => field.includes('@') || (!/\s/.test(field) && /\w\.\w\w/.test(field));

/** Drops a list marker, and splits at separators and after each address. A space before an `@` may be a typing error. */
export function splitFields(text: string): string[] {
    return normalisePastedText(text)
        .replace(/^([-*•]|\d+[.)])\s/, '')
        .replace(/(@[^\s@]+)\s/g, '$1,')
        .split(/[,;|\t\n]+/)
        .map(field => field.replaceAll('"', '').trim())
        .map(field => field.replace(/^'(.*)'$/, '$1'))
        .filter(field => field !== '');
}
