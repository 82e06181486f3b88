import { apiRoutes, type RouteRequest } from '@nookwell/contract';
import { callApi } from '@shared/api/http-client';
import { useLanguage } from '@shared/hooks/locale/use-language';
import { createLocalId } from '@shared/lib/local-id';
import { RETRY_LOST_RESPONSE } from '@shared/lib/retry-lost-response';
import { refreshMe } from '@shared/lib/session/membership';
import { startSession } from '@shared/lib/session/session';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

/** A failure can follow a success whose response was lost, so the server is asked whether the membership exists. */
async function recoverMembership(options?: { hasJustJoined: boolean }): Promise<void> {
    const me = await callApi(apiRoutes.getMe).catch(() => undefined);
    if (me?.user) await refreshMe(options);
}

export function useRequestCode() {
    const language = useLanguage();
    return useMutation({
        mutationFn: (email: string) => callApi(apiRoutes.requestCode, { body: { email, language } }),
    });
}

/** Every attempt has the same `localId`, for which the server accepts a used code again after a lost response. */
export function useVerifyCode() {
    const language = useLanguage();
    const [localId] = useState(createLocalId);
    return useMutation({
        ...RETRY_LOST_RESPONSE,
        async mutationFn(body: RouteRequest<typeof apiRoutes.verifyCode>['body']) {
            const { token } = await callApi(apiRoutes.verifyCode, { body: { ...body, localId, language } });
            await startSession(token, { hasJustJoined: body.inviteCode !== undefined });
        },
    });
}

export function useAcceptInvite() {
    const language = useLanguage();
    return useMutation({
        mutationFn: (body: RouteRequest<typeof apiRoutes.acceptInvite>['body']) =>
            callApi(apiRoutes.acceptInvite, { body: { ...body, language } }),
        onSuccess: () => refreshMe({ hasJustJoined: true }),
        onError: () => recoverMembership({ hasJustJoined: true }),
    });
}

export function useCreateOrganisation() {
    const language = useLanguage();
    return useMutation({
        mutationFn: (body: RouteRequest<typeof apiRoutes.createOrganisation>['body']) =>
            callApi(apiRoutes.createOrganisation, { body: { ...body, language } }),
        onSuccess: () => refreshMe(),
        onError: () => recoverMembership(),
    });
}
