import {
    idSchema,
    riskColourSchema,
    timestampInputSchema,
    type AssessmentSummary,
    type Page,
    type PageQuery,
} from '@nookwell/contract';
import { expressionBuilder, sql } from 'kysely';
import * as z from 'zod';
import type { Database } from '../../../database/connection.ts';
import { getPage, mapPage } from '../../../database/pagination.ts';
import type { DatabaseSchema } from '../../../database/schema.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { isActiveUser } from '../../accounts/members/active-user.ts';
import { getVisibleColumns } from '../../accounts/members/visibility.ts';
import { isInTeam } from '../../accounts/teams/team-condition.ts';
import { convertRow, selectSummaries } from '../submissions/queries.ts';

const reviewKeySchema = z.tuple([riskColourSchema, timestampInputSchema, idSchema]);

/** Selects the unsigned latest assessments of active users. The literal lets the planner use the partial index. */
export function isPendingReview(orgId: string, teamId?: string) {
    const eb = expressionBuilder<DatabaseSchema, 'assessments'>();
    return eb.and([
        eb('assessments.orgId', '=', orgId),
        eb('status', '=', sql.lit('submitted')),
        eb('signedOffAt', 'is', null),
        isActiveUser('assessments.userId', orgId),
        isInTeam('assessments.userId', teamId),
    ]);
}

/** Red first, then the oldest. */
export async function listPendingReviews(
    database: Database,
    caller: MemberCaller,
    { teamId, ...pageQuery }: PageQuery & { teamId?: string }
): Promise<Page<AssessmentSummary>> {
    const page = await getPage(
        selectSummaries(database, caller).where(isPendingReview(caller.orgId, teamId)),
        pageQuery,
        {
            columns: [getVisibleColumns(caller).overallLevel, 'submittedAt', 'assessments.id'],
            direction: 'asc',
            keySchema: reviewKeySchema,
            getKey: row => [row.overallLevel, row.submittedAt, row.id],
        }
    );
    return mapPage(page, convertRow);
}
