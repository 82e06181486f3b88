import { apiRoutes, type Incident, type IncidentFollowUp, type IncidentMove } from '@nookwell/contract';
import { useIsFocused } from '@react-navigation/native';
import { callApi } from '@shared/api/http-client';
import { createApiListQuery, createApiQuery, invalidateRoutes } from '@shared/api/queries';
import { useFreshRecord } from '@shared/hooks/editors/use-fresh-record';
import { usePendingItems, useRejectedItems } from '@shared/hooks/offline-queue';
import { useHasScope } from '@shared/hooks/session';
import { useTeamFilter } from '@shared/hooks/teams/use-teams';
import type { RecordApi } from '@shared/lib/editors/record-writer';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

const POLL_INTERVAL_MS = 60_000;

/** The user's own records, and their reports that `query` does not hold yet, latest first. */
export function useOwnIncidents() {
    const query = useInfiniteQuery(
        createApiListQuery(apiRoutes.listIncidents, { query: { scope: 'own' } }, { isPersisted: true })
    );
    const queueItems = [...usePendingItems('incident', query.dataUpdatedAt), ...useRejectedItems('incident')];
    const storedLocalIds = query.data?.map(incident => incident.localId) ?? [];
    const pendingItems = queueItems
        .filter(({ request, targetId }) => !request.body.userId && !storedLocalIds.includes(targetId))
        .reverse();
    return { query, pendingItems };
}

// The queries below hold other people's data, so none is persisted.

export function useIncidents(filter: 'all' | 'new') {
    return useInfiniteQuery({
        ...createApiListQuery(apiRoutes.listIncidents, { query: { filter, teamId: useTeamFilter()?.id } }),
        enabled: useIsFocused(),
        staleTime: 0,
    });
}

/** Undefined until it has loaded, and outside the `workstation` scope. */
export function useNewIncidentCount(): number | undefined {
    const hasScope = useHasScope('workstation');
    const { data } = useQuery({
        ...createApiQuery(apiRoutes.countIncidents, { query: { teamId: useTeamFilter()?.id } }),
        enabled: useIsFocused() && hasScope,
        refetchInterval: POLL_INTERVAL_MS,
    });
    return hasScope ? data?.newCount : undefined;
}

/** Each fetch is logged in the person's access history, so it runs only while the screen is focused. */
export function useIncident(id: string) {
    return useQuery({
        ...createApiQuery(apiRoutes.getIncident, { params: { id } }),
        enabled: useIsFocused(),
        staleTime: 0,
    });
}

function fetchIncident(id: string): Promise<Incident> {
    return callApi(apiRoutes.getIncident, { params: { id } });
}

export function useFreshIncident(id: string) {
    return useFreshRecord(apiRoutes.getIncident, id, () => fetchIncident(id));
}

function invalidateIncidentQueries() {
    return invalidateRoutes(apiRoutes.getIncident, apiRoutes.listIncidents, apiRoutes.countIncidents);
}

/** Refetches after a rejection too, which means that the record has changed. */
export function useMoveIncident(id: string) {
    return useMutation({
        mutationFn: (body: IncidentMove) => callApi(apiRoutes.moveIncident, { params: { id }, body }),
        onSettled: () => void invalidateIncidentQueries(),
    });
}

export const followUpApi: RecordApi<Incident, IncidentFollowUp> = {
    fetchRecord: ({ id }) => fetchIncident(id),
    updateRecord: ({ id }, body) => callApi(apiRoutes.updateIncident, { params: { id }, body }),
    refreshQueries: invalidateIncidentQueries,
};
