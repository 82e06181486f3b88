import { CodeInput } from '@features/auth/CodeInput';
import { PasteCodeButton } from '@features/auth/PasteCodeButton';
import { ResendCodeButton } from '@features/auth/ResendCodeButton';
import { SIGN_IN_CODE_LENGTH } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { hasErrorCode } from '@shared/api/errors';
import { useErrorMessage } from '@shared/hooks/errors/use-error-message';
import { useChangeEmail, useRequestEmailChange } from '@shared/hooks/settings/use-email-change';
import { formatEmail } from '@shared/lib/format-email';
import { Button, EmptyState, ErrorNotice, Introduction, Screen, showToast } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

export function ConfirmEmail({ email }: { email: string }) {
    const { t } = useTranslation(['settings', 'auth']);
    const navigation = useNavigation();
    const getErrorMessage = useErrorMessage();
    const requestCode = useRequestEmailChange();
    const changeEmail = useChangeEmail(email);
    const [typedCode, setTypedCode] = useState('');
    const { error, isPending } = changeEmail;
    const isCodeExpired = hasErrorCode(error, 'code_expired');
    const isCodeRejected = isCodeExpired || hasErrorCode(error, 'invalid_code');
    const code = isCodeRejected ? '' : typedCode;

    function handleSuccess() {
        showToast(t('email.changed'));
        navigation.navigate('Settings', undefined, { pop: true });
    }

    function handleChange(nextCode: string) {
        if (isPending) return;
        setTypedCode(nextCode);
        if (nextCode.length === SIGN_IN_CODE_LENGTH) changeEmail.mutate(nextCode, { onSuccess: handleSuccess });
        else changeEmail.reset();
    }

    if (hasErrorCode(error, 'already_member')) {
        return (
            <Screen footer={<Button label={t('email.chooseAnother')} onPress={() => navigation.goBack()} />}>
                <EmptyState
                    illustration="people"
                    title={t('email.takenTitle')}
                    message={t('email.takenMessage', { email: formatEmail(email) })}
                />
            </Screen>
        );
    }
    return (
        <Screen
            footer={
                <Button
                    label={t('email.confirm')}
                    disabled={code.length < SIGN_IN_CODE_LENGTH}
                    isLoading={isPending}
                    onPress={() => handleChange(code)}
                />
            }
        >
            <Introduction
                illustration="mailSent"
                title={t('auth:code.title')}
                message={t('auth:code.message', { email: formatEmail(email) })}
            />
            <CodeInput
                code={code}
                error={isCodeRejected ? getErrorMessage(error) : undefined}
                onChange={handleChange}
            />
            {!isCodeRejected && <ErrorNotice error={error} />}
            {!isCodeExpired && <PasteCodeButton onPaste={handleChange} />}
            <ResendCodeButton
                email={email}
                requestCode={requestCode}
                isCodeExpired={isCodeExpired}
                onResent={() => handleChange('')}
            />
        </Screen>
    );
}
