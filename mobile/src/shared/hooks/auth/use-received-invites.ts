import { apiRoutes } from '@nookwell/contract';
import { createApiQuery } from '@shared/api/queries';
import { useQuery } from '@tanstack/react-query';

export function useReceivedInvites() {
    return useQuery({ ...createApiQuery(apiRoutes.listReceivedInvites), select: page => page.items });
}
