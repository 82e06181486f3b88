import { millisecondsInDay } from 'date-fns/constants';
import type { Incident, IncidentFollowUp } from '../schemas/incident.ts';
import { addCalendarDays, getCalendarDate } from './calendar.ts';

type Absence = Pick<Incident, 'calendarDate' | 'firstDayOff' | 'lastDayOff'>;

/** Calendar days off normal work, without the day of the incident. An absence without an end counts up to `today`. */
export function countDaysOff({ calendarDate, firstDayOff, lastDayOff }: Absence, today: string): number {
    if (!firstDayOff) return 0;
    const firstCountedDay = firstDayOff > calendarDate ? firstDayOff : addCalendarDays(calendarDate, 1);
    return Math.max(0, (Date.parse(lastDayOff ?? today) - Date.parse(firstCountedDay)) / millisecondsInDay + 1);
}

export interface IncidentGuidance {
    rule: 'ukRecord' | 'ukReport' | 'ukSerious' | 'germanyReport';
    /** Null for a rule that depends on the nature of the incident, which the app does not judge. */
    isThresholdExceeded: boolean | null;
    /** The last day for the report, if the rule applies. */
    deadline: string | null;
}

/** The thresholds and deadlines of RIDDOR 2013 and of German accident insurance. It decides nothing. */
export function getIncidentGuidance(
    incident: Absence & Pick<Incident, 'kind' | 'receivedAt' | 'timezone'>,
    today: string
): IncidentGuidance[] {
    const { kind, calendarDate, receivedAt, timezone } = incident;
    const seriousGuidance: IncidentGuidance = {
        rule: 'ukSerious',
        isThresholdExceeded: null,
        deadline: addCalendarDays(calendarDate, 10),
    };
    const dayCount = countDaysOff(incident, today);
    // An injury can show only after a near miss was reported.
    if (kind === 'near_miss' && dayCount === 0) return [seriousGuidance];

    const receivedDate = getCalendarDate(receivedAt, timezone);
    return [
        { rule: 'ukRecord', isThresholdExceeded: dayCount > 3, deadline: null },
        { rule: 'ukReport', isThresholdExceeded: dayCount > 7, deadline: addCalendarDays(calendarDate, 15) },
        seriousGuidance,
        { rule: 'germanyReport', isThresholdExceeded: dayCount > 3, deadline: addCalendarDays(receivedDate, 3) },
    ];
}

/** The first date of `followUp` that is missing or out of order for an incident on `calendarDate`. */
export function findInvalidFollowUpDate(
    { firstDayOff, lastDayOff, reportStatus, reportedOn }: IncidentFollowUp,
    calendarDate: string
): 'firstDayOff' | 'lastDayOff' | 'reportedOn' | undefined {
    if (firstDayOff && firstDayOff < calendarDate) return 'firstDayOff';
    if (lastDayOff && (!firstDayOff || lastDayOff < firstDayOff)) return 'lastDayOff';
    const isReportDateValid = reportStatus === 'reported' ? reportedOn && reportedOn >= calendarDate : !reportedOn;
    return isReportDateValid ? undefined : 'reportedOn';
}
