import { apiRoutes, getCalendarDate } from '@nookwell/contract';
import { downloadFile } from '@shared/api/http-client';
import { useDeviceServices } from '@shared/context/device-services';
import { useMe } from '@shared/hooks/session';
import { useMutation } from '@tanstack/react-query';

/** Downloads what the caller may see of one person, and opens the share sheet with it. */
export function usePersonExport(userId: string) {
    const { files } = useDeviceServices();
    const { timezone } = useMe().organisation.checkInSchedule;
    return useMutation({
        async mutationFn() {
            const route = apiRoutes.exportPersonData;
            const bytes = await downloadFile(route, { params: { id: userId } });
            const name = `nookwell-access-request-${getCalendarDate(new Date(), timezone)}.json`;
            await files.shareFile({ name, mimeType: route.fileType, bytes });
        },
    });
}
