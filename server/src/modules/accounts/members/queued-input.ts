import { ApiError } from '../../../http/errors.ts';

/**
 * Returns when the person tapped, capped at `now`, since a phone's clock can be ahead. Rejects an input that predates
 * the deletion of the user's data. The user must come from `lockUser`, which waits for a deletion in progress, and
 * `now` must be read after it.
 */
export function resolveInputTime(
    createdAt: string | undefined,
    { dataDeletedAt }: { dataDeletedAt: string | null },
    now: Date
): string {
    // A deletion in the future was dated by a clock that was ahead, so it cannot tell old input from new.
    const isDeletionPast = dataDeletedAt !== null && new Date(dataDeletedAt) <= now;
    if (createdAt && isDeletionPast && Date.parse(createdAt) < Date.parse(dataDeletedAt)) {
        throw new ApiError('data_deleted', `createdAt ${createdAt} is before dataDeletedAt ${dataDeletedAt}`);
    }
    return (createdAt && new Date(createdAt) < now ? new Date(createdAt) : now).toISOString();
}
