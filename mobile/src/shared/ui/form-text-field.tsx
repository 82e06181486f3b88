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
