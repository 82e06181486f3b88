import { apiRoutes, type RouteRequest } from '@nookwell/contract';
import { useIsFocused } from '@react-navigation/native';
import { callApi } from '@shared/api/http-client';
import { createApiListQuery, createApiQuery, invalidateRoutes } from '@shared/api/queries';
import { useMe } from '@shared/hooks/session';
import { useTeamFilter } from '@shared/hooks/teams/use-teams';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

// These queries hold other people's data, so none is persisted.

export function useReviewQueue(isEnabled = true) {
    const query = { teamId: useTeamFilter()?.id };
    return useInfiniteQuery({
        ...createApiListQuery(apiRoutes.listReviews, { query }),
        enabled: useIsFocused() && isEnabled,
        staleTime: 0,
    });
}

/** The assessment after `assessmentId` in the review queue, skipping the user's own. */
export function useNextReview(assessmentId: string, isEnabled: boolean) {
    const { user } = useMe();
    const { data: queue = [] } = useReviewQueue(isEnabled);
    const followingReviews = queue.slice(queue.findIndex(({ id }) => id === assessmentId) + 1);
    return isEnabled ? followingReviews.find(({ userId }) => userId !== user.id) : undefined;
}

export function useLowRiskReviews() {
    return useQuery({
        ...createApiQuery(apiRoutes.listLowRiskReviews, { query: { teamId: useTeamFilter()?.id } }),
        enabled: useIsFocused(),
        staleTime: 0,
    });
}

/** Also runs after a failure: the response may have been lost, or another administrator was first. */
function invalidateReviewQueries(): void {
    void invalidateRoutes(
        apiRoutes.getAssessment,
        apiRoutes.getAssessmentState,
        apiRoutes.listReviews,
        apiRoutes.listLowRiskReviews,
        apiRoutes.listAssessments,
        apiRoutes.listPersonAssessments,
        apiRoutes.getDashboard,
        apiRoutes.getFunnel
    );
}

export function useSignOff(id: string) {
    return useMutation({
        mutationFn: (body: RouteRequest<typeof apiRoutes.signOffAssessment>['body']) =>
            callApi(apiRoutes.signOffAssessment, { params: { id }, body }),
        onSettled: invalidateReviewQueries,
    });
}

export function useSignOffLowRisk() {
    return useMutation({
        mutationFn: (assessmentIds: string[]) => callApi(apiRoutes.signOffLowRisk, { body: { assessmentIds } }),
        onSettled: invalidateReviewQueries,
    });
}

export function useReviewDate(userId: string) {
    return useQuery({
        ...createApiQuery(apiRoutes.getReviewDate, { params: { id: userId } }),
        enabled: useIsFocused(),
        staleTime: 0,
    });
}

export function useSetReviewDate(userId: string) {
    return useMutation({
        mutationFn: (body: RouteRequest<typeof apiRoutes.setReviewDate>['body']) =>
            callApi(apiRoutes.setReviewDate, { params: { id: userId }, body }),
        onSettled: () => invalidateRoutes(apiRoutes.getReviewDate, apiRoutes.getPerson),
    });
}
