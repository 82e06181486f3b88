import { apiRoutes } from '@nookwell/contract';
import { createApiListQuery } from '@shared/api/queries';
import { useInfiniteQuery } from '@tanstack/react-query';

export function useAccessEvents() {
    return useInfiniteQuery(createApiListQuery(apiRoutes.listAccessEvents));
}
