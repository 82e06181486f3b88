import { emailSchema, normalisePastedText } from '@nookwell/contract';

// The schema takes the last of several addresses, and is slow on a million fields that cannot pass.
export const parseAddress = (text: string) =>
    /^[^@]*@[^@.]+\.[^@]*$/.test(text) ? emailSchema.safeParse(text).data : undefined;

/** Also true for a mistyped address such as `name.example.com`, but not for a person's name or a header. */
export const resemblesAddress = (field: string) => field.includes('@') || (!/\s/.test(field) && /\w\.\w\w/.test(field));

/** Drops a list marker, and splits at separators and after each address. A space before an `@` may be a typing error. */
export function splitFields(text: string): string[] {
    return normalisePastedText(text)
        .replace(/^([-*•]|\d+[.)])\s|"/g, '')
        .replace(/(@[^\s@]+)\s/g, '$1,')
        .split(/[,;|\t\n]+/)
        .map(field => field.trim().replace(/^'(.*)'$/, '$1'))
        .filter(Boolean);
}
