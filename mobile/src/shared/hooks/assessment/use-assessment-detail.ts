import { apiRoutes } from '@nookwell/contract';
import { useIsFocused } from '@react-navigation/native';
import { createApiQuery } from '@shared/api/queries';
import type { QueryState } from '@shared/ui/query-view';
import { useQuery } from '@tanstack/react-query';
import { useLatestAssessment, type LocalAssessment } from './use-assessment-state';

/** Any submitted assessment. Only the user's own latest one is persisted, as this may be another person's. */
export function useAssessmentDetail(id: string): QueryState<LocalAssessment> {
    const { query: stateQuery, assessment: latest } = useLatestAssessment();
    const isLatest = latest?.id === id;
    // Each fetch enters the author's access history, so it runs only while the screen is on top.
    const isEnabled = useIsFocused() && !isLatest;
    const query = useQuery({ ...createApiQuery(apiRoutes.getAssessment, { params: { id } }), enabled: isEnabled });
    const { error, isFetching, refetch } = isLatest ? stateQuery : query;
    return { data: isLatest ? latest : query.data, error, isFetching, refetch };
}
