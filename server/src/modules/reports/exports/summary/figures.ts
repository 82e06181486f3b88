import { addCalendarDays, countDaysOff, getCalendarDate, getZonedInstant } from '@nookwell/contract';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../../../database/connection.ts';
import type { MemberCaller } from '../../../../http/caller.ts';
import { getFunnel } from '../../../accounts/funnel/counts.ts';
import { isRiskItemConfidential } from '../../../accounts/members/visibility.ts';
import { getPastCompletedAt, getPastResolvedAt } from '../../../assessments/risks/past-state.ts';

// What happened in the period includes people who have left since. What is open today includes members only.
// Confidential risks and their actions are left out whatever the caller's scope, since the summary is handed on.

/** `from` and `to` are inclusive calendar dates in the organisation's time zone. */
export type SummaryFilter = { from: string; to: string; teamId?: string };

type SummaryScope = SummaryFilter & { database: Database; caller: MemberCaller; now: Date };

function getPeriodEnd({ to, caller }: SummaryScope): string {
    return getZonedInstant(addCalendarDays(to, 1), '00:00', caller.timezone).toISOString();
}

function isInPeriod(time: Expression<unknown>, scope: SummaryScope) {
    const start = getZonedInstant(scope.from, '00:00', scope.caller.timezone).toISOString();
    return sql<SqlBool>`(${time} >= ${start} and ${time} < ${getPeriodEnd(scope)})`;
}

function isInTeam({ teamId }: SummaryScope) {
    return teamId ? sql<SqlBool>`users.team_id = ${teamId}` : sql<SqlBool>`true`;
}

function selectRisks(scope: SummaryScope) {
    return scope.database
        .selectFrom('riskItems')
        .innerJoin('users', 'users.id', 'riskItems.userId')
        .where('riskItems.orgId', '=', scope.caller.orgId)
        .where(isInTeam(scope))
        .where(eb => eb.not(isRiskItemConfidential));
}

/** One row per section and colour. */
function countRisks(scope: SummaryScope) {
    const isClosed = isInPeriod(getPastResolvedAt(getPeriodEnd(scope)), scope);
    const isOpen = sql<SqlBool>`status = 'open' and superseded_at is null and removed_at is null`;
    return selectRisks(scope)
        .select(({ fn }) => [
            'section',
            'colour',
            fn
                .countAll<number>()
                .filterWhere(isInPeriod(sql.ref('riskItems.createdAt'), scope))
                .as('foundCount'),
            fn.countAll<number>().filterWhere(isClosed).as('closedCount'),
            fn.countAll<number>().filterWhere(isOpen).as('openCount'),
        ])
        .groupBy(['section', 'colour'])
        .execute();
}

/** Null if no risk was closed in the period. */
async function getMedianDaysToClose(scope: SummaryScope): Promise<number | null> {
    const resolvedAt = getPastResolvedAt(getPeriodEnd(scope));
    const dayCount = sql`greatest(0, extract(epoch from ${resolvedAt} - risk_items.created_at)) / 86400`;
    const { median } = await selectRisks(scope)
        .select(sql<number | null>`percentile_cont(0.5) within group (order by ${dayCount})`.as('median'))
        .where(isInPeriod(resolvedAt, scope))
        .executeTakeFirstOrThrow();
    return median;
}

function countActions(scope: SummaryScope) {
    const isCompleted = isInPeriod(getPastCompletedAt(getPeriodEnd(scope)), scope);
    const isOpen = sql<SqlBool>`completed_at is null and removed_at is null`;
    const isOverdue = sql<SqlBool>`${isOpen} and due_date < ${getCalendarDate(scope.now, scope.caller.timezone)}`;
    return selectRisks(scope)
        .innerJoin('actions', 'actions.riskItemId', 'riskItems.id')
        .select(({ fn }) => [
            fn.countAll<number>().filterWhere(isCompleted).as('completedCount'),
            fn.countAll<number>().filterWhere(isOpen).as('openCount'),
            fn.countAll<number>().filterWhere(isOverdue).as('overdueCount'),
        ])
        .executeTakeFirstOrThrow();
}

function countTraining(scope: SummaryScope) {
    return scope.database
        .selectFrom('trainingCompletions')
        .innerJoin('users', 'users.id', 'trainingCompletions.userId')
        .select(({ fn }) => [
            fn.countAll<number>().as('completionCount'),
            fn.count<number>('users.personId').distinct().as('personCount'),
            fn.count<number>('trainingId').distinct().as('itemCount'),
        ])
        .where('users.orgId', '=', scope.caller.orgId)
        .where(isInTeam(scope))
        .where(isInPeriod(sql.ref('completedAt'), scope))
        .executeTakeFirstOrThrow();
}

async function countIncidents(scope: SummaryScope) {
    const incidents = await scope.database
        .selectFrom('incidents')
        .leftJoin('users', 'users.id', 'incidents.userId')
        .select(['kind', 'reportStatus', 'calendarDate', 'incidents.timezone', 'firstDayOff', 'lastDayOff'])
        .where('incidents.orgId', '=', scope.caller.orgId)
        .where(isInTeam(scope))
        .where(eb => eb.between('calendarDate', scope.from, scope.to))
        .execute();
    return {
        injuryCount: incidents.filter(({ kind }) => kind === 'injury').length,
        nearMissCount: incidents.filter(({ kind }) => kind === 'near_miss').length,
        reportedCount: incidents.filter(({ reportStatus }) => reportStatus === 'reported').length,
        daysOffCount: incidents.reduce((sum, incident) => sum + countDaysOff(incident, scope.now), 0),
    };
}

/** Reads one snapshot, so that the figures agree with each other. */
export function getSummaryFigures(database: Database, caller: MemberCaller, filter: SummaryFilter, now: Date) {
    return database
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute(async transaction => {
            const scope = { ...filter, database: transaction, caller, now };
            return {
                funnel: await getFunnel(transaction, caller, filter.teamId, now),
                risks: await countRisks(scope),
                medianDaysToClose: await getMedianDaysToClose(scope),
                actions: await countActions(scope),
                training: await countTraining(scope),
                incidents: await countIncidents(scope),
            };
        });
}

export type SummaryFigures = Awaited<ReturnType<typeof getSummaryFigures>>;
