import { apiRoutes, type InfoPage } from '@nookwell/contract';
import { ApiError } from '@shared/api/errors';
import { callApi } from '@shared/api/http-client';
import { invalidateRoutes } from '@shared/api/queries';
import type { RecordApi } from '@shared/lib/editors/record-writer';
import { useDeleteRecord } from './use-delete-record';
import { useFreshRecord } from './use-fresh-record';
import { applySavedOrder, type OrderApi, type OrderRecord } from './use-order-editor';

function invalidateInfoPages() {
    return invalidateRoutes(apiRoutes.listInfoPages);
}

async function fetchInfoPage(id: string): Promise<InfoPage> {
    const page = (await callApi(apiRoutes.listInfoPages)).items.find(item => item.id === id);
    if (!page) throw new ApiError(404, 'not_found');
    return page;
}

async function fetchInfoPageOrder(): Promise<OrderRecord> {
    const { items, orderVersion } = await callApi(apiRoutes.listInfoPages);
    return {
        groups: [{ id: 'pages', itemIds: items.map(page => page.id) }],
        titles: Object.fromEntries(items.map(page => [page.id, page.title])),
        version: orderVersion,
    };
}

export const infoPageApi: RecordApi<InfoPage, Pick<InfoPage, 'title' | 'markdown'>> = {
    fetchRecord: ({ id }) => fetchInfoPage(id),
    updateRecord: ({ id }, body) => callApi(apiRoutes.updateInfoPage, { params: { id }, body }),
    createRecord: body => callApi(apiRoutes.createInfoPage, { body }),
    refreshQueries: invalidateInfoPages,
};

export const infoPageOrderApi: OrderApi = {
    fetchRecord: fetchInfoPageOrder,
    updateRecord: async (record, body) => applySavedOrder(record, await callApi(apiRoutes.reorderInfoPages, { body })),
    refreshQueries: invalidateInfoPages,
};

export function useFreshInfoPage(id: string) {
    return useFreshRecord(apiRoutes.listInfoPages, id, () => fetchInfoPage(id));
}

export function useFreshInfoPageOrder() {
    return useFreshRecord(apiRoutes.listInfoPages, 'order', fetchInfoPageOrder);
}

export function useDeleteInfoPage(id: string) {
    return useDeleteRecord(() => callApi(apiRoutes.deleteInfoPage, { params: { id } }), invalidateInfoPages);
}
