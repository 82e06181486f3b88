import type { Answer, Option, Question } from '@nookwell/contract';

/** Why a draft has no answer to a question: the chosen option was deleted, or the question is newer than the draft. */
type ChangeReason = 'changed' | 'added';

export interface QuestionStep {
    question: Question;
    option: Option | undefined;
    changeReason: ChangeReason | undefined;
}

export function createQuestionSteps(
    questions: readonly Question[],
    answers: readonly Answer[],
    draftStartedAt: string | undefined
): QuestionStep[] {
    const optionIds = new Map(answers.map(({ questionId, optionId }) => [questionId, optionId]));
    return questions.map(question => {
        const option = question.options.find(({ id }) => id === optionIds.get(question.id));
        if (option) return { question, option, changeReason: undefined };
        if (optionIds.has(question.id)) return { question, option, changeReason: 'changed' };
        const isAdded = draftStartedAt !== undefined && question.createdAt > draftStartedAt;
        return { question, option, changeReason: isAdded ? 'added' : undefined };
    });
}

/**
 * The index of the first step from `startIndex` that still has to be asked, or `steps.length` for the review.
 * An optional question is excluded when it is in `skippedQuestionIds`, or precedes the last answered one.
 */
export function findPendingIndex(
    steps: readonly QuestionStep[],
    startIndex: number,
    skippedQuestionIds: readonly string[] = []
): number {
    const lastAnsweredIndex = steps.findLastIndex(step => step.option);
    const pendingIndex = steps.findIndex(({ question, option, changeReason }, index) => {
        if (index < startIndex || option) return false;
        if (question.required) return true;
        return !skippedQuestionIds.includes(question.id) && (changeReason !== undefined || index > lastAnsweredIndex);
    });
    return pendingIndex === -1 ? steps.length : pendingIndex;
}

export function countRetiredAnswers(questions: readonly Question[], answers: readonly Answer[]): number {
    return answers.filter(({ questionId }) => !questions.some(({ id }) => id === questionId)).length;
}
