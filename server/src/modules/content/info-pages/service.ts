import { COUNT_LIMITS, type InfoPage, type Order } from '@nookwell/contract';
import { sql } from 'kysely';
import type { ServerDependencies } from '../../../dependencies.ts';
import { assertCurrentVersion } from '../../../http/assert-version.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { recordAuditEvent } from '../../audit/audit-log/record-audit-event.ts';
import { assertCompleteOrder, assertWithinLimit, findIdByLocalId, runContentEdit } from '../content-edit.ts';
import { getOrderVersion, incrementOrderVersion } from '../order-version.ts';
import { getInfoPage, selectInfoPages } from './queries.ts';

type InfoPageInput = Pick<InfoPage, 'title' | 'markdown'>;

export function createInfoPage(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    input: InfoPageInput & { localId?: string }
): Promise<{ page: InfoPage; isRepeat: boolean }> {
    const { orgId } = caller;
    return runContentEdit(database, caller, async transaction => {
        const storedId = await findIdByLocalId(transaction, 'infoPages', orgId, input.localId);
        if (storedId) return { page: await getInfoPage(transaction, orgId, storedId), isRepeat: true };

        const pages = await selectInfoPages(transaction, orgId).select('position').execute();
        assertWithinLimit(pages.length + 1, COUNT_LIMITS.infoPages, 'info pages');
        const position = (pages.at(-1)?.position ?? -1) + 1;
        const page = await transaction
            .insertInto('infoPages')
            .values({ ...input, orgId, position })
            .returningAll()
            .executeTakeFirstOrThrow();
        const createdAt = clock.now().toISOString();
        await recordAuditEvent(transaction, { caller, type: 'page_created', detail: input.title, createdAt });
        return { page, isRepeat: false };
    });
}

export function updateInfoPage(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    pageId: string,
    input: InfoPageInput & { version: number }
): Promise<InfoPage> {
    return runContentEdit(database, caller, async transaction => {
        const page = await getInfoPage(transaction, caller.orgId, pageId);
        assertCurrentVersion(page.version, input.version);
        const fields = { ...input, version: page.version + 1 };
        await transaction.updateTable('infoPages').set(fields).where('id', '=', page.id).execute();
        const createdAt = clock.now().toISOString();
        await recordAuditEvent(transaction, { caller, type: 'page_edited', detail: input.title, createdAt });
        return { ...page, ...fields };
    });
}

export function deleteInfoPage({ database, clock }: ServerDependencies, caller: MemberCaller, pageId: string) {
    return runContentEdit(database, caller, async transaction => {
        const page = await getInfoPage(transaction, caller.orgId, pageId);
        await transaction.deleteFrom('infoPages').where('id', '=', page.id).execute();
        const createdAt = clock.now().toISOString();
        await recordAuditEvent(transaction, { caller, type: 'page_deleted', detail: page.title, createdAt });
    });
}

export function reorderInfoPages(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    { ids, version }: Order
): Promise<Order> {
    const { orgId } = caller;
    return runContentEdit(database, caller, async transaction => {
        assertCurrentVersion(await getOrderVersion(transaction, orgId, 'infoPageOrderVersion'), version);
        assertCompleteOrder(ids, await selectInfoPages(transaction, orgId).select('id').execute());
        await transaction
            .updateTable('infoPages')
            .set({ position: sql`array_position(${ids}::uuid[], id) - 1` })
            .where('orgId', '=', orgId)
            .execute();
        await incrementOrderVersion(transaction, orgId, 'infoPageOrderVersion');
        await recordAuditEvent(transaction, { caller, type: 'pages_reordered', createdAt: clock.now().toISOString() });
        return { ids, version: version + 1 };
    });
}
