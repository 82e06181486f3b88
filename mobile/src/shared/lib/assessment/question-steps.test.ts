import { createAnswer, createQuestion } from '../../../../test/assessment-fixtures';
import { countRetiredAnswers, createQuestionSteps, findPendingIndex } from './question-steps';

const STARTED_AT = '2026-06-01T09:00:00.000Z';
const OPTIONAL_FIELDS = { required: false };

test('marks a question whose chosen option was deleted as changed', () => {
    const [step] = createQuestionSteps([createQuestion(1)], [createAnswer(1, { optionId: 'deleted' })], STARTED_AT);

    expect(step).toMatchObject({ option: undefined, changeReason: 'changed' });
});

test('marks a question that is newer than the draft as added', () => {
    const questions = [createQuestion(1), createQuestion(2, { createdAt: '2026-06-02T09:00:00.000Z' })];

    const steps = createQuestionSteps(questions, [], STARTED_AT);

    expect(steps.map(step => step.changeReason)).toEqual([undefined, 'added']);
});

test('counts the answers whose question is retired', () => {
    expect(countRetiredAnswers([createQuestion(1)], [createAnswer(1), createAnswer(2)])).toBe(1);
});

test('finds a skipped required question before later answers', () => {
    const steps = createQuestionSteps([createQuestion(1), createQuestion(2)], [createAnswer(2)], STARTED_AT);

    expect(findPendingIndex(steps, 0)).toBe(0);
});

test('finds only the optional question after the last answer', () => {
    const questions = [createQuestion(1, OPTIONAL_FIELDS), createQuestion(2), createQuestion(3, OPTIONAL_FIELDS)];

    expect(findPendingIndex(createQuestionSteps(questions, [createAnswer(2)], STARTED_AT), 0)).toBe(2);
});

test('returns the review index when the only unanswered question is optional and was skipped', () => {
    const questions = [createQuestion(1), createQuestion(2, OPTIONAL_FIELDS)];
    const steps = createQuestionSteps(questions, [createAnswer(1)], STARTED_AT);

    expect(findPendingIndex(steps, 0, [questions[1].id])).toBe(2);
});
