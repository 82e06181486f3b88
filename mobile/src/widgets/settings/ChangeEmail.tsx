import { EMAIL_INPUT_PROPS } from '@features/auth/input-props';
import { apiRoutes } from '@nookwell/contract';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useSchemaForm } from '@shared/hooks/forms/use-schema-form';
import { useMe } from '@shared/hooks/session';
import { useRequestEmailChange } from '@shared/hooks/settings/use-email-change';
import { formatEmail } from '@shared/lib/format-email';
import { refreshMe } from '@shared/lib/session/membership';
import { FormTextField, Hint, Introduction, MutationButton, Screen } from '@shared/ui';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

export function ChangeEmail() {
    const { t } = useTranslation(['settings', 'auth']);
    const navigation = useNavigation();
    const { user } = useMe();
    const form = useSchemaForm(apiRoutes.requestEmailChange.body, { email: '' });
    const requestCode = useRequestEmailChange();
    // The address may have changed on another phone, or through a request whose response was lost.
    useFocusEffect(useCallback(() => void refreshMe(), []));

    const submitForm = form.handleSubmit(({ email }) => {
        if (requestCode.isPending) return;
        if (email === user.email) return form.setError('email', { message: t('email.unchanged') });
        requestCode.mutate(email, { onSuccess: () => navigation.navigate('ConfirmEmail', { email }) });
    });

    return (
        <Screen footer={<MutationButton mutation={requestCode} label={t('auth:signIn.submit')} onPress={submitForm} />}>
            <Introduction title={t('email.title')} message={t('email.message', { email: formatEmail(user.email) })} />
            <FormTextField
                autoFocus
                control={form.control}
                name="email"
                label={t('email.label')}
                placeholder="name@example.com"
                enterKeyHint="send"
                onSubmitEditing={() => submitForm()}
                {...EMAIL_INPUT_PROPS}
            />
            <Hint icon="eye" text={t('email.hint')} />
        </Screen>
    );
}
