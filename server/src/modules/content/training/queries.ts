import { COUNT_LIMITS, type TrainingItem, type TrainingSummary } from '@nookwell/contract';
import { sql, type Insertable } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import type { ContentTables } from '../../../database/content-tables.ts';
import { ApiError } from '../../../http/errors.ts';
import { assertWithinLimit } from '../content-edit.ts';

/** The library with one user's completions. `includeDeleted` adds the deleted items that the user has completed. */
export function listTraining(
    database: Database,
    orgId: string,
    userId: string,
    { includeDeleted = false } = {}
): Promise<TrainingSummary[]> {
    return database
        .selectFrom('trainingItems')
        .leftJoin('trainingCompletions', join =>
            join.onRef('trainingId', '=', 'trainingItems.id').on('userId', '=', userId)
        )
        .select(['id', 'orgId', 'type', 'title', 'videoUrl', 'durationMin', 'cover', 'activity', 'version'])
        .select('completedAt')
        .select(sql<boolean>`deleted_at is not null`.as('isDeleted'))
        .where('orgId', '=', orgId)
        .where(expression => expression('deletedAt', 'is', null).or('completedAt', 'is not', null))
        .$if(!includeDeleted, query => query.where('deletedAt', 'is', null))
        .orderBy('title')
        .orderBy('id')
        .execute();
}

export async function listTrainingIds(database: Database, orgId: string): Promise<string[]> {
    const rows = await database
        .selectFrom('trainingItems')
        .select('id')
        .where('orgId', '=', orgId)
        .where('deletedAt', 'is', null)
        .execute();
    return rows.map(row => row.id);
}

export function getTrainingItem(
    database: Database,
    orgId: string,
    trainingId: string,
    { includeDeleted = false } = {}
): Promise<TrainingItem> {
    return database
        .selectFrom('trainingItems')
        .selectAll()
        .where('orgId', '=', orgId)
        .where('id', '=', trainingId)
        .$if(!includeDeleted, query => query.where('deletedAt', 'is', null))
        .executeTakeFirstOrThrow(() => new ApiError('not_found', `training item ${trainingId} does not exist`));
}

/** Call it inside `runContentEdit`. */
export async function insertTrainingItems(
    transaction: Database,
    orgId: string,
    items: Omit<Insertable<ContentTables['trainingItems']>, 'orgId'>[]
): Promise<void> {
    const storedIds = await listTrainingIds(transaction, orgId);
    assertWithinLimit(storedIds.length + items.length, COUNT_LIMITS.trainingItems, 'training items');
    await transaction
        .insertInto('trainingItems')
        .values(items.map(item => ({ ...item, orgId })))
        .execute();
}

/** Returns the stored `completedAt`, which a repeat leaves unchanged. */
export async function insertCompletion(
    transaction: Database,
    completion: { userId: string; trainingId: string; completedAt: string }
): Promise<string> {
    const { completedAt } = await transaction
        .insertInto('trainingCompletions')
        .values(completion)
        .onConflict(conflict =>
            conflict
                .columns(['userId', 'trainingId'])
                .doUpdateSet(({ ref }) => ({ completedAt: ref('trainingCompletions.completedAt') }))
        )
        .returning('completedAt')
        .executeTakeFirstOrThrow();
    return completedAt;
}

export async function deleteCompletion(transaction: Database, userId: string, trainingId: string): Promise<void> {
    await transaction
        .deleteFrom('trainingCompletions')
        .where('userId', '=', userId)
        .where('trainingId', '=', trainingId)
        .execute();
}
