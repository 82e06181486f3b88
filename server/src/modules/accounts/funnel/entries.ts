import { hasScope, type FunnelEntry, type funnelQuerySchema, type Page } from '@nookwell/contract';
import type * as z from 'zod';
import type { Database } from '../../../database/connection.ts';
import { mapPage } from '../../../database/pagination.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { getInvitePage, matchesInviteSearch, selectUnusedInvites } from '../invites/queries.ts';
import { matchesPeopleSearch, selectPeople } from '../members/directory.ts';
import { getPageByName } from '../members/page-by-name.ts';
import { isFunnelInvite, isFunnelMember, isInFunnelTeam } from './stages.ts';

// Marks a cursor that is past the members. The rest of it is a cursor of the invites, or empty for their first page.
const INVITE_CURSOR_PREFIX = 'invites.';

type FunnelQuery = z.output<typeof funnelQuerySchema>;

async function listMemberEntries(database: Database, caller: MemberCaller, query: FunnelQuery, now: Date) {
    const members = selectPeople(database, caller, now)
        .where(isFunnelMember(query.filter, caller.assessmentValidityDays, now))
        .where(matchesPeopleSearch({ search: query.search }))
        .where(isInFunnelTeam(query.teamId));
    return mapPage(await getPageByName(members, query), (person): FunnelEntry => ({ ...person, type: 'member' }));
}

async function listInviteEntries(
    database: Database,
    caller: MemberCaller,
    query: FunnelQuery
): Promise<Page<FunnelEntry>> {
    const invites = selectUnusedInvites(database, caller.orgId)
        .where(isFunnelInvite(query.filter))
        .where(matchesInviteSearch({ search: query.search }))
        .where(isInFunnelTeam(query.teamId));
    const { items, nextCursor } = await getInvitePage(invites, query);
    return {
        items: items.map(invite => ({ ...invite, type: 'invite', code: hasScope(caller, 'all') ? invite.code : null })),
        nextCursor: nextCursor && INVITE_CURSOR_PREFIX + nextCursor,
    };
}

/** Lists the members and then the invites, so that each part is read in the order of its index. */
export async function listFunnelEntries(
    database: Database,
    caller: MemberCaller,
    query: FunnelQuery,
    now: Date
): Promise<Page<FunnelEntry>> {
    if (query.cursor?.startsWith(INVITE_CURSOR_PREFIX)) {
        const cursor = query.cursor.slice(INVITE_CURSOR_PREFIX.length) || undefined;
        return listInviteEntries(database, caller, { ...query, cursor });
    }
    const members = await listMemberEntries(database, caller, query, now);
    if (members.nextCursor) return members;

    const limit = query.limit - members.items.length;
    if (limit === 0) return { items: members.items, nextCursor: INVITE_CURSOR_PREFIX };
    const invites = await listInviteEntries(database, caller, { ...query, cursor: undefined, limit });
    return { items: [...members.items, ...invites.items], nextCursor: invites.nextCursor };
}
