import { Button, type ButtonProps } from './button';
import { ErrorNotice } from './error-notice';

interface MutationButtonProps extends Omit<ButtonProps, 'isLoading'> {
    mutation: { error: unknown; isPending: boolean };
}

/** A button that shows a spinner while `mutation` is pending, below the error of its last attempt. */
export function MutationButton({ mutation, ...buttonProps }: MutationButtonProps) {
    return (
        <>
            <ErrorNotice error={mutation.error} />
            <Button isLoading={mutation.isPending} {...buttonProps} />
        </>
    );
}
