import type { AssessmentDetail, RecordedAnswer, TrainingSummary } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import { assertAccess } from '../../../http/assert-access.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { filterAnswers } from '../../assessments/submissions/filter-answers.ts';
import {
    findPreviousAssessment,
    getAssessmentDetail,
    getSubmittedAssessment,
} from '../../assessments/submissions/queries.ts';
import { getUser } from '../../accounts/members/queries.ts';
import { getOrganisation } from '../../accounts/organisations/queries.ts';
import { listTraining } from '../../content/training/queries.ts';

export type ReportData = {
    /** In an employer's copy, it holds nothing of the confidential answers but their part of the level and score. */
    assessment: AssessmentDetail;
    isOwnCopy: boolean;
    /** The caller's scope is `workstation`, so not even a level, score or count includes a confidential answer. */
    isWorkstationCopy: boolean;
    organisationName: string;
    /** The person's own review date, which can end the validity earlier. */
    reviewDueAt: string | null;
    riskCount: number;
    resolvedRiskCount: number;
    /** The answers that were removed from `assessment`. */
    withheldAnswers: Pick<RecordedAnswer, 'section' | 'colour'>[];
    /** The training that the risk items of `assessment` link to. */
    training: TrainingSummary[];
};

async function createEmployerCopy(database: Database, caller: MemberCaller, detail: AssessmentDetail) {
    assertAccess(caller, 'admin', 'workstation');
    return filterAnswers(database, detail, await findPreviousAssessment(database, caller, detail), 'workstation');
}

export async function getReportData(
    database: Database,
    caller: MemberCaller,
    assessmentId: string
): Promise<ReportData> {
    const record = await getSubmittedAssessment(database, caller, assessmentId);
    const detail = await getAssessmentDetail(database, caller, record);
    const isOwnCopy = detail.userId === caller.userId;
    const assessment = isOwnCopy ? detail : await createEmployerCopy(database, caller, detail);
    const linkedIds = new Set(assessment.riskItems.flatMap(riskItem => riskItem.trainingIds));
    const library = await listTraining(database, caller.orgId, detail.userId);
    return {
        assessment,
        isOwnCopy,
        isWorkstationCopy: !isOwnCopy && caller.adminScope === 'workstation',
        organisationName: (await getOrganisation(database, caller.orgId)).name,
        reviewDueAt: (await getUser(database, caller, detail.userId)).reviewDueAt,
        riskCount: detail.riskItems.length,
        resolvedRiskCount: detail.riskItems.filter(riskItem => riskItem.status === 'resolved').length,
        withheldAnswers: detail.answers.filter(answer => !assessment.answers.includes(answer)),
        training: library.filter(item => linkedIds.has(item.id)),
    };
}
