import type { AuditEventType } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import type { MemberCaller } from '../../../http/caller.ts';

interface AuditEventInput {
    caller: MemberCaller;
    type: AuditEventType;
    /** The user whom the action concerns. */
    subjectId?: string;
    /** A role, an invited address, a count, or the text or title of content; never an employee's record. */
    detail?: string;
    createdAt: string;
}

/** Call it in the transaction of the change that it records. */
export async function recordAuditEvent(transaction: Database, { caller, ...event }: AuditEventInput): Promise<void> {
    await transaction
        .insertInto('auditEvents')
        .values({ orgId: caller.orgId, actorId: caller.userId, actorName: caller.displayName, ...event })
        .execute();
}
