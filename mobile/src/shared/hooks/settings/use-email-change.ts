import { apiRoutes } from '@nookwell/contract';
import { NetworkError } from '@shared/api/errors';
import { callApi } from '@shared/api/http-client';
import { refreshMe } from '@shared/lib/session/membership';
import { useMutation } from '@tanstack/react-query';

export function useRequestEmailChange() {
    return useMutation({ mutationFn: (email: string) => callApi(apiRoutes.requestEmailChange, { body: { email } }) });
}

/** The server accepts a repeat of a change that it has made, so a lost response is retried. */
export function useChangeEmail(email: string) {
    return useMutation({
        retry: (failureCount, error) => failureCount === 0 && error instanceof NetworkError,
        retryDelay: 0,
        mutationFn: (code: string) => callApi(apiRoutes.changeEmail, { body: { email, code } }),
        onSuccess: () => refreshMe(),
    });
}
