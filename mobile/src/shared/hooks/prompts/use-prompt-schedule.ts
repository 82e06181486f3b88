import { useMe } from '@shared/hooks/session';
import { useWorkingDays } from '@shared/hooks/settings/use-working-days';
import { useMemo } from 'react';

import { useOwnTimeZone } from './use-own-time-zone';

/** The organisation's schedule, in the user's own time zone and with their working days. */
export function usePromptSchedule() {
    const { checkInSchedule } = useMe().organisation;
    const timezone = useOwnTimeZone();
    const { query, workingDays } = useWorkingDays();
    const schedule = useMemo(
        () => ({ ...checkInSchedule, timezone, workingDays }),
        [checkInSchedule, timezone, workingDays]
    );
    return { schedule, isLoading: !query.isFetched && query.data === undefined };
}
