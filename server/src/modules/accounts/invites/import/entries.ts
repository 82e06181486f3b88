import { emailSchema, normalisePastedText, type GrantableRole, type SkipReason } from '@nookwell/contract';

/** One address of the input, or one row that should have held an address. */
export type ImportEntry = { rowNumber: number } & ({ email: string; role: GrantableRole } | { reason: SkipReason });

/** An entry before validation. */
export interface RawEntry {
    rowNumber: number;
    address: string;
    role: string;
}

// Room for a display name before the longest address.
const MAX_ADDRESS_TEXT_LENGTH = 1000;

const EMPLOYEE_WORD = /^(|employees?|staff|member|user|worker|mitarbeiter(in)?|mitarbeitende[r]?|emplead[oa])$/;
const ADMINISTRATOR_WORD = /^(admins?|administrators?|administratorin|administradora?)$/;
const OWNER_WORD = /^(owner|inhaber(in)?|propietari[oa])$/;

export function normaliseCell(cell: string): string {
    return normalisePastedText(cell)
        .toLowerCase()
        .replace(/[.:*]$/, '');
}

export function isRoleWord(cell: string): boolean {
    return [EMPLOYEE_WORD, ADMINISTRATOR_WORD, OWNER_WORD].some(pattern => pattern.test(normaliseCell(cell)));
}

export function parseAddress(text: string): string | undefined {
    return text.length <= MAX_ADDRESS_TEXT_LENGTH ? emailSchema.safeParse(text).data : undefined;
}

/** Splits text at separators, and after each address. A space before an `@` never splits: it may be a typing error. */
export function splitFields(text: string): string[] {
    return normalisePastedText(text)
        .replace(/(@[^\s@]+)\s/g, '$1,')
        .split(/[,;|\t\n]+/)
        .map(field => field.replaceAll('"', '').trim())
        .map(field => /^'(.*)'$/.exec(field)?.[1] ?? field)
        .filter(field => field !== '');
}

export function validateEntry({ rowNumber, address, role }: RawEntry): ImportEntry {
    if (address === '') return { rowNumber, reason: 'missing_email' };
    const email = parseAddress(address);
    if (!email) return { rowNumber, reason: 'invalid_email' };
    if (EMPLOYEE_WORD.test(normaliseCell(role))) return { rowNumber, email, role: 'employee' };
    if (ADMINISTRATOR_WORD.test(normaliseCell(role))) return { rowNumber, email, role: 'admin' };
    return { rowNumber, reason: 'invalid_role' };
}
