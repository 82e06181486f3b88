import { apiRoutes, type DayCheckInsQuery } from '@nookwell/contract';
import { useIsFocused } from '@react-navigation/native';
import { createApiListQuery, createApiQuery } from '@shared/api/queries';
import { useTeamFilter } from '@shared/hooks/teams/use-teams';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

const POLL_OPTIONS = { refetchInterval: 60_000 };

export function useCheckInDay(date: string) {
    return useQuery({
        ...createApiQuery(apiRoutes.getCheckInDay, { params: { date }, query: { teamId: useTeamFilter()?.id } }),
        ...POLL_OPTIONS,
        enabled: useIsFocused(),
    });
}

/** Reading is logged in the listed people's access history, so it runs only while the screen is focused. */
export function useDayCheckIns(date: string, filter: DayCheckInsQuery['filter'], isEnabled: boolean) {
    return useInfiniteQuery({
        ...createApiListQuery(apiRoutes.listDayCheckIns, {
            params: { date },
            query: { filter, teamId: useTeamFilter()?.id },
        }),
        ...POLL_OPTIONS,
        enabled: useIsFocused() && isEnabled,
    });
}

export function useDayAbsences(date: string, isEnabled: boolean) {
    return useInfiniteQuery({
        ...createApiListQuery(apiRoutes.listDayAbsences, { params: { date }, query: { teamId: useTeamFilter()?.id } }),
        ...POLL_OPTIONS,
        enabled: useIsFocused() && isEnabled,
    });
}
