import { apiRoutes, MAX_PAGE_SIZE } from '@nookwell/contract';
import { createApiQuery } from '@shared/api/queries';
import { useHasScope } from '@shared/hooks/session';
import { useQuery } from '@tanstack/react-query';

export const SUPPORT_POLL_INTERVAL_MS = 30_000;

/** Other people's unacknowledged requests, urgent first. Polling pauses while the app is in the background. */
export function useOpenSupportRequests() {
    return useQuery({
        ...createApiQuery(apiRoutes.listSupportRequests, {
            query: { scope: 'queue', status: 'open', limit: MAX_PAGE_SIZE },
        }),
        enabled: useHasScope('wellbeing'),
        refetchInterval: SUPPORT_POLL_INTERVAL_MS,
    });
}

/** Other people's acknowledged requests whose author wrote the last reply. The open list holds the open ones. */
export function useRepliedSupportRequests() {
    return useQuery({
        ...createApiQuery(apiRoutes.listSupportRequests, {
            query: { scope: 'queue', filter: 'awaiting_reply', limit: MAX_PAGE_SIZE },
        }),
        select: page => page.items.filter(request => request.status === 'acknowledged'),
        enabled: useHasScope('wellbeing'),
        refetchInterval: SUPPORT_POLL_INTERVAL_MS,
    });
}
