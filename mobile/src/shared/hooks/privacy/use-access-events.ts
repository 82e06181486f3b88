import { apiRoutes } from '@nookwell/contract';
import { createApiListQuery } from '@shared/api/queries';
import { useInfiniteQuery } from '@tanstack/react-query';

/** The cached list shows at once, and is refetched on every visit. */
export function useAccessEvents() {
    return useInfiniteQuery({
        ...createApiListQuery(apiRoutes.listAccessEvents, {}, { isPersisted: true }),
        staleTime: 0,
    });
}
