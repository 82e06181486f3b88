import type { Answer } from '../schemas/assessment.ts';
import type { Question } from '../schemas/question.ts';

/** Sections follow their first question; questions keep their order within a section. */
export function groupQuestionsBySection<Item extends { section: string }>(questions: readonly Item[]) {
    const sections = [...new Set(questions.map(question => question.section))];
    return sections.map(section => ({
        section,
        questions: questions.filter(question => question.section === section),
    }));
}

/** Drops answers whose question has been retired or whose option has been deleted. */
export function filterValidAnswers(questions: readonly Question[], answers: readonly Answer[]): Answer[] {
    return answers.filter(({ questionId, optionId }) => {
        const question = questions.find(({ id }) => id === questionId);
        return question?.retired === false && question.options.some(option => option.id === optionId);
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
