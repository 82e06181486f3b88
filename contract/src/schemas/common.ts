import punycode from 'punycode.js';
import * as z from 'zod';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, TEXT_LIMITS } from '../limits.ts';
import { allowBlank, createLineSchema, createParagraphSchema, normalisePastedText } from './text.ts';

const EARLIEST_YEAR = '1900';

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const localIdSchema = z.string().regex(/^[\w.:-]{1,100}$/, 'localId must be 1 to 100 letters, digits or _.:-');

/** An ISO 8601 instant in a response. */
export const timestampSchema = z.string().meta({ format: 'date-time' });

export const timestampInputSchema = z.iso
    .datetime({ offset: true })
    .refine(timestamp => timestamp >= EARLIEST_YEAR, `timestamp must not be before ${EARLIEST_YEAR}`);

/** A calendar day, `yyyy-MM-dd`, in the organisation's time zone. */
export const calendarDateSchema = z.iso
    .date()
    .refine(date => date >= EARLIEST_YEAR && date < '3000', `date must be between ${EARLIEST_YEAR} and 2999`);

// RFC 5322's dot-atom, without the routing operators `%` and `!` and the list separator `|`. An address does not start
// with a symbol that marks a list item or a formula.
const LOCAL_PART_PATTERN = /[\w'+-](?:\.?[\w'+&=#$*/?^`{}~-])*/;
const DOMAIN_PATTERN = /(?:[\p{L}\d][\p{L}\p{M}\d-]*\.)+\p{L}[\p{L}\p{M}]+/u;
const EMAIL_PATTERN = new RegExp(`^${LOCAL_PART_PATTERN.source}@${DOMAIN_PATTERN.source}$`, 'u');

/** `müller.example` and `xn--mller-kva.example` are one domain, which is stored as people read it. */
function normaliseDomain(domain: string): string {
    if (!/xn--|[^ -~]/.test(domain)) return domain;
    try {
        return punycode.toUnicode(domain).normalize('NFKC').toLowerCase();
    } catch {
        return domain;
    }
}

/** Accepts the forms that mail clients copy: `Name <address>` and `mailto:address`. */
function normaliseEmail(text: string): string {
    const pastedText = normalisePastedText(text);
    const address = /<([^<>]*)>$/.exec(pastedText)?.[1] ?? pastedText;
    return address
        .trim()
        .toLowerCase()
        .replace(/^mailto:/, '')
        .replace(/[.,;]$/, '')
        .replaceAll('\u2019', "'")
        .replace(/@([^@]{1,253})$/, (_match, domain: string) => `@${normaliseDomain(domain)}`);
}

export const emailSchema = z
    .string()
    .overwrite(normaliseEmail)
    .pipe(z.email({ pattern: EMAIL_PATTERN }).max(TEXT_LIMITS.email));

export const nameSchema = createLineSchema(TEXT_LIMITS.name).min(1);
export const titleSchema = createLineSchema(TEXT_LIMITS.title).min(1);
export const markdownSchema = createParagraphSchema(TEXT_LIMITS.markdown).min(1);
export const optionalNoteSchema = allowBlank(createParagraphSchema(TEXT_LIMITS.note));

export const LANGUAGES = ['en', 'de', 'es'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** The regional variant that formats dates and numbers where the reader's own is unknown. */
export const DEFAULT_LANGUAGE_TAGS: Record<Language, string> = { en: 'en-GB', de: 'de-DE', es: 'es-ES' };

export const RISK_COLOURS = ['red', 'amber', 'green'] as const;
export const riskColourSchema = z.enum(RISK_COLOURS);
export type RiskColour = z.infer<typeof riskColourSchema>;

export const ADMIN_SCOPES = ['all', 'wellbeing', 'workstation'] as const;
export const adminScopeSchema = z.enum(ADMIN_SCOPES);
export type AdminScope = z.infer<typeof adminScopeSchema>;

export const personReferenceSchema = z.object({ id: z.string(), displayName: z.string() });
export type PersonReference = z.infer<typeof personReferenceSchema>;

export const pageQuerySchema = z.object({
    cursor: z.string().max(2000).optional(),
    limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

/** `nextCursor` is null on the last page, and always for a list that `COUNT_LIMITS` bounds. */
export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
    return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
export type Page<Item> = { items: Item[]; nextCursor: string | null };

/** Every id of a reorderable list, in the new order. */
export function createOrderSchema(maximumCount: number) {
    return z.object({ ids: z.array(idSchema).max(maximumCount) });
}

/** A phone's cache may lack `adminScope`. */
export const administratorSchema = personReferenceSchema.extend({ adminScope: adminScopeSchema.default('all') });
export type Administrator = z.infer<typeof administratorSchema>;
