import {
    idSchema,
    RISK_COLOURS,
    riskColourSchema,
    timestampInputSchema,
    type AssessmentSummary,
    type Page,
    type PageQuery,
    type RiskColour,
} from '@nookwell/contract';
import { expressionBuilder, sql, type SqlBool } from 'kysely';
import * as z from 'zod';
import type { Database } from '../../../database/connection.ts';
import { createPage, decodeCursor } from '../../../database/pagination.ts';
import type { DatabaseSchema } from '../../../database/schema.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { isActiveUser } from '../../accounts/members/active-user.ts';
import { getVisibleColumns, type Viewer } from '../../accounts/members/visibility.ts';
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

/**
 * Hiding answers never makes a level more serious, so the stored level rules out rows before theirs is computed.
 * Without `coalesce`, the planner expects an equality to match almost no row, and reads them all.
 */
export function hasVisibleLevel(viewer: Viewer, level: RiskColour) {
    if (viewer.adminScope === 'all') return sql<SqlBool>`assessments.overall_level = ${level}`;
    const { overallLevel } = getVisibleColumns(viewer);
    return sql<SqlBool>`assessments.overall_level <= ${level} and coalesce(${overallLevel} = ${level}, false)`;
}

/**
 * Red first, then the oldest. A limited scope computes each level, so sorting by it would read the whole queue: one
 * query per level stops when the page is full.
 */
export async function listPendingReviews(
    database: Database,
    caller: MemberCaller,
    { teamId, cursor, limit }: PageQuery & { teamId?: string }
): Promise<Page<AssessmentSummary>> {
    const [firstLevel, ...lastKey] = cursor ? decodeCursor(cursor, reviewKeySchema) : (['red'] as const);
    const reviews: AssessmentSummary[] = [];
    for (const level of RISK_COLOURS.slice(RISK_COLOURS.indexOf(firstLevel))) {
        if (reviews.length > limit) break;
        const rows = await selectSummaries(database, caller)
            .where(isPendingReview(caller.orgId, teamId))
            .where(hasVisibleLevel(caller, level))
            .$if(level === firstLevel && lastKey.length > 0, query =>
                query.where(sql<SqlBool>`(submitted_at, assessments.id) > (${sql.join(lastKey)})`)
            )
            .orderBy('submittedAt')
            .orderBy('assessments.id')
            .limit(limit + 1 - reviews.length)
            .execute();
        reviews.push(...rows.map(convertRow));
    }
    return createPage(reviews, limit, review => [review.overallLevel, review.submittedAt, review.id]);
}
