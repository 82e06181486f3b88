import {
    getCalendarDate,
    type Action,
    type actionInputSchema,
    type ActionSummary,
    type actionUpdateSchema,
} from '@nookwell/contract';
import { sql } from 'kysely';
import type * as z from 'zod';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { listAdministrators } from '../../accounts/members/queries.ts';
import { lockUser } from '../../accounts/members/user-state.ts';
import { assertCurrentRiskItem, lockOwnRiskItem } from '../risks/queries.ts';
import { getActionSummary, listRiskItemActions } from './queries.ts';

export function requestAction(
    { database, clock }: ServerDependencies,
    { orgId, userId }: MemberCaller,
    riskItemId: string,
    input: z.output<typeof actionInputSchema>
): Promise<{ action: Action; isRepeat: boolean }> {
    return database.transaction().execute(async transaction => {
        await lockUser(transaction, orgId, userId);
        const riskItem = await lockOwnRiskItem(transaction, userId, riskItemId);
        const [storedAction] = await listRiskItemActions(transaction, [riskItem]);
        if (storedAction) return { action: storedAction, isRepeat: true };

        assertCurrentRiskItem(riskItem);
        const row = await transaction
            .insertInto('actions')
            .values({ ...input, orgId, userId, riskItemId, createdAt: clock.now().toISOString() })
            .returningAll()
            .executeTakeFirstOrThrow();
        return { action: { ...row, status: 'requested', assignee: null }, isRepeat: false };
    });
}

async function assertAdministrator(database: Database, orgId: string, assigneeId: string): Promise<void> {
    const administrators = await listAdministrators(database, orgId);
    if (!administrators.some(administrator => administrator.id === assigneeId)) {
        throw new ApiError('invalid_request', `assigneeId ${assigneeId} is not an administrator of the organisation`);
    }
}

/** The stored assignee stays valid after losing the role, so that the action can still be completed. */
export async function updateAction(
    { database, clock }: ServerDependencies,
    { orgId, timezone }: MemberCaller,
    actionId: string,
    { isCompleted, ...fields }: z.output<typeof actionUpdateSchema>
): Promise<ActionSummary> {
    const now = clock.now();
    const today = getCalendarDate(now, timezone);
    const { assignee } = await getActionSummary(database, orgId, actionId, today);
    if (fields.assigneeId && fields.assigneeId !== assignee?.id) {
        await assertAdministrator(database, orgId, fields.assigneeId);
    }
    const completedAt = isCompleted ? sql<string>`coalesce(completed_at, ${now.toISOString()})` : null;
    await database
        .updateTable('actions')
        .set({ ...fields, completedAt })
        .where('id', '=', actionId)
        .execute();
    return getActionSummary(database, orgId, actionId, today);
}
