import type { Assessment, RecordedAnswer } from '@nookwell/contract';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../../database/connection.ts';

// An employer's exports give an answer as a count only if its question was confidential when it was answered, or is
// confidential now.

/** For a query on `riskItems`. It also covers an action that was requested in confidence and then carried over. */
export const isRiskItemWithheld = sql<SqlBool>`(
    risk_items.is_confidential
    or exists (select from questions where questions.id = risk_items.question_id and questions.is_confidential)
    or exists (
        select from actions join risk_items as original_items on original_items.id = actions.original_risk_item_id
        where actions.risk_item_id = risk_items.id and original_items.is_confidential
    )
)`;

export function getConfidentialQuestionIds(answers: RecordedAnswer[]): string[] {
    return answers.filter(answer => answer.isConfidential).map(answer => answer.questionId);
}

/** The ids of the questions whose answers an employer's copy of `assessment` withholds. */
export async function listWithheldQuestionIds(database: Database, assessment: Assessment): Promise<string[]> {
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
                .where(isRiskItemWithheld)
        )
        .execute();
    return [...questions.map(question => question.id), ...getConfidentialQuestionIds(assessment.answers)];
}
