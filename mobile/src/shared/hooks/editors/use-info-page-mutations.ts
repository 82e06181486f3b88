import { apiRoutes, type InfoPage } from '@nookwell/contract';
import { callApi } from '@shared/api/http-client';
import { invalidateRoutes } from '@shared/api/queries';
import { useMutation } from '@tanstack/react-query';
import { useSaveRecord } from './use-save-record';

function invalidateInfoPages() {
    return invalidateRoutes(apiRoutes.listInfoPages);
}

/** Creates a page when `id` is undefined. */
export function useSaveInfoPage(id: string | undefined) {
    const saveRecord = useSaveRecord<Pick<InfoPage, 'title' | 'markdown'>, InfoPage>(id, {
        createRecord: body => callApi(apiRoutes.createInfoPage, { body }),
        updateRecord: (recordId, body) => callApi(apiRoutes.updateInfoPage, { params: { id: recordId }, body }),
    });
    return useMutation({
        mutationFn: saveRecord,
        onSuccess: invalidateInfoPages,
        // The page may be stored although its response was lost.
        onError: () => void invalidateInfoPages(),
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
