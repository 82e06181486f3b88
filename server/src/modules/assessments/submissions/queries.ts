import {
    convertRecordToContent,
    findImprovements,
    findRegressions,
    hasRole,
    type Assessment,
    type AssessmentDetail,
    type AssessmentSummary,
    type DraftContent,
    type Page,
    type PageQuery,
} from '@nookwell/contract';
import type { InferResult } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import { getPage, mapPage, timestampAndIdKeySchema } from '../../../database/pagination.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { getVisibleColumns, type Viewer } from '../../accounts/members/visibility.ts';
import { listRiskItems } from '../risks/queries.ts';
import { filterAnswers } from './filter-answers.ts';

export function selectSummaries(database: Database, viewer: Viewer) {
    const { overallLevel, score, redCount, amberCount, signOffComment } = getVisibleColumns(viewer);
    return database
        .selectFrom('assessments')
        .innerJoin('users', 'users.id', 'assessments.userId')
        .select(['assessments.id', 'assessments.orgId', 'userId', 'status', 'startedAt', 'submittedAt'])
        .select([
            overallLevel.as('overallLevel'),
            score.as('score'),
            redCount.as('redCount'),
            amberCount.as('amberCount'),
        ])
        .select(['signedOffAt', 'signedOffBy', signOffComment.as('signOffComment')])
        .select(['users.displayName', 'assessments.signerName', 'isBulkSignOff']);
}

function selectAssessments(database: Database, viewer: Viewer) {
    return selectSummaries(database, viewer).select(['localId', 'answers', 'answeredAt', 'assessments.note']);
}

type SummaryRow = InferResult<ReturnType<typeof selectSummaries>>[number];

/** The stored assessment. Response schemas strip the fields that a route does not declare. */
export type AssessmentRecord = Assessment & AssessmentSummary & { answeredAt: string; note: string | null };

type OwnAssessmentRecord = AssessmentRecord & { draftContent: DraftContent };

export function convertRow<Row extends SummaryRow>(row: Row) {
    const { displayName, signedOffAt, signedOffBy, signerName, signOffComment, isBulkSignOff, ...fields } = row;
    const isSelfSigned = signedOffBy === row.userId;
    return {
        ...fields,
        person: { id: row.userId, displayName },
        signOff: signedOffAt
            ? {
                  administratorName: signerName,
                  comment: signOffComment,
                  signedAt: signedOffAt,
                  isSelfSigned,
                  isBulk: isBulkSignOff,
              }
            : null,
    };
}

/** Reads the user's draft, their latest submission and the assessment with `localId`, in one snapshot. */
export async function findUserAssessments(database: Database, userId: string, localId?: string) {
    const rows = await selectAssessments(database, { userId, adminScope: 'all' })
        .select('draftContent')
        .where('userId', '=', userId)
        .where(eb => eb.or([eb('status', '<>', 'superseded'), ...(localId ? [eb('localId', '=', localId)] : [])]))
        .execute();
    const records: OwnAssessmentRecord[] = rows.map(row => ({
        ...convertRow(row),
        draftContent: row.draftContent ?? convertRecordToContent(row, row.answeredAt),
    }));
    return {
        draft: records.find(record => record.status === 'draft'),
        latest: records.find(record => record.status === 'submitted'),
        submittedWithLocalId: records.find(record => record.status !== 'draft' && record.localId === localId),
    };
}

/**
 * A draft is not found, and neither is another person's assessment unless the caller is an administrator.
 * `answers` and `note` are complete: `getAssessmentDetail` limits them to the caller's scope.
 */
export async function getSubmittedAssessment(
    database: Database,
    caller: MemberCaller,
    assessmentId: string
): Promise<AssessmentRecord> {
    const row = await selectAssessments(database, caller)
        .where('assessments.id', '=', assessmentId)
        .where('assessments.orgId', '=', caller.orgId)
        .where('status', '<>', 'draft')
        .$if(!hasRole(caller.role, 'admin'), query => query.where('userId', '=', caller.userId))
        .executeTakeFirstOrThrow(() => new ApiError('not_found', `assessment ${assessmentId} does not exist`));
    return convertRow(row);
}

export function findPreviousAssessment(database: Database, viewer: Viewer, { userId, submittedAt }: Assessment) {
    return database
        .selectFrom('assessments')
        .select(['id', 'orgId', 'submittedAt', 'answers', getVisibleColumns(viewer).score.as('score')])
        .where('userId', '=', userId)
        .where('submittedAt', '<', submittedAt)
        .orderBy('submittedAt', 'desc')
        .limit(1)
        .$narrowType<{ submittedAt: string }>()
        .executeTakeFirst();
}

export async function getAssessmentDetail(
    database: Database,
    viewer: Viewer,
    record: AssessmentRecord
): Promise<AssessmentDetail> {
    const riskItems = await listRiskItems(database, record.id);
    const previous = await findPreviousAssessment(database, viewer, record);
    const comparison = previous && {
        previousSubmittedAt: previous.submittedAt,
        previousScore: previous.score,
        improvements: findImprovements(previous.answers, record.answers),
        regressions: findRegressions(previous.answers, record.answers),
    };
    const detail = { ...record, riskItems, comparison: comparison ?? null };
    if (viewer.adminScope === 'all' || viewer.userId === record.userId) return detail;
    return filterAnswers(database, detail, previous, viewer.adminScope);
}

export async function listSubmittedAssessments(
    database: Database,
    viewer: Viewer,
    userId: string,
    pageQuery: PageQuery
): Promise<Page<AssessmentSummary>> {
    const query = selectSummaries(database, viewer).where('userId', '=', userId).where('submittedAt', 'is not', null);
    const page = await getPage(query, pageQuery, {
        columns: ['submittedAt', 'assessments.id'],
        direction: 'desc',
        keySchema: timestampAndIdKeySchema,
        getKey: row => [row.submittedAt, row.id],
    });
    return mapPage(page, convertRow);
}
