import { apiRoutes, type RoleChange } from '@nookwell/contract';
import { callApi } from '@shared/api/http-client';
import { invalidateRoutes, queryClient } from '@shared/api/queries';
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
async function refreshMembership(): Promise<void> {
    await Promise.all([refreshMe(), invalidatePeople()]);
}

export function useChangeRole(userId: string) {
    return useMutation({
        mutationFn: (body: RoleChange) => callApi(apiRoutes.changeRole, { params: { id: userId }, body }),
        onSuccess: refreshMembership,
    });
}

export function useRequestReassessment(userId: string) {
    return useMutation({
        mutationFn: () => callApi(apiRoutes.requestReassessment, { params: { id: userId } }),
        onSuccess: invalidatePeople,
    });
}

export function useRemovePerson(userId: string) {
    return useMutation({
        mutationFn: () => callApi(apiRoutes.removePerson, { params: { id: userId } }),
        onSuccess: invalidatePeople,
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
