import { apiRoutes, type InviteInput } from '@nookwell/contract';
import { useIsFocused } from '@react-navigation/native';
import { callApi } from '@shared/api/http-client';
import { createApiListQuery, createApiQuery, invalidateRoutes } from '@shared/api/queries';
import { useTeamFilter } from '@shared/hooks/teams/use-teams';
import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

const DELIVERY_POLL_INTERVAL_MS = 1000;
const LONG_DELIVERY_POLL_INTERVAL_MS = 15_000;
const LONG_DELIVERY_PENDING_COUNT = 100;
const PENDING_LIST_POLL_INTERVAL_MS = 5000;

function invalidateInvites(): Promise<void> {
    return invalidateRoutes(
        apiRoutes.getFunnel,
        apiRoutes.listFunnelEntries,
        apiRoutes.getReminderReach,
        apiRoutes.listInvites,
        apiRoutes.countPeople
    );
}

/** Polls while a listed invite's e-mail is pending. The previous rows stay on screen while a new `search` loads. */
export function useInvites(search: string) {
    return useInfiniteQuery({
        ...createApiListQuery(apiRoutes.listInvites, {
            query: { search: search || undefined, teamId: useTeamFilter()?.id },
        }),
        enabled: useIsFocused(),
        placeholderData: keepPreviousData,
        refetchInterval: ({ state }) =>
            state.data?.pages.some(page => page.items.some(invite => invite.mailStatus === 'pending'))
                ? PENDING_LIST_POLL_INTERVAL_MS
                : false,
    });
}

/** A mutation, because the lookup runs on a submit and its result must never come from the cache. */
export function useLeaverLookup() {
    return useMutation({
        mutationFn: async ({ email }: InviteInput) =>
            (await callApi(apiRoutes.listLeavers, { query: { email } })).items,
    });
}

export function useCreateInvite() {
    return useMutation({
        mutationFn: (body: InviteInput) => callApi(apiRoutes.createInvite, { body }),
        onSuccess: invalidateInvites,
    });
}

export function useResendInvite() {
    return useMutation({
        mutationFn: (id: string) => callApi(apiRoutes.resendInvite, { params: { id } }),
        onSettled: () => void invalidateInvites(),
    });
}

export function useRevokeInvite() {
    return useMutation({
        mutationFn: (id: string) => callApi(apiRoutes.revokeInvite, { params: { id } }),
        onSettled: () => void invalidateInvites(),
    });
}

/** Polls until no e-mail is pending. Counts from an earlier import are never reused. */
export function useInviteDelivery() {
    return useQuery({
        ...createApiQuery(apiRoutes.getInviteDelivery),
        gcTime: 0,
        refetchInterval: ({ state: { data } }) => {
            if (data?.pendingCount === 0) return false;
            return data && data.pendingCount > LONG_DELIVERY_PENDING_COUNT
                ? LONG_DELIVERY_POLL_INTERVAL_MS
                : DELIVERY_POLL_INTERVAL_MS;
        },
    });
}
