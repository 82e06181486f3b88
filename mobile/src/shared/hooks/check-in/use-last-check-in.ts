import { useMe } from '@shared/hooks/session';
import { getCheckInDate } from '@shared/lib/daily-moods';

import { useCheckIns } from './use-check-ins';

/** The user's newest check-in. It counts for `date`, also after the phone has moved to another time zone. */
export function useLastCheckIn() {
    const { timezone } = useMe().organisation.checkInSchedule;
    const { query, checkIns } = useCheckIns();
    const [checkIn] = checkIns;
    return { checkIn, date: checkIn ? getCheckInDate(checkIn, timezone) : null, isLoading: query.isPending };
}
