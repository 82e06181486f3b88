import { getCalendarDate, getWeekStart, getZonedInstant, type RetentionPeriods } from '@nookwell/contract';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';

/** The records of one organisation from before `date`, which starts at `instant` in `timezone`, have expired. */
export interface Cutoff {
    orgId: string;
    timezone: string;
    date: string;
    instant: string;
}

/** Each cutoff is null while its period is not set. */
export function calculateCutoffs(
    { orgId, timezone }: Pick<Cutoff, 'orgId' | 'timezone'>,
    { checkInMonths, closedRequestMonths, leaverMonths }: Partial<RetentionPeriods>,
    now: Date
) {
    const today = parseISO(getCalendarDate(now, timezone));
    const subtractMonths = (monthCount: number) => formatISO(subMonths(today, monthCount), { representation: 'date' });
    const createCutoff = (date: string): Cutoff => ({
        orgId,
        timezone,
        date,
        instant: getZonedInstant(date, '00:00', timezone).toISOString(),
    });
    return {
        // Check-ins expire in whole weeks, so that a person enters a week's total once.
        checkIns: checkInMonths ? createCutoff(getWeekStart(subtractMonths(checkInMonths))) : null,
        closedRequests: closedRequestMonths ? createCutoff(subtractMonths(closedRequestMonths)) : null,
        leavers: leaverMonths ? createCutoff(subtractMonths(leaverMonths)) : null,
    };
}
