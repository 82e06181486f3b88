import type { Page, PeopleCounts, PeopleFilter, peopleQuerySchema, PeopleSearch, Person } from '@nookwell/contract';
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import type * as z from 'zod';
import type { Database } from '../../../database/connection.ts';
import type { DatabaseSchema } from '../../../database/schema.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { matchesInviteSearch, selectUnusedInvites } from '../invites/queries.ts';
import { isAssessmentDue } from './assessment-due.ts';
import { createUserNotFoundError } from './queries.ts';
import { getPageByName } from './page-by-name.ts';
import { getVisiblePersonColumns } from './visibility.ts';

const eb = expressionBuilder<DatabaseSchema, 'users'>();
const isActive = eb('removedAt', 'is', null);

export function getFilterCondition(filter: PeopleFilter, caller: MemberCaller, now: Date): Expression<SqlBool> {
    switch (filter) {
        case 'all':
            return isActive;
        case 'high_risk':
            // A narrowed level is red only if the stored one is, which spares its subquery for everyone else.
            return isActive
                .and('overallLevel', '=', 'red')
                .and(getVisiblePersonColumns(caller).overallLevel, '=', 'red');
        case 'due':
            return isActive.and(isAssessmentDue(caller.assessmentValidityDays, now));
        case 'administrators':
            return isActive.and('role', '<>', 'employee');
        case 'removed':
            return eb('removedAt', 'is not', null);
    }
}

/** Escapes after folding, which can turn a full-width character into a LIKE wildcard. */
function getSearchCondition(word: string): Expression<SqlBool> {
    const escapedWord = sql`replace(replace(replace(fold_text(${word}), '!', '!!'), '%', '!%'), '_', '!_')`;
    return sql`search_text like '%' || ${escapedWord} || '%' escape '!'`;
}

/** Every word of `search` must match, in any order. */
export function matchesPeopleSearch({ search, teamId }: PeopleSearch): Expression<SqlBool> {
    const wordConditions = (search?.match(/[^\s,]+/g) ?? []).map(getSearchCondition);
    return eb.and([...wordConditions, ...(teamId ? [eb('teamId', '=', teamId)] : [])]);
}

export function selectPeople(database: Database, caller: MemberCaller, now: Date) {
    return database
        .selectFrom('users')
        .select([
            'id',
            'orgId',
            'email',
            'displayName',
            'role',
            'teamId',
            'createdAt',
            'removedAt',
            'lastAssessmentAt',
            'adminScope',
            getVisiblePersonColumns(caller).overallLevel.as('overallLevel'),
            getVisiblePersonColumns(caller).lastCheckInAt.as('lastCheckInAt'),
            sql<string | null>`(
                select timezone from check_ins
                where user_id = users.id and created_at = ${getVisiblePersonColumns(caller).lastCheckInAt} limit 1
            )`.as('lastCheckInTimezone'),
        ])
        .select(
            isActive.and(isAssessmentDue(caller.assessmentValidityDays, now)).$castTo<boolean>().as('isAssessmentDue')
        )
        .where('orgId', '=', caller.orgId);
}

export function listPeople(
    database: Database,
    caller: MemberCaller,
    { filter, search, teamId, role, isAssessmentDue: isDue, ...pageQuery }: z.output<typeof peopleQuerySchema>,
    now: Date
): Promise<Page<Person>> {
    let query = selectPeople(database, caller, now)
        .where(getFilterCondition(filter, caller, now))
        .where(matchesPeopleSearch({ search, teamId }));
    if (role) query = query.where('role', '=', role);
    if (isDue !== undefined) query = query.where(isAssessmentDue(caller.assessmentValidityDays, now), '=', isDue);
    return getPageByName(query, pageQuery);
}

export function getPerson(database: Database, caller: MemberCaller, userId: string, now: Date): Promise<Person> {
    return selectPeople(database, caller, now)
        .where('id', '=', userId)
        .executeTakeFirstOrThrow(() => createUserNotFoundError(userId));
}

export async function countPeople(
    database: Database,
    caller: MemberCaller,
    teamId: string | undefined,
    now: Date
): Promise<PeopleCounts> {
    const countFilter = (filter: PeopleFilter) =>
        eb.fn.countAll<number>().filterWhere(getFilterCondition(filter, caller, now));
    const inviteCount = selectUnusedInvites(database, caller.orgId)
        .where(matchesInviteSearch({ teamId }))
        .select(eb.fn.countAll<number>().as('count'));
    const { highRisk, ...counts } = await database
        .selectFrom('users')
        .select([
            countFilter('all').as('all'),
            countFilter('high_risk').as('highRisk'),
            countFilter('due').as('due'),
            countFilter('administrators').as('administrators'),
            countFilter('removed').as('removed'),
            inviteCount.as('invited'),
        ])
        .where('orgId', '=', caller.orgId)
        .where(matchesPeopleSearch({ teamId }))
        .$narrowType<{ invited: number }>()
        .executeTakeFirstOrThrow();
    return { ...counts, high_risk: highRisk };
}
