import { apiRoutes } from '@nookwell/contract';
import { createApiListQuery } from '@shared/api/queries';
import { useInfiniteQuery } from '@tanstack/react-query';

export function useAssessmentHistory() {
    return useInfiniteQuery(createApiListQuery(apiRoutes.listAssessments, {}, { isPersisted: true }));
}
