import type { CheckInSource, SupportCategory, SupportStatus, Urgency } from '@nookwell/contract';
import type { Generated, GeneratedAlways } from 'kysely';
import type { SupportConversationColumns, SupportRepliesTable } from './support-tables.ts';

/** Rows are inserted and deleted, never updated. */
interface CheckInsTable {
    id: Generated<string>;
    orgId: string;
    userId: string;
    localId: string;
    mood: number;
    workingSafely: boolean | null;
    isFlagged: boolean;
    note: string | null;
    source: CheckInSource;
    createdAt: string;
    receivedAt: string;
    /** The person's own time zone, if the schedule was in local time on receipt. */
    timezone: string | null;
    /** The date of `createdAt` in `timezone`, or else in the time zone that the organisation had on receipt. */
    calendarDate: string;
}

/** One row per user and week with a check-in. */
interface CheckInWeeksTable {
    orgId: GeneratedAlways<string>;
    userId: GeneratedAlways<string>;
    weekStart: GeneratedAlways<string>;
    checkInCount: GeneratedAlways<number>;
    moodSum: GeneratedAlways<number>;
}

interface SupportRequestsTable extends SupportConversationColumns {
    id: Generated<string>;
    orgId: string;
    userId: string;
    localId: string;
    category: SupportCategory;
    urgency: Urgency;
    message: string | null;
    status: Generated<SupportStatus>;
    createdAt: string;
    receivedAt: string;
    acknowledgedBy: string | null;
    /** The display name at the time, as is a note's `authorName`. */
    acknowledgedByName: string | null;
    acknowledgedAt: string | null;
    closedAt: string | null;
    /** Null for a normal request, and after the last reminder. It applies only while the request is open. */
    nextReminderAt: string | null;
    /** Whether the request followed five of its author's within an hour; see `isExcessRequest`. */
    isExcess: Generated<boolean>;
    /** One author's requests commit in this order, whatever the clocks of the replicas show. */
    sequenceNumber: GeneratedAlways<number>;
    /** Sorts by status, and unclosed requests then by `isExcess` and urgency. */
    queueRank: GeneratedAlways<number>;
    /** `receivedAt` in epoch milliseconds, negated once closed. */
    queuePosition: GeneratedAlways<number>;
}

interface AdminNotesTable {
    id: GeneratedAlways<number>;
    requestId: string;
    authorId: string | null;
    authorName: string | null;
    localId: string | null;
    text: string;
    createdAt: string;
}

/** A row exists from a failed alert e-mail until the next one that reaches that administrator. */
interface UndeliveredAlertsTable {
    requestId: string;
    recipientId: string;
}

export interface WellbeingTables {
    checkIns: CheckInsTable;
    checkInWeeks: CheckInWeeksTable;
    supportRequests: SupportRequestsTable;
    supportReplies: SupportRepliesTable;
    adminNotes: AdminNotesTable;
    undeliveredAlerts: UndeliveredAlertsTable;
}
