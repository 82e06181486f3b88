import {
    getCalendarDate,
    type Action,
    type actionCompletionSchema,
    type actionInputSchema,
    type ActionSummary,
    type actionUpdateSchema,
} from '@nookwell/contract';
import type * as z from 'zod';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import { assertCurrentVersion } from '../../../http/assert-version.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { lockUser } from '../../accounts/members/user-state.ts';
import { assertCurrentRiskItem, getChangeTime, lockOwnRiskItem } from '../risks/queries.ts';
import { recordRiskEvent } from '../risks/timeline.ts';
import { enqueueWorkplaceMails } from '../risks/workplace-mail.ts';
import { assertAssignable } from './assignment.ts';
import { carryOverOpenActions } from './carry-over.ts';
import { getAction, getActionSummary, getRiskActions } from './queries.ts';

/** A request repeats the item's latest action if that was requested, or an earlier one that was open at `createdAt`. */
async function findRepeatedRequest(transaction: Database, riskItemId: string, createdAt: string) {
    const { action, previousActions } = await getRiskActions(transaction, riskItemId);
    if (action?.isRequested) return action;
    return previousActions.find(
        ({ isRequested, completedAt }) => isRequested && completedAt && completedAt > createdAt
    );
}

/**
 * An open action that an administrator added, perhaps while the request was queued, becomes the requested one. If it
 * was the employee's to do, it is unassigned.
 */
export function requestAction(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    riskItemId: string,
    { createdAt: inputTime, ...fields }: z.output<typeof actionInputSchema>
): Promise<{ action: Action; isRepeat: boolean }> {
    const { orgId, userId } = caller;
    return database.transaction().execute(async transaction => {
        await lockUser(transaction, orgId, userId);
        const riskItem = await lockOwnRiskItem(transaction, userId, riskItemId);
        const createdAt = getChangeTime(riskItem.createdAt, inputTime, clock.now());
        const repeatedRequest = await findRepeatedRequest(transaction, riskItemId, createdAt);
        if (repeatedRequest) return { action: repeatedRequest, isRepeat: true };

        assertCurrentRiskItem(riskItem);
        if (riskItem.isConfidential && fields.kind === 'equipment') {
            throw new ApiError(
                'invalid_request',
                `kind must not be equipment for confidential risk item ${riskItemId}`
            );
        }
        const { id: actionId } = await transaction
            .insertInto('actions')
            .values({ ...fields, orgId, userId, riskItemId, createdAt })
            .onConflict(conflict =>
                conflict
                    .column('riskItemId')
                    .where('completedAt', 'is', null)
                    .doUpdateSet(eb => ({
                        ...fields,
                        isRequested: true,
                        assigneeId: eb.fn('nullif', ['actions.assigneeId', 'actions.userId']),
                        version: eb('actions.version', '+', 1),
                    }))
            )
            .returning('id')
            .executeTakeFirstOrThrow();
        const event = { riskItemId, actionId, note: fields.note, createdAt };
        await recordRiskEvent(transaction, caller, { ...event, type: 'help_requested' });
        return { action: await getAction(transaction, actionId), isRepeat: false };
    });
}

/** The first completion stands, so a repeat changes nothing. */
export function completeAction(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    actionId: string,
    { completionNote, version, createdAt }: z.output<typeof actionCompletionSchema>
): Promise<Action> {
    return database.transaction().execute(async transaction => {
        await lockUser(transaction, caller.orgId, caller.userId);
        const row = await transaction
            .selectFrom('actions')
            .select(['riskItemId', 'assigneeId', 'version', 'createdAt', 'completedAt'])
            .where('id', '=', actionId)
            .where('userId', '=', caller.userId)
            .forNoKeyUpdate()
            .executeTakeFirstOrThrow(() => new ApiError('not_found', `action ${actionId} does not exist`));
        if (row.completedAt) return getAction(transaction, actionId);
        if (row.version !== version || row.assigneeId !== caller.userId) {
            throw new ApiError('risk_changed', `action ${actionId} is past version ${version}, or not the caller's`);
        }

        const completedAt = getChangeTime(row.createdAt, createdAt, clock.now());
        await transaction
            .updateTable('actions')
            .set({ completionNote, completedAt, version: version + 1 })
            .where('id', '=', actionId)
            .execute();
        const event = { riskItemId: row.riskItemId, actionId, note: completionNote, createdAt: completedAt };
        await recordRiskEvent(transaction, caller, { ...event, type: 'action_completed' });
        return getAction(transaction, actionId);
    });
}

