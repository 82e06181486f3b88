import { randomUUID } from 'node:crypto';
import type { trainingCreationSchema, trainingUpdateSchema, TrainingItem } from '@nookwell/contract';
import type * as z from 'zod';
import type { ServerDependencies } from '../../../dependencies.ts';
import { assertCurrentVersion } from '../../../http/assert-version.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { resolveInputTime } from '../../accounts/members/queued-input.ts';
import { lockUser } from '../../accounts/members/user-state.ts';
import { recordAuditEvent } from '../../audit/audit-log/record-audit-event.ts';
import { findIdByLocalId, runContentEdit } from '../content-edit.ts';
import { unlinkTrainingItem } from '../questions/queries.ts';
import { deleteCompletion, getTrainingItem, insertCompletion, insertTrainingItems } from './queries.ts';

/** An input has one of the two fields; the other is cleared. */
const EMPTY_CONTENT = { videoUrl: null, markdown: null };

export function createTrainingItem(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    input: z.output<typeof trainingCreationSchema>
): Promise<{ item: TrainingItem; isRepeat: boolean }> {
    const { orgId } = caller;
    return runContentEdit(database, caller, async transaction => {
        const storedId = await findIdByLocalId(transaction, 'trainingItems', orgId, input.localId);
        if (storedId) return { item: await getTrainingItem(transaction, orgId, storedId), isRepeat: true };

        const item = { id: randomUUID(), ...EMPTY_CONTENT, ...input };
        await insertTrainingItems(transaction, orgId, [item]);
        const createdAt = clock.now().toISOString();
        await recordAuditEvent(transaction, { caller, type: 'training_created', detail: input.title, createdAt });
        return { item: await getTrainingItem(transaction, orgId, item.id), isRepeat: false };
    });
}

export function updateTrainingItem(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    trainingId: string,
    input: z.output<typeof trainingUpdateSchema>
): Promise<TrainingItem> {
    return runContentEdit(database, caller, async transaction => {
        const { id, orgId, version, activity } = await getTrainingItem(transaction, caller.orgId, trainingId);
        assertCurrentVersion(version, input.version);
        const keptActivity = input.type === 'guide' ? activity : null;
        const fields = { ...EMPTY_CONTENT, activity: keptActivity, ...input, version: version + 1 };
        await transaction.updateTable('trainingItems').set(fields).where('id', '=', id).execute();
        const createdAt = clock.now().toISOString();
        await recordAuditEvent(transaction, { caller, type: 'training_edited', detail: input.title, createdAt });
        return getTrainingItem(transaction, orgId, id);
    });
}

/** Erases the content and keeps the title, because the item's completions are evidence. */
export function deleteTrainingItem(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    trainingId: string
): Promise<void> {
    return runContentEdit(database, caller, async transaction => {
        const { id, orgId, title } = await getTrainingItem(transaction, caller.orgId, trainingId);
        await unlinkTrainingItem(transaction, orgId, id);
        const deletedAt = clock.now().toISOString();
        await transaction
            .updateTable('trainingItems')
            .set({ ...EMPTY_CONTENT, localId: null, deletedAt })
            .where('id', '=', id)
            .execute();
        await recordAuditEvent(transaction, { caller, type: 'training_deleted', detail: title, createdAt: deletedAt });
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
        // A completion that was queued offline can arrive after the item's deletion.
        const item = await getTrainingItem(transaction, orgId, trainingId, { includeDeleted: true });
        const completion = { userId, trainingId: item.id, completedAt: resolveInputTime(createdAt, user, clock.now()) };
        if (isCompleted) return { ...completion, completedAt: await insertCompletion(transaction, completion) };

        await deleteCompletion(transaction, userId, item.id);
        return { ...completion, completedAt: null };
    });
}
