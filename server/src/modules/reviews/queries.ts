import {
    idSchema,
    riskColourSchema,
    timestampInputSchema,
    type AssessmentSummary,
    type Page,
} from '@nookwell/contract';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Database } from '../../database/connection.ts';
import { createPage, decodeCursor } from '../../http/pagination.ts';
import { convertRow, selectSummaries } from '../assessments/queries.ts';

/** Red first, then the oldest. The literals let the planner use the partial index. */
export async function listPendingReviews(
    database: Database,
    orgId: string,
    { cursor, limit }: { cursor?: string; limit: number }
): Promise<Page<AssessmentSummary>> {
    const sortKey = decodeCursor(cursor, z.tuple([riskColourSchema, timestampInputSchema, idSchema]));
    let query = selectSummaries(database)
        .where('assessments.orgId', '=', orgId)
        .where('status', '=', sql.lit('submitted'))
        .where('signedOffAt', 'is', null)
        .where('isUserRemoved', '=', sql.lit(false));
    if (sortKey) {
        query = query.where(eb =>
            eb(eb.refTuple('assessments.overallLevel', 'submittedAt', 'assessments.id'), '>', eb.tuple(...sortKey))
        );
    }
    const rows = await query
        .orderBy('assessments.overallLevel')
        .orderBy('submittedAt')
        .orderBy('assessments.id')
        .limit(limit + 1)
        .execute();
    return createPage(rows.map(convertRow), limit, row => [row.overallLevel, row.submittedAt, row.id]);
}
