import { useRequestCode } from '@shared/hooks/auth/use-auth-mutations';
import { Button, ErrorNotice, showToast } from '@shared/ui';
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

export function ResendCodeButton({ email, onResent }: { email: string; onResent: () => void }) {
    const { t } = useTranslation('auth');
    const requestCode = useRequestCode();
    const { remainingSeconds, restartCooldown } = useCooldown();

    function handleSuccess() {
        restartCooldown();
        showToast(t('code.resent'));
        onResent();
    }

    return (
        <>
            <Button
                variant="ghost"
                size="small"
                label={remainingSeconds > 0 ? t('code.resendIn', { seconds: remainingSeconds }) : t('code.resend')}
                disabled={remainingSeconds > 0}
                isLoading={requestCode.isPending}
                onPress={() => requestCode.mutate(email, { onSuccess: handleSuccess })}
            />
            <ErrorNotice error={requestCode.error} />
        </>
    );
}
