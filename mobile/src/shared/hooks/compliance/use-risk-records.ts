import { apiRoutes, type RouteRequest } from '@nookwell/contract';
import { useIsFocused } from '@react-navigation/native';
import { callApi } from '@shared/api/http-client';
import { createApiListQuery, createApiQuery } from '@shared/api/queries';
import { useTeamFilter } from '@shared/hooks/teams/use-teams';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { invalidateRiskQueries } from './use-compliance';

// These queries hold other people's data, so none is persisted. A fetch that names people is logged in their access
// history, so each runs only while its screen is focused.

const REFRESH_INTERVAL_MS = 60_000;

export function useRiskRecord(id: string) {
    return useQuery({
        ...createApiQuery(apiRoutes.getRiskRecord, { params: { id } }),
        enabled: useIsFocused(),
        staleTime: 0,
    });
}

export function useUncheckedRisks() {
    return useInfiniteQuery({
        ...createApiListQuery(apiRoutes.listUncheckedRisks, { query: { teamId: useTeamFilter()?.id } }),
        enabled: useIsFocused(),
        staleTime: 0,
    });
}

export function useFollowUpCounts() {
    return useQuery({
        ...createApiQuery(apiRoutes.getFollowUpCounts, { query: { teamId: useTeamFilter()?.id } }),
        enabled: useIsFocused(),
        refetchInterval: REFRESH_INTERVAL_MS,
        staleTime: 0,
    });
}

/** Refetches after a rejection too, which means that the record has changed. */
function useRiskMutation<Body>(mutationFn: (body: Body) => Promise<unknown>) {
    return useMutation({ mutationFn, onSettled: () => void invalidateRiskQueries() });
}

export function useAssignAction(id: string) {
    return useRiskMutation((body: RouteRequest<typeof apiRoutes.assignAction>['body']) =>
        callApi(apiRoutes.assignAction, { params: { id }, body })
    );
}

export function useConfirmRisk(id: string) {
    return useRiskMutation((body: RouteRequest<typeof apiRoutes.confirmRisk>['body']) =>
        callApi(apiRoutes.confirmRisk, { params: { id }, body })
    );
}

export function useReopenRisk(id: string) {
    return useRiskMutation((body: RouteRequest<typeof apiRoutes.reopenRisk>['body']) =>
        callApi(apiRoutes.reopenRisk, { params: { id }, body })
    );
}
