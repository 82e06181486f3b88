import { queryClient } from '@shared/api/queries';
import { assessmentStateQuery } from '@shared/hooks/assessment/use-assessment-state';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import {
    chooseOption,
    createAnswer,
    createAssessment,
    createAssessmentResponses,
    createDraft,
    createEarlierAction,
    createQuestion,
} from '../../test/assessment-fixtures';
import { createApiError, createPage, neverRespond } from '../../test/fake-api';
import { flushPendingUpdates, renderScreen } from '../../test/render-screen';
import { pressButton } from '../../test/user-actions';
import { AssessmentScreen } from './AssessmentScreen';

const mockRecordChoiceGroupRender = jest.fn();
jest.mock('@shared/ui/choice', () => {
    const choice = jest.requireActual('@shared/ui/choice');
    function ChoiceGroup(props) {
        mockRecordChoiceGroupRender(props.label);
        return choice.ChoiceGroup(props);
    }
    return { ...choice, ChoiceGroup };
});

const QUESTIONS = [1, 2, 3].map(questionNumber => createQuestion(questionNumber));
const COMPLETE_DRAFT = createDraft([1, 2, 3].map(questionNumber => createAnswer(questionNumber)));
const RESULT_ROUTE = { name: 'RiskAssessment' };

// The timer of the automatic advance runs only in `auto-advance.test.tsx`.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderFlow(state = {}, responses = {}, options = {}) {
    return renderScreen(AssessmentScreen, {
        responses: { ...createAssessmentResponses({ questions: QUESTIONS, ...state }), ...responses },
        ...options,
    });
}

test('shows an employee the empty state without questions', async () => {
    await renderFlow({ questions: [] });

    expect(screen.getByText('Your employer has not set up the assessment yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Set up the questions' })).toBeNull();
});

test('offers an administrator to set up the questions', async () => {
    const { navigatedRoutes } = await renderFlow({ questions: [] }, {}, { role: 'admin' });

    await pressButton('Set up the questions');

    expect(navigatedRoutes).toMatchObject([{ name: 'Questions' }]);
});

