import { apiRoutes } from '@nookwell/contract';
import { callApi } from '@shared/api/http-client';
import { RETRY_LOST_RESPONSE } from '@shared/lib/retry-lost-response';
import { refreshMe } from '@shared/lib/session/membership';
import { useMutation } from '@tanstack/react-query';

export function useRequestEmailChange() {
    return useMutation({ mutationFn: (email: string) => callApi(apiRoutes.requestEmailChange, { body: { email } }) });
}

export function useChangeEmail(email: string) {
    return useMutation({
        ...RETRY_LOST_RESPONSE,
        mutationFn: (code: string) => callApi(apiRoutes.changeEmail, { body: { email, code } }),
        onSuccess: () => refreshMe(),
    });
}
