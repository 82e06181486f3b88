import type { RiskItem, riskItemUpdateSchema } from '@nookwell/contract';
import type * as z from 'zod';
import type { Database } from '../../../database/connection.ts';
import { getActionsByRiskItemId } from '../actions/queries.ts';
import { assertCurrentRiskItem, getChangeTime, lockOwnRiskItem } from './queries.ts';

/** Resolving again changes the note and keeps `resolvedAt`. Reopening clears both. */
export function updateRiskItem(
    database: Database,
    userId: string,
    riskItemId: string,
    { status, resolvedNote, createdAt }: z.output<typeof riskItemUpdateSchema>,
    now: Date
): Promise<RiskItem> {
    return database.transaction().execute(async transaction => {
        const row = await lockOwnRiskItem(transaction, userId, riskItemId);
        assertCurrentRiskItem(row);
        const changes =
            status === 'resolved'
                ? { status, resolvedNote, resolvedAt: row.resolvedAt ?? getChangeTime(row, createdAt, now) }
                : { status, resolvedNote: null, resolvedAt: null };
        await transaction.updateTable('riskItems').set(changes).where('id', '=', riskItemId).execute();
        const action = (await getActionsByRiskItemId(transaction, [row])).get(riskItemId) ?? null;
        return { ...row, ...changes, action };
    });
}