test('shows no options when the assessment state fails to load', async () => {
    await renderFlow({}, { getAssessmentState: createApiError('internal_error') });

    expect(screen.queryByRole('radio')).toBeNull();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('selects an option before the server replies', async () => {
    await renderFlow({}, { saveDraft: neverRespond });

    await chooseOption('No 1');

    expect(screen.getByRole('radio', { name: 'No 1' })).toBeChecked();
});

test('saves each tap under one localId', async () => {
    const { api } = await renderFlow();

    await chooseOption('Yes 1');
    await pressButton('Next');
    await chooseOption('Yes 2');

    const bodies = api.getRequests('saveDraft').map(request => request.body);
    expect(bodies.at(-1).answers.map(answer => answer.optionId)).toEqual([
        createAnswer(1).optionId,
        createAnswer(2).optionId,
    ]);
    expect(new Set(bodies.map(body => body.localId)).size).toBe(1);
});

test('shows the local save status of an unsent answer', async () => {
    await renderFlow();

    await chooseOption('Yes 1');

    expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();
});

test('keeps a rejected answer selected, marked as unsaved', async () => {
    await renderFlow({}, { saveDraft: createApiError('assessment_superseded') });

    await chooseOption('Yes 1');

    expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Yes 1' })).toBeChecked();
});

test('renders one question once for one answer', async () => {
    const { api } = await renderFlow({}, { saveDraft: ({ body }) => ({ ...createDraft([]), localId: body.localId }) });
    api.setResponses(createAssessmentResponses({ questions: QUESTIONS, draft: createDraft([createAnswer(1)]) }));
    mockRecordChoiceGroupRender.mockClear();

    await chooseOption('Yes 1');

    expect(mockRecordChoiceGroupRender.mock.calls).toEqual([['Question 1?']]);
});

test('moves the screen reader to the next question', async () => {
    const sendEvent = jest.spyOn(AccessibilityInfo, 'sendAccessibilityEvent');
    await renderFlow();

    await pressButton('Next');

    const expectedText = expect.objectContaining({ props: expect.objectContaining({ children: 'Question 2?' }) });
    await waitFor(() => expect(sendEvent).toHaveBeenLastCalledWith(expectedText, 'focus'));
});

test('resumes a draft at its first unanswered question', async () => {
    await renderFlow({ draft: createDraft([createAnswer(1)]) });

    expect(screen.getByText('Question 2 of 3')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
    test('goes to the previous question on the hardware back button', async () => {
        await renderFlow({ draft: createDraft([createAnswer(1)]) });

        await act(() => DeviceEventEmitter.emit('hardwareBackPress'));

        expect(screen.getByText('Question 1 of 3')).toBeOnTheScreen();
    });
}

test('visits answered questions in order after going back', async () => {
    await renderFlow({ draft: createDraft([createAnswer(1), createAnswer(2)]) });

    await pressButton('Previous question');
    await pressButton('Previous question');
    await pressButton('Next');

    expect(screen.getByText('Question 2 of 3')).toBeOnTheScreen();
});

test('clears the answer to an optional question', async () => {
    const { api } = await renderFlow({ questions: [createQuestion(1, { required: false })] });
    await chooseOption('Yes 1');

    await pressButton('Clear my answer');

    expect(api.getRequests('saveDraft').at(-1).body.answers).toMatchObject([{ optionId: null }]);
});

test('disables Submit while a required question is unanswered', async () => {
    await renderFlow({ draft: createDraft([createAnswer(1), createAnswer(2)]) });

    await pressButton('Review');

    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

test('asks only the changed and the added question of a resumed draft', async () => {
    const addedQuestion = createQuestion(4, { createdAt: new Date().toISOString() });
    const draft = createDraft([createAnswer(1, { optionId: 'deleted' }), createAnswer(2), createAnswer(3)]);
    await renderFlow({ draft, questions: [QUESTIONS[0], QUESTIONS[2], addedQuestion] });

    expect(screen.getByText(/changed the answers to this question/)).toBeOnTheScreen();
    await chooseOption('No 1');
    await pressButton('Next');
    expect(screen.getByText(/added this question after you started/)).toBeOnTheScreen();
    await chooseOption('Yes 4');
    await pressButton('Review');

    expect(screen.getByText(/removed 1 question that you had answered/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Submit' })).toBeEnabled();
});

test('reloads the questions when a submission finds them changed', async () => {
    const { api } = await renderFlow(
        { draft: COMPLETE_DRAFT },
        { submitAssessment: createApiError('answers_incomplete') }
    );
    api.setResponses({ listQuestions: createPage([...QUESTIONS, createQuestion(4)]) });

    await pressButton('Submit');

    expect(screen.getByRole('button', { name: '1 question still needs an answer' })).toBeOnTheScreen();
});

describe('after a submission', () => {
    const latest = createAssessment([], { localId: COMPLETE_DRAFT.localId, answers: COMPLETE_DRAFT.answers });

    test('opens the risk assessment without waiting for the refetched state', async () => {
        const { api, navigatedRoutes } = await renderFlow({ draft: COMPLETE_DRAFT }, { submitAssessment: latest });
        api.setResponses({ getAssessmentState: neverRespond });

        await pressButton('Submit');

        expect(navigatedRoutes).toMatchObject([RESULT_ROUTE]);
    });

    test('loads the open actions of the superseded assessment', async () => {
        const earlierOpenActions = [createEarlierAction()];
        const { api } = await renderFlow({ draft: COMPLETE_DRAFT }, { submitAssessment: latest });
        api.setResponses(createAssessmentResponses({ questions: QUESTIONS, latest, earlierOpenActions }));

        await pressButton('Submit');

        expect(queryClient.getQueryData(assessmentStateQuery.queryKey)).toMatchObject({ earlierOpenActions });
    });
});

test('keeps the answers when a submission fails', async () => {
    await renderFlow({ draft: COMPLETE_DRAFT });

    await pressButton('Submit');

    expect(screen.getByText(/We couldn't reach Nookwell/)).toBeOnTheScreen();
    expect(screen.getByText('3 of 3 answered')).toBeOnTheScreen();
});

test('opens the risk assessment when the response to a stored submission was lost', async () => {
    const { api, navigatedRoutes } = await renderFlow({ draft: COMPLETE_DRAFT });
    api.setResponses(
        createAssessmentResponses({
            questions: QUESTIONS,
            latest: createAssessment([], { localId: COMPLETE_DRAFT.localId }),
        })
    );

    await pressButton('Submit');
    await flushPendingUpdates();

    expect(navigatedRoutes).toMatchObject([RESULT_ROUTE]);
});
