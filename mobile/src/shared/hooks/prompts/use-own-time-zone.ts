import { useMe } from '@shared/hooks/session';
import { findSupportedTimeZone } from '@shared/lib/time-zones';
import { useCalendars } from 'expo-localization';
import { useMemo } from 'react';

/** Follows the phone when it changes zone. Undefined if the phone reports no usable zone. */
export function useDeviceTimeZone(): string | undefined {
    const [{ timeZone }] = useCalendars();
    return useMemo(() => (timeZone && findSupportedTimeZone(timeZone)) || undefined, [timeZone]);
}

/** The phone's zone while the schedule is in each person's local time, and otherwise undefined. */
export function useLocalScheduleTimeZone(): string | undefined {
    const deviceTimeZone = useDeviceTimeZone();
    return useMe().organisation.checkInSchedule.isLocalTime ? deviceTimeZone : undefined;
}

/** The zone in which the user's prompts are timed and their days are counted. */
export function useOwnTimeZone(): string {
    const { timezone } = useMe().organisation.checkInSchedule;
    return useLocalScheduleTimeZone() ?? timezone;
}
