import type { Answer } from '../schemas/assessment.ts';
import type { Option, Question } from '../schemas/question.ts';

/** Sections follow their first question; questions keep their order within a section. */
export function groupQuestionsBySection<Item extends { section: string }>(questions: readonly Item[]) {
    const sections = [...new Set(questions.map(question => question.section))];
    return sections.map(section => ({
        section,
        questions: questions.filter(question => question.section === section),
    }));
}

/** Undefined when `answer` is cleared, its option has been deleted, or the person saw other words. */
export function findChosenOption(question: Question, answer: Answer): Option | undefined {
    if ((answer.questionText ?? question.text) !== question.text) return undefined;
    return question.options.find(({ id, label }) => id === answer.optionId && (answer.optionLabel ?? label) === label);
}

/** Keeps the answers that have a chosen option of an active question. */
export function filterValidAnswers(questions: readonly Question[], answers: readonly Answer[]): Answer[] {
    return answers.filter(answer => {
        const question = questions.find(({ id }) => id === answer.questionId);
        return question?.retired === false && findChosenOption(question, answer) !== undefined;
    });
}

/** The answers to active questions that must be given again. */
export function filterOutdatedAnswers(questions: readonly Question[], answers: readonly Answer[]): Answer[] {
    return answers.filter(answer => {
        const question = questions.find(({ id }) => id === answer.questionId);
        return question?.retired === false && answer.optionId !== null && !findChosenOption(question, answer);
    });
}

export function findUnansweredRequiredQuestions(
    questions: readonly Question[],
    answers: readonly Answer[]
): Question[] {
    const answeredIds = new Set(filterValidAnswers(questions, answers).map(answer => answer.questionId));
    return questions.filter(question => question.required && !question.retired && !answeredIds.has(question.id));
}

export function canSubmitAssessment(questions: readonly Question[], answers: readonly Answer[]): boolean {
    return (
        filterValidAnswers(questions, answers).length > 0 &&
        findUnansweredRequiredQuestions(questions, answers).length === 0
    );
}
