import { randomUUID } from 'node:crypto';
import type { trainingCreationSchema, trainingInputSchema, TrainingItem } from '@nookwell/contract';
import type * as z from 'zod';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { resolveInputTime } from '../../accounts/members/queued-input.ts';
import { lockUser } from '../../accounts/members/user-state.ts';
import { findIdByLocalId, runContentEdit } from '../content-edit.ts';
import { unlinkTrainingItem } from '../questions/queries.ts';
import { deleteCompletion, getTrainingItem, insertCompletion, insertTrainingItems } from './queries.ts';

/** An input has one of the two fields; the other is cleared. */
const EMPTY_CONTENT = { videoUrl: null, markdown: null };

export function createTrainingItem(
    database: Database,
    caller: MemberCaller,
    input: z.output<typeof trainingCreationSchema>
): Promise<{ item: TrainingItem; isRepeat: boolean }> {
    const { orgId } = caller;
    return runContentEdit(database, caller, async transaction => {
        const storedId = await findIdByLocalId(transaction, 'trainingItems', orgId, input.localId);
        if (storedId) return { item: await getTrainingItem(transaction, orgId, storedId), isRepeat: true };

        const item = { id: randomUUID(), ...EMPTY_CONTENT, ...input };
        await insertTrainingItems(transaction, orgId, [item]);
        return { item: { ...item, orgId }, isRepeat: false };
    });
}

export function updateTrainingItem(
    database: Database,
    caller: MemberCaller,
    trainingId: string,
    input: z.output<typeof trainingInputSchema>
): Promise<TrainingItem> {
    return runContentEdit(database, caller, async transaction => {
        const { id, orgId } = await getTrainingItem(transaction, caller.orgId, trainingId);
        const fields = { ...EMPTY_CONTENT, ...input };
        await transaction.updateTable('trainingItems').set(fields).where('id', '=', id).execute();
        return { id, orgId, ...fields };
    });
}

export function deleteTrainingItem(database: Database, caller: MemberCaller, trainingId: string): Promise<void> {
    return runContentEdit(database, caller, async transaction => {
        const { id, orgId } = await getTrainingItem(transaction, caller.orgId, trainingId);
        await unlinkTrainingItem(transaction, orgId, id);
        await transaction.deleteFrom('trainingItems').where('id', '=', id).execute();
    });
}

export function setTrainingCompletion(
    { database, clock }: ServerDependencies,
    { orgId, userId }: MemberCaller,
    trainingId: string,
    { isCompleted, createdAt }: { isCompleted: boolean; createdAt?: string }
) {
    return database.transaction().execute(async transaction => {
        const user = await lockUser(transaction, orgId, userId);
        const item = await getTrainingItem(transaction, orgId, trainingId);
        const completion = { userId, trainingId: item.id, completedAt: resolveInputTime(createdAt, user, clock.now()) };
        if (isCompleted) return { ...completion, completedAt: await insertCompletion(transaction, completion) };

        await deleteCompletion(transaction, userId, item.id);
        return { ...completion, completedAt: null };
    });
}
