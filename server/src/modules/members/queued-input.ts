import { expressionBuilder } from 'kysely';
import type { DatabaseSchema } from '../../database/schema.ts';
import { ApiError } from '../../http/errors.ts';

/** Returns when the person tapped, capped at the time of receipt, since a phone's clock can be ahead. */
export function capCreatedAt(createdAt: string | undefined, receivedAt: Date): string {
    const tappedAt = createdAt === undefined ? receivedAt : new Date(createdAt);
    return (tappedAt < receivedAt ? tappedAt : receivedAt).toISOString();
}

/**
 * Selects the user's row unless their data was deleted after `createdAt`. The lock waits for a deletion in progress,
 * so an item that was queued before the deletion cannot be stored after it.
 */
export function selectAuthor(userId: string, createdAt: string) {
    return expressionBuilder<DatabaseSchema>()
        .selectFrom('users')
        .where('id', '=', userId)
        .where(eb => eb.or([eb('dataDeletedAt', 'is', null), eb('dataDeletedAt', '<=', createdAt)]))
        .forNoKeyUpdate();
}

/** Returns a queued input's `createdAt` capped at `now`, and refuses one that predates the user's data deletion. */
export function resolveInputTime(
    createdAt: string | undefined,
    { dataDeletedAt }: { dataDeletedAt: string | null },
    now: Date
): string {
    if (createdAt && dataDeletedAt && Date.parse(createdAt) < Date.parse(dataDeletedAt)) {
        throw new ApiError('data_deleted', `createdAt ${createdAt} is before dataDeletedAt ${dataDeletedAt}`);
    }
    return capCreatedAt(createdAt, now);
}
