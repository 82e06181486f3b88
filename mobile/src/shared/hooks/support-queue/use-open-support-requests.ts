import { apiRoutes, MAX_PAGE_SIZE } from '@nookwell/contract';
import { createApiQuery } from '@shared/api/queries';
import { useIsAdministrator } from '@shared/hooks/session';
import { useQuery } from '@tanstack/react-query';

export const SUPPORT_POLL_INTERVAL_MS = 30_000;

/** Other people's unacknowledged requests, urgent first. Polling pauses while the app is in the background. */
export function useOpenSupportRequests() {
    return useQuery({
        ...createApiQuery(apiRoutes.listSupportRequests, {
            query: { scope: 'queue', status: 'open', limit: MAX_PAGE_SIZE },
        }),
        enabled: useIsAdministrator(),
        refetchInterval: SUPPORT_POLL_INTERVAL_MS,
    });
}
