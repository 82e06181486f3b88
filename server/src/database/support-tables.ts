import type { Generated, GeneratedAlways } from 'kysely';

/** The columns of `supportRequests` that hold its readers and the state of its conversation. */
export interface SupportConversationColumns {
    /** The administrators whom the author chose. Null stands for all, later ones included. */
    readerIds: string[] | null;
    /** Whether `reportReaderLosses` has told the author that no reader is left. */
    isReaderLossReported: Generated<boolean>;
    callbackPhone: string | null;
    countryCode: string | null;
    /** Null for a request from before the choice existed. Its author gets no e-mail. */
    isMailEnabled: boolean | null;
    closedBy: string | null;
    closedByName: string | null;
    /** Counts the readers' replies and their closure. */
    updateCount: Generated<number>;
    seenUpdateCount: Generated<number>;
    /** The time of the author's last reply, until a reader replies or closes the request. */
    authorRepliedAt: string | null;
    /** Set when a non-reader has deleted the author's data. Closing the request then deletes it. */
    isErasurePending: Generated<boolean>;
}

export interface SupportRepliesTable {
    id: Generated<string>;
    sequenceNumber: GeneratedAlways<number>;
    requestId: string;
    senderId: string | null;
    /** The display name at the time. */
    senderName: string | null;
    isFromAuthor: boolean;
    localId: string;
    text: string;
    createdAt: string;
}
