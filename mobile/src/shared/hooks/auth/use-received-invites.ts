import { apiRoutes } from '@nookwell/contract';
import { createApiQuery, selectItems } from '@shared/api/queries';
import { useQuery } from '@tanstack/react-query';

export function useReceivedInvites() {
    return useQuery({ ...createApiQuery(apiRoutes.listReceivedInvites), select: selectItems });
}
