import type { Invite, Page, PageQuery, PeopleSearch, ReceivedInvite } from '@nookwell/contract';
import { expressionBuilder, sql, type ExpressionBuilder } from 'kysely';
import * as z from 'zod';
import type { Database } from '../../../database/connection.ts';
import { getPage } from '../../../database/pagination.ts';
import type { DatabaseSchema } from '../../../database/schema.ts';

const MAX_RECEIVED_INVITE_COUNT = 100;

export const INVITE_COLUMNS = [
    'id',
    'code',
    'orgId',
    'role',
    'adminScope',
    'email',
    'createdAt',
    'expiresAt',
    'usedBy',
    'mailStatus',
    'isReturning',
] as const;

const emailKeySchema = z.tuple([z.string()]);

/** An unused invite may have expired; it can then be resent, but not accepted. */
export function isUnused(builder: ExpressionBuilder<DatabaseSchema, 'invites'>) {
    return builder.and([builder('usedAt', 'is', null), builder('revokedAt', 'is', null)]);
}

export function selectUnusedInvites(database: Database, orgId: string) {
    return database.selectFrom('invites').where('orgId', '=', orgId).where(isUnused);
}

/**
 * Anyone can give an organisation any name, so an invite shows a verified address: the inviter's, or the owner's once
 * the inviter's account is deleted.
 */
export function selectInviterEmail() {
    return sql<string>`coalesce(
        (select email from users where users.id = invites.invited_by),
        (select email from users where users.org_id = invites.org_id and users.role = 'owner')
    )`.as('inviterEmail');
}

export function matchesInviteSearch({ search, teamId }: PeopleSearch) {
    const eb = expressionBuilder<DatabaseSchema, 'invites'>();
    return eb.and([
        ...(search ? [eb(sql`strpos(fold_text(email), fold_text(${search}))`, '>', 0)] : []),
        ...(teamId ? [eb('teamId', '=', teamId)] : []),
    ]);
}

/** Runs `query` for one page in the order of the addresses. */
export function getInvitePage(
    query: ReturnType<typeof selectUnusedInvites>,
    pageQuery: PageQuery
): Promise<Page<Invite>> {
    return getPage(query.select(INVITE_COLUMNS), pageQuery, {
        columns: ['email'],
        direction: 'asc',
        keySchema: emailKeySchema,
        getKey: row => [row.email],
    });
}

export function listInvites(database: Database, orgId: string, query: PageQuery & PeopleSearch): Promise<Page<Invite>> {
    return getInvitePage(selectUnusedInvites(database, orgId).where(matchesInviteSearch(query)), query);
}

export function listReceivedInvites(database: Database, email: string, now: Date): Promise<ReceivedInvite[]> {
    return database
        .selectFrom('invites')
        .where('email', '=', email)
        .where(isUnused)
        .where('expiresAt', '>', now.toISOString())
        .innerJoin('organisations', 'organisations.id', 'invites.orgId')
        .select(['code', 'role', 'expiresAt', 'organisations.name as organisationName', selectInviterEmail()])
        .orderBy('expiresAt', 'desc')
        .limit(MAX_RECEIVED_INVITE_COUNT)
        .execute();
}

export function countInvitesByMailStatus(database: Database, orgId: string) {
    return selectUnusedInvites(database, orgId)
        .select(({ fn }) => [
            fn.countAll<number>().filterWhere('mailStatus', '=', 'pending').as('pendingCount'),
            fn.countAll<number>().filterWhere('mailStatus', '=', 'sent').as('sentCount'),
            fn.countAll<number>().filterWhere('mailStatus', '=', 'failed').as('failedCount'),
        ])
        .executeTakeFirstOrThrow();
}
