import { apiRoutes, type Team } from '@nookwell/contract';
import { ApiError } from '@shared/api/errors';
import { callApi } from '@shared/api/http-client';
import { queryClient, type ApiQueryKey } from '@shared/api/queries';
import type { RecordApi } from '@shared/lib/editors/record-writer';
import { useMutation } from '@tanstack/react-query';

/** Any administrator list or figure can depend on a team. The caller's own records, which are persisted, do not. */
export function invalidateTeams(): Promise<void> {
    return queryClient.invalidateQueries({
        predicate: ({ meta, queryKey }) =>
            !meta?.isPersisted && ['single', 'pages'].includes((queryKey as ApiQueryKey)[1]),
    });
}

async function findTeam(teamId: string): Promise<Team | undefined> {
    return (await callApi(apiRoutes.listTeams)).items.find(team => team.id === teamId);
}

export const teamApi: RecordApi<Team, { name: string }> = {
    fetchRecord: async ({ id }) => (await findTeam(id)) ?? Promise.reject(new ApiError(404, 'not_found')),
    updateRecord: ({ id }, body) => callApi(apiRoutes.renameTeam, { params: { id }, body }),
    refreshQueries: invalidateTeams,
};

export function useMergeTeam(team: Team) {
    return useMutation({
        mutationFn: (target: Team) =>
            callApi(apiRoutes.mergeTeam, {
                params: { id: team.id },
                body: { version: team.version, targetId: target.id, targetVersion: target.version },
            }),
        onSettled: () => void invalidateTeams(),
    });
}

export function useDeleteTeam({ id }: Team) {
    return useMutation({
        mutationFn: () => callApi(apiRoutes.deleteTeam, { params: { id } }),
        onSettled: () => void invalidateTeams(),
    });
}

/** Takes an existing team, the name of a new one, or undefined for none. */
export function useSetPersonTeam(userId: string, previousTeamId: string | null) {
    return useMutation({
        async mutationFn(choice: Team | string | undefined) {
            const team =
                typeof choice === 'string' ? await callApi(apiRoutes.createTeam, { body: { name: choice } }) : choice;
            await callApi(apiRoutes.setPersonTeam, {
                params: { id: userId },
                body: { teamId: team?.id ?? null, previousTeamId },
            });
        },
        onSettled: invalidateTeams,
    });
}
