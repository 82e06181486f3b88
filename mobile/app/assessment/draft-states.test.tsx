import { invalidateRoutes } from '@shared/api/queries';
import { apiRoutes } from '@nookwell/contract';
import { enqueueItem } from '@shared/lib/offline-queue/offline-queue';
import { act, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import {
    chooseOption,
    createAnswer,
    createAssessment,
    createAssessmentResponses,
    createDraft,
    createQuestion,
} from '../../test/assessment-fixtures';
import { createApiError } from '../../test/fake-api';
import { flushPendingUpdates, renderScreen } from '../../test/render-screen';
import { pressButton } from '../../test/user-actions';
import { AssessmentScreen } from './AssessmentScreen';
import { RiskAssessmentScreen } from './RiskAssessmentScreen';

const QUESTIONS = [createQuestion(1), createQuestion(2)];
const GREEN_ANSWERS = [createAnswer(1), createAnswer(2)];
const RED_ANSWER = createAnswer(1, { optionId: QUESTIONS[0].options[1].id, optionLabel: 'No 1' });

// The timer of the automatic advance runs only in `auto-advance.test.tsx`.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderFlow(state, responses = {}, options = {}) {
    return renderScreen(AssessmentScreen, {
        responses: { ...createAssessmentResponses({ questions: QUESTIONS, ...state }), ...responses },
        ...options,
    });
}

function enqueueAnswers(answers) {
    return enqueueItem('assessmentDraft', {
        body: { localId: 'offline', answers, createdAt: new Date().toISOString() },
    });
}

test("shows this phone's unsent answer together with the other phone's", async () => {
    await renderFlow(
        { draft: createDraft([createAnswer(1)]) },
        {},
        { beforeRender: () => enqueueAnswers([createAnswer(2)]) }
    );

    expect(screen.getByText('2 of 2 answered')).toBeOnTheScreen();
});

test('saves only the changed answer, with the words that were shown', async () => {
    const { api } = await renderFlow({ draft: createDraft([createAnswer(1)]) });

    await chooseOption('No 2');

    expect(api.getRequests('saveDraft').at(-1).body.answers).toMatchObject([
        { questionText: 'Question 2?', optionLabel: 'No 2' },
    ]);
});

test("shows the other phone's newer answer when it stops a submission", async () => {
    const { api } = await renderFlow(
        { draft: createDraft(GREEN_ANSWERS) },
        { submitAssessment: createApiError('edit_conflict') }
    );
    api.setResponses(
        createAssessmentResponses({ questions: QUESTIONS, draft: createDraft([RED_ANSWER, createAnswer(2)]) })
    );

    await pressButton('Submit');

    expect(screen.getByText(/You changed this draft on another phone/)).toBeOnTheScreen();
    expect(screen.getByText('No 1')).toBeOnTheScreen();
});

test('asks a reworded question again, and says why', async () => {
    await renderFlow({
        draft: createDraft([createAnswer(1, { questionText: 'Is your exit clear?' }), createAnswer(2)]),
    });

    expect(screen.getByText(/reworded this question after you answered/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Yes 1' })).not.toBeChecked();
});

test('asks an optional question that a reordering moved before the last answer', async () => {
    await renderFlow({
        questions: [createQuestion(3, { required: false }), ...QUESTIONS],
        draft: createDraft(GREEN_ANSWERS),
    });

    expect(screen.getByRole('radio', { name: 'Yes 3' })).toBeOnTheScreen();
});

test('saves that an optional question was skipped', async () => {
    const question = createQuestion(3, { required: false });
    const { api } = await renderFlow({ questions: [question, ...QUESTIONS] });

    await pressButton('Next');

    expect(api.getRequests('saveDraft').at(-1).body.skippedQuestionIds).toEqual([question.id]);
});

describe('a draft that is 400 days old', () => {
    const draft = { ...createDraft(GREEN_ANSWERS), startedAt: subDays(new Date(), 400).toISOString() };

    test('shows its date instead of "Ready to submit"', async () => {
        await renderFlow({ draft });

        expect(screen.getByText(new RegExp(`^Started on .*${draft.startedAt.slice(0, 4)}`))).toBeOnTheScreen();
        expect(screen.queryByText(/Ready to submit/)).toBeNull();
    });

    test('starts again without a connection', async () => {
        await renderFlow({ draft });

        await pressButton('Start again');

        expect(screen.getByText('Question 1 of 2')).toBeOnTheScreen();
        expect(screen.getByRole('radio', { name: 'Yes 1' })).not.toBeChecked();
        expect(screen.queryByText(/^Started on/)).toBeNull();
    });
});

describe("a change after a submission's response was lost", () => {
    const latest = createAssessment([], {
        localId: 'draft-1',
        answers: GREEN_ANSWERS,
        overallLevel: 'green',
        submittedAt: new Date().toISOString(),
    });
    const newDraft = { ...createDraft([RED_ANSWER, createAnswer(2)]), localId: 'draft-2' };
    const NOTICE = /Your assessment was submitted on .* without it: Low risk/;

    async function changeAnswerAfterLostResponse() {
        const flow = await renderFlow({ draft: createDraft(GREEN_ANSWERS) });
        await pressButton('Submit');
        await pressButton('Question 1? Yes 1');
        await chooseOption('No 1');
        await pressButton('Review');
        return flow;
    }

    test('stays on the screen beside what was submitted', async () => {
        const { api, navigatedRoutes } = await changeAnswerAfterLostResponse();
        api.setResponses(createAssessmentResponses({ questions: QUESTIONS, latest }));

        await act(() => invalidateRoutes(apiRoutes.getAssessmentState));
        await flushPendingUpdates();

        expect(navigatedRoutes).toEqual([]);
        expect(screen.getByText(NOTICE)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Question 1? No 1 Submitted: Yes 1' })).toBeOnTheScreen();
    });

    test('is not reported as submitted when Submit returns the earlier submission', async () => {
        const { api, navigatedRoutes } = await changeAnswerAfterLostResponse();
        api.setResponses({
            ...createAssessmentResponses({ questions: QUESTIONS, latest, draft: newDraft }),
            submitAssessment: latest,
        });

        await pressButton('Submit');

        expect(navigatedRoutes).toEqual([]);
        expect(screen.getByText(NOTICE)).toBeOnTheScreen();
    });

    test('is named on the risk assessment', async () => {
        await renderScreen(RiskAssessmentScreen, {
            responses: createAssessmentResponses({ questions: QUESTIONS, latest, draft: newDraft }),
        });

        expect(screen.getByRole('button', { name: /^1 change has not been submitted/ })).toBeOnTheScreen();
    });
});
