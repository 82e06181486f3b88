import { findChosenOption, type Answer, type DraftContent, type Option, type Question } from '@nookwell/contract';

/**
 * Why a draft has no answer to a question: its text was changed, the chosen option was changed or deleted, or the
 * question is newer than the draft.
 */
type ChangeReason = 'reworded' | 'changed' | 'added';

export interface QuestionStep {
    question: Question;
    option: Option | undefined;
    changeReason: ChangeReason | undefined;
    /** The user has seen this optional question and left it unanswered. */
    isSkipped: boolean;
}

function createQuestionStep(question: Question, answer: Answer | undefined, draft: DraftContent | null): QuestionStep {
    const step = { question, option: undefined, changeReason: undefined, isSkipped: false };
    if (answer?.optionId) {
        const option = findChosenOption(question, answer);
        if (option) return { ...step, option };
        const isReworded = (answer.questionText ?? question.text) !== question.text;
        return { ...step, changeReason: isReworded ? 'reworded' : 'changed' };
    }
    if (answer || draft?.skippedQuestionIds.includes(question.id)) return { ...step, isSkipped: !question.required };
    return draft && question.createdAt > draft.startedAt ? { ...step, changeReason: 'added' } : step;
}

export function createQuestionSteps(questions: readonly Question[], draft: DraftContent | null): QuestionStep[] {
    const answers = new Map(draft?.answers.map(answer => [answer.questionId, answer]));
    return questions.map(question => createQuestionStep(question, answers.get(question.id), draft));
}

function isPending({ option, isSkipped }: QuestionStep): boolean {
    return !option && !isSkipped;
}

/** The index of the first step from `startIndex` that still has to be asked, or `steps.length` for the review. */
export function findPendingIndex(steps: readonly QuestionStep[], startIndex: number): number {
    const pendingIndex = steps.findIndex((step, index) => index >= startIndex && isPending(step));
    return pendingIndex === -1 ? steps.length : pendingIndex;
}

/**
 * The index of the step after `index`. Before the review, it returns to any optional question that the user has not
 * seen, such as one that has moved. The review itself asks for the required ones.
 */
export function findNextIndex(steps: readonly QuestionStep[], index: number, isSequential: boolean): number {
    const nextIndex = isSequential ? index + 1 : findPendingIndex(steps, index + 1);
    if (nextIndex < steps.length) return nextIndex;
    const unseenIndex = steps.slice(0, index).findIndex(step => !step.question.required && isPending(step));
    return unseenIndex === -1 ? steps.length : unseenIndex;
}

export function countRetiredAnswers(questions: readonly Question[], answers: readonly Answer[]): number {
    return answers.filter(({ questionId, optionId }) => optionId && !questions.some(({ id }) => id === questionId))
        .length;
}
