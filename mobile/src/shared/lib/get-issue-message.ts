import { isBlankText } from '@nookwell/contract';
import type { TFunction } from 'i18next';
import type * as z from 'zod';

function isBlank(input: unknown): boolean {
    return input === undefined || input === null || (typeof input === 'string' && isBlankText(input));
}

/**
 * Translates a zod issue of a field whose value is `input`. `formatMessage` replaces the generic text for a pattern or
 * a refinement, whose rule the issue does not describe.
 */
export function getIssueMessage(issue: z.core.$ZodIssue, input: unknown, t: TFunction, formatMessage?: string): string {
    if (issue.code === 'custom' && formatMessage) return formatMessage;
    if (isBlank(input)) return t('validation.required');
    switch (issue.code) {
        case 'too_big': {
            const maximum = Number(issue.maximum);
            if (issue.origin === 'string') return t('validation.tooLong', { maximum });
            return t(issue.origin === 'array' ? 'validation.tooMany' : 'validation.tooLarge', { maximum });
        }
        case 'too_small':
            return t(issue.origin === 'array' ? 'validation.tooFew' : 'validation.tooSmall', {
                minimum: Number(issue.minimum),
            });
        case 'invalid_type':
            return t(
                issue.expected === 'number' || issue.expected === 'int'
                    ? 'validation.wholeNumber'
                    : 'validation.invalid'
            );
        case 'invalid_format':
            return formatMessage ?? t(issue.format === 'email' ? 'validation.email' : 'validation.invalid');
        default:
            return t('validation.invalid');
    }
}
