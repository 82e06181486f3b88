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
import type { Database } from '../../database/connection.ts';
import { getPage, mapPage } from '../../database/pagination.ts';
import { convertRow, selectSummaries } from '../assessments/queries.ts';

const reviewKeySchema = z.tuple([riskColourSchema, timestampInputSchema, idSchema]);

/** Red first, then the oldest. The literals let the planner use the partial index. */
export async function listPendingReviews(
    database: Database,
    orgId: string,
    pageQuery: PageQuery
): Promise<Page<AssessmentSummary>> {
    const query = selectSummaries(database)
        .where('assessments.orgId', '=', orgId)
        .where('status', '=', sql.lit('submitted'))
        .where('signedOffAt', 'is', null)
        .where('isUserRemoved', '=', sql.lit(false));
    const page = await getPage(query, pageQuery, {
        columns: ['assessments.overallLevel', 'submittedAt', 'assessments.id'],
        direction: 'asc',
        keySchema: reviewKeySchema,
        getKey: row => [row.overallLevel, row.submittedAt, row.id],
    });
    return mapPage(page, convertRow);
}
