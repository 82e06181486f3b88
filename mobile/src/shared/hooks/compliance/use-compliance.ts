import { apiRoutes, type Action, type ActionFilter, type RouteRequest } from '@nookwell/contract';
import { useIsFocused } from '@react-navigation/native';
import { callApi } from '@shared/api/http-client';
import { createApiListQuery, invalidateRoutes } from '@shared/api/queries';
import { useFreshRecord } from '@shared/hooks/editors/use-fresh-record';
import { useTeamFilter } from '@shared/hooks/teams/use-teams';
import type { RecordApi } from '@shared/lib/editors/record-writer';
import { useInfiniteQuery } from '@tanstack/react-query';

// These queries hold other people's data, so none is persisted.

export function invalidateRiskQueries(): Promise<void> {
    return invalidateRoutes(
        apiRoutes.getAssessment,
        apiRoutes.getAssessmentState,
        apiRoutes.getRiskRecord,
        apiRoutes.listActions,
        apiRoutes.listOpenRisks,
        apiRoutes.listUncheckedRisks,
        apiRoutes.getFollowUpCounts,
        apiRoutes.getDashboard
    );
}

/** Each fetch is logged in the listed people's access history, so it runs only while the screen is focused. */
export function useActions(status: ActionFilter) {
    return useInfiniteQuery({
        ...createApiListQuery(apiRoutes.listActions, { query: { status, teamId: useTeamFilter()?.id } }),
        enabled: useIsFocused(),
        staleTime: 0,
    });
}

function fetchAction(id: string) {
    return callApi(apiRoutes.getAction, { params: { id } });
}

export const actionApi: RecordApi<Action, Omit<RouteRequest<typeof apiRoutes.updateAction>['body'], 'version'>> = {
    fetchRecord: ({ id }) => fetchAction(id),
    updateRecord: ({ id }, body) => callApi(apiRoutes.updateAction, { params: { id }, body }),
    // The sheet closes without waiting for the lists.
    refreshQueries: async () => void invalidateRiskQueries(),
};

export function useFreshAction(id: string) {
    return useFreshRecord(apiRoutes.getAction, id, () => fetchAction(id));
}
