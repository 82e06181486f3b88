import {
    canSubmitAssessment,
    filterOutdatedAnswers,
    findChosenOption,
    findUnansweredRequiredQuestions,
    groupQuestionsBySection,
    type Answer,
    type DraftContent,
    type Option,
    type Question,
    type RecordedAnswer,
} from '@nookwell/contract';
import { ApiError } from '../../../http/errors.ts';

/** An answer that does not state what the person saw was given to the question as it is now. */
export function addCurrentWording(questions: Question[], content: DraftContent): DraftContent {
    const answers = content.answers.map(answer => {
        const question = questions.find(({ id }) => id === answer.questionId);
        const option = question?.options.find(({ id }) => id === answer.optionId);
        return {
            questionText: question?.text,
            optionLabel: option?.label,
            isConfidential: question?.isConfidential,
            ...answer,
        };
    });
    return { ...content, answers };
}

function recordAnswer(question: Question, option: Option, answer: Answer): RecordedAnswer {
    return {
        questionId: question.id,
        optionId: option.id,
        section: question.section,
        questionText: question.text,
        optionLabel: option.label,
        title: option.riskTitle ?? `${question.text} ${option.label}`,
        colour: option.riskColour,
        severity: option.severity,
        advice: option.advice ?? '',
        trainingIds: option.trainingIds,
        isConfidential: question.isConfidential || answer.isConfidential === true,
    };
}

/** Copies the text and rating of each valid answer to one of `questions`, in the order of asking. */
export function recordAnswers(questions: Question[], answers: Answer[]): RecordedAnswer[] {
    const answersByQuestionId = new Map(answers.map(answer => [answer.questionId, answer]));
    return groupQuestionsBySection(questions.filter(question => !question.retired))
        .flatMap(group => group.questions)
        .flatMap(question => {
            const answer = answersByQuestionId.get(question.id);
            const option = answer && findChosenOption(question, answer);
            return option ? recordAnswer(question, option, answer) : [];
        });
}

/** Unlike a draft, a submission rejects an outdated answer, since the person would not get to answer again. */
export function assertSubmittable(questions: Question[], answers: Answer[]): void {
    if (!canSubmitAssessment(questions, answers)) {
        const missingIds = findUnansweredRequiredQuestions(questions, answers).map(question => question.id);
        const expectedAnswers =
            missingIds.length > 0
                ? `a current answer to questionIds ${missingIds.join(', ')}`
                : 'at least one question';
        throw new ApiError('answers_incomplete', `answers must include ${expectedAnswers}`);
    }

    const [outdatedAnswer] = filterOutdatedAnswers(questions, answers);
    if (outdatedAnswer) {
        const { optionId, questionId } = outdatedAnswer;
        throw new ApiError(
            'invalid_answer',
            `optionId ${optionId} or questionId ${questionId} has changed since it was answered`
        );
    }
}
