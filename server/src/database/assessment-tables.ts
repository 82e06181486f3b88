import type {
    ActionKind,
    Assessment,
    DraftContent,
    RecordedAnswer,
    RiskColour,
    RiskEvent,
    RiskItem,
} from '@nookwell/contract';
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
    confirmedAt: string | null;
    reopenedAt: string | null;
    reopenComment: string | null;
    /** That of the assessment, repeated here for the indexes of open items. */
    supersededAt: string | null;
}

interface ActionsTable {
    id: Generated<string>;
    orgId: string;
    userId: string;
    /** Unique among open actions. Moves to the same question's item of a new submission while the action is open. */
    riskItemId: string;
    /** The item for which the action was requested, or null while that is `riskItemId`. */
    originalRiskItemId: string | null;
    version: Generated<number>;
    kind: ActionKind;
    note: string | null;
    isRequested: Generated<boolean>;
    instruction: string | null;
    /** An administrator, or `userId`. */
    assigneeId: string | null;
    dueDate: string | null;
    /** `dueDate`, or 9999-12-31 for none. */
    dueSortDate: GeneratedAlways<string>;
    completionNote: string | null;
    createdAt: string;
    completedAt: string | null;
}

/** The steps of a risk item after it was found. */
interface RiskEventsTable {
    id: Generated<number>;
    riskItemId: string;
    /** Set for a step of an action, which also shows in the timeline of the item that the action moves to. */
    actionId: string | null;
    type: Exclude<RiskEvent['type'], 'found'>;
    actorId: string | null;
    /** The actor's name at the time. */
    actorName: string | null;
    assigneeId: string | null;
    dueDate: string | null;
    note: string | null;
    /** The `resolvedAt`, or with `actionId` the `completedAt`, that this step cleared. Past figures still count it. */
    revokedStepAt: string | null;
    createdAt: string;
}

interface FollowUpDigestsTable {
    orgId: string;
    /** The latest date, in the organisation's time zone, whose e-mails have been enqueued. */
    sentDate: string;
}

export interface AssessmentTables {
    assessments: AssessmentsTable;
    riskItems: RiskItemsTable;
    actions: ActionsTable;
    riskEvents: RiskEventsTable;
    followUpDigests: FollowUpDigestsTable;
}
