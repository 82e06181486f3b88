import type { Generated } from 'kysely';

interface SessionsTable {
    id: Generated<string>;
    tokenHash: Buffer;
    /** The verified address. Null after the user's removal: the row then only tells the device to erase its data. */
    email: string | null;
    /** Null until the address creates or joins an organisation. */
    userId: string | null;
    pushToken: string | null;
    /** Set when the session ended with its organisation. */
    isOrganisationDeleted: Generated<boolean>;
    createdAt: string;
    /** Refreshed at most once an hour. */
    lastUsedAt: string;
}

interface SignInCodesTable {
    id: Generated<number>;
    email: string;
    codeHash: Buffer;
    /** Set once the code is used, to the hash of the `localId` of that request. */
    localIdHash: Buffer | null;
    wrongAttemptCount: number;
    expiresAt: string;
}

/** Has one row from the creation of the server's first organisation on, even after that is deleted. */
interface FirstOrganisationTable {
    isCreated: true;
}

/** A row counts as `eventCount` events towards its limit until `expiresAt`. */
interface RateLimitEventsTable {
    id: Generated<number>;
    keyHash: Buffer;
    eventCount: number;
    expiresAt: string;
}

export interface AuthenticationTables {
    sessions: SessionsTable;
    signInCodes: SignInCodesTable;
    firstOrganisation: FirstOrganisationTable;
    rateLimitEvents: RateLimitEventsTable;
}
