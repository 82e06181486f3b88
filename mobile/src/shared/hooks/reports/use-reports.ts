import { apiRoutes, type RouteRequest } from '@nookwell/contract';
import { useIsFocused } from '@react-navigation/native';
import { createApiListQuery, createApiQuery } from '@shared/api/queries';
import { useTeamFilter } from '@shared/hooks/teams/use-teams';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

export type OpenRiskFilter = Pick<
    RouteRequest<typeof apiRoutes.listOpenRisks>['query'],
    'colour' | 'section' | 'title'
>;

/** Each fetch is logged in the listed people's access history, so it runs only while the screen is focused. */
export function useOpenRisks(filter: OpenRiskFilter) {
    return useInfiniteQuery({
        ...createApiListQuery(apiRoutes.listOpenRisks, { query: { ...filter, teamId: useTeamFilter()?.id } }),
        enabled: useIsFocused(),
        staleTime: 0,
    });
}

export function useInsights() {
    return useQuery(createApiQuery(apiRoutes.getInsights, { query: { teamId: useTeamFilter()?.id } }));
}

/** Most edits add an event, so the log is refetched whenever it is opened. */
export function useAuditEvents() {
    return useInfiniteQuery({ ...createApiListQuery(apiRoutes.listAuditEvents), staleTime: 0 });
}
