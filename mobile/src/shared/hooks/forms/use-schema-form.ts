import { toNestErrors } from '@hookform/resolvers';
import { getIssueMessage } from '@shared/lib/get-issue-message';
import { notifyFormSubmitted } from '@shared/ui/error-scrolling';
import { useEffect } from 'react';
import { get, useForm, type DefaultValues, type FieldError, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

/**
 * A react-hook-form form that validates with a contract schema and translates its issues.
 * `formatMessages` holds the text for a failed pattern or refinement, by the last segment of the field's path.
 */
export function useSchemaForm<Input extends FieldValues, Output>(
    schema: z.ZodType<Output, Input>,
    defaultValues: NoInfer<DefaultValues<Input>>,
    formatMessages: Record<string, string> = {}
) {
    const { t } = useTranslation();
    const form = useForm<Input, unknown, Output>({
        defaultValues,
        // zodResolver keeps a schema's own messages, which are technical English.
        resolver(values, _context, options) {
            const result = schema.safeParse(values);
            if (result.success) return { values: result.data, errors: {} };

            const errorsByPath: Record<string, FieldError> = {};
            for (const issue of result.error.issues) {
                const path = issue.path.join('.');
                const message = getIssueMessage(issue, get(values, path), t, formatMessages[String(issue.path.at(-1))]);
                errorsByPath[path] ??= { type: issue.code, message };
            }
            return { values: {}, errors: toNestErrors(errorsByPath, options) };
        },
    });

    const { submitCount } = form.formState;
    useEffect(() => {
        if (submitCount > 0) notifyFormSubmitted();
    }, [submitCount]);

    return form;
}
