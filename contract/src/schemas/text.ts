import * as z from 'zod';

export function countCodePoints(text: string): number {
    return Array.from(text).length;
}

// U+2800 is the blank Braille pattern.
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** Whether `text` shows nothing. Within other text, invisible characters stay: emoji and Persian need them. */
export function isBlankText(text: string): boolean {
    return !VISIBLE_CHARACTER.test(text);
}

/** PostgreSQL stores neither NUL nor unpaired surrogates; with the `u` flag the range matches only unpaired ones. */
function normaliseMultilineText(text: string): string {
    if (isBlankText(text)) return '';
    return text
        .replaceAll('\u0000', '')
        .replace(/[\uD800-\uDFFF]/gu, '\uFFFD')
        .replace(/\r\n?/g, '\n')
        .trim();
}

function normaliseSingleLineText(text: string): string {
    return normaliseMultilineText(text).replace(/\s+/g, ' ');
}

// Full-width forms, typographic spaces and ligatures. NFKC of arbitrary text takes quadratic time on combining marks.
const COMPATIBILITY_CHARACTERS = /[\u00A0\u2000-\u200A\u202F\u205F\u3000\uFB00-\uFB06\uFF01-\uFF5E]+/g;

// Arabic-Indic, Persian, Devanagari, Bengali and Thai, each from 0 to 9.
const NON_ASCII_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९০১২৩৪৫৬৭৮৯๐๑๒๓๔๕๖๗๘๙';
const NON_ASCII_DIGIT_PATTERN = new RegExp(`[${NON_ASCII_DIGITS}]`, 'g');

/** Converts full-width characters and digits to ASCII, and removes the invisible ones that pasted text carries. */
export function normalisePastedText(text: string): string {
    return text
        .replace(COMPATIBILITY_CHARACTERS, characters => characters.normalize('NFKC'))
        .replace(NON_ASCII_DIGIT_PATTERN, digit => String(NON_ASCII_DIGITS.indexOf(digit) % 10))
        .replace(/[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, '')
        .trim();
}

function createTextSchema(normaliseText: (text: string) => string, maximum: number) {
    return z
        .string()
        .overwrite(normaliseText)
        .check(({ value, issues }) => {
            // A string has at most as many code points as UTF-16 units, so most values need no count.
            if (value.length > maximum && countCodePoints(value) > maximum) {
                issues.push({ code: 'too_big', origin: 'string', maximum, inclusive: true, input: value });
            }
        })
        .meta({ maxLength: maximum });
}

export function createLineSchema(maximum: number) {
    return createTextSchema(normaliseSingleLineText, maximum);
}

export function createParagraphSchema(maximum: number) {
    return createTextSchema(normaliseMultilineText, maximum);
}

/** Parses an omitted, null or blank value as null. */
export function allowBlank(textSchema: z.ZodString) {
    return textSchema.nullish().transform(text => text || null);
}
