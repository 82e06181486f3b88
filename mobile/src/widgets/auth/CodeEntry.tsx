import { CodeInput } from '@features/auth/CodeInput';
import { PasteCodeButton } from '@features/auth/PasteCodeButton';
import { ResendCodeButton } from '@features/auth/ResendCodeButton';
import { SIGN_IN_CODE_LENGTH } from '@nookwell/contract';
import { hasErrorCode } from '@shared/api/errors';
import { useRequestCode, useVerifyCode } from '@shared/hooks/auth/use-auth-mutations';
import { useErrorMessage } from '@shared/hooks/errors/use-error-message';
import { formatEmail } from '@shared/lib/format-email';
import { Banner, Button, ErrorNotice, Introduction, Screen, Text } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

interface CodeEntryProps {
    email: string;
    invite?: { inviteCode: string; displayName: string };
}

const isCodeError = (error: unknown) => hasErrorCode(error, 'invalid_code', 'code_expired');

export function CodeEntry({ email, invite }: CodeEntryProps) {
    const { t } = useTranslation('auth');
    const getErrorMessage = useErrorMessage();
    const requestCode = useRequestCode();
    const verifyCode = useVerifyCode();
    const [code, setCode] = useState('');
    const [isInviteOmitted, setIsInviteOmitted] = useState(false);
    const activeInvite = isInviteOmitted ? undefined : invite;

    const { error } = verifyCode;
    const isCodeRejected = isCodeError(error);
    const isCodeExpired = hasErrorCode(error, 'code_expired');
    const isInviteInvalid = hasErrorCode(error, 'invite_invalid');
    const isInviteRejected = isInviteInvalid || hasErrorCode(error, 'already_member');

    function submitCode(submittedCode: string, submittedInvite: CodeEntryProps['invite']) {
        verifyCode.mutate(
            { email, code: submittedCode, ...submittedInvite },
            { onError: rejection => isCodeError(rejection) && setCode('') }
        );
    }

    function resetField() {
        if (verifyCode.isPending) return;
        setCode('');
        verifyCode.reset();
    }

    function handleChange(nextCode: string) {
        if (verifyCode.isPending || nextCode === code) return;
        setCode(nextCode);
        if (nextCode.length === SIGN_IN_CODE_LENGTH) submitCode(nextCode, activeInvite);
        else verifyCode.reset();
    }

    // A rejected invite does not consume the sign-in code.
    function continueWithoutInvite() {
        setIsInviteOmitted(true);
        submitCode(code, undefined);
    }

    return (
        <Screen
            footer={
                isInviteRejected ? (
                    <Button label={t('code.continueWithoutInvite')} onPress={continueWithoutInvite} />
                ) : (
                    <Button
                        label={t(activeInvite ? 'join.submit' : 'code.submit')}
                        disabled={code.length < SIGN_IN_CODE_LENGTH}
                        isLoading={verifyCode.isPending}
                        onPress={() => submitCode(code, activeInvite)}
                    />
                )
            }
        >
            <Introduction
                illustration="mailSent"
                title={t('code.title')}
                message={t('code.message', { email: formatEmail(email) })}
            />
            <CodeInput
                code={code}
                error={isCodeRejected ? getErrorMessage(error) : undefined}
                onChange={handleChange}
            />
            {isInviteRejected ? (
                <Banner
                    isAlert
                    tone="danger"
                    icon="alert-circle"
                    title={isInviteInvalid ? getErrorMessage(error) : t('otherOrganisation.title')}
                    message={t(isInviteInvalid ? 'invite.invalidHelp' : 'otherOrganisation.signedOutHelp')}
                />
            ) : (
                !isCodeRejected && <ErrorNotice error={error} />
            )}
            {!isCodeExpired && !isInviteRejected && <PasteCodeButton onPaste={handleChange} />}
            <ResendCodeButton
                email={email}
                requestCode={requestCode}
                isCodeExpired={isCodeExpired}
                onResent={resetField}
            />
            {!error && (
                <Text variant="caption" tone="muted" className="text-center">
                    {t('code.noMailHint')}
                </Text>
            )}
        </Screen>
    );
}
