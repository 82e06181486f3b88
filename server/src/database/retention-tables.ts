import type { RetentionPeriods } from '@nookwell/contract';

/** An organisation has no row until its owner first saves the periods. */
interface RetentionPoliciesTable extends RetentionPeriods {
    orgId: string;
    checkInsDeletedBefore: string | null;
    version: number;
}

/** The weekly figures of the employees whose check-ins have passed the retention period. No column names a person. */
interface CheckInTotalsTable {
    orgId: string;
    /** Their team at the time of the deletion. */
    teamId: string | null;
    weekStart: string;
    personCount: number;
    /** Those of `personCount` who had no working day in the week. */
    notWorkingCount: number;
    /** The sum of each person's mean mood. */
    averageMoodSum: number;
}

export interface RetentionTables {
    retentionPolicies: RetentionPoliciesTable;
    checkInTotals: CheckInTotalsTable;
}
