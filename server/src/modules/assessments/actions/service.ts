import {
    getCalendarDate,
    type Action,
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
import { listAdministrators } from '../../accounts/members/queries.ts';
import { lockUser } from '../../accounts/members/user-state.ts';
import { assertCurrentRiskItem, getChangeTime, lockOwnRiskItem } from '../risks/queries.ts';
import { carryOverOpenActions } from './carry-over.ts';
import { getActionsByRiskItemId, getActionSummary } from './queries.ts';

export function requestAction(
    { database, clock }: ServerDependencies,
    { orgId, userId }: MemberCaller,
    riskItemId: string,
    { createdAt, ...fields }: z.output<typeof actionInputSchema>
): Promise<{ action: Action; isRepeat: boolean }> {
    return database.transaction().execute(async transaction => {
        await lockUser(transaction, orgId, userId);
        const riskItem = await lockOwnRiskItem(transaction, userId, riskItemId);
        const storedAction = (await getActionsByRiskItemId(transaction, [riskItem])).get(riskItemId);
        if (storedAction) return { action: storedAction, isRepeat: true };

        assertCurrentRiskItem(riskItem);
        if (riskItem.isConfidential && fields.kind === 'equipment') {
            throw new ApiError(
                'invalid_request',
                `kind must not be equipment for confidential risk item ${riskItemId}`
            );
        }
        const row = await transaction
            .insertInto('actions')
            .values({
                ...fields,
                orgId,
                userId,
                riskItemId,
                createdAt: getChangeTime(riskItem, createdAt, clock.now()),
            })
            .returningAll()
            .executeTakeFirstOrThrow();
        return { action: { ...row, status: 'requested', assignee: null }, isRepeat: false };
    });
}

async function assertAssignable(
    database: Database,
    orgId: string,
    { scope }: ActionSummary,
    assigneeId: string
): Promise<void> {
    const administrators = await listAdministrators(database, orgId, scope);
    if (!administrators.some(administrator => administrator.id === assigneeId)) {
        throw new ApiError(
            'invalid_request',
            `assigneeId ${assigneeId} is not an administrator with adminScope ${scope} or all`
        );
    }
}

/** The stored assignee stays valid after losing the role, so that the action can still be completed. */
export function updateAction(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    actionId: string,
    { isCompleted, version, ...fields }: z.output<typeof actionUpdateSchema>
): Promise<ActionSummary> {
    const { orgId, timezone } = caller;
    const now = clock.now();
    const today = getCalendarDate(now, timezone);
    return database.transaction().execute(async transaction => {
        const { person } = await getActionSummary(transaction, caller, actionId, today);
        const { removedAt } = await lockUser(transaction, orgId, person.id);
        // A demotion unassigns an action without the lock of its user.
        await transaction.selectFrom('actions').where('id', '=', actionId).forNoKeyUpdate().execute();
        const action = await getActionSummary(transaction, caller, actionId, today);
        assertCurrentVersion(action.version, version);
        if (removedAt && !isCompleted) {
            throw new ApiError('invalid_request', `isCompleted must stay true, because user ${person.id} was removed`);
        }
        if (fields.assigneeId && fields.assigneeId !== action.assignee?.id) {
            await assertAssignable(transaction, orgId, action, fields.assigneeId);
        }

        const completedAt = isCompleted ? (action.completedAt ?? now.toISOString()) : null;
        await transaction
            .updateTable('actions')
            .set({ ...fields, completedAt, version: version + 1 })
            .where('id', '=', actionId)
            .execute();
        if (action.completedAt && !isCompleted) await carryOverOpenActions(transaction, person.id);
        return getActionSummary(transaction, caller, actionId, today);
    });
}
