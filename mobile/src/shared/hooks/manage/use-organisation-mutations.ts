import { apiRoutes, type CheckInSchedule, type organisationSettingsSchema } from '@nookwell/contract';
import { callApi } from '@shared/api/http-client';
import { invalidateRoutes } from '@shared/api/queries';
import { refreshMe } from '@shared/lib/session/membership';
import { eraseSession } from '@shared/lib/session/session';
import { useMutation } from '@tanstack/react-query';
import type * as z from 'zod';

function refreshOrganisation() {
    return Promise.all([refreshMe(), invalidateRoutes(apiRoutes.getDashboard, apiRoutes.listPeople)]);
}

export function useSaveOrganisation() {
    return useMutation({
        mutationFn: (body: z.input<typeof organisationSettingsSchema>) =>
            callApi(apiRoutes.updateOrganisation, { body }),
        onSuccess: refreshOrganisation,
    });
}

export function useSaveSchedule() {
    return useMutation({
        mutationFn: (body: CheckInSchedule) => callApi(apiRoutes.updateSchedule, { body }),
        onSuccess: refreshOrganisation,
    });
}

export function useDeleteOrganisation() {
    return useMutation({
        mutationFn: (name: string) => callApi(apiRoutes.deleteOrganisation, { body: { name } }),
        onSuccess: () => eraseSession(),
    });
}
