import { createPage } from './fake-api';
import { createMembership, createTestId } from './fake-session';
import { pressChoice } from './user-actions';

const { user, organisation } = createMembership();
const YESTERDAY = new Date(Date.now() - 86_400_000).toISOString();

export const GUIDE = {
    id: createTestId(500),
    orgId: organisation.id,
    type: 'guide',
    title: 'Fire safety',
    videoUrl: null,
    markdown: 'Test the alarm monthly.',
    durationMin: 3,
    completedAt: null,
};

/** "Question N", with the options "Yes N" (green) and "No N" (red). */
export function createQuestion(questionNumber: number, fields = {}) {
    const option = { severity: 1, riskTitle: null, advice: null, trainingIds: [] };
    return {
        id: createTestId(questionNumber),
        orgId: organisation.id,
        section: 'desk',
        text: `Question ${questionNumber}?`,
        order: questionNumber,
        required: true,
        retired: false,
        createdAt: '2026-01-05T09:00:00.000Z',
        options: [
            { ...option, id: createTestId(100 + questionNumber), label: `Yes ${questionNumber}`, riskColour: 'green' },
            {
                ...option,
                id: createTestId(200 + questionNumber),
                label: `No ${questionNumber}`,
                riskColour: 'red',
                riskTitle: `Risk ${questionNumber}`,
            },
        ],
        ...fields,
    };
}

/** The answer "Yes N" to `createQuestion(N)`. */
export function createAnswer(questionNumber: number, fields = {}) {
    return {
        questionId: createTestId(questionNumber),
        optionId: createTestId(100 + questionNumber),
        section: 'desk',
        questionText: `Question ${questionNumber}?`,
        optionLabel: `Yes ${questionNumber}`,
        title: `Fine ${questionNumber}`,
        colour: 'green',
        severity: 1,
        advice: '',
        trainingIds: [],
        ...fields,
    };
}

export function createRiskItem(questionNumber: number, fields = {}) {
    return {
        id: createTestId(300 + questionNumber),
        assessmentId: createTestId(400),
        userId: user.id,
        questionId: createTestId(questionNumber),
        section: 'fire',
        title: `Risk ${questionNumber}`,
        colour: 'red',
        severity: 5,
        advice: `Advice ${questionNumber}`,
        trainingIds: [],
        status: 'open',
        resolvedNote: null,
        resolvedAt: null,
        action: null,
        ...fields,
    };
}

export function createAction(fields = {}) {
    return {
        id: createTestId(600),
        riskItemId: createTestId(301),
        kind: 'equipment',
        note: null,
        status: 'requested',
        assignee: null,
        dueDate: null,
        completionNote: null,
        createdAt: YESTERDAY,
        completedAt: null,
        ...fields,
    };
}

/** An open action of a superseded assessment. */
export function createEarlierAction(fields = {}) {
    return createAction({ riskTitle: 'Earlier risk', colour: 'amber', assessmentId: createTestId(399), ...fields });
}

/** A submitted assessment with an answer for each of `riskItems`, and the green answer "Fine 9". */
export function createAssessment(riskItems = [createRiskItem(1)], fields = {}) {
    const riskAnswers = riskItems.map(({ questionId, title, colour }) =>
        createAnswer(1, { questionId, title, colour, optionLabel: 'No' })
    );
    return {
        id: createTestId(400),
        orgId: organisation.id,
        userId: user.id,
        localId: 'submitted-1',
        status: 'submitted',
        answers: [...riskAnswers, createAnswer(9)],
        startedAt: YESTERDAY,
        submittedAt: YESTERDAY,
        overallLevel: 'red',
        score: 5,
        signOff: null,
        person: { id: user.id, displayName: user.displayName },
        riskItems,
        comparison: null,
        redCount: 1,
        amberCount: 0,
        ...fields,
    };
}

export function createDraft(answers) {
    return createAssessment([], {
        localId: 'draft-1',
        status: 'draft',
        submittedAt: null,
        overallLevel: null,
        answers,
    });
}

/** The responses that every assessment screen reads. Queued changes get none, so they stay queued. */
export function createAssessmentResponses({ questions = [createQuestion(1)], training = [GUIDE], ...state } = {}) {
    return {
        listQuestions: createPage(questions),
        listTraining: createPage(training),
        getTrainingItem: ({ params }) => training.find(({ id }) => id === params.id),
        getAssessmentState: { draft: null, latest: null, reassessment: null, ...state },
    };
}

export const chooseOption = (name: string) => pressChoice('radio', name);
