import type { SignalKind } from '@nookwell/contract';
import type { Generated, GeneratedAlways } from 'kysely';

/** Rows are inserted under `lockUser`, so one user's signals commit in the order of `id`. */
interface SignalsTable {
    id: GeneratedAlways<number>;
    orgId: string;
    userId: string;
    kind: SignalKind;
    /** That of the check-in or the submission. */
    calendarDate: string;
    questionText: string | null;
    optionLabel: string | null;
    receivedAt: string;
    isContacted: Generated<boolean>;
    /** Whether a daily e-mail has covered the signal. */
    isAnnounced: Generated<boolean>;
}

interface SignalContactsTable {
    id: Generated<string>;
    orgId: string;
    userId: string;
    localId: string;
    authorId: string | null;
    /** The name at the time. */
    authorName: string | null;
    note: string;
    createdAt: string;
}

export interface SignalTables {
    signals: SignalsTable;
    signalContacts: SignalContactsTable;
    /** The calendar date of an organisation's latest daily e-mail. */
    signalDigests: { orgId: string; sentDate: string };
}
