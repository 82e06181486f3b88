import { INVITE_CODE_INPUT_PROPS, NAME_INPUT_PROPS } from '@features/auth/input-props';
import { inviteAcceptanceSchema, TEXT_LIMITS } from '@nookwell/contract';
import { hasErrorCode } from '@shared/api/errors';
import { useAcceptInvite } from '@shared/hooks/auth/use-auth-mutations';
import { useReceivedInvites } from '@shared/hooks/auth/use-received-invites';
import { useErrorMessage } from '@shared/hooks/errors/use-error-message';
import { useSchemaForm } from '@shared/hooks/forms/use-schema-form';
import { formatEmail } from '@shared/lib/format-email';
import { getNextFieldProps } from '@shared/lib/get-next-field-props';
import { Banner, Button, ErrorNotice, FormTextField, Introduction, Screen } from '@shared/ui';
import { useTranslation } from 'react-i18next';

/** Joining with an address that is already verified. */
export function Join({ inviteCode = '' }: { inviteCode?: string }) {
    const { t } = useTranslation('auth');
    const getErrorMessage = useErrorMessage();
    const receivedInvite = useReceivedInvites().data?.find(invite => invite.code === inviteCode);
    const form = useSchemaForm(
        inviteAcceptanceSchema,
        { inviteCode, displayName: '' },
        { inviteCode: t('invite.codeFormat') }
    );
    const acceptInvite = useAcceptInvite();
    const { error } = acceptInvite;

    const submitForm = form.handleSubmit(values => {
        if (!acceptInvite.isPending) acceptInvite.mutate(values);
    });

    return (
        <Screen
            footer={
                <>
                    {hasErrorCode(error, 'invite_invalid') ? (
                        <Banner
                            isAlert
                            tone="danger"
                            icon="alert-circle"
                            title={getErrorMessage(error)}
                            message={t('invite.invalidHelp')}
                        />
                    ) : (
                        <ErrorNotice error={error} />
                    )}
                    <Button label={t('join.submit')} isLoading={acceptInvite.isPending} onPress={submitForm} />
                </>
            }
        >
            <Introduction
                illustration="people"
                title={receivedInvite ? t('join.title', { name: receivedInvite.organisationName }) : t('invite.title')}
                message={
                    receivedInvite
                        ? t('join.message', { email: formatEmail(receivedInvite.inviterEmail) })
                        : t('invite.message')
                }
            />
            {!receivedInvite && (
                <FormTextField
                    control={form.control}
                    name="inviteCode"
                    label={t('fields.inviteCode')}
                    {...getNextFieldProps(form, 'displayName')}
                    {...INVITE_CODE_INPUT_PROPS}
                />
            )}
            <FormTextField
                control={form.control}
                name="displayName"
                label={t('fields.displayName')}
                hint={t('fields.displayNameHint')}
                maxCharacters={TEXT_LIMITS.name}
                enterKeyHint="go"
                onSubmitEditing={() => submitForm()}
                {...NAME_INPUT_PROPS}
            />
        </Screen>
    );
}
