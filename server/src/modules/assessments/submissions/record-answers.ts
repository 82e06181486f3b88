import {
    canSubmitAssessment,
    findUnansweredRequiredQuestions,
    groupQuestionsBySection,
    type Answer,
    type Option,
    type Question,
    type RecordedAnswer,
} from '@nookwell/contract';
import { ApiError } from '../../../http/errors.ts';

// `questions` includes the retired ones, which tells a retired question from an unknown one.

function recordAnswer(question: Question, option: Option): RecordedAnswer {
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
        isConfidential: question.isConfidential,
    };
}

function assertKnownAnswers(questions: Question[], answers: Answer[]): void {
    const questionIds = new Set(questions.map(question => question.id));
    const questionIdsByOptionId = new Map(
        questions.flatMap(question => question.options.map(option => [option.id, question.id] as const))
    );
    for (const { questionId, optionId } of answers) {
        if (!questionIds.has(questionId))
            throw new ApiError('invalid_answer', `questionId ${questionId} does not exist`);
        if ((questionIdsByOptionId.get(optionId) ?? questionId) !== questionId) {
            throw new ApiError('invalid_answer', `optionId ${optionId} does not belong to questionId ${questionId}`);
        }
    }
}

/** Copies each answer's text and rating, in the order of asking. Retired questions and deleted options drop out. */
export function recordDraftAnswers(questions: Question[], answers: Answer[]): RecordedAnswer[] {
    assertKnownAnswers(questions, answers);
    const optionIds = new Set(answers.map(answer => answer.optionId));
    return groupQuestionsBySection(questions.filter(question => !question.retired))
        .flatMap(group => group.questions)
        .flatMap(question =>
            question.options.filter(option => optionIds.has(option.id)).map(option => recordAnswer(question, option))
        );
}

/** Unlike a draft, a submission rejects a deleted option, since the person would not get to answer again. */
export function recordSubmittedAnswers(questions: Question[], answers: Answer[]): RecordedAnswer[] {
    const recordedAnswers = recordDraftAnswers(questions, answers);
    if (!canSubmitAssessment(questions, recordedAnswers)) {
        const missingIds = findUnansweredRequiredQuestions(questions, recordedAnswers).map(question => question.id);
        const expectedAnswers =
            missingIds.length > 0 ? `questionIds ${missingIds.join(', ')}` : 'at least one question';
        throw new ApiError('answers_incomplete', `answers must include ${expectedAnswers}`);
    }

    const handledIds = new Set([
        ...recordedAnswers.map(answer => answer.questionId),
        ...questions.filter(question => question.retired).map(question => question.id),
    ]);
    const staleAnswer = answers.find(answer => !handledIds.has(answer.questionId));
    if (staleAnswer) {
        const { optionId, questionId } = staleAnswer;
        throw new ApiError('invalid_answer', `optionId ${optionId} is not an option of questionId ${questionId}`);
    }
    return recordedAnswers;
}
