import { apiRoutes } from '@nookwell/contract';
import { callApi } from '@shared/api/http-client';
import { createApiListQuery } from '@shared/api/queries';
import { refreshMembership } from '@shared/hooks/people/use-person-mutations';
import { keepPreviousData, useInfiniteQuery, useMutation } from '@tanstack/react-query';

/** The administrators, or with `search` every member who matches it. Both include the owner. */
export function useOwnerCandidates(search: string) {
    const query = search ? { search } : { filter: 'administrators' as const };
    return useInfiniteQuery({
        ...createApiListQuery(apiRoutes.listPeople, { query }),
        placeholderData: keepPreviousData,
        staleTime: 0,
    });
}

/** A failure can follow a success whose response was lost, so the server is asked for the person's role. */
async function transferOwnership(userId: string): Promise<void> {
    try {
        await callApi(apiRoutes.transferOwnership, { body: { userId } });
    } catch (error) {
        const person = await callApi(apiRoutes.getPerson, { params: { id: userId } }).catch(() => undefined);
        if (person?.role !== 'owner') throw error;
    }
}

export function useOwnershipTransfer() {
    return useMutation({ mutationFn: transferOwnership, onSettled: refreshMembership });
}