/** Adds an administrator's changes to the timeline, and tells the employee when the action has become theirs to do. */
async function recordChanges(
    transaction: Database,
    caller: MemberCaller,
    previous: ActionSummary,
    current: ActionSummary,
    createdAt: string
): Promise<void> {
    const { riskItemId, id: actionId, assignee, dueDate, instruction, completedAt, completionNote, person } = current;
    const event = { riskItemId, actionId, createdAt };
    const isReopened = previous.completedAt !== null && completedAt === null;
    const isReassigned =
        assignee?.id !== previous.assignee?.id || dueDate !== previous.dueDate || instruction !== previous.instruction;

    if (isReopened) {
        const revokedStepAt = previous.completedAt;
        await recordRiskEvent(transaction, caller, { ...event, type: 'action_reopened', revokedStepAt });
    }
    if (isReassigned) {
        const assignment = { assigneeId: assignee?.id, dueDate, note: instruction };
        await recordRiskEvent(transaction, caller, { ...event, ...assignment, type: 'assigned' });
    }
    if (completedAt && (!previous.completedAt || completionNote !== previous.completionNote)) {
        // Correcting the note is a change, since the action keeps the time and the author of its completion.
        const type = previous.completedAt ? 'assigned' : 'action_completed';
        await recordRiskEvent(transaction, caller, { ...event, type, note: completionNote });
    }
    if ((isReopened || isReassigned) && !completedAt && assignee?.id === person.id) {
        await enqueueWorkplaceMails(transaction, caller, [person.id]);
    }
}

async function assertReopenable(transaction: Database, { riskItemId, person, isPersonRemoved }: ActionSummary) {
    if (isPersonRemoved) {
        throw new ApiError('invalid_request', `isCompleted must stay true, because user ${person.id} was removed`);
    }
    const { action } = await getRiskActions(transaction, riskItemId);
    if (action && !action.completedAt) {
        throw new ApiError('risk_changed', `risk item ${riskItemId} already has open action ${action.id}`, {
            reason: 'open_action_exists',
        });
    }
}

/** The stored assignee stays valid after losing the role, so that the action can still be completed. */
export function updateAction(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    actionId: string,
    { isCompleted, version, instruction, ...fields }: z.output<typeof actionUpdateSchema>
): Promise<ActionSummary> {
    const { orgId, timezone } = caller;
    const now = clock.now();
    const today = getCalendarDate(now, timezone);
    return database.transaction().execute(async transaction => {
        const { person } = await getActionSummary(transaction, caller, actionId, today);
        await lockUser(transaction, orgId, person.id);
        // A demotion unassigns an action without the lock of its user.
        await transaction.selectFrom('actions').where('id', '=', actionId).forNoKeyUpdate().execute();
        const action = await getActionSummary(transaction, caller, actionId, today);
        assertCurrentVersion(action.version, version);
        const isReopened = action.completedAt !== null && !isCompleted;
        if (isReopened) await assertReopenable(transaction, action);
        if (fields.assigneeId && fields.assigneeId !== action.assignee?.id) {
            await assertAssignable(transaction, orgId, action, fields.assigneeId);
        }

        const completedAt = isCompleted ? (action.completedAt ?? now.toISOString()) : null;
        await transaction
            .updateTable('actions')
            .set({ ...fields, instruction: instruction === '' ? null : instruction, completedAt, version: version + 1 })
            .where('id', '=', actionId)
            .execute();
        if (isReopened) await carryOverOpenActions(transaction, person.id);
        const updatedAction = await getActionSummary(transaction, caller, actionId, today);
        await recordChanges(transaction, caller, action, updatedAction, now.toISOString());
        // `completedByName` is read from the events that were just recorded.
        return getActionSummary(transaction, caller, actionId, today);
    });
}
