import { apiRoutes, getCalendarDate } from '@nookwell/contract';
import { downloadFile } from '@shared/api/http-client';
import { useDeviceServices } from '@shared/context/device-services';
import { useMe } from '@shared/hooks/session';
import { useMutation } from '@tanstack/react-query';

const EXPORT_ROUTES = {
    people: apiRoutes.exportPeople,
    risks: apiRoutes.exportRisks,
    training: apiRoutes.exportTraining,
};

export type ExportKind = keyof typeof EXPORT_ROUTES;

/** Downloads one CSV export and opens the share sheet with it. */
export function useExport() {
    const { files } = useDeviceServices();
    const { timezone } = useMe().organisation.checkInSchedule;
    return useMutation({
        async mutationFn(kind: ExportKind) {
            const route = EXPORT_ROUTES[kind];
            const bytes = await downloadFile(route);
            const name = `nookwell-${kind}-${getCalendarDate(new Date(), timezone)}.csv`;
            await files.shareFile({ name, mimeType: route.fileType, bytes });
        },
    });
}
