import { apiRoutes, type InfoPage } from '@nookwell/contract';
import { callApi } from '@shared/api/http-client';
import { invalidateRoutes } from '@shared/api/queries';
import { useMutation } from '@tanstack/react-query';

function invalidateInfoPages() {
    return invalidateRoutes(apiRoutes.listInfoPages);
}

/** Creates a page when `id` is undefined. */
export function useSaveInfoPage(id: string | undefined) {
    return useMutation({
        mutationFn: (body: Pick<InfoPage, 'title' | 'markdown'>) =>
            id
                ? callApi(apiRoutes.updateInfoPage, { params: { id }, body })
                : callApi(apiRoutes.createInfoPage, { body }),
        onSuccess: invalidateInfoPages,
    });
}

export function useDeleteInfoPage(id: string) {
    return useMutation({
        mutationFn: () => callApi(apiRoutes.deleteInfoPage, { params: { id } }),
        onSuccess: invalidateInfoPages,
    });
}

export function useReorderInfoPages() {
    return useMutation({
        mutationFn: (ids: string[]) => callApi(apiRoutes.reorderInfoPages, { body: { ids } }),
        onSuccess: invalidateInfoPages,
        // After order_outdated, the next attempt needs the current ids.
        onError: () => void invalidateInfoPages(),
    });
}
