import type { Insights } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { isRiskItemConfidential } from '../../accounts/members/visibility.ts';
import { filterByTeam, isFigureWithheld, sumPersonCounts } from '../../accounts/teams/small-team.ts';
import { selectOpenRisks } from '../../assessments/risks/open-risks.ts';

const COMMON_RISK_COUNT = 10;

function countRisksByTeam(database: Database, caller: MemberCaller) {
    return selectOpenRisks(database, caller)
        .innerJoin('users', 'users.id', 'riskItems.userId')
        .select(({ fn }) => [
            'title',
            'section',
            'colour',
            'teamId',
            fn.count<number>('userId').distinct().as('personCount'),
            fn.agg<boolean>('bool_or', [isRiskItemConfidential]).as('isConfidential'),
        ])
        .where('users.orgId', '=', caller.orgId)
        .groupBy(['title', 'section', 'colour', 'teamId'])
        .orderBy('colour')
        .orderBy('title')
        .execute();
}

/** The most people come first, then red, then the title. */
export async function listCommonRisks(
    database: Database,
    caller: MemberCaller,
    { teamId, omitsConfidential }: { teamId?: string; omitsConfidential: boolean }
): Promise<Insights['commonRisks']> {
    const rows = await countRisksByTeam(database, caller);
    const rowsByRisk = Map.groupBy(rows, ({ title, section, colour }) => JSON.stringify([title, section, colour]));
    return [...rowsByRisk.values()]
        .flatMap(teams => {
            const { title, section, colour } = teams[0]!;
            const personCount = sumPersonCounts(filterByTeam(teams, teamId));
            const isConfidential = teams.some(team => team.isConfidential);
            const isWithheld = isConfidential && (omitsConfidential || isFigureWithheld(teams, teamId));
            return personCount === 0 || isWithheld ? [] : { title, section, colour, personCount };
        })
        .sort((first, second) => second.personCount - first.personCount)
        .slice(0, COMMON_RISK_COUNT);
}
