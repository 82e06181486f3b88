import { apiRoutes } from '@nookwell/contract';
import { useIsFocused } from '@react-navigation/native';
import { createApiQuery, queryClient } from '@shared/api/queries';
import type { QueryState } from '@shared/ui/query-view';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAssessmentHistory } from './use-assessment-history';
import { useLatestAssessment, type LocalAssessment } from './use-assessment-state';

const MAX_PREFETCHED_ASSESSMENT_COUNT = 3;

function createAssessmentQuery(id: string, { isOwn }: { isOwn: boolean }) {
    return createApiQuery(apiRoutes.getAssessment, { params: { id } }, { isPersisted: isOwn });
}

/** Any submitted assessment. It is persisted only when the user's own history lists it. */
export function useAssessmentDetail(id: string): QueryState<LocalAssessment> {
    const { query: stateQuery, assessment: latest } = useLatestAssessment();
    const isLatest = latest?.id === id;
    const isOwn = useAssessmentHistory().data?.some(assessment => assessment.id === id) ?? false;
    // Each fetch is logged in the author's access history, so it runs only while the screen is focused.
    const isEnabled = useIsFocused() && !isLatest;
    const query = useQuery({ ...createAssessmentQuery(id, { isOwn }), enabled: isEnabled });
    const { error, isFetching, refetch } = isLatest ? stateQuery : query;
    return { data: isLatest ? latest : query.data, error, isFetching, refetch };
}

/** Caches the user's history and its newest superseded assessments. */
export function useAssessmentHistoryPrefetch(): void {
    const history = useAssessmentHistory().data;

    useEffect(() => {
        const earlierAssessments = history?.filter(({ status }) => status === 'superseded') ?? [];
        for (const { id } of earlierAssessments.slice(0, MAX_PREFETCHED_ASSESSMENT_COUNT)) {
            void queryClient.prefetchQuery({ ...createAssessmentQuery(id, { isOwn: true }), staleTime: 'static' });
        }
    }, [history]);
}
