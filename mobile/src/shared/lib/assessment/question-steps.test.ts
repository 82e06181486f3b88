import { createAnswer, createQuestion } from '../../../../test/assessment-fixtures';
import { countRetiredAnswers, createQuestionSteps, findNextIndex, findPendingIndex } from './question-steps';

const OPTIONAL_FIELDS = { required: false };

function createSteps(questions, answers, skippedQuestionIds = []) {
    return createQuestionSteps(questions, { startedAt: '2026-06-01T09:00:00.000Z', answers, skippedQuestionIds });
}

test.each([
    ['changed', 'its chosen option was deleted', { optionId: 'deleted' }],
    ['changed', 'its chosen option had another label', { optionLabel: 'Other' }],
    ['reworded', 'it had another text', { questionText: 'Other?' }],
])('marks a question as %s when %s', (changeReason, _cause, fields) => {
    const [step] = createSteps([createQuestion(1)], [createAnswer(1, fields)]);

    expect(step).toMatchObject({ option: undefined, changeReason });
});

test('marks a question that is newer than the draft as added', () => {
    const questions = [createQuestion(1), createQuestion(2, { createdAt: '2026-06-02T09:00:00.000Z' })];

    expect(createSteps(questions, []).map(step => step.changeReason)).toEqual([undefined, 'added']);
});

test('counts the answers whose question is retired, without cleared ones', () => {
    const answers = [createAnswer(1), createAnswer(2), createAnswer(3, { optionId: null })];

    expect(countRetiredAnswers([createQuestion(1)], answers)).toBe(1);
});

test('finds an unanswered required question before later answers', () => {
    expect(findPendingIndex(createSteps([createQuestion(1), createQuestion(2)], [createAnswer(2)]), 0)).toBe(0);
});

test('finds an unseen optional question before later answers', () => {
    const questions = [createQuestion(1, OPTIONAL_FIELDS), createQuestion(2)];

    expect(findPendingIndex(createSteps(questions, [createAnswer(2)]), 0)).toBe(0);
});

test('returns the review index when the only unanswered question is optional and was skipped', () => {
    const questions = [createQuestion(1), createQuestion(2, OPTIONAL_FIELDS)];

    expect(findPendingIndex(createSteps(questions, [createAnswer(1)], [questions[1].id]), 0)).toBe(2);
});

test('finds a skipped question that has become required', () => {
    const question = createQuestion(1);

    expect(findPendingIndex(createSteps([question], [], [question.id]), 0)).toBe(0);
});

test('returns to an unseen optional question before the review', () => {
    const questions = [createQuestion(1, OPTIONAL_FIELDS), createQuestion(2)];

    expect(findNextIndex(createSteps(questions, [createAnswer(2)]), 1, false)).toBe(0);
});
