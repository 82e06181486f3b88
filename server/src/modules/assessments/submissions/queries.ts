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
import { listRiskItems } from '../risks/queries.ts';

export function selectSummaries(database: Database) {
    return database
        .selectFrom('assessments')
        .innerJoin('users', 'users.id', 'assessments.userId')
        .select(['assessments.id', 'assessments.orgId', 'assessments.overallLevel', 'userId', 'status', 'score'])
        .select(['redCount', 'amberCount', 'startedAt', 'submittedAt', 'signedOffAt', 'signedOffBy', 'signOffComment'])
        .select(['users.displayName', 'assessments.signerName']);
}

function selectAssessments(database: Database) {
    return selectSummaries(database).select(['localId', 'answers', 'answeredAt']);
}

type SummaryRow = InferResult<ReturnType<typeof selectSummaries>>[number];

/** The stored assessment. Response schemas strip the fields that a route does not declare. */
export type AssessmentRecord = Assessment & AssessmentSummary & { answeredAt: string };

type OwnAssessmentRecord = AssessmentRecord & { draftContent: DraftContent };

export function convertRow<Row extends SummaryRow>(row: Row) {
    const { displayName, signedOffAt, signedOffBy, signerName, signOffComment, ...fields } = row;
    const isSelfSigned = signedOffBy === row.userId;
    return {
        ...fields,
        person: { id: row.userId, displayName },
        signOff: signedOffAt
            ? { administratorName: signerName, comment: signOffComment, signedAt: signedOffAt, isSelfSigned }
            : null,
    };
}

/** Reads the user's draft, their latest submission and the assessment with `localId`, in one snapshot. */
export async function findUserAssessments(database: Database, userId: string, localId?: string) {
    const rows = await selectAssessments(database)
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

/** A draft is not found, and neither is another person's assessment unless the caller is an administrator. */
export async function getSubmittedAssessment(
    database: Database,
    caller: MemberCaller,
    assessmentId: string
): Promise<AssessmentRecord> {
    const row = await selectAssessments(database)
        .where('assessments.id', '=', assessmentId)
        .where('assessments.orgId', '=', caller.orgId)
        .where('status', '<>', 'draft')
        .$if(!hasRole(caller.role, 'admin'), query => query.where('userId', '=', caller.userId))
        .executeTakeFirstOrThrow(() => new ApiError('not_found', `assessment ${assessmentId} does not exist`));
    return convertRow(row);
}

export function findPreviousAssessment(database: Database, { userId, submittedAt }: Assessment) {
    return database
        .selectFrom('assessments')
        .select(['submittedAt', 'score', 'answers'])
        .where('userId', '=', userId)
        .where('submittedAt', '<', submittedAt)
        .orderBy('submittedAt', 'desc')
        .limit(1)
        .$narrowType<{ submittedAt: string }>()
        .executeTakeFirst();
}

export async function getAssessmentDetail(database: Database, record: AssessmentRecord): Promise<AssessmentDetail> {
    const riskItems = await listRiskItems(database, record.id);
    const previous = await findPreviousAssessment(database, record);
    const comparison = previous && {
        previousSubmittedAt: previous.submittedAt,
        previousScore: previous.score,
        improvements: findImprovements(previous.answers, record.answers),
        regressions: findRegressions(previous.answers, record.answers),
    };
    return { ...record, riskItems, comparison: comparison ?? null };
}

export async function listSubmittedAssessments(
    database: Database,
    userId: string,
    pageQuery: PageQuery
): Promise<Page<AssessmentSummary>> {
    const query = selectSummaries(database).where('userId', '=', userId).where('submittedAt', 'is not', null);
    const page = await getPage(query, pageQuery, {
        columns: ['submittedAt', 'assessments.id'],
        direction: 'desc',
        keySchema: timestampAndIdKeySchema,
        getKey: row => [row.submittedAt, row.id],
    });
    return mapPage(page, convertRow);
}
