import { hasScope, MAX_PAGE_SIZE } from '@nookwell/contract';
import { listInvites } from '../../../accounts/invites/queries.ts';
import type { ExportContext, ExportRow } from './csv-export.ts';

/** Yields the people who have not joined, a page at a time. Like the funnel, it requires the `workstation` scope. */
export async function* generateInviteRows({ database, caller, t }: ExportContext) {
    if (!hasScope(caller, 'workstation')) return;
    let cursor: string | undefined;
    do {
        const { items, nextCursor } = await listInvites(database, caller.orgId, { cursor, limit: MAX_PAGE_SIZE });
        yield items.map(({ email, role }): { email: string; cells: ExportRow['cells'] } => ({
            email,
            cells: { 'field.role': t(`role.${role}`), 'field.assessment': t('status.notJoined') },
        }));
        cursor = nextCursor ?? undefined;
    } while (cursor);
}
