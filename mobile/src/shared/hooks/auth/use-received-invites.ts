import { apiRoutes } from '@nookwell/contract';
import { createApiQuery, selectItems } from '@shared/api/queries';
import { useQuery } from '@tanstack/react-query';

/** Not cached between screens: after joining, the list would still hold the used invite. */
export function useReceivedInvites() {
    return useQuery({ ...createApiQuery(apiRoutes.listReceivedInvites), gcTime: 0, select: selectItems });
}
