import type { IncidentKind, IncidentReportStatus } from '@nookwell/contract';
import type { Generated } from 'kysely';

/** The employer's statutory record. A row, with both names, is deleted only with its organisation. */
interface IncidentsTable {
    id: Generated<string>;
    orgId: string;
    /** Whom it happened to. Null once that account is deleted. */
    userId: string | null;
    personName: string;
    recorderId: string | null;
    recorderName: string;
    isSelfReported: boolean;
    localId: string;
    kind: IncidentKind;
    occurredAt: string;
    /** The zone in which `occurredAt` was entered, and `calendarDate` is its date. */
    timezone: string;
    calendarDate: string;
    /** The reported values. Both are null unless a correction differs from them. */
    originalKind: IncidentKind | null;
    originalOccurredAt: string | null;
    location: string | null;
    description: string;
    injury: string | null;
    equipment: string | null;
    receivedAt: string;
    firstDayOff: string | null;
    lastDayOff: string | null;
    cause: string | null;
    actionTaken: string | null;
    reportStatus: Generated<IncidentReportStatus>;
    reportedOn: string | null;
    reportMethod: string | null;
    reportReference: string | null;
    /** When an administrator last saved the follow-up. */
    followedUpAt: string | null;
    version: Generated<number>;
}

export interface IncidentTables {
    incidents: IncidentsTable;
}
