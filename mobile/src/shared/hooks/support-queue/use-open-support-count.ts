import { useOpenSupportRequests } from './use-open-support-requests';

/** The number of unacknowledged requests, capped at `MAX_PAGE_SIZE`. */
export function useOpenSupportCount(): number {
    return useOpenSupportRequests().data?.items.length ?? 0;
}
