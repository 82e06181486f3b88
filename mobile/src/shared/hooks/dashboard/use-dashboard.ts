import { apiRoutes } from '@nookwell/contract';
import { useIsFocused } from '@react-navigation/native';
import { createApiQuery } from '@shared/api/queries';
import { useTeamFilter } from '@shared/hooks/teams/use-teams';
import { useQuery } from '@tanstack/react-query';

const REFRESH_INTERVAL_MS = 60_000;

/** Almost every edit changes a figure, so the data is refetched whenever its screen gains focus. */
export function useDashboard() {
    return useQuery({
        ...createApiQuery(apiRoutes.getDashboard, { query: { teamId: useTeamFilter()?.id } }),
        enabled: useIsFocused(),
        refetchInterval: REFRESH_INTERVAL_MS,
        staleTime: 0,
    });
}
