import type { RiskItem, riskItemUpdateSchema } from '@nookwell/contract';
import { isBefore } from 'date-fns/isBefore';
import type * as z from 'zod';
import type { Database } from '../../../database/connection.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { getRiskActions } from '../actions/queries.ts';
import { assertCurrentRiskItem, getChangeTime, lockOwnRiskItem } from './queries.ts';
import { findStatusChangeTime, recordRiskEvent, setResolutionNote } from './timeline.ts';

type RiskItemUpdate = z.output<typeof riskItemUpdateSchema>;

/** Rejects a resolution that was queued or sent from a screen that did not show the latest reopening. */
function assertReopeningSeen(
    { id, reopenedAt }: Pick<RiskItem, 'id' | 'reopenedAt'>,
    update: RiskItemUpdate,
    now: Date
): void {
    const seenTime = update.seenReopenedAt === undefined ? (update.createdAt ?? now) : update.seenReopenedAt;
    if (reopenedAt && (seenTime === null || isBefore(seenTime, reopenedAt))) {
        throw new ApiError('risk_reopened', `risk item ${id} was reopened at ${reopenedAt}, after seenReopenedAt`);
    }
}

/** Resolving again changes the note and keeps `resolvedAt`. Undoing clears both, and a confirmation. */
export function updateRiskItem(
    database: Database,
    caller: MemberCaller,
    riskItemId: string,
    update: RiskItemUpdate,
    now: Date
): Promise<RiskItem> {
    const { status, keepsStoredNote, createdAt } = update;
    return database.transaction().execute(async transaction => {
        const row = await lockOwnRiskItem(transaction, caller.userId, riskItemId);
        assertCurrentRiskItem(row);
        if (status === 'resolved') assertReopeningSeen(row, update, now);

        const earliestTime = (await findStatusChangeTime(transaction, riskItemId)) ?? row.createdAt;
        const changeTime = getChangeTime(earliestTime, createdAt, now);
        const resolvedNote = update.resolvedNote ?? (keepsStoredNote ? row.resolvedNote : null);
        const changes =
            status === 'resolved'
                ? { status, resolvedNote, resolvedAt: row.resolvedAt ?? changeTime }
                : { status, resolvedNote: null, resolvedAt: null, confirmedAt: null };
        await transaction.updateTable('riskItems').set(changes).where('id', '=', riskItemId).execute();
        if (row.status === 'resolved') await setResolutionNote(transaction, riskItemId, changes.resolvedNote);
        if (row.status !== status) {
            const type = status === 'resolved' ? 'resolved' : 'resolution_undone';
            const event = {
                riskItemId,
                note: changes.resolvedNote,
                revokedStepAt: row.resolvedAt,
                createdAt: changeTime,
            };
            await recordRiskEvent(transaction, caller, { ...event, type });
        }
        return { ...row, ...changes, ...(await getRiskActions(transaction, riskItemId)) };
    });
}
