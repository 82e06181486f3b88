import type { GeneratedAlways } from 'kysely';

/** A user's working days from `startDate` until the day before `endDate`. A day that has no row is a working day. */
interface WorkingPatternsTable {
    orgId: string;
    userId: string;
    startDate: string;
    /** Null for the current row. */
    endDate: string | null;
    weekdays: number[];
    /** The last day of an absence that began on or before `startDate`. */
    awayUntil: string | null;
    /** The phone's time zone at the last change. Reminders use it while the schedule is in local time. */
    timezone: string | null;
}

interface EmailChangesTable {
    id: GeneratedAlways<number>;
    userId: string;
    previousEmail: string;
    createdAt: string;
}

export interface PersonalTables {
    workingPatterns: WorkingPatternsTable;
    emailChanges: EmailChangesTable;
}
