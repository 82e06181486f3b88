import type { FieldPath, FieldValues, UseFormSetFocus } from 'react-hook-form';

/** The props of a text input whose return key focuses the field `nextName`, while the keyboard stays open. */
export function getNextFieldProps<Values extends FieldValues>(
    form: { setFocus: UseFormSetFocus<Values> },
    nextName: FieldPath<Values>
) {
    return { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(nextName) } as const;
}
