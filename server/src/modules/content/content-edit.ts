import type { Database } from '../../database/connection.ts';
import type { MemberCaller } from '../../http/caller.ts';
import { ApiError } from '../../http/errors.ts';
import { lockOrganisation } from '../accounts/organisations/lock-organisation.ts';

/** Runs `edit` in a transaction that excludes the organisation's other edits, so counts and orders stay valid. */
export function runContentEdit<Result>(
    database: Database,
    caller: MemberCaller,
    edit: (transaction: Database) => Promise<Result>
): Promise<Result> {
    return database.transaction().execute(async transaction => {
        await lockOrganisation(transaction, caller, 'admin', 'workstation');
        return edit(transaction);
    });
}

/** The id of the organisation's record that was created with `localId`. Call it inside `runContentEdit`. */
export async function findIdByLocalId(
    transaction: Database,
    table: 'questions' | 'trainingItems' | 'infoPages',
    orgId: string,
    localId: string | undefined
): Promise<string | undefined> {
    if (localId === undefined) return undefined;
    const row = await transaction
        .selectFrom(table)
        .select('id')
        .where('orgId', '=', orgId)
        .where('localId', '=', localId)
        .executeTakeFirst();
    return row?.id;
}

/** `itemCount` is the count that the edit would leave. */
export function assertWithinLimit(itemCount: number, limit: number, itemName: string): void {
    if (itemCount > limit) throw new ApiError('limit_reached', `an organisation can have at most ${limit} ${itemName}`);
}

export function assertCompleteOrder(ids: string[], storedItems: { id: string }[]): void {
    const idSet = new Set(ids);
    if (ids.length !== storedItems.length || storedItems.some(item => !idSet.has(item.id))) {
        throw new ApiError('order_outdated', `ids must list each of the ${storedItems.length} current ids once`);
    }
}
