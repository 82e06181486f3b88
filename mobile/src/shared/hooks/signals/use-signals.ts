import { apiRoutes, type SignalContactInput } from '@nookwell/contract';
import { useIsFocused } from '@react-navigation/native';
import { callApi } from '@shared/api/http-client';
import { createApiListQuery, createApiQuery, invalidateRoutes, queryClient } from '@shared/api/queries';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

// These queries hold other people's data, so none is persisted.

const POLL_INTERVAL_MS = 60_000;

export function useSignals(limit?: number) {
    return useInfiniteQuery({
        ...createApiListQuery(apiRoutes.listSignals, { query: { limit } }),
        enabled: useIsFocused(),
        refetchInterval: POLL_INTERVAL_MS,
        staleTime: 0,
    });
}

function createEntryQuery(id: string) {
    return createApiQuery(apiRoutes.getSignalEntry, { params: { id } });
}

/** Each fetch is logged in the person's access history, so it runs only while the screen is focused. */
export function useSignalEntry(userId: string) {
    return useQuery({ ...createEntryQuery(userId), enabled: useIsFocused(), staleTime: 0 });
}

export function useRecordContact(userId: string) {
    return useMutation({
        mutationFn: (body: SignalContactInput) => callApi(apiRoutes.recordContact, { params: { id: userId }, body }),
        async onSuccess(entry) {
            const { queryKey } = createEntryQuery(userId);
            await queryClient.cancelQueries({ queryKey });
            queryClient.setQueryData(queryKey, entry);
        },
        onSettled: () => void invalidateRoutes(apiRoutes.listSignals),
    });
}
