import { apiRoutes, type RouteRequest, type SupportStatus } from '@nookwell/contract';
import { useIsFocused } from '@react-navigation/native';
import { callApi } from '@shared/api/http-client';
import { createApiListQuery, createApiQuery, invalidateRoutes, queryClient } from '@shared/api/queries';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { SUPPORT_POLL_INTERVAL_MS } from './use-open-support-requests';

type SupportUpdate = RouteRequest<typeof apiRoutes.updateSupportRequest>['body'];

const createRequestQuery = (id: string) => createApiQuery(apiRoutes.getSupportRequest, { params: { id } });

export function useSupportQueue(status: SupportStatus) {
    return useInfiniteQuery({
        ...createApiListQuery(apiRoutes.listSupportRequests, { query: { scope: 'queue', status } }),
        enabled: useIsFocused(),
        refetchInterval: SUPPORT_POLL_INTERVAL_MS,
        staleTime: 0,
    });
}

/** Reading is logged in the author's access history, so it runs only while the screen is focused. */
export function useSupportRequest(requestId: string) {
    return useQuery({
        ...createRequestQuery(requestId),
        enabled: useIsFocused(),
        refetchInterval: SUPPORT_POLL_INTERVAL_MS,
        // Without gcTime 0, a cached copy would still open after the author has deleted their data.
        gcTime: 0,
    });
}

export function useUpdateSupportRequest(requestId: string) {
    return useMutation({
        mutationFn: (body: SupportUpdate) =>
            callApi(apiRoutes.updateSupportRequest, { params: { id: requestId }, body }),
        async onSuccess(request) {
            const { queryKey } = createRequestQuery(requestId);
            await queryClient.cancelQueries({ queryKey });
            queryClient.setQueryData(queryKey, request);
        },
        // A rejection usually means that another administrator has closed the request.
        onError: () => void invalidateRoutes(apiRoutes.getSupportRequest),
        onSettled: () => void invalidateRoutes(apiRoutes.listSupportRequests, apiRoutes.getDashboard),
    });
}

export function useCloseExcessRequests() {
    return useMutation({
        mutationFn: (lastRequestId: string) =>
            callApi(apiRoutes.closeExcessRequests, { params: { id: lastRequestId } }),
        // A failure can be a lost response, after which the requests are closed too.
        onSettled: () =>
            invalidateRoutes(apiRoutes.getSupportRequest, apiRoutes.listSupportRequests, apiRoutes.getDashboard),
    });
}
