import {
    apiRoutes,
    type checkInScheduleInputSchema,
    type Organisation,
    type organisationSettingsSchema,
} from '@nookwell/contract';
import { ApiError } from '@shared/api/errors';
import { callApi } from '@shared/api/http-client';
import { invalidateRoutes } from '@shared/api/queries';
import { useFreshRecord } from '@shared/hooks/editors/use-fresh-record';
import type { RecordApi } from '@shared/lib/editors/record-writer';
import { refreshMe } from '@shared/lib/session/membership';
import { eraseSession } from '@shared/lib/session/session';
import { useMutation } from '@tanstack/react-query';
import type * as z from 'zod';

function refreshOrganisation() {
    return Promise.all([refreshMe(), invalidateRoutes(apiRoutes.getDashboard, apiRoutes.listPeople)]);
}

async function fetchOrganisation(): Promise<Organisation> {
    const { organisation } = await callApi(apiRoutes.getMe);
    if (!organisation) throw new ApiError(404, 'not_found');
    return organisation;
}

export const organisationApi: RecordApi<Organisation, z.input<typeof organisationSettingsSchema>> = {
    fetchRecord: fetchOrganisation,
    updateRecord: (_organisation, body) => callApi(apiRoutes.updateOrganisation, { body }),
    refreshQueries: refreshOrganisation,
};

export const scheduleApi: RecordApi<Organisation, z.input<typeof checkInScheduleInputSchema>> = {
    fetchRecord: fetchOrganisation,
    updateRecord: (_organisation, body) => callApi(apiRoutes.updateSchedule, { body }),
    refreshQueries: refreshOrganisation,
};

export function useFreshOrganisation() {
    return useFreshRecord(apiRoutes.getMe, 'organisation', fetchOrganisation);
}

export function useDeleteOrganisation() {
    return useMutation({
        mutationFn: (name: string) => callApi(apiRoutes.deleteOrganisation, { body: { name } }),
        onSuccess: () => eraseSession('organisationDeleted'),
    });
}
