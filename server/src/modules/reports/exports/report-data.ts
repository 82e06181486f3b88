import type { AssessmentDetail, RecordedAnswer, TrainingSummary } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import {
    findPreviousAssessment,
    getAssessmentDetail,
    getSubmittedAssessment,
} from '../../assessments/submissions/queries.ts';
import { getOrganisation } from '../../accounts/organisations/queries.ts';
import { listTraining } from '../../content/training/queries.ts';
import { getConfidentialQuestionIds, listWithheldQuestionIds } from './confidentiality.ts';

export type ReportData = {
    /** In an employer's copy, it holds nothing of the confidential answers but their part of the level and score. */
    assessment: AssessmentDetail;
    isOwnCopy: boolean;
    organisationName: string;
    riskCount: number;
    resolvedRiskCount: number;
    /** The answers that were removed from `assessment`. */
    withheldAnswers: Pick<RecordedAnswer, 'section' | 'colour'>[];
    /** The training that the risk items of `assessment` link to. */
    training: TrainingSummary[];
};

async function createEmployerCopy(database: Database, assessment: AssessmentDetail): Promise<AssessmentDetail> {
    const withheldIds = new Set(await listWithheldQuestionIds(database, assessment));
    const isShown = ({ questionId }: { questionId: string }) => !withheldIds.has(questionId);
    // A change reveals the earlier answer too.
    const previous = await findPreviousAssessment(database, assessment);
    const previousIds = new Set(getConfidentialQuestionIds(previous?.answers ?? []));
    const isChangeShown = (change: { questionId: string }) => isShown(change) && !previousIds.has(change.questionId);
    const { answers, riskItems, comparison } = assessment;
    return {
        ...assessment,
        answers: answers.filter(isShown),
        riskItems: riskItems.filter(isShown),
        comparison: comparison && {
            ...comparison,
            improvements: comparison.improvements.filter(isChangeShown),
            regressions: comparison.regressions.filter(isChangeShown),
        },
    };
}

export async function getReportData(
    database: Database,
    caller: MemberCaller,
    assessmentId: string
): Promise<ReportData> {
    const detail = await getAssessmentDetail(database, await getSubmittedAssessment(database, caller, assessmentId));
    const isOwnCopy = detail.userId === caller.userId;
    const assessment = isOwnCopy ? detail : await createEmployerCopy(database, detail);
    const linkedIds = new Set(assessment.riskItems.flatMap(riskItem => riskItem.trainingIds));
    const library = await listTraining(database, caller.orgId, detail.userId);
    return {
        assessment,
        isOwnCopy,
        organisationName: (await getOrganisation(database, caller.orgId)).name,
        riskCount: detail.riskItems.length,
        resolvedRiskCount: detail.riskItems.filter(riskItem => riskItem.status === 'resolved').length,
        withheldAnswers: detail.answers.filter(answer => !assessment.answers.includes(answer)),
        training: library.filter(item => linkedIds.has(item.id)),
    };
}
