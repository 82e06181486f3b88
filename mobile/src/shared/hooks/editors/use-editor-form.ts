import { useSchemaForm } from '@shared/hooks/forms/use-schema-form';
import { useEffect, useRef } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type * as z from 'zod';

/**
 * A schema form that resets to `savedValues` until the first edit, so that a form opened on cached data does not
 * overwrite a newer record. `savedValues` must be memoised.
 */
export function useEditorForm<Input extends FieldValues, Output>(
    schema: z.ZodType<Output, Input>,
    savedValues: NoInfer<DefaultValues<Input>>,
    formatMessages?: Record<string, string>
) {
    const form = useSchemaForm(schema, savedValues, formatMessages);
    const {
        reset,
        formState: { isDirty },
    } = form;
    const appliedValues = useRef(savedValues);

    useEffect(() => {
        if (isDirty || appliedValues.current === savedValues) return;
        appliedValues.current = savedValues;
        reset(savedValues);
    }, [isDirty, reset, savedValues]);

    return form;
}
