import type { Assessment, AssessmentDetail } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import { isRiskItemConfidential } from '../../accounts/members/visibility.ts';

type AnsweredAssessment = Pick<Assessment, 'id' | 'orgId' | 'answers'>;

/** `isRiskItemConfidential`, extended to the green answers, which have no risk item. */
async function getConfidentialQuestionIds(database: Database, assessment: AnsweredAssessment): Promise<Set<string>> {
    const questions = await database
        .selectFrom('questions')
        .select('id')
        .where('orgId', '=', assessment.orgId)
        .where('isConfidential', '=', true)
        .union(
            database
                .selectFrom('riskItems')
                .select('questionId as id')
                .where('assessmentId', '=', assessment.id)
                .where(isRiskItemConfidential)
        )
        .execute();
    const confidentialAnswers = assessment.answers.filter(answer => answer.isConfidential);
    return new Set([
        ...questions.map(question => question.id),
        ...confidentialAnswers.map(answer => answer.questionId),
    ]);
}

/** Keeps the answers, risk items and changes that `scope` handles. The note is for the reviewers of workstations. */
export async function filterAnswers(
    database: Database,
    assessment: AssessmentDetail,
    previous: AnsweredAssessment | undefined,
    scope: 'wellbeing' | 'workstation'
): Promise<AssessmentDetail> {
    const createFilter = async (record: AnsweredAssessment) => {
        const confidentialIds = await getConfidentialQuestionIds(database, record);
        return ({ questionId }: { questionId: string }) => confidentialIds.has(questionId) === (scope === 'wellbeing');
    };
    const isKept = await createFilter(assessment);
    const wasKept = previous ? await createFilter(previous) : isKept;
    // A change reveals the earlier answer too.
    const isChangeKept = (change: { questionId: string }) => isKept(change) && wasKept(change);
    const { answers, riskItems, comparison } = assessment;
    return {
        ...assessment,
        note: scope === 'workstation' ? assessment.note : null,
        answers: answers.filter(isKept),
        riskItems: riskItems.filter(isKept),
        comparison: comparison && {
            ...comparison,
            improvements: comparison.improvements.filter(isChangeKept),
            regressions: comparison.regressions.filter(isChangeKept),
        },
    };
}
