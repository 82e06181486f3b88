import type { AdminScope, RequiredRole, Role } from '@nookwell/contract';

/** A session whose address is verified. `userId` is null until it creates or joins an organisation. */
export interface VerifiedCaller {
    sessionId: string;
    email: string;
    userId: string | null;
}

export interface MemberCaller extends VerifiedCaller {
    userId: string;
    orgId: string;
    displayName: string;
    role: Role;
    adminScope: AdminScope;
    /** The organisation's IANA time zone. */
    timezone: string;
    /** Whether a check-in and a day off count for each person's own date. */
    isLocalTime: boolean;
    assessmentValidityDays: number;
    dataDeletedAt: string | null;
}

export type Caller<Required extends RequiredRole> = Required extends 'anonymous'
    ? null
    : Required extends 'verified'
      ? VerifiedCaller
      : MemberCaller;
