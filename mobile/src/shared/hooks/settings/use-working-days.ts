import { apiRoutes, DEFAULT_WORKING_DAYS, type WorkingDays } from '@nookwell/contract';
import { createApiQuery } from '@shared/api/queries';
import { usePendingItems } from '@shared/hooks/offline-queue';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

/** The user's working days, including changes in the offline queue. The default applies until they have loaded. */
export function useWorkingDays() {
    const query = useQuery(createApiQuery(apiRoutes.getWorkingDays, {}, { isPersisted: true }));
    const { data = DEFAULT_WORKING_DAYS, dataUpdatedAt } = query;
    const [weekdaysItem] = usePendingItems('workingWeekdays', dataUpdatedAt);
    const [awayItem] = usePendingItems('awayUntil', dataUpdatedAt);
    const weekdays = weekdaysItem?.request.body.weekdays ?? data.weekdays;
    const awayUntil = awayItem ? (awayItem.request.body.awayUntil ?? null) : data.awayUntil;
    const workingDays = useMemo((): WorkingDays => ({ weekdays, awayUntil }), [weekdays, awayUntil]);
    return { query, workingDays };
}
