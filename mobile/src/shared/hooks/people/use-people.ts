import { apiRoutes, type PeopleFilter } from '@nookwell/contract';
import { useIsFocused } from '@react-navigation/native';
import { createApiListQuery, createApiQuery } from '@shared/api/queries';
import { useTeamFilter } from '@shared/hooks/teams/use-teams';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

/** The previous rows stay on screen while a new `search` loads. */
export function usePeople(filter: PeopleFilter, search: string) {
    const query = { filter, search: search || undefined, teamId: useTeamFilter()?.id };
    return useInfiniteQuery({
        ...createApiListQuery(apiRoutes.listPeople, { query }),
        enabled: useIsFocused(),
        placeholderData: keepPreviousData,
    });
}

export function usePeopleCounts() {
    const query = { teamId: useTeamFilter()?.id };
    return useQuery({ ...createApiQuery(apiRoutes.countPeople, { query }), enabled: useIsFocused() });
}

export function usePerson(userId: string) {
    return useQuery(createApiQuery(apiRoutes.getPerson, { params: { id: userId } }));
}

export function usePersonAssessments(userId: string) {
    return useInfiniteQuery({
        ...createApiListQuery(apiRoutes.listPersonAssessments, { params: { id: userId }, query: { limit: 5 } }),
        enabled: useIsFocused(),
        staleTime: 0,
    });
}

/** Each fetch is logged in the person's access history, so it runs only while the screen is focused. */
export function usePersonTraining(userId: string) {
    return useQuery({
        ...createApiQuery(apiRoutes.listPersonTraining, { params: { id: userId } }),
        enabled: useIsFocused(),
        staleTime: 0,
    });
}

/** Each fetch is logged in the person's access history, so it runs only while the screen is focused. */
export function usePersonCheckIns(userId: string) {
    return useInfiniteQuery({
        ...createApiListQuery(apiRoutes.listPersonCheckIns, { params: { id: userId } }),
        enabled: useIsFocused(),
    });
}
