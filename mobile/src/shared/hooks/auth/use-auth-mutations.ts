import { apiRoutes, type RouteRequest } from '@nookwell/contract';
import { hasErrorCode } from '@shared/api/errors';
import { callApi } from '@shared/api/http-client';
import { useLanguage } from '@shared/hooks/locale/use-language';
import { refreshMe } from '@shared/lib/session/membership';
import { startSession } from '@shared/lib/session/session';
import { useMutation } from '@tanstack/react-query';

/** `already_member` follows an earlier attempt whose response was lost, so the membership is refetched. */
async function recoverMembership(error: unknown, options?: { hasJustJoined: boolean }): Promise<void> {
    if (hasErrorCode(error, 'already_member')) await refreshMe(options);
}

export function useRequestCode() {
    const language = useLanguage();
    return useMutation({
        mutationFn: (email: string) => callApi(apiRoutes.requestCode, { body: { email, language } }),
    });
}

export function useVerifyCode() {
    const language = useLanguage();
    return useMutation({
        async mutationFn(body: RouteRequest<typeof apiRoutes.verifyCode>['body']) {
            const { token } = await callApi(apiRoutes.verifyCode, { body: { ...body, language } });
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
        onError: error => recoverMembership(error, { hasJustJoined: true }),
    });
}

export function useCreateOrganisation() {
    const language = useLanguage();
    return useMutation({
        mutationFn: (body: RouteRequest<typeof apiRoutes.createOrganisation>['body']) =>
            callApi(apiRoutes.createOrganisation, { body: { ...body, language } }),
        onSuccess: () => refreshMe(),
        onError: error => recoverMembership(error),
    });
}
