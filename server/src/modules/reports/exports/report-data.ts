import type { AssessmentDetail, RiskColour, StandardSection, TrainingSummary } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import {
    findPreviousAssessment,
    getAssessmentDetail,
    getSubmittedAssessment,
} from '../../assessments/submissions/queries.ts';
import { getOrganisation } from '../../accounts/organisations/queries.ts';
import { listTraining } from '../../content/training/queries.ts';

/** An employer's exports give this section as counts only. */
export const CONFIDENTIAL_SECTION: StandardSection = 'wellbeing';

export type ReportData = {
    /** In an employer's copy, it holds nothing of the confidential section but its part of the level and score. */
    assessment: AssessmentDetail;
    isOwnCopy: boolean;
    organisationName: string;
    riskCount: number;
    resolvedRiskCount: number;
    /** The colour of each answer that was removed from `assessment`. */
    withheldColours: RiskColour[];
    /** The training that the risk items of `assessment` link to. */
    training: TrainingSummary[];
};

function isConfidential(item: { section: string }): boolean {
    return item.section === CONFIDENTIAL_SECTION;
}

async function removeConfidentialSection(database: Database, assessment: AssessmentDetail): Promise<AssessmentDetail> {
    // An improvement has the earlier answer's title, and its question may have changed section since.
    const previous = await findPreviousAssessment(database, assessment);
    const confidentialAnswers = [...assessment.answers, ...(previous?.answers ?? [])].filter(isConfidential);
    const confidentialIds = new Set(confidentialAnswers.map(answer => answer.questionId));
    const { answers, riskItems, comparison } = assessment;
    return {
        ...assessment,
        answers: answers.filter(answer => !isConfidential(answer)),
        riskItems: riskItems.filter(riskItem => !isConfidential(riskItem)),
        comparison: comparison && {
            ...comparison,
            improvements: comparison.improvements.filter(({ questionId }) => !confidentialIds.has(questionId)),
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
    const assessment = isOwnCopy ? detail : await removeConfidentialSection(database, detail);
    const linkedIds = new Set(assessment.riskItems.flatMap(riskItem => riskItem.trainingIds));
    const library = await listTraining(database, caller.orgId, detail.userId);
    return {
        assessment,
        isOwnCopy,
        organisationName: (await getOrganisation(database, caller.orgId)).name,
        riskCount: detail.riskItems.length,
        resolvedRiskCount: detail.riskItems.filter(riskItem => riskItem.status === 'resolved').length,
        withheldColours: isOwnCopy ? [] : detail.answers.filter(isConfidential).map(answer => answer.colour),
        training: library.filter(item => linkedIds.has(item.id)),
    };
}
