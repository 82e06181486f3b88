import { apiRoutes } from '@nookwell/contract';
import { createApiListQuery } from '@shared/api/queries';
import { useInfiniteQuery } from '@tanstack/react-query';

/** The cached list is returned immediately, and refetched on every mount. */
export function useAccessEvents() {
    return useInfiniteQuery({
        ...createApiListQuery(apiRoutes.listAccessEvents, {}, { isPersisted: true }),
        staleTime: 0,
    });
}
