import type { AccessEvent, AuditEventType } from '@nookwell/contract';
import type { GeneratedAlways } from 'kysely';

interface AuditEventsTable {
    id: GeneratedAlways<number>;
    orgId: string;
    type: AuditEventType;
    actorId: string | null;
    /** The name at the time. */
    actorName: string | null;
    subjectId: string | null;
    detail: string | null;
    createdAt: string;
}

interface AccessEventsTable {
    id: GeneratedAlways<number>;
    subjectId: string;
    administratorId: string | null;
    /** The name at the time. */
    administratorName: string | null;
    recordType: AccessEvent['recordType'];
    accessType: AccessEvent['accessType'];
    createdAt: string;
}

export interface AuditTables {
    auditEvents: AuditEventsTable;
    accessEvents: AccessEventsTable;
    /** The ids of the logged changes that this database contains; see `recordReplayableChange`. */
    appliedChanges: { id: string };
}
