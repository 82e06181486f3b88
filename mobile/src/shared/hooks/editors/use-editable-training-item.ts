import { apiRoutes } from '@nookwell/contract';
import { callApi } from '@shared/api/http-client';
import { useQuery } from '@tanstack/react-query';

/** Ignores the reader's cached copy, which can be weeks old: saving it would overwrite another administrator's edit. */
export function useEditableTrainingItem(id: string) {
    return useQuery({
        queryKey: [apiRoutes.getTrainingItem.path, 'editable', id],
        queryFn: () => callApi(apiRoutes.getTrainingItem, { params: { id } }),
        gcTime: 0,
    });
}
