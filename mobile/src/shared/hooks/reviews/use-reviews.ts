import { apiRoutes, type RouteRequest } from '@nookwell/contract';
import { useIsFocused } from '@react-navigation/native';
import { callApi } from '@shared/api/http-client';
import { createApiQuery, invalidateRoutes } from '@shared/api/queries';
import { useReviewQueue } from '@shared/hooks/compliance/use-compliance';
import { useHasScope, useMe } from '@shared/hooks/session';
import { useTeamFilter } from '@shared/hooks/teams/use-teams';
import { useMutation, useQuery } from '@tanstack/react-query';

/** The assessment after `assessmentId` in the review queue, skipping the user's own. */
export function useNextReview(assessmentId: string, isEnabled: boolean) {
    const { user } = useMe();
    const { data: queue = [] } = useReviewQueue(isEnabled);
    const followingReviews = queue.slice(queue.findIndex(({ id }) => id === assessmentId) + 1);
    return isEnabled ? followingReviews.find(({ userId }) => userId !== user.id) : undefined;
}

export function useLowRiskReviews() {
    const hasFullScope = useHasScope('all');
    return useQuery({
        ...createApiQuery(apiRoutes.listLowRiskReviews, { query: { teamId: useTeamFilter()?.id } }),
        enabled: useIsFocused() && hasFullScope,
        staleTime: 0,
    });
}

export function useSignOffLowRisk() {
    return useMutation({
        mutationFn: (assessmentIds: string[]) => callApi(apiRoutes.signOffLowRisk, { body: { assessmentIds } }),
        // Also after a failure, whose response may have been lost.
        onSettled: () =>
            void invalidateRoutes(
                apiRoutes.listReviews,
                apiRoutes.listLowRiskReviews,
                apiRoutes.getAssessment,
                apiRoutes.getFunnel
            ),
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
