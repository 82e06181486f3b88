import { apiRoutes, type RoleChange } from '@nookwell/contract';
import { callApi } from '@shared/api/http-client';
import { invalidateRoutes, queryClient } from '@shared/api/queries';
import { RETRY_LOST_RESPONSE } from '@shared/lib/retry-lost-response';
import { refreshMe } from '@shared/lib/session/membership';
import { useMutation } from '@tanstack/react-query';

function invalidatePeople(): Promise<void> {
    return invalidateRoutes(
        apiRoutes.getPerson,
        apiRoutes.listPeople,
        apiRoutes.countPeople,
        apiRoutes.listAdministrators,
        apiRoutes.listOpenRisks,
        apiRoutes.listReviews,
        apiRoutes.listActions,
        apiRoutes.listSupportRequests,
        apiRoutes.getCheckInDay,
        apiRoutes.listDayAbsences,
        apiRoutes.listAuditEvents
    );
}

/** The change can affect the caller's own role or the organisation's deletion count. */
export async function refreshMembership(): Promise<void> {
    await Promise.all([refreshMe(), invalidatePeople()]);
}

/** Another administrator may have changed the person, or the change succeeded and its response was lost. */
function refreshAfterError(): void {
    void invalidatePeople();
}

export function useChangeRole(userId: string) {
    return useMutation({
        ...RETRY_LOST_RESPONSE,
        mutationFn: (body: RoleChange) => callApi(apiRoutes.changeRole, { params: { id: userId }, body }),
        onSuccess: refreshMembership,
        onError: refreshAfterError,
    });
}

export function useRequestReassessment(userId: string) {
    return useMutation({
        mutationFn: () => callApi(apiRoutes.requestReassessment, { params: { id: userId } }),
        onSuccess: invalidatePeople,
        onError: refreshAfterError,
    });
}

export function useRemovePerson(userId: string) {
    return useMutation({
        ...RETRY_LOST_RESPONSE,
        mutationFn: () => callApi(apiRoutes.removePerson, { params: { id: userId } }),
        onSuccess: invalidatePeople,
        onError: refreshAfterError,
    });
}

export function useDeletePersonData(userId: string) {
    return useMutation({
        mutationFn: () => callApi(apiRoutes.deletePersonData, { params: { id: userId } }),
        onSuccess() {
            // A cached copy of a deleted record would otherwise stay on screen when its refetch returns 404.
            queryClient.removeQueries({
                predicate: query => query.getObserversCount() === 0 && !query.meta?.isPersisted,
            });
            void refreshMembership();
        },
    });
}
