import {
    idSchema,
    riskColourSchema,
    timestampInputSchema,
    type AssessmentSummary,
    type Page,
    type PageQuery,
} from '@nookwell/contract';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Database } from '../../../database/connection.ts';
import { getPage, mapPage } from '../../../database/pagination.ts';
import { convertRow, selectSummaries } from '../submissions/queries.ts';

const reviewKeySchema = z.tuple([riskColourSchema, timestampInputSchema, idSchema]);

/** The unsigned latest assessments of active users. The literal lets the planner use the partial index. */
export function selectPendingReviews(database: Database, orgId: string) {
    return selectSummaries(database)
        .where('assessments.orgId', '=', orgId)
        .where('status', '=', sql.lit('submitted'))
        .where('signedOffAt', 'is', null)
        .where('users.removedAt', 'is', null);
}

/** Red first, then the oldest. */
export async function listPendingReviews(
    database: Database,
    orgId: string,
    pageQuery: PageQuery
): Promise<Page<AssessmentSummary>> {
    const page = await getPage(selectPendingReviews(database, orgId), pageQuery, {
        columns: ['assessments.overallLevel', 'submittedAt', 'assessments.id'],
        direction: 'asc',
        keySchema: reviewKeySchema,
        getKey: row => [row.overallLevel, row.submittedAt, row.id],
    });
    return mapPage(page, convertRow);
}
