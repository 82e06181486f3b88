import type { Generated } from 'kysely';

interface SessionsTable {
    id: Generated<string>;
    tokenHash: Buffer;
    /** The verified address. Null after the user's removal: the row then only tells the device to erase its data. */
    email: string | null;
    /** Null until the address creates or joins an organisation. */
    userId: string | null;
    pushToken: string | null;
    createdAt: string;
    /** Refreshed at most once an hour. */
    lastUsedAt: string;
}

interface SignInCodesTable {
    email: string;
    codeHash: Buffer;
    wrongAttemptCount: number;
    expiresAt: string;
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
    rateLimitEvents: RateLimitEventsTable;
}
