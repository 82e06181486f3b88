import type { RiskEvent } from '@nookwell/contract';
import type { Insertable } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import type { DatabaseSchema } from '../../../database/schema.ts';
import type { MemberCaller } from '../../../http/caller.ts';

export async function recordRiskEvent(
    transaction: Database,
    actor: MemberCaller,
    event: Omit<Insertable<DatabaseSchema['riskEvents']>, 'actorId' | 'actorName'>
): Promise<void> {
    await transaction
        .insertInto('riskEvents')
        .values({ ...event, actorId: actor.userId, actorName: actor.displayName })
        .execute();
}

/** Replaces the note of the item's latest resolution, so that a note that its author changed or deleted is gone. */
export async function setResolutionNote(transaction: Database, riskItemId: string, note: string | null): Promise<void> {
    const latestId = transaction
        .selectFrom('riskEvents')
        .select(({ fn }) => fn.max('id').as('id'))
        .where('riskItemId', '=', riskItemId)
        .where('type', '=', 'resolved');
    await transaction.updateTable('riskEvents').set({ note }).where('id', '=', latestId).execute();
}

/** When the item was last resolved or opened again, or null if it has never been resolved. */
export async function findStatusChangeTime(transaction: Database, riskItemId: string): Promise<string | null> {
    const { changeTime } = await transaction
        .selectFrom('riskEvents')
        .select(({ fn }) => fn.max<string | null>('createdAt').as('changeTime'))
        .where('riskItemId', '=', riskItemId)
        .where('type', 'in', ['resolved', 'resolution_undone', 'reopened'])
        .executeTakeFirstOrThrow();
    return changeTime;
}

/** Oldest first. The steps of an action that was carried over to the item precede `found`. */
export async function listTimeline(
    database: Database,
    riskItem: { id: string; createdAt: string; displayName: string }
): Promise<RiskEvent[]> {
    const actionIds = database.selectFrom('actions').select('id').where('riskItemId', '=', riskItem.id);
    const events = await database
        .selectFrom('riskEvents')
        .leftJoin('users as assignees', 'assignees.id', 'assigneeId')
        .select(['type', 'actorName', 'assignees.displayName as assigneeName', 'dueDate', 'note'])
        .select('riskEvents.createdAt')
        .where(eb => eb.or([eb('riskItemId', '=', riskItem.id), eb('actionId', 'in', actionIds)]))
        .orderBy('riskEvents.id')
        .execute();
    const foundEvent: RiskEvent = {
        type: 'found',
        actorName: riskItem.displayName,
        assigneeName: null,
        dueDate: null,
        note: null,
        createdAt: riskItem.createdAt,
    };
    return [foundEvent, ...events].sort((first, second) => first.createdAt.localeCompare(second.createdAt));
}
