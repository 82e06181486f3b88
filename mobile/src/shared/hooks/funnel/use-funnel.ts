import { apiRoutes, type FunnelFilter, type TeamFunnel } from '@nookwell/contract';
import { useIsFocused } from '@react-navigation/native';
import { createApiListQuery, createApiQuery, selectItems } from '@shared/api/queries';
import { useHasScope } from '@shared/hooks/session';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

const REFRESH_INTERVAL_MS = 60_000;
const PENDING_POLL_INTERVAL_MS = 5000;

// Other people's actions change these figures, so each query is refetched whenever its screen gains focus.

/** Has no data outside the `workstation` scope. */
export function useFunnel(teamId: string | undefined) {
    const hasScope = useHasScope('workstation');
    return useQuery({
        ...createApiQuery(apiRoutes.getFunnel, { query: { teamId } }),
        enabled: useIsFocused() && hasScope,
        refetchInterval: REFRESH_INTERVAL_MS,
        staleTime: 0,
    });
}

/** Polls while a listed invite's e-mail is pending. The previous rows stay on screen while a new `search` loads. */
export function useFunnelEntries(filter: FunnelFilter, search: string, teamId: string | undefined) {
    const query = { filter, search: search || undefined, teamId };
    return useInfiniteQuery({
        ...createApiListQuery(apiRoutes.listFunnelEntries, { query }),
        enabled: useIsFocused(),
        placeholderData: keepPreviousData,
        refetchInterval: ({ state }) =>
            state.data?.pages.some(({ items }) =>
                items.some(item => item.type === 'invite' && item.mailStatus === 'pending')
            )
                ? PENDING_POLL_INTERVAL_MS
                : false,
        staleTime: 0,
    });
}

export function useTeamFunnels() {
    return useQuery({
        ...createApiQuery(apiRoutes.listTeamFunnels),
        select: selectItems<TeamFunnel>,
        enabled: useIsFocused(),
        staleTime: 0,
    });
}
