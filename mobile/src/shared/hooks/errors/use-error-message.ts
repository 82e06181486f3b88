import { ApiError, NetworkError } from '@shared/api/errors';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

const MAX_RETRY_MINUTES = 90;

/** Returns a function that maps any thrown value to translated text. The API's own message is never shown. */
export function useErrorMessage(): (error: unknown) => string {
    const { t } = useTranslation('errors');
    return useCallback(
        error => {
            if (error instanceof NetworkError) return t('network');
            if (!(error instanceof ApiError)) return t('unknown');
            if (error.reason === 'open_action_exists') return t('openActionExists');
            if (error.code !== 'rate_limited' || !error.retryAfterSeconds) return t(`codes.${error.code}`);

            const minuteCount = Math.ceil(error.retryAfterSeconds / 60);
            return minuteCount <= MAX_RETRY_MINUTES
                ? t('retryInMinutes', { count: minuteCount })
                : t('retryInHours', { count: Math.ceil(minuteCount / 60) });
        },
        [t]
    );
}
