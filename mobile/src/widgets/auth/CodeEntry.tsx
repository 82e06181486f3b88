import { CodeInput } from '@features/auth/CodeInput';
import { findSignInCode } from '@features/auth/parse-code-input';
import { ResendCodeButton } from '@features/auth/ResendCodeButton';
import { SIGN_IN_CODE_LENGTH } from '@nookwell/contract';
import { hasErrorCode } from '@shared/api/errors';
import { useVerifyCode } from '@shared/hooks/auth/use-auth-mutations';
import { useErrorMessage } from '@shared/hooks/errors/use-error-message';
import { formatEmail } from '@shared/lib/format-email';
import { Banner, Button, ErrorNotice, Introduction, Screen, showToast } from '@shared/ui';
import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

interface CodeEntryProps {
    email: string;
    invite?: { inviteCode: string; displayName: string };
}

export function CodeEntry({ email, invite }: CodeEntryProps) {
    const { t } = useTranslation('auth');
    const getErrorMessage = useErrorMessage();
    const verifyCode = useVerifyCode();
    const [code, setCode] = useState('');
    const [isInviteOmitted, setIsInviteOmitted] = useState(false);
    const activeInvite = isInviteOmitted ? undefined : invite;

    const { error } = verifyCode;
    const isCodeRejected = hasErrorCode(error, 'invalid_code');
    const isInviteRejected = hasErrorCode(error, 'invite_invalid', 'already_member');

    function handleChange(nextCode: string) {
        if (verifyCode.isPending || nextCode === code) return;
        setCode(nextCode);
        if (nextCode.length === SIGN_IN_CODE_LENGTH) verifyCode.mutate({ email, code: nextCode, ...activeInvite });
        else verifyCode.reset();
    }

    async function pasteCode() {
        const pastedCode = findSignInCode(await getStringAsync());
        if (pastedCode) handleChange(pastedCode);
        else showToast(t('code.nothingToPaste'), 'danger');
    }

    // A rejected invite does not consume the sign-in code.
    function continueWithoutInvite() {
        setIsInviteOmitted(true);
        verifyCode.mutate({ email, code });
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
                        onPress={() => verifyCode.mutate({ email, code, ...activeInvite })}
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
                    title={getErrorMessage(error)}
                    message={t(hasErrorCode(error, 'invite_invalid') ? 'invite.invalidHelp' : 'invite.memberHelp')}
                />
            ) : (
                !isCodeRejected && <ErrorNotice error={error} />
            )}
            <Button
                variant="secondary"
                size="small"
                icon="clipboard"
                className="mt-1 self-center"
                label={t('code.paste')}
                onPress={pasteCode}
            />
            <ResendCodeButton email={email} onResent={() => handleChange('')} />
        </Screen>
    );
}
