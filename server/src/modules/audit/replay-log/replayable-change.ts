import { randomUUID } from 'node:crypto';
import { adminScopeSchema, retentionPeriodsSchema } from '@nookwell/contract';
import type { Logger } from 'pino';
import * as z from 'zod';
import type { Database } from '../../../database/connection.ts';

export const REPLAYABLE_CHANGE_MESSAGE = 'Replayable change';

const organisationChangeSchema = z.intersection(
    z.object({ orgId: z.uuid(), createdAt: z.iso.datetime() }),
    z.discriminatedUnion('type', [
        z.object({
            type: z.enum(['data_deleted', 'account_deleted']),
            userIds: z.array(z.uuid()).min(1),
            retainedRequestIds: z.array(z.uuid()).optional(),
        }),
        z.object({ type: z.literal('email_changed'), userIds: z.array(z.uuid()).min(1) }),
        z.object({ type: z.literal('requests_deleted'), requestIds: z.array(z.uuid()).min(1) }),
        z.object({ type: z.enum(['person_removed', 'person_demoted', 'ownership_transferred']), userId: z.uuid() }),
        z.object({ type: z.literal('scope_changed'), userId: z.uuid(), adminScope: adminScopeSchema }),
        z.object({ type: z.literal('retention_changed'), periods: retentionPeriodsSchema }),
        z.object({ type: z.literal('organisation_deleted') }),
    ])
);

const changeSchema = z.union([
    organisationChangeSchema,
    // A session need not belong to an organisation.
    z.object({ type: z.literal('signed_out'), sessionId: z.uuid(), createdAt: z.iso.datetime() }),
]);

/** A change that a restore must not undo: it deletes data or limits access. It holds no personal text. */
export type ReplayableChange = z.infer<typeof changeSchema>;

/** A stored format: the log of any released version must stay replayable. */
export const changeEntrySchema = z.object({ changeId: z.uuid(), change: changeSchema });
export type ChangeEntry = z.infer<typeof changeEntrySchema>;

/** Returns false when the database already contains the change. */
export async function markChangeApplied(transaction: Database, changeId: string): Promise<boolean> {
    const row = await transaction
        .insertInto('appliedChanges')
        .values({ id: changeId })
        .onConflict(conflict => conflict.doNothing())
        .returning('id')
        .executeTakeFirst();
    return row !== undefined;
}

/**
 * Writes the change to the log, which outlives a restore. Call it last in the change's transaction: the line then
 * precedes the commit, so that no committed change is missing from the log.
 */
export async function recordReplayableChange(
    transaction: Database,
    logger: Logger,
    change: ReplayableChange
): Promise<void> {
    const changeId = randomUUID();
    await markChangeApplied(transaction, changeId);
    logger.info({ changeId, change } satisfies ChangeEntry, REPLAYABLE_CHANGE_MESSAGE);
}
