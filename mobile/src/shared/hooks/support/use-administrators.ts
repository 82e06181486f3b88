import { apiRoutes } from '@nookwell/contract';
import { createApiQuery } from '@shared/api/queries';
import { useQuery } from '@tanstack/react-query';

/** Everyone who can read the caller's confidential records. Persisted, so that the names also show offline. */
export function useAdministrators(options?: { refetchInterval: number }) {
    return useQuery({ ...createApiQuery(apiRoutes.listAdministrators, {}, { isPersisted: true }), ...options });
}
