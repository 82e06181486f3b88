import { millisecondsInDay } from 'date-fns/constants';
import type { Incident, IncidentFollowUp } from '../schemas/incident.ts';
import { addCalendarDays, getCalendarDate, getZonedInstant } from './calendar.ts';

type Absence = Pick<Incident, 'calendarDate' | 'timezone' | 'firstDayOff' | 'lastDayOff'>;
type Occurrence = Pick<Incident, 'kind' | 'occurredAt' | 'timezone' | 'calendarDate'>;

/**
 * Calendar days off normal work, without the day of the incident. An absence without an end counts up to the current
 * date in the incident's time zone, so that every reader gets the same count.
 */
export function countDaysOff({ calendarDate, timezone, firstDayOff, lastDayOff }: Absence, now: Date): number {
    if (!firstDayOff) return 0;
    const firstCountedDay = firstDayOff > calendarDate ? firstDayOff : addCalendarDays(calendarDate, 1);
    const lastCountedDay = lastDayOff ?? getCalendarDate(now, timezone);
    return Math.max(0, (Date.parse(lastCountedDay) - Date.parse(firstCountedDay)) / millisecondsInDay + 1);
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
    incident: Absence & Pick<Incident, 'kind' | 'receivedAt'>,
    now: Date
): IncidentGuidance[] {
    const { kind, calendarDate, receivedAt, timezone } = incident;
    const seriousGuidance: IncidentGuidance = {
        rule: 'ukSerious',
        isThresholdExceeded: null,
        deadline: addCalendarDays(calendarDate, 10),
    };
    const dayCount = countDaysOff(incident, now);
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

/** `HH:mm` in the incident's time zone. */
export function getIncidentTime({ occurredAt, timezone }: Occurrence): string {
    return new Date(occurredAt).toLocaleTimeString('en-GB', { timeZone: timezone, timeStyle: 'short' });
}

/** An unchanged date and time keep `occurredAt`, which can have seconds or lie in a repeated hour. */
export function applyCorrection(incident: Occurrence, followUp: IncidentFollowUp): Omit<Occurrence, 'timezone'> {
    const storedTime = getIncidentTime(incident);
    const { kind = incident.kind, calendarDate = incident.calendarDate, time = storedTime } = followUp;
    const occurredAt =
        calendarDate === incident.calendarDate && time === storedTime
            ? incident.occurredAt
            : getZonedInstant(calendarDate, time, incident.timezone).toISOString();
    return { kind, calendarDate, occurredAt };
}

/** The first date of `followUp` that is missing or out of order. */
export function findInvalidFollowUpDate(
    incident: Occurrence & Pick<Incident, 'receivedAt'>,
    followUp: IncidentFollowUp
): 'calendarDate' | 'firstDayOff' | 'lastDayOff' | 'reportedOn' | undefined {
    const { firstDayOff, lastDayOff, reportStatus, reportedOn } = followUp;
    const { calendarDate, occurredAt } = applyCorrection(incident, followUp);
    if (Date.parse(occurredAt) > Date.parse(incident.receivedAt)) return 'calendarDate';
    if (firstDayOff && firstDayOff < calendarDate) return 'firstDayOff';
    if (lastDayOff && (!firstDayOff || lastDayOff < firstDayOff)) return 'lastDayOff';
    const isReportDateValid = reportStatus === 'reported' ? reportedOn && reportedOn >= calendarDate : !reportedOn;
    return isReportDateValid ? undefined : 'reportedOn';
}

/** A report that another person made about themselves stays theirs. */
export function canMoveIncident(
    incident: Pick<Incident, 'isSelfReported' | 'userId'>,
    administratorId: string
): boolean {
    return !incident.isSelfReported || incident.userId === administratorId;
}
