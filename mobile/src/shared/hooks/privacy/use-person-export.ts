import { apiRoutes, getCalendarDate } from '@nookwell/contract';
import { useShareDownload } from '@shared/hooks/exports/use-share-download';
import { useMe } from '@shared/hooks/session';
import { useMutation } from '@tanstack/react-query';

/** Downloads what the caller may see of one person, and opens the share sheet with it. */
export function usePersonExport(userId: string) {
    const shareDownload = useShareDownload();
    const { timezone } = useMe().organisation.checkInSchedule;
    return useMutation({
        mutationFn() {
            const name = `nookwell-access-request-${getCalendarDate(new Date(), timezone)}.json`;
            return shareDownload(name, apiRoutes.exportPersonData, { params: { id: userId } });
        },
    });
}
