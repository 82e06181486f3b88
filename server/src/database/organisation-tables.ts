import type {
    AdminScope,
    GrantableRole,
    Invite,
    Language,
    Reassessment,
    RiskColour,
    Role,
    SupportContact,
} from '@nookwell/contract';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

interface OrganisationsTable {
    id: Generated<string>;
    name: string;
    timezone: string;
    scheduleEnabled: Generated<boolean>;
    /** `HH:mm`. */
    scheduleTime: Generated<string>;
    scheduleWeekdays: Generated<number[]>;
    scheduleIsLocalTime: Generated<boolean>;
    assessmentValidityDays: Generated<number>;
    supportContacts: JSONColumnType<SupportContact[], string | undefined>;
    supportResponseHours: string | null;
    isStarterSetImported: Generated<boolean>;
    hasStarterSetAdditions: Generated<boolean>;
    hasAutomaticReminders: Generated<boolean>;
    /** When the automatic reminders were last switched on. */
    remindersResumedAt: string | null;
    dataDeletionCount: Generated<number>;
    /** Ends all access. A job then deletes the records, and finally this row. */
    deletedAt: string | null;
    /** Of the settings and the schedule together. */
    version: Generated<number>;
    questionOrderVersion: Generated<number>;
    infoPageOrderVersion: Generated<number>;
    createdAt: string;
}

interface UsersTable {
    id: Generated<string>;
    orgId: string;
    email: string;
    displayName: string;
    /** Shared with the earlier users of someone who was removed and joined again. */
    personId: Generated<string>;
    /** The name and address without case or accents. */
    searchText: GeneratedAlways<string>;
    role: Role;
    /** Kept through a demotion, so that a promotion cannot widen it. */
    adminScope: Generated<AdminScope>;
    /** The time of the user's last row in `roleChanges`. */
    roleChangedAt: string | null;
    language: Generated<Language>;
    muteReminder: Generated<boolean>;
    teamId: string | null;
    /** Set and cleared together with `reassessmentRequestedAt`. */
    reassessmentReason: Reassessment['reason'] | null;
    reassessmentRequestedAt: string | null;
    reviewDueAt: string | null;
    /** The last mail about their assessment. */
    remindedAt: string | null;
    /** False for a member who joined before release 1.2.0, who gets no automatic reminders. */
    hasReminderSchedule: Generated<boolean>;
    createdAt: string;
    /** Final: a person who joins again gets a new row. */
    removedAt: string | null;
    dataDeletedAt: string | null;
    lastAssessmentAt: GeneratedAlways<string | null>;
    overallLevel: GeneratedAlways<RiskColour | null>;
    lastCheckInAt: GeneratedAlways<string | null>;
    lastCheckInDate: GeneratedAlways<string | null>;
}

interface InvitesTable {
    id: Generated<string>;
    orgId: string;
    code: string;
    email: string;
    role: GrantableRole;
    adminScope: Generated<AdminScope>;
    language: Generated<Language>;
    mailStatus: Generated<Invite['mailStatus']>;
    /** Starts the automatic reminders. Null for an invite that was sent before release 1.2.0. */
    firstSentAt: string | null;
    lastSentAt: string | null;
    invitedBy: string | null;
    /** Passes to the user on joining. */
    teamId: string | null;
    /** Null if the inviter did not say whether a removed person who had the address is returning. */
    isReturning: boolean | null;
    returningUserId: string | null;
    createdAt: string;
    expiresAt: string;
    usedBy: string | null;
    usedAt: string | null;
    revokedAt: string | null;
}

interface RoleChangesTable {
    id: GeneratedAlways<number>;
    userId: string;
    previousRole: Role;
    createdAt: string;
}

export interface OrganisationTables {
    roleChanges: RoleChangesTable;
    organisations: OrganisationsTable;
    users: UsersTable;
    invites: InvitesTable;
}
