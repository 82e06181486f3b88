import { TEXT_LIMITS } from '@nookwell/contract';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './text-field';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<TextFieldProps, 'value' | 'ref'> {
    control: Control<Values, unknown, Output>;
    name: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues, Output>({
    control,
    name,
    error,
    onChangeText,
    ...props
}: FormTextFieldProps<Values, Output>) {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState,
    } = useController({ control, name });
    return (
        <TextField
            ref={ref}
            value={String(value ?? '')}
            error={fieldState.error?.message ?? error}
            onBlur={onBlur}
            onChangeText={text => {
                onChange(text);
                onChangeText?.(text);
            }}
            {...props}
        />
    );
}

/** A multiline field of at most `TEXT_LIMITS.note` characters. */
export function FormNoteField<Values extends FieldValues, Output>(props: FormTextFieldProps<Values, Output>) {
    return <FormTextField multiline maxCharacters={TEXT_LIMITS.note} {...props} />;
}
