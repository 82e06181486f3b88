import { apiRoutes } from '@nookwell/contract';
import { createApiQuery, selectItems } from '@shared/api/queries';
import { useQuery } from '@tanstack/react-query';

/** The organisation's questions, retired ones included. For administrators only. */
export function useAllQuestions() {
    return useQuery({
        ...createApiQuery(apiRoutes.listQuestions, { query: { includeRetired: 'true' } }),
        select: selectItems,
    });
}
