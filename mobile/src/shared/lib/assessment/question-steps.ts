import {
    findChosenOption,
    groupQuestionsBySection,
    type Answer,
    type DraftContent,
    type Option,
    type Question,
    type RecordedAnswer,
} from '@nookwell/contract';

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
    /** The latest submission's option, when the user may confirm it with the rest of its section. */
    earlierOption?: Option;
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

/** A risk, whether open or resolved, a confidential question and a reworded one have none, and are asked afresh. */
function findEarlierOption(question: Question, answer: RecordedAnswer | undefined): Option | undefined {
    if (answer?.colour !== 'green' || answer.isConfidential || question.isConfidential) return undefined;
    const option = findChosenOption(question, answer);
    return option?.riskColour === 'green' ? option : undefined;
}

/** Within a section, the steps with an `earlierOption` come first. They share one page; any other step has its own. */
export function createQuestionSteps(
    questions: readonly Question[],
    draft: DraftContent | null,
    submittedAnswers: readonly RecordedAnswer[] = []
): QuestionStep[] {
    const answers = new Map(draft?.answers.map(answer => [answer.questionId, answer]));
    const earlierAnswers = new Map(submittedAnswers.map(answer => [answer.questionId, answer]));
    return groupQuestionsBySection(questions).flatMap(group => {
        const steps = group.questions.map(question => ({
            ...createQuestionStep(question, answers.get(question.id), draft),
            earlierOption: findEarlierOption(question, earlierAnswers.get(question.id)),
        }));
        return [...steps.filter(step => step.earlierOption), ...steps.filter(step => !step.earlierOption)];
    });
}

/** The indexes of the steps on the page of `index`. `endIndex` is exclusive. */
export function getPageRange(steps: readonly QuestionStep[], index: number) {
    const step = steps[index];
    if (!step?.earlierOption) return { startIndex: index, endIndex: index + 1 };
    const isOnPage = ({ question, earlierOption }: QuestionStep) =>
        earlierOption !== undefined && question.section === step.question.section;
    const startIndex = steps.findIndex(isOnPage);
    return { startIndex, endIndex: startIndex + steps.filter(isOnPage).length };
}

/** The option that a section's page shows: the draft's, or the earlier one while the draft says nothing else. */
export function getDisplayedOption({
    option,
    earlierOption,
    changeReason,
    isSkipped,
}: QuestionStep): Option | undefined {
    return option ?? (changeReason || isSkipped ? undefined : earlierOption);
}

/** A null `optionId` clears the answer. */
export function createAnswer({ id, text, options, isConfidential }: Question, optionId: string | null): Answer {
    const optionLabel = options.find(option => option.id === optionId)?.label;
    return { questionId: id, optionId, questionText: text, optionLabel, isConfidential };
}

/** What leaving a step's page saves: the earlier option that it shows, or else the removal of an outdated optional answer. */
export function getImplicitAnswers(step: QuestionStep): Answer[] {
    const { question, option, changeReason } = step;
    if (option) return [];
    const displayedOption = getDisplayedOption(step);
    if (displayedOption) return [createAnswer(question, displayedOption.id)];
    const hasOutdatedAnswer = changeReason === 'reworded' || changeReason === 'changed';
    return hasOutdatedAnswer && !question.required ? [createAnswer(question, null)] : [];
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
 * The index of the step after the page of `index`. Before the review, it returns to any optional question that the user has not
 * seen, such as one that has moved. The review itself asks for the required ones.
 */
export function findNextIndex(steps: readonly QuestionStep[], index: number, isSequential: boolean): number {
    const { startIndex, endIndex } = getPageRange(steps, index);
    const nextIndex = isSequential ? endIndex : findPendingIndex(steps, endIndex);
    if (nextIndex < steps.length) return nextIndex;
    const unseenIndex = steps.slice(0, startIndex).findIndex(step => !step.question.required && isPending(step));
    return unseenIndex === -1 ? steps.length : unseenIndex;
}

export function countRetiredAnswers(questions: readonly Question[], answers: readonly Answer[]): number {
    return answers.filter(({ questionId, optionId }) => optionId && !questions.some(({ id }) => id === questionId))
        .length;
}
