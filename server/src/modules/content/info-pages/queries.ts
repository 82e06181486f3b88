import { COUNT_LIMITS, type InfoPage } from '@nookwell/contract';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { assertCompleteOrder, assertWithinLimit, findIdByLocalId, runContentEdit } from '../content-edit.ts';

type InfoPageInput = Pick<InfoPage, 'title' | 'markdown'>;

function selectInfoPages(database: Database, orgId: string) {
    return database.selectFrom('infoPages').where('orgId', '=', orgId).orderBy('position');
}

function createNotFoundError(pageId: string): ApiError {
    return new ApiError('not_found', `info page ${pageId} does not exist`);
}

export function listInfoPages(database: Database, orgId: string): Promise<InfoPage[]> {
    return selectInfoPages(database, orgId).selectAll().execute();
}

export function createInfoPage(
    database: Database,
    caller: MemberCaller,
    input: InfoPageInput & { localId?: string }
): Promise<{ page: InfoPage; isRepeat: boolean }> {
    const { orgId } = caller;
    return runContentEdit(database, caller, async transaction => {
        const storedId = await findIdByLocalId(transaction, 'infoPages', orgId, input.localId);
        if (storedId) {
            const storedPageQuery = selectInfoPages(transaction, orgId).selectAll().where('id', '=', storedId);
            return {
                page: await storedPageQuery.executeTakeFirstOrThrow(() => createNotFoundError(storedId)),
                isRepeat: true,
            };
        }

        const pages = await selectInfoPages(transaction, orgId).select('position').execute();
        assertWithinLimit(pages.length + 1, COUNT_LIMITS.infoPages, 'info pages');
        const position = (pages.at(-1)?.position ?? -1) + 1;
        const page = await transaction
            .insertInto('infoPages')
            .values({ ...input, orgId, position })
            .returningAll()
            .executeTakeFirstOrThrow();
        return { page, isRepeat: false };
    });
}

export function updateInfoPage(database: Database, orgId: string, pageId: string, input: InfoPageInput) {
    return database
        .updateTable('infoPages')
        .set(input)
        .where('orgId', '=', orgId)
        .where('id', '=', pageId)
        .returningAll()
        .executeTakeFirstOrThrow(() => createNotFoundError(pageId));
}

export async function deleteInfoPage(database: Database, orgId: string, pageId: string): Promise<void> {
    await database
        .deleteFrom('infoPages')
        .where('orgId', '=', orgId)
        .where('id', '=', pageId)
        .returning('id')
        .executeTakeFirstOrThrow(() => createNotFoundError(pageId));
}

export function reorderInfoPages(database: Database, caller: MemberCaller, ids: string[]): Promise<void> {
    const { orgId } = caller;
    return runContentEdit(database, caller, async transaction => {
        assertCompleteOrder(ids, await selectInfoPages(transaction, orgId).select('id').execute());
        await transaction
            .updateTable('infoPages')
            .set({ position: sql`array_position(${ids}::uuid[], id) - 1` })
            .where('orgId', '=', orgId)
            .execute();
    });
}
