import type { ActionKind, Assessment, DraftContent, RecordedAnswer, RiskColour, RiskItem } from '@nookwell/contract';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

interface AssessmentsTable {
    id: Generated<string>;
    orgId: string;
    userId: string;
    localId: string;
    status: Assessment['status'];
    answers: JSONColumnType<RecordedAnswer[]>;
    /** Null once superseded, and in rows that predate the column. */
    draftContent: JSONColumnType<DraftContent | null, string | null | undefined, string | null>;
    note: string | null;
    overallLevel: RiskColour | null;
    score: Generated<number>;
    redCount: Generated<number>;
    amberCount: Generated<number>;
    startedAt: string;
    /** When the person last answered. No time in `draftContent` is later. */
    answeredAt: string;
    submittedAt: string | null;
    supersededAt: string | null;
    signedOffAt: string | null;
    signedOffBy: string | null;
    /** The signer's name at the time. */
    signerName: string | null;
    signOffComment: string | null;
    isBulkSignOff: Generated<boolean>;
    expiryReminderSentAt: string | null;
    overdueReminderSentAt: string | null;
}

interface RiskItemsTable {
    id: Generated<string>;
    orgId: string;
    userId: string;
    assessmentId: string;
    questionId: string;
    section: string;
    title: string;
    colour: RiskColour;
    severity: number;
    advice: string;
    trainingIds: string[];
    /** That of the answer. */
    isConfidential: Generated<boolean>;
    status: Generated<RiskItem['status']>;
    resolvedNote: string | null;
    createdAt: string;
    resolvedAt: string | null;
    /** That of the assessment, repeated here for the indexes of open items. */
    supersededAt: string | null;
}

interface ActionsTable {
    id: Generated<string>;
    orgId: string;
    userId: string;
    /** Moves to the same question's item of a new submission while the action is open. */
    riskItemId: string;
    /** The item for which the action was requested, or null while that is `riskItemId`. */
    originalRiskItemId: string | null;
    version: Generated<number>;
    kind: ActionKind;
    note: string | null;
    assigneeId: string | null;
    dueDate: string | null;
    /** `dueDate`, or 9999-12-31 for none. */
    dueSortDate: GeneratedAlways<string>;
    completionNote: string | null;
    createdAt: string;
    completedAt: string | null;
}

export interface AssessmentTables {
    assessments: AssessmentsTable;
    riskItems: RiskItemsTable;
    actions: ActionsTable;
}
