import type { FollowUpCounts } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import type { Viewer } from '../../accounts/members/visibility.ts';
import { isNewRequest, isOpenAction } from '../actions/queries.ts';
import { selectUncheckedRisks } from './checks.ts';

/** Each count has the condition of the list that it opens. `today` is the date in the organisation's time zone. */
export async function countFollowUps(
    database: Database,
    viewer: Viewer & { orgId: string },
    today: string,
    teamId?: string
): Promise<FollowUpCounts> {
    const rowCount = database.fn.countAll<number>();
    const [actionCounts, riskCounts] = await Promise.all([
        database
            .selectFrom('actions')
            .select(({ fn }) => [
                fn.countAll<number>().filterWhere(isNewRequest).as('newRequestCount'),
                fn.countAll<number>().filterWhere('dueSortDate', '<', today).as('overdueActionCount'),
            ])
            .where(isOpenAction(viewer, undefined, teamId))
            .executeTakeFirstOrThrow(),
        selectUncheckedRisks(database, viewer, teamId)
            .select(rowCount.as('uncheckedRiskCount'))
            .executeTakeFirstOrThrow(),
    ]);
    return { ...actionCounts, ...riskCounts };
}
