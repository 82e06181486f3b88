import type { AccessEvent, AuditEventType } from '@nookwell/contract';
import type { GeneratedAlways } from 'kysely';

interface AuditEventsTable {
    id: GeneratedAlways<number>;
    orgId: string;
    type: AuditEventType;
    actorId: string | null;
    subjectId: string | null;
    detail: string | null;
    createdAt: string;
}

interface AccessEventsTable {
    id: GeneratedAlways<number>;
    subjectId: string;
    administratorId: string | null;
    recordType: AccessEvent['recordType'];
    accessType: AccessEvent['accessType'];
    createdAt: string;
}

export interface AuditTables {
    auditEvents: AuditEventsTable;
    accessEvents: AccessEventsTable;
}
