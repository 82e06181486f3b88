import { apiRoutes, type Team, type TeamCounts } from '@nookwell/contract';
import { createApiQuery, selectItems } from '@shared/api/queries';
import { useQuery } from '@tanstack/react-query';
import { create } from 'zustand';

const useTeamFilterStore = create<{ teamId?: string }>(() => ({}));

export function useTeams() {
    return useQuery({ ...createApiQuery(apiRoutes.listTeams), select: selectItems<Team> });
}

/** Undefined selects all teams. */
export function setTeamFilter(teamId: string | undefined): void {
    useTeamFilterStore.setState({ teamId });
}

/**
 * The team that every administrator screen is filtered by, or undefined for all teams. A selection that is not among
 * the organisation's teams, after a merge or another person's sign-in, counts as none.
 */
export function useTeamFilter(): Team | undefined {
    const teamId = useTeamFilterStore(state => state.teamId);
    const { data: teams } = useQuery({
        ...createApiQuery(apiRoutes.listTeams),
        select: selectItems<Team>,
        enabled: teamId !== undefined,
    });
    return teams?.find(team => team.id === teamId);
}

export function useTeamCounts() {
    return useQuery({ ...createApiQuery(apiRoutes.countTeamPeople), select: selectItems<TeamCounts>, staleTime: 0 });
}
