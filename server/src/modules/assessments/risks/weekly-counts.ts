import { sql } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { isRiskItemConfidential, isRiskItemVisible } from '../../accounts/members/visibility.ts';
import { isInTeam } from '../../accounts/teams/team-condition.ts';

/**
 * Returns the number of open risk items at each of `weekEnds`. An item is open until it is resolved, its assessment is
 * superseded or its user is removed, except while a resolution stood that was later revoked.
 */
export async function countOpenRisksByWeek(
    database: Database,
    caller: MemberCaller,
    weekEnds: string[],
    { teamId, omitsConfidential }: { teamId?: string; omitsConfidential: boolean }
): Promise<number[]> {
    // An index is that of the first week that ends after the time: 0 for anything earlier, and null for null.
    const selectPeriod = (startColumn: string, endColumns: string[]) => [
        sql<number>`width_bucket(${sql.ref(startColumn)}, ${weekEnds}::timestamptz[])`.as('startIndex'),
        sql<number | null>`width_bucket(least(${sql.join(endColumns.map(sql.ref))}), ${weekEnds}::timestamptz[])`.as(
            'endIndex'
        ),
        database.fn.countAll<number>().as('riskCount'),
    ];
    const risks = database
        .selectFrom('riskItems')
        .where('riskItems.orgId', '=', caller.orgId)
        .where(isRiskItemVisible(caller))
        .where(isInTeam('riskItems.userId', teamId))
        .$if(omitsConfidential, query => query.where(({ not }) => not(isRiskItemConfidential)));
    const lifetimes = await risks
        .innerJoin('users', 'users.id', 'riskItems.userId')
        .select(selectPeriod('riskItems.createdAt', ['resolvedAt', 'supersededAt', 'removedAt']))
        .groupBy(['startIndex', 'endIndex'])
        .execute();
    const revokedResolutions = await risks
        .innerJoin('riskEvents', 'riskEvents.riskItemId', 'riskItems.id')
        .select(selectPeriod('revokedStepAt', ['riskEvents.createdAt']))
        .where('revokedStepAt', 'is not', null)
        .where('actionId', 'is', null)
        .groupBy(['startIndex', 'endIndex'])
        .execute();

    const countRisks = (periods: typeof lifetimes, weekIndex: number) =>
        periods
            .filter(
                ({ startIndex, endIndex }) => startIndex <= weekIndex && (endIndex === null || endIndex > weekIndex)
            )
            .reduce((sum, { riskCount }) => sum + riskCount, 0);
    return weekEnds.map((_, index) => countRisks(lifetimes, index) - countRisks(revokedResolutions, index));
}
