import { EMAIL_INPUT_PROPS, INVITE_CODE_INPUT_PROPS, NAME_INPUT_PROPS } from '@features/auth/input-props';
import { emailSchema, inviteAcceptanceSchema, TEXT_LIMITS } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useRequestCode } from '@shared/hooks/auth/use-auth-mutations';
import { useSchemaForm } from '@shared/hooks/forms/use-schema-form';
import { getNextFieldProps } from '@shared/lib/get-next-field-props';
import { FormTextField, Introduction, MutationButton, Screen } from '@shared/ui';
import { useTranslation } from 'react-i18next';

const inviteEntrySchema = inviteAcceptanceSchema.omit({ language: true }).extend({ email: emailSchema });

/** Joining while signed out: the invite is redeemed together with the sign-in code. */
export function InviteEntry({ inviteCode = '' }: { inviteCode?: string }) {
    const { t } = useTranslation('auth');
    const navigation = useNavigation();
    const form = useSchemaForm(
        inviteEntrySchema,
        { inviteCode, email: '', displayName: '' },
        { inviteCode: t('invite.codeFormat') }
    );
    const requestCode = useRequestCode();

    const submitForm = form.handleSubmit(({ email, ...invite }) => {
        if (requestCode.isPending) return;
        requestCode.mutate(email, { onSuccess: () => navigation.navigate('CodeEntry', { email, invite }) });
    });

    return (
        <Screen footer={<MutationButton mutation={requestCode} label={t('signIn.submit')} onPress={submitForm} />}>
            <Introduction illustration="people" title={t('invite.title')} message={t('invite.message')} />
            <FormTextField
                control={form.control}
                name="inviteCode"
                label={t('fields.inviteCode')}
                {...getNextFieldProps(form, 'email')}
                {...INVITE_CODE_INPUT_PROPS}
            />
            <FormTextField
                control={form.control}
                name="email"
                label={t('fields.email')}
                hint={t('invite.emailHint')}
                {...getNextFieldProps(form, 'displayName')}
                {...EMAIL_INPUT_PROPS}
            />
            <FormTextField
                control={form.control}
                name="displayName"
                label={t('fields.displayName')}
                maxCharacters={TEXT_LIMITS.name}
                enterKeyHint="send"
                onSubmitEditing={() => submitForm()}
                {...NAME_INPUT_PROPS}
            />
        </Screen>
    );
}
