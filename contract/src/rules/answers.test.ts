import { describe, expect, it } from 'vitest';
import {
    canSubmitAssessment,
    filterValidAnswers,
    findUnansweredRequiredQuestions,
    groupQuestionsBySection,
} from './answers.ts';

function createQuestion(id, overrides) {
    return { id, section: 'desk', required: true, retired: false, options: [{ id: `${id}-yes` }], ...overrides };
}

const deskAnswer = { questionId: 'desk', optionId: 'desk-yes' };

describe('groupQuestionsBySection', () => {
    it('orders sections by their first question', () => {
        const questions = [{ section: 'fire' }, { section: 'desk' }, { section: 'fire' }];
        expect(groupQuestionsBySection(questions)).toEqual([
            { section: 'fire', questions: [questions[0], questions[2]] },
            { section: 'desk', questions: [questions[1]] },
        ]);
    });
});

describe('filterValidAnswers', () => {
    it('keeps an answer whose question and option exist', () => {
        expect(filterValidAnswers([createQuestion('desk')], [deskAnswer])).toEqual([deskAnswer]);
    });

    it('drops an answer to a retired question', () => {
        expect(filterValidAnswers([createQuestion('desk', { retired: true })], [deskAnswer])).toEqual([]);
    });

    it('drops an answer whose option was deleted', () => {
        expect(filterValidAnswers([createQuestion('desk', { options: [] })], [deskAnswer])).toEqual([]);
    });
});

describe('findUnansweredRequiredQuestions', () => {
    it('omits answered, optional and retired questions', () => {
        const questions = [
            createQuestion('desk'),
            createQuestion('chair'),
            createQuestion('lamp', { required: false }),
            createQuestion('heater', { retired: true }),
        ];
        expect(findUnansweredRequiredQuestions(questions, [deskAnswer])).toEqual([questions[1]]);
    });
});

describe('canSubmitAssessment', () => {
    it('is true when every required question is answered', () => {
        expect(canSubmitAssessment([createQuestion('desk')], [deskAnswer])).toBe(true);
    });

    it('is false while a required question is unanswered', () => {
        expect(canSubmitAssessment([createQuestion('desk'), createQuestion('chair')], [deskAnswer])).toBe(false);
    });

    it('is false with no answers, even when every question is optional', () => {
        expect(canSubmitAssessment([createQuestion('desk', { required: false })], [])).toBe(false);
    });
});
