import { Button, ErrorNotice, showToast } from '@shared/ui';
import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

const COOLDOWN_SECONDS = 30;

/** Derives `remainingSeconds` from `startTime`, because timers are suspended while the app is in the background. */
function useCooldown() {
    const [startTime, setStartTime] = useState(Date.now);
    const [currentTime, setCurrentTime] = useState(startTime);
    const remainingSeconds = Math.max(0, COOLDOWN_SECONDS - Math.floor(Math.max(0, currentTime - startTime) / 1000));
    const isActive = remainingSeconds > 0;

    useEffect(() => {
        if (!isActive) return;
        const intervalId = setInterval(() => setCurrentTime(Date.now()), 1000);
        return () => clearInterval(intervalId);
    }, [isActive]);

    return { remainingSeconds, restartCooldown: () => setStartTime(Date.now()) };
}

interface ResendCodeButtonProps {
    email: string;
    requestCode: UseMutationResult<unknown, Error, string>;
    /** Makes this the main action, with no cooldown. */
    isCodeExpired: boolean;
    onResent: () => void;
}

export function ResendCodeButton({ email, requestCode, isCodeExpired, onResent }: ResendCodeButtonProps) {
    const { t } = useTranslation('auth');
    const { remainingSeconds, restartCooldown } = useCooldown();
    const isCoolingDown = remainingSeconds > 0 && !isCodeExpired;

    function handleSuccess() {
        restartCooldown();
        showToast(t('code.resent'));
        onResent();
    }

    return (
        <>
            <Button
                variant={isCodeExpired ? 'primary' : 'ghost'}
                size="small"
                label={isCoolingDown ? t('code.resendIn', { seconds: remainingSeconds }) : t('code.resend')}
                disabled={isCoolingDown}
                isLoading={requestCode.isPending}
                onPress={() => requestCode.mutate(email, { onSuccess: handleSuccess })}
            />
            <ErrorNotice error={requestCode.error} />
        </>
    );
}
