import type { actionAssignmentSchema, ActionSummary, RiskRecord } from '@nookwell/contract';
import type * as z from 'zod';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { listAdministrators } from '../../accounts/members/queries.ts';
import { getRiskRecord, lockRiskRecord } from '../risks/record.ts';
import { recordRiskEvent } from '../risks/timeline.ts';
import { enqueueWorkplaceMails } from '../risks/workplace-mail.ts';

type ActionAssignment = z.output<typeof actionAssignmentSchema>;

/** An action goes to the person whose risk it is, or to an administrator who can see it. */
export async function assertAssignable(
    database: Database,
    orgId: string,
    { person, scope }: Pick<ActionSummary, 'person' | 'scope'>,
    assigneeId: string
): Promise<void> {
    if (assigneeId === person.id) return;
    const administrators = await listAdministrators(database, orgId, scope);
    if (!administrators.some(administrator => administrator.id === assigneeId)) {
        throw new ApiError(
            'invalid_request',
            `assigneeId ${assigneeId} is neither user ${person.id} nor an administrator with adminScope ${scope} or all`
        );
    }
}

/** The stored action has these values. Once its risk has been reopened, they add the action again instead. */
function isRepeatedAssignment({ action, reopenedAt }: RiskRecord, assignment: ActionAssignment): boolean {
    if (!action || (action.completedAt && reopenedAt && reopenedAt > action.completedAt)) return false;
    const { instruction, assigneeId, dueDate } = assignment;
    return action.instruction === instruction && action.assignee?.id === assigneeId && action.dueDate === dueDate;
}

/** Adds an administrator's action to an item without an open one. A repeat after a lost response changes nothing. */
export function assignAction(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    riskItemId: string,
    assignment: ActionAssignment
): Promise<RiskRecord> {
    const { instruction, assigneeId, dueDate } = assignment;
    return database.transaction().execute(async transaction => {
        const record = await lockRiskRecord(transaction, caller, riskItemId);
        const { action, userId } = record;
        if (isRepeatedAssignment(record, assignment)) return record;
        if (action && !action.completedAt) {
            throw new ApiError('risk_changed', `risk item ${riskItemId} already has open action ${action.id}`);
        }
        await assertAssignable(transaction, caller.orgId, record, assigneeId);

        const createdAt = clock.now().toISOString();
        const { id: actionId } = await transaction
            .insertInto('actions')
            .values({
                ...assignment,
                orgId: caller.orgId,
                userId,
                riskItemId,
                kind: 'advice',
                isRequested: false,
                createdAt,
            })
            .returning('id')
            .executeTakeFirstOrThrow();
        const event = { riskItemId, actionId, assigneeId, dueDate, note: instruction, createdAt };
        await recordRiskEvent(transaction, caller, { ...event, type: 'assigned' });
        await enqueueWorkplaceMails(transaction, caller, [userId]);
        return getRiskRecord(transaction, caller, riskItemId);
    });
}
